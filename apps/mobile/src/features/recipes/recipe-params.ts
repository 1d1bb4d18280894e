import type { PlannedMeal, PlanPosition, Recipe } from '@photo-calorie/domain';

export type RecipeParams = {
  recipeId: string;
  /** The copy that a list already holds, with which the screen opens at once and offline. */
  recipe?: Recipe;
  /** The plan's meal from which the screen was opened. */
  plannedMeal?: PlannedMeal;
  /** The plan's slot for which a recipe is being chosen. */
  position?: PlanPosition;
};

export type RecipeParamList = {
  RecipeSearch: Pick<RecipeParams, 'position'> | undefined;
  Recipe: RecipeParams;
};
