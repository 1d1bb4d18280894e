import type { FoodCatalog } from '../foods/food-catalog.ts';
import { resolveFoodContents } from '../foods/food-contents.ts';
import type { Food } from '../foods/food.ts';
import { isVarietyOf } from './food-kinds.ts';
import { createMatch, type FoodMatch, reduceSources } from './food-match.ts';
import type { Term } from './read-terms.ts';
import { ABSENCE_QUALIFIERS_BY_WORD } from './vocabulary/qualifier-words.ts';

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
