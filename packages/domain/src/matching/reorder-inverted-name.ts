import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { EU_ALLERGENS, type Trigger } from '../foods/triggers.ts';
import { isVarietyOf } from './food-kinds.ts';
import { readTerms } from './read-terms.ts';
import type { Token } from './tokenize-text.ts';

const ALLERGY_TRIGGERS: ReadonlySet<Trigger> = new Set([...EU_ALLERGENS, 'wheat'] as const);

function listFoods(tokens: readonly Token[], catalog: FoodCatalog): Food[] {
  return readTerms(tokens, catalog).flatMap(({ meaning }) =>
    meaning.kind === 'food' ? meaning.food : [],
  );
}

function coversWarnings(specificFood: Food, food: Food, catalog: FoodCatalog): boolean {
  const specificContents = catalog.getContents(specificFood.id);
  const { triggerSources, hasVariableRecipe } = catalog.getContents(food.id);
  if (hasVariableRecipe && !specificContents.hasVariableRecipe && !isVarietyOf(specificFood, food))
    return false;

  return [...triggerSources].every(([trigger, { isCertain }]) => {
    const specificSource = specificContents.triggerSources.get(trigger);
    return isCertain
      ? specificSource?.isCertain
      : !!specificSource || !ALLERGY_TRIGGERS.has(trigger);
  });
}

/**
 * Turns a food table's "Rice, brown" into "brown Rice". The text can also be a plain list, so the
 * order stays if the specific food would hide an allergen, as it would in "Milk, almond".
 */
export function reorderInvertedName(
  tokens: readonly Token[],
  catalog: FoodCatalog,
): readonly Token[] {
  const [noun, comma, attribute] = tokens;
  if (!noun || comma?.key !== ',' || !attribute) return tokens;
  if (!/^[A-Z]/.test(noun.text) || !/^[a-z]/.test(attribute.text)) return tokens;

  const punctuationIndex = tokens.findIndex(
    (token) => token !== comma && token.kind === 'punctuation',
  );
  const endIndex = punctuationIndex < 0 ? tokens.length : punctuationIndex;
  const attributeTokens = tokens.slice(2, endIndex);
  const [specificFood, ...otherFoods] = listFoods([...attributeTokens, noun], catalog);
  if (!specificFood || otherFoods.some((food) => !isVarietyOf(specificFood, food))) return tokens;

  const { ingredientSources } = catalog.getContents(specificFood.id);
  const nounFoods = listFoods([noun], catalog);
  const attributeFoods = listFoods(attributeTokens, catalog);
  const isSafe =
    !nounFoods.includes(specificFood) &&
    attributeFoods.every(({ id }) => ingredientSources.has(id)) &&
    [...nounFoods, ...attributeFoods].every((food) => coversWarnings(specificFood, food, catalog));
  const isOneName = otherFoods.length + 1 === readTerms([...attributeTokens, noun], catalog).length;
  return isSafe && isOneName ? [...attributeTokens, noun, ...tokens.slice(endIndex)] : tokens;
}
