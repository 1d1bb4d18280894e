import {
  mapNutrients,
  type NutrientTotal,
  type NutrientTotals,
  type Portion,
  scaleAmount,
  sumAmounts,
  sumNutrients,
} from '../nutrients/nutrients.ts';
import { type EntryContent, isFoodEntry } from './entry-content.ts';

export const WATER_GOAL_ML = 1500;
export const WATER_GLASS_ML = 250;

const EXACT_FRACTION_DIGITS = 6;

function listPortions(entry: EntryContent): Portion[] {
  if (entry.type === 'meal') return entry.meal.items;
  if (entry.type !== 'quickAdd') return [];
  return [{ grams: 100, nutrientsPer100g: { ...mapNutrients(() => null), kcal: entry.kcal } }];
}

/** A quick add makes every total but kcal a lower bound. Exercise is not subtracted. */
export function sumEatenNutrients(entries: readonly EntryContent[]): NutrientTotals {
  return sumNutrients(entries.flatMap(listPortions));
}

/** Null unless `entry` is food. It keeps fractions, so that a day's sum is rounded only once. */
export function getEatenKcal(entry: EntryContent): NutrientTotal | null {
  if (!isFoodEntry(entry)) return null;
  const amounts = listPortions(entry).map(({ nutrientsPer100g, grams }) =>
    scaleAmount(nutrientsPer100g.kcal, grams),
  );
  return sumAmounts(amounts, EXACT_FRACTION_DIGITS);
}

export function sumWaterMl(entries: readonly EntryContent[]): number {
  return entries.reduce((sum, entry) => sum + (entry.type === 'water' ? entry.ml : 0), 0);
}

export function sumBurnedKcal(entries: readonly EntryContent[]): number {
  return entries.reduce(
    (sum, entry) => sum + (entry.type === 'exercise' ? entry.kcalBurned : 0),
    0,
  );
}
