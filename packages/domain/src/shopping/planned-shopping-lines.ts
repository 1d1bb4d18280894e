import type { FoodCatalog } from '../foods/food-catalog.ts';
import { isSamePosition, type PlannedMeal } from '../meal-plans/planned-meal.ts';
import { applySubstitutions } from '../recipes/substitutions.ts';
import { createRecipeShoppingLines } from './create-shopping-lines.ts';
import type { ShoppingLine } from './shopping-line.ts';

/** Returns the ingredients of the planned portion for each of `personCount` people. */
export function createPlannedShoppingLines(
  { date, slot, recipe, portion, substitutions }: PlannedMeal,
  personCount: number,
  catalog: FoodCatalog,
): ShoppingLine[] {
  const lines = createRecipeShoppingLines(
    { recipe: applySubstitutions(recipe, substitutions, catalog), servings: portion * personCount },
    catalog,
  );
  return lines.map((line) => ({ ...line, planPosition: { date, slot } }));
}

/** True if one of `lines`, checked or not, was added for this recipe in this slot. */
export function isMealListed(meal: PlannedMeal, lines: readonly ShoppingLine[]): boolean {
  return lines.some(
    ({ recipe, planPosition }) =>
      recipe?.id === meal.recipe.id && planPosition && isSamePosition(planPosition, meal),
  );
}
