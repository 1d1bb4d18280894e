import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { EU_ALLERGENS, type Trigger } from '../foods/triggers.ts';
import { findExactMeaning } from './find-meaning.ts';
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
  if (
    hasVariableRecipe &&
    !specificContents.hasVariableRecipe &&
    !isVarietyOf(specificFood, food)
  ) {
    return false;
  }

  return [...triggerSources].every(([trigger, { isCertain }]) => {
    const specificSource = specificContents.triggerSources.get(trigger);
    return isCertain
      ? specificSource?.isCertain
      : !!specificSource || !ALLERGY_TRIGGERS.has(trigger);
  });
}

export interface InvertedName {
  tokens: Token[];
  /** Whether this reading lacks a warning that the text has as a plain list: "Milk, almond". */
  hidesWarning: boolean;
}

function endsPhrase({ kind, key }: Token, catalog: FoodCatalog): boolean {
  return kind === 'punctuation' || findExactMeaning(key, catalog)?.kind === 'link';
}

/** Turns a food table's "Rice, brown" into "brown Rice", if that is the name of another food. */
export function reorderInvertedName(
  tokens: readonly Token[],
  catalog: FoodCatalog,
): InvertedName | undefined {
  const commaIndex = tokens.findIndex((token) => endsPhrase(token, catalog));
  if (tokens[commaIndex]?.key !== ',' || !/^[A-Z]/.test(tokens[0]?.text ?? '')) return undefined;

  const nounTokens = tokens.slice(0, commaIndex);
  const laterTokens = tokens.slice(commaIndex + 1);
  const endIndex = laterTokens.findIndex((token) => endsPhrase(token, catalog));
  const attributeTokens = endIndex < 0 ? laterTokens : laterTokens.slice(0, endIndex);
  const nameTokens = [...attributeTokens, ...nounTokens];
  const [specificFood, ...otherFoods] = listFoods(nameTokens, catalog);
  if (!specificFood || otherFoods.some((food) => !isVarietyOf(specificFood, food))) {
    return undefined;
  }

  const nounFoods = listFoods(nounTokens, catalog);
  if (nounFoods.includes(specificFood)) return undefined;

  const attributeFoods = listFoods(attributeTokens, catalog);
  const isNounList = attributeFoods.length > 0 && !/^[a-z]/.test(attributeTokens[0]?.text ?? '');
  const isOneName = otherFoods.length + 1 === readTerms(nameTokens, catalog).length;
  if (isNounList || !isOneName) return undefined;

  const { ingredientSources } = catalog.getContents(specificFood.id);
  const keepsWarnings =
    attributeFoods.every(({ id }) => ingredientSources.has(id)) &&
    [...nounFoods, ...attributeFoods].every((food) => coversWarnings(specificFood, food, catalog));
  return {
    tokens: [...nameTokens, ...laterTokens.slice(attributeTokens.length)],
    hidesWarning: !keepsWarnings,
  };
}
