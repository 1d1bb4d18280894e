import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Meal } from '../meals/meal.ts';
import { memoize } from '../memoize.ts';
import { type NutrientTotal, sumNutrients } from '../nutrients/nutrients.ts';
import type { Profile } from '../profiles/profile.ts';
import { rateRecipeMeal, type RecipeRating } from '../recipes/exclusions.ts';
import { createPortionMeal } from '../recipes/portion-meal.ts';
import { applySubstitutions } from '../recipes/substitutions.ts';
import type { PlannedMeal } from './planned-meal.ts';

export interface RatedPlannedMeal extends PlannedMeal, RecipeRating {
  /** The planned portion, with the substitutions applied. */
  meal: Meal;
  kcal: NutrientTotal;
}

export function resolvePlannedMeal(
  { recipe, portion, substitutions }: PlannedMeal,
  catalog: FoodCatalog,
): Meal {
  return createPortionMeal(applySubstitutions(recipe, substitutions, catalog), portion, catalog);
}

/** The rater keeps the result for each `PlannedMeal` object, so that a swap rates one meal only. */
export function createPlannedMealRater(
  profile: Profile | null,
  catalog: FoodCatalog,
): (plannedMeal: PlannedMeal) => RatedPlannedMeal {
  return memoize((plannedMeal) => {
    const meal = resolvePlannedMeal(plannedMeal, catalog);
    const rating = rateRecipeMeal({ meal, tags: plannedMeal.recipe.tags }, profile, catalog);
    return { ...plannedMeal, ...rating, meal, kcal: sumNutrients(meal.items).kcal };
  });
}
