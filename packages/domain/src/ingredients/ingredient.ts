import { FOOD_UNITS } from '../foods/food.ts';
import { roundToDigits } from '../nutrients/nutrients.ts';

const EXACT_FRACTION_DIGITS = 6;
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Other masses are converted to `gram`, and other volumes to `milliliter`. */
export const INGREDIENT_UNITS = [
  'gram',
  ...FOOD_UNITS,
  'pinch',
  'drop',
  'dash',
  'splash',
  'knob',
  'glass',
  'stick',
  'portion',
  'centimeter',
] as const;

export type IngredientUnit = (typeof INGREDIENT_UNITS)[number];
export type IngredientSize = 'small' | 'medium' | 'large' | 'level' | 'heaped';

export interface Amount {
  quantity: number;
  unit: IngredientUnit;
  size: IngredientSize | null;
  /** An English "tbsp" holds a full 15 ml, whereas a German "EL" is cutlery and holds less. */
  isMeasuringSpoon?: true;
}

export interface Ingredient {
  /** Null, like `unit`, if the line states no amount or a vague one. */
  quantity: number | null;
  unit: IngredientUnit | null;
  size: IngredientSize | null;
  isMeasuringSpoon?: true;
  name: string;
  note: string | null;
}

/** A value that was read from the start of a text, and the text after it. */
export interface Prefix<Value> {
  value: Value;
  rest: string;
}

export function scaleIngredient(ingredient: Ingredient, factor: number): Ingredient {
  if (ingredient.quantity === null) return ingredient;

  // Only binary noise is rounded away, so that a third stays exact for the next scaling.
  const product = ingredient.quantity * factor;
  const roundedProduct = roundToDigits(product, EXACT_FRACTION_DIGITS);
  const isNoise = Math.abs(product - roundedProduct) < FLOATING_POINT_TOLERANCE;
  return { ...ingredient, quantity: isNoise ? roundedProduct : product };
}
