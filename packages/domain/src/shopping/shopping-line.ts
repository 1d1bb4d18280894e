import { type } from 'arktype';
import { INGREDIENT_UNITS } from '../ingredients/ingredient.ts';
import { planPositionSchema } from '../meal-plans/planned-meal.ts';
import { recipeSchema } from '../recipes/recipe.ts';

export const MAX_SHOPPING_NAME_LENGTH = 300;
export const MAX_SHOPPING_QUANTITY = 1_000_000;

/** One ingredient of one recipe, or one typed item. Its aisle and allergy level are never stored. */
export const shoppingLineSchema = type({
  /** The whole text after the amount, notes included, because the allergy check reads it. */
  name: `0 < string <= ${MAX_SHOPPING_NAME_LENGTH}`,
  quantity: `0 < number <= ${MAX_SHOPPING_QUANTITY} | null`,
  unit: type.enumerated(...INGREDIENT_UNITS, null),
  size: "'small' | 'large' | null",
  isChecked: 'boolean',
  recipe: recipeSchema.pick('id', 'title').or('null'),
  /** The slot of the planned meal, if the line was added with its week. */
  'planPosition?': planPositionSchema,
});

export type ShoppingLine = typeof shoppingLineSchema.infer;
