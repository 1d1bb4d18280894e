export { isExcludingResult, rateRecipeMeal, type RecipeRating } from './exclusions.ts';
export { createPortionMeal } from './portion-meal.ts';
export * from './recipe-index.ts';
export * from './recipe.ts';
export { scaleStep } from './scale-step.ts';
export * from './search-recipes.ts';
export * from './source-doubts.ts';
export * from './substitutions.ts';
export { type ScaledLine, scaleIngredientLines } from './scale-ingredient-lines.ts';
