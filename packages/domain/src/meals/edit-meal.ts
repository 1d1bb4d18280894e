import { estimateComposition } from '../foods/estimate-composition.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { ITEM_GRAMS_RANGE, type Meal, type MealItem } from './meal.ts';

export interface ItemInput {
  name: string;
  grams: number;
}

export function clampItemGrams(grams: number): number {
  return Math.min(Math.max(grams, ITEM_GRAMS_RANGE.min), ITEM_GRAMS_RANGE.max);
}

/** Creates an item that the user named. Its nutrients come from the catalog, or are unknown. */
export function createUserItem({ name, grams }: ItemInput, catalog: FoodCatalog): MealItem {
  const { nutrientsPer100g } = estimateComposition(matchFoods(name, catalog), 'served');
  return {
    name,
    nameSource: 'user',
    grams,
    confidence: 1,
    likelyIngredients: [],
    nutrientsPer100g,
  };
}

/** Multiplies every item's weight. Choosing a factor, 1 included, confirms the portion. */
export function scaleMeal(meal: Meal, factor: number): Meal {
  return {
    ...meal,
    isPortionConfirmed: true,
    items: meal.items.map((item) => ({ ...item, grams: clampItemGrams(item.grams * factor) })),
  };
}

export function addMealItem(meal: Meal, input: ItemInput, catalog: FoodCatalog): Meal {
  return { ...meal, items: [...meal.items, createUserItem(input, catalog)] };
}

/** Weighing keeps the item's figures; renaming replaces the item with the catalog's food. */
export function updateMealItem(
  meal: Meal,
  itemIndex: number,
  input: ItemInput,
  catalog: FoodCatalog,
): Meal {
  const items = meal.items.map((item, index) => {
    if (index !== itemIndex) return item;
    return input.name === item.name
      ? { ...item, grams: input.grams }
      : createUserItem(input, catalog);
  });
  const isWeighed = input.grams !== meal.items[itemIndex]?.grams;
  return { ...meal, items, isPortionConfirmed: meal.isPortionConfirmed || isWeighed };
}

export function removeMealItem(meal: Meal, itemIndex: number): Meal {
  return { ...meal, items: meal.items.filter((_, index) => index !== itemIndex) };
}
