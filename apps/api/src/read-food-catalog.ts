import { readdirSync, readFileSync } from 'node:fs';
import type { Food } from '@photo-calorie/domain';
import { createFoodCatalog, type FoodCatalog } from '@photo-calorie/domain/food-catalog';

const FOOD_DIRECTORY = new URL('../../../packages/domain/data/foods/', import.meta.url);

function readFoods(fileName: string): Food[] {
  // The catalog tests validate every entry against the type.
  return JSON.parse(readFileSync(new URL(fileName, FOOD_DIRECTORY), 'utf8')) as Food[];
}

/**
 * Returns the same catalog as `loadFoodCatalog`, which imports the files. tsx compiles imported JSON
 * to JavaScript with a source map, which takes several times the time and memory of parsing it.
 */
export function readFoodCatalog(): FoodCatalog {
  const fileNames = readdirSync(FOOD_DIRECTORY).filter((fileName) => fileName.endsWith('.json'));
  return createFoodCatalog(fileNames.sort().flatMap(readFoods));
}
