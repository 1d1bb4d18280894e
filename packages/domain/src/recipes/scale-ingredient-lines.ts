import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Amount, IngredientUnit } from '../ingredients/ingredient.ts';
import { parseItem } from '../ingredients/parse-item.ts';
import { collapseWhitespace } from '../ingredients/punctuation.ts';
import { removeHeading } from '../ingredients/recipe-headings.ts';
import { splitCombinedLine } from '../ingredients/split-combined-line.ts';
import { roundToDigits } from '../nutrients/nutrients.ts';
import type { Recipe } from './recipe.ts';

const MIN_WHOLE_QUANTITY = 10;
const INDIVISIBLE_UNITS: IngredientUnit[] = ['pinch', 'dash', 'splash', 'drop'];

export interface ScaledLine {
  /** Null for a heading, and for a line without an amount. */
  amount: Amount | null;
  text: string;
}

export function roundQuantity(quantity: number): number {
  return roundToDigits(quantity, quantity < MIN_WHOLE_QUANTITY ? 2 : 0);
}

export function scaleDisplayAmount({ quantity, unit, size }: Amount, factor: number): Amount {
  const scaledQuantity = INDIVISIBLE_UNITS.includes(unit)
    ? Math.max(Math.round(quantity * factor), 1)
    : roundQuantity(quantity * factor);
  return { quantity: scaledQuantity, unit, size };
}

function scaleLine(line: string, factor: number, catalog: FoodCatalog): ScaledLine {
  const { ingredient, itemName } = parseItem(line, catalog);
  const { quantity, unit, size } = ingredient;
  if (!quantity || !unit) return { amount: null, text: line };
  return { amount: scaleDisplayAmount({ quantity, unit, size }, factor), text: itemName };
}

/** Returns the ingredients of `recipe` for `servings`, for display. */
export function scaleIngredientLines(
  recipe: Recipe,
  servings: number,
  catalog: FoodCatalog,
): ScaledLine[] {
  return recipe.ingredients
    .flatMap((line) => splitCombinedLine(removeHeading(collapseWhitespace(line)) || line, catalog))
    .map((line) => scaleLine(line, servings / recipe.servings, catalog));
}
