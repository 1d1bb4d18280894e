import { toNameKey } from '../matching/normalize-text.ts';
import { memoize } from '../memoize.ts';
import { type FoodContents, resolveFoodContents } from './food-contents.ts';
import type { Food } from './food.ts';

export interface FoodCatalog {
  foods: readonly Food[];
  /** By the `toNameKey` of each name. */
  foodsByName: ReadonlyMap<string, Food>;
  findFood: (foodId: string) => Food | undefined;
  getFood: (foodId: string) => Food;
  getContents: (foodId: string) => FoodContents;
}

export function createFoodCatalog(foods: readonly Food[]): FoodCatalog {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const foodsByName = new Map<string, Food>();
  for (const food of foods) {
    for (const name of [...food.names.de, ...food.names.en]) foodsByName.set(toNameKey(name), food);
  }

  function getFood(foodId: string): Food {
    const food = foodsById.get(foodId);
    if (!food) throw new RangeError(`foodId must be in the catalog, received ${foodId}`);
    return food;
  }

  const getContents = memoize((foodId: string): FoodContents =>
    resolveFoodContents(getFood(foodId), getContents),
  );

  return { foods, foodsByName, findFood: (foodId) => foodsById.get(foodId), getFood, getContents };
}

/** Returns a getter that builds an index of a catalog on first use, so that loading stays fast. */
export function createLazyIndex<Index>(
  buildIndex: (catalog: FoodCatalog) => Index,
): (catalog: FoodCatalog) => Index {
  return memoize(buildIndex);
}
