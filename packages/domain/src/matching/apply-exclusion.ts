import type { FoodCatalog } from '../foods/food-catalog.ts';
import { resolveFoodContents } from '../foods/food-contents.ts';
import type { Food } from '../foods/food.ts';
import type { Trigger } from '../foods/triggers.ts';
import { applyQualifier } from './apply-qualifier.ts';
import { isVarietyOf } from './food-kinds.ts';
import { createMatch, type FoodMatch, reduceSources } from './food-match.ts';
import type { Term } from './read-terms.ts';
import { ABSENCE_QUALIFIERS_BY_WORD } from './vocabulary/qualifier-words.ts';

/** Allergens whose name also means one food of the group: "ohne Milch" may leave the butter in. */
const AMBIGUOUS_ALLERGENS: Trigger[] = ['milk', 'nuts', 'fish', 'soybeans'];

/** Creates the match of `food` without the direct ingredients that `exclusions` name. */
export function createMatchWithout(
  food: Food,
  exclusions: readonly Term[],
  catalog: FoodCatalog,
): FoodMatch {
  const match = createMatch(food, catalog);
  const excludedFoods = exclusions.flatMap(({ meaning, key }) =>
    meaning.kind === 'food' && !ABSENCE_QUALIFIERS_BY_WORD.has(key) ? meaning.food : [],
  );
  if (excludedFoods.length === 0) return match;

  const isKept = (foodId: string): boolean =>
    !excludedFoods.some((excludedFood) => isVarietyOf(catalog.getFood(foodId), excludedFood));
  const contents = resolveFoodContents(
    {
      ...food,
      ingredientIds: food.ingredientIds.filter(isKept),
      possibleIngredientIds: food.possibleIngredientIds?.filter(isKept),
    },
    catalog.getContents,
  );
  const removedSources = new Map(
    [...match.triggerSources].filter(([trigger]) => !contents.triggerSources.has(trigger)),
  );
  if (!contents.hasVariableRecipe) {
    const triggerSources = new Map([...contents.triggerSources, ...removedSources]);
    return { ...contents, food, triggerSources, clearedTriggers: [...removedSources.keys()] };
  }

  // A cleared trigger would settle the recipe, which may have a source that the catalog lacks.
  // For nuts that is likely enough to warn, because one kind often replaces another.
  const nutSources = [...reduceSources(removedSources)].filter(([trigger]) => trigger === 'nuts');
  return {
    ...contents,
    food,
    triggerSources: new Map([...contents.triggerSources, ...nutSources]),
    clearedTriggers: [],
  };
}

function hasOtherCarrier(
  match: FoodMatch,
  trigger: Trigger,
  excludedFood: Food,
  catalog: FoodCatalog,
): boolean {
  // A food with a fixed definition, such as tofu, cannot lack what it is made from.
  if (!match.food.hasVariableRecipe && match.triggerSources.get(trigger)?.isCertain) return true;

  return [...match.ingredientSources].some(([foodId, { isCertain }]) => {
    const source = catalog.getContents(foodId).triggerSources.get(trigger);
    return isCertain && source?.isCertain && !source.foodPath.includes(excludedFood);
  });
}

/** Applies an exclusion that names an allergen itself, such as "ohne Ei", as a qualifier. */
export function applyAllergenExclusion(
  match: FoodMatch,
  { meaning, key }: Term,
  catalog: FoodCatalog,
): FoodMatch {
  const qualifier = ABSENCE_QUALIFIERS_BY_WORD.get(key);
  if (!qualifier) return match;

  const isAmbiguous =
    meaning.kind === 'food' &&
    qualifier.clearedTriggers.some(
      (trigger) =>
        AMBIGUOUS_ALLERGENS.includes(trigger) &&
        hasOtherCarrier(match, trigger, meaning.food, catalog),
    );
  return applyQualifier(
    match,
    isAmbiguous
      ? { ...qualifier, clearedTriggers: [], reducedTriggers: qualifier.clearedTriggers }
      : qualifier,
    catalog,
  );
}
