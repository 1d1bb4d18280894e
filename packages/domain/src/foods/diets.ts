import { matchFoods } from '../matching/match-foods.ts';
import type { Meal } from '../meals/meal.ts';
import type { Diet } from '../profiles/profile.ts';
import type { FoodCatalog } from './food-catalog.ts';
import { ANIMAL_SOURCES, type AnimalSource } from './food.ts';

const EXCLUDED_SOURCES: Record<Diet, readonly AnimalSource[]> = {
  vegan: ANIMAL_SOURCES,
  vegetarian: ['pork', 'meat', 'fish', 'shellfish'],
  pescatarian: ['pork', 'meat'],
  noPork: ['pork'],
};

/** A possible animal source counts against a diet, and so does an item that names no known food. */
export function fitsDiet(meal: Meal, diet: Diet, catalog: FoodCatalog): boolean {
  return meal.items
    .flatMap((item) => [item.name, ...item.likelyIngredients])
    .every((text) => {
      const { matches } = matchFoods(text, catalog);
      const hasExcludedSource = matches.some(({ animalSources }) =>
        EXCLUDED_SOURCES[diet].some((source) => animalSources.has(source)),
      );
      return matches.length > 0 && !hasExcludedSource;
    });
}
