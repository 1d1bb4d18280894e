import {
  NUTRIENT_KEYS,
  type NutrientKey,
  type Nutrients,
  nutrientsPer100gSchema,
} from '../nutrients/nutrients.ts';
import type { MealItem } from './meal.ts';

function setNutrient(item: MealItem, key: NutrientKey, amountPer100g: number | null): MealItem {
  return { ...item, nutrientsPer100g: { ...item.nutrientsPer100g, [key]: amountPer100g } };
}

/** Returns null if the estimates cannot reach `statedPer100g`, as when no item has the nutrient. */
function scaleEstimates(
  items: MealItem[],
  key: NutrientKey,
  statedPer100g: number,
): MealItem[] | null {
  const getEstimate = (item: MealItem): number => item.nutrientsPer100g[key] ?? 0;
  const totalGrams = items.reduce((sum, item) => sum + item.grams, 0);
  const estimatedPer100g =
    items.reduce((sum, item) => sum + getEstimate(item) * item.grams, 0) / totalGrams;
  if (estimatedPer100g === 0) return null;

  const factor = statedPer100g / estimatedPer100g;
  const scaledItems = items.map((item) => setNutrient(item, key, getEstimate(item) * factor));
  const isPossible = scaledItems.every((item) =>
    nutrientsPer100gSchema.allows(item.nutrientsPer100g),
  );
  return isPossible ? scaledItems : null;
}

/** Makes `items` add up to a label's figures. Where it can, each keeps its share of a nutrient. */
export function applyStatedNutrients(
  items: MealItem[],
  statedNutrientsPer100g: Partial<Nutrients>,
): MealItem[] {
  let adjustedItems = items;
  for (const key of NUTRIENT_KEYS) {
    const statedPer100g = statedNutrientsPer100g[key];
    if (statedPer100g === undefined) continue;

    const scaledItems =
      statedPer100g === null ? null : scaleEstimates(adjustedItems, key, statedPer100g);
    adjustedItems =
      scaledItems ?? adjustedItems.map((item) => setNutrient(item, key, statedPer100g));
  }
  return adjustedItems;
}
