import { type } from 'arktype';

export const NUTRIENT_KEYS = [
  'kcal',
  'protein',
  'carbs',
  'fat',
  'satFat',
  'fibre',
  'sugar',
  'sodiumMg',
] as const;

export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** Amounts in grams, unless the key names a unit. `carbs` excludes fibre. Unknown is null, never 0. */
export type Nutrients = Record<NutrientKey, number | null>;

const gramsPer100gSchema = type('0 <= number <= 100 | null');

// The upper bounds are just above pure fat (900 kcal) and pure salt (39,300 mg of sodium).
export const nutrientsPer100gSchema = type({
  kcal: '0 <= number <= 950 | null',
  protein: gramsPer100gSchema,
  carbs: gramsPer100gSchema,
  fat: gramsPer100gSchema,
  satFat: gramsPer100gSchema,
  fibre: gramsPer100gSchema,
  sugar: gramsPer100gSchema,
  sodiumMg: '0 <= number <= 40000 | null',
});

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9, fibre: 2 };

const SALT_GRAMS_PER_SODIUM_MG = 2.5 / 1000;

/** The sum of the known parts. With `isComplete` false it is a lower bound. */
export interface NutrientTotal {
  amount: number;
  isComplete: boolean;
}

export type NutrientTotals = Record<NutrientKey, NutrientTotal>;

export interface Portion {
  grams: number;
  nutrientsPer100g: Nutrients;
}

export function mapNutrients<Value>(
  getValue: (key: NutrientKey) => Value,
): Record<NutrientKey, Value> {
  return {
    kcal: getValue('kcal'),
    protein: getValue('protein'),
    carbs: getValue('carbs'),
    fat: getValue('fat'),
    satFat: getValue('satFat'),
    fibre: getValue('fibre'),
    sugar: getValue('sugar'),
    sodiumMg: getValue('sodiumMg'),
  };
}

export function scaleAmount(amountPer100g: number | null, grams: number): number | null {
  return amountPer100g === null ? null : (amountPer100g * grams) / 100;
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // toPrecision removes binary noise, so that a sum of exactly 24.95 rounds up.
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}

/** Sums the known `amounts` and rounds once. */
export function sumAmounts(
  amounts: readonly (number | null)[],
  fractionDigits: number,
): NutrientTotal {
  const sum = amounts.reduce<number>((total, amount) => total + (amount ?? 0), 0);
  return { amount: roundToDigits(sum, fractionDigits), isComplete: !amounts.includes(null) };
}

/** Returns the display precision of a nutrient. Checks compare the amount that the user sees. */
export function getFractionDigits(key: NutrientKey): number {
  return key === 'kcal' || key === 'sodiumMg' ? 0 : 1;
}

export function sumNutrients(portions: readonly Portion[]): NutrientTotals {
  return mapNutrients((key) =>
    sumAmounts(
      portions.map(({ nutrientsPer100g, grams }) => scaleAmount(nutrientsPer100g[key], grams)),
      getFractionDigits(key),
    ),
  );
}

/** Below 0.1 g it keeps one significant digit, so that a small amount does not become 0. */
export function convertSodiumToSaltGrams(sodiumMg: number): number {
  const saltGrams = sodiumMg * SALT_GRAMS_PER_SODIUM_MG;
  return saltGrams < 0.1 ? Number(saltGrams.toPrecision(1)) : roundToDigits(saltGrams, 1);
}

export function convertSaltToSodiumMg(saltGrams: number): number {
  return saltGrams / SALT_GRAMS_PER_SODIUM_MG;
}
