export { listSkippedChecks } from './checks/active-checks.ts';
export * from './checks/check-level.ts';
export type * from './checks/check-result.ts';
export * from './checks/evaluate-checks.ts';
export * from './checks/resolve-allergen.ts';
export * from './dates/calendar-date.ts';
export * from './foods/diets.ts';
export type { FoodCatalog } from './foods/food-catalog.ts';
export * from './foods/food.ts';
export * from './foods/search-foods.ts';
export * from './foods/triggers.ts';
export { getIngredientGrams } from './ingredients/ingredient-grams.ts';
export {
  type Ingredient,
  INGREDIENT_UNITS,
  type IngredientSize,
  type IngredientUnit,
  scaleIngredient,
} from './ingredients/ingredient.ts';
export { matchIngredient } from './ingredients/match-ingredient.ts';
export * from './ingredients/parse-ingredient-line.ts';
export * from './ingredients/text-length.ts';
export { matchFoods } from './matching/match-foods.ts';
export * from './meals/create-photo-item.ts';
export * from './meals/create-recipe-meal.ts';
export * from './meals/create-typed-meal.ts';
export * from './meals/edit-meal.ts';
export * from './meals/meal-slot.ts';
export * from './meals/meal.ts';
export * from './nutrients/nutrients.ts';
export * from './profiles/profile.ts';
export * from './profiles/split-allergen-text.ts';
export * from './targets/calorie-target.ts';
export * from './targets/macro-targets.ts';
export * from './text/language.ts';
export * from './text/number-range.ts';
export * from './text/parse-decimal.ts';
export * from './chat/index.ts';
export * from './diary/index.ts';
export * from './labs/index.ts';
export * from './meal-plans/index.ts';
export * from './recipes/index.ts';
export * from './shopping/index.ts';
