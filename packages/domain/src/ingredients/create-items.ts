import { clampItemGrams } from '../meals/edit-meal.ts';
import { MAX_ITEM_NAME_LENGTH, type MealItem } from '../meals/meal.ts';
import type { Portion } from '../nutrients/nutrients.ts';
import { splitByLength } from './text-length.ts';

/** Returns one item, or several that share the weight if `name` is too long for one. */
export function createParsedItems(name: string, { grams, nutrientsPer100g }: Portion): MealItem[] {
  const nameParts = splitByLength(name, MAX_ITEM_NAME_LENGTH);
  return nameParts.map((namePart) => ({
    name: namePart,
    nameSource: 'user',
    grams: clampItemGrams(grams / nameParts.length),
    confidence: 1,
    likelyIngredients: [],
    nutrientsPer100g,
  }));
}
