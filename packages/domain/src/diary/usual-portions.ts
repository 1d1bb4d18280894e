import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { toNameKey } from '../matching/normalize-text.ts';
import type { Meal } from '../meals/meal.ts';

/** The same for "Reis" and "boiled rice", but not for "rice with chicken". */
function getFoodKey(itemName: string, catalog: FoodCatalog): string {
  const { matches, unrecognizedWords } = matchFoods(itemName, catalog);
  const isRecognized = matches.length > 0 && unrecognizedWords.length === 0;
  return isRecognized ? matches.map(({ food }) => food.id).join() : toNameKey(itemName);
}

/**
 * Returns a function that gives the grams that the member last confirmed for an item's food.
 * `meals` are ordered newest first. Recipes do not count, because they weigh raw ingredients.
 */
export function createUsualGramsLookup(
  meals: readonly Meal[],
  catalog: FoodCatalog,
): (itemName: string) => number | undefined {
  const gramsByFoodKey = new Map(
    meals
      .filter(({ isPortionConfirmed, source }) => isPortionConfirmed && source !== 'recipe')
      .flatMap(({ items }) => items)
      .reverse()
      .map(({ name, grams }) => [getFoodKey(name, catalog), grams]),
  );
  return (itemName) => gramsByFoodKey.get(getFoodKey(itemName, catalog));
}
