import type { TextMatch } from '../matching/match-foods.ts';
import { mapNutrients } from '../nutrients/nutrients.ts';
import type { Composition } from './food.ts';

/** A recipe weighs pasta dry (`bought`); a plate holds it cooked (`served`). */
export type FoodState = 'bought' | 'served';

/** Returns the composition per 100 g of what a text names; all null if it names no known food. */
export function estimateComposition(textMatch: TextMatch, defaultState: FoodState): Composition {
  const food = textMatch.matches[0]?.food;
  if (!food) return { nutrientsPer100g: mapNutrients(() => null), vitaminKUg: null };
  return defaultState === 'served' && food.cooked ? food.cooked : food;
}
