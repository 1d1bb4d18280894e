import { extractAmount } from '../ingredients/extract-amount.ts';
import {
  type Ingredient,
  INGREDIENT_UNITS,
  type IngredientUnit,
} from '../ingredients/ingredient.ts';
import { roundToDigits } from '../nutrients/nutrients.ts';
import { MAX_SHOPPING_QUANTITY, type ShoppingLine } from './shopping-line.ts';

const METRIC_UNITS: IngredientUnit[] = ['gram', 'milliliter'];
const DIVISIBLE_UNITS: IngredientUnit[] = [...METRIC_UNITS, 'teaspoon', 'tablespoon', 'cup'];
const MAX_FRACTIONAL_QUANTITY = 10;
const FRACTION_STEP = 0.25;
const METRIC_STEP = 5;
const TEASPOONS_PER_TABLESPOON = 3;
const EXACT_FRACTION_DIGITS = 6;
/** The ingredient parser reads some units only before a name, and "cloves" only before this one. */
const PLACEHOLDER_NAME = 'garlic';

export const NO_AMOUNT = { quantity: null, unit: null, size: null };

export interface ShoppingAmount {
  quantity: number;
  unit: IngredientUnit;
  size: ShoppingLine['size'];
}

/** Returns null without a quantity, or for one that a line cannot hold. */
export function toShoppingAmount({
  quantity,
  unit,
  size,
}: Pick<Ingredient, 'quantity' | 'unit' | 'size'>): ShoppingAmount | null {
  if (!quantity || !unit || quantity > MAX_SHOPPING_QUANTITY) return null;
  return { quantity, unit, size: size === 'small' || size === 'large' ? size : null };
}

function getRoundingStep(quantity: number, unit: IngredientUnit): number {
  if (DIVISIBLE_UNITS.includes(unit) && quantity < MAX_FRACTIONAL_QUANTITY) return FRACTION_STEP;
  // A whole number stays, because it may be the size of a pack that the member typed.
  return METRIC_UNITS.includes(unit) && !Number.isInteger(quantity) ? METRIC_STEP : 1;
}

function roundUpQuantity(quantity: number, unit: IngredientUnit): number {
  // Floating-point noise must not turn 3 onions into 4.
  const exactQuantity = roundToDigits(quantity, EXACT_FRACTION_DIGITS);
  const step = getRoundingStep(exactQuantity, unit);
  return Math.max(Math.ceil(exactQuantity / step), 1) * step;
}

function convertTeaspoons(line: ShoppingLine): ShoppingLine {
  if (line.unit !== 'teaspoon' || line.quantity === null) return line;
  return { ...line, unit: 'tablespoon', quantity: line.quantity / TEASPOONS_PER_TABLESPOON };
}

/** Sums each unit, and both kinds of spoon as one, then rounds up to what one can buy or measure. */
export function sumShoppingAmounts(lines: readonly ShoppingLine[]): ShoppingAmount[] {
  const hasTablespoons = lines.some(({ unit }) => unit === 'tablespoon');
  const summedLines = hasTablespoons ? lines.map(convertTeaspoons) : lines;
  return INGREDIENT_UNITS.flatMap((unit) => {
    const unitLines = summedLines.filter((line) => line.unit === unit);
    const quantity = unitLines.reduce((sum, line) => sum + (line.quantity ?? 0), 0);
    if (quantity === 0) return [];

    const firstSize = unitLines[0]?.size ?? null;
    const size = unitLines.every((line) => line.size === firstSize) ? firstSize : null;
    return { quantity: roundUpQuantity(quantity, unit), unit, size };
  });
}

/** Parses a text such as "500 g + 2 EL". Returns null if a part is not an amount. */
export function parseShoppingAmounts(text: string): ShoppingAmount[] | null {
  if (text.trim() === '') return [];

  const amounts = text.split('+').map((part) => {
    const { amount, description } = extractAmount(`${part} ${PLACEHOLDER_NAME}`);
    return amount && description === PLACEHOLDER_NAME ? toShoppingAmount(amount) : null;
  });
  return amounts.every((amount) => amount !== null) ? amounts : null;
}

/** Makes `lines` sum to `amounts`. Every line stays, with or without an amount, for its recipe. */
export function replaceShoppingAmounts<Line extends ShoppingLine>(
  lines: readonly [Line, ...Line[]],
  amounts: readonly ShoppingAmount[],
): (Line | ShoppingLine)[] {
  const [{ name, isChecked }] = lines;
  return [
    ...lines.map((line, index) => ({ ...line, ...(amounts[index] ?? NO_AMOUNT) })),
    ...amounts.slice(lines.length).map((amount) => ({ ...amount, name, isChecked, recipe: null })),
  ];
}
