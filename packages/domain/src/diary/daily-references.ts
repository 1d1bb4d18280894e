import {
  convertSodiumToSaltGrams,
  KCAL_PER_GRAM,
  type NutrientTotal,
  type NutrientTotals,
} from '../nutrients/nutrients.ts';
import type { Condition } from '../profiles/profile.ts';

const SALT_REFERENCE_GRAMS = 5;
const ENERGY_SHARES = { sugar: 0.1, satFat: 0.1 };

export interface DailyReference {
  condition: Condition;
  nutrient: 'salt' | 'sugar' | 'satFat';
  eatenGrams: NutrientTotal;
  referenceGrams: number;
}

/** Returns the day's intake of each nutrient that matters for one of `conditions`. */
export function listDailyReferences(
  totals: NutrientTotals,
  conditions: readonly Condition[],
  targetKcal: number,
): DailyReference[] {
  const references: DailyReference[] = [
    {
      condition: 'hypertension',
      nutrient: 'salt',
      eatenGrams: { ...totals.sodiumMg, amount: convertSodiumToSaltGrams(totals.sodiumMg.amount) },
      referenceGrams: SALT_REFERENCE_GRAMS,
    },
    {
      condition: 'diabetes2',
      nutrient: 'sugar',
      eatenGrams: totals.sugar,
      referenceGrams: Math.round((targetKcal * ENERGY_SHARES.sugar) / KCAL_PER_GRAM.carbs),
    },
    {
      condition: 'cholesterol',
      nutrient: 'satFat',
      eatenGrams: totals.satFat,
      referenceGrams: Math.round((targetKcal * ENERGY_SHARES.satFat) / KCAL_PER_GRAM.fat),
    },
  ];
  return references.filter(({ condition }) => conditions.includes(condition));
}
