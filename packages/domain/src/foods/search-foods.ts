import { normalizeText } from '../matching/normalize-text.ts';
import type { Language } from '../text/language.ts';
import type { FoodCatalog } from './food-catalog.ts';
import type { Food } from './food.ts';

const MAX_RESULT_COUNT = 20;

export interface FoodSearchResult {
  food: Food;
  /** The name of the food that matched the query. */
  name: string;
}

export function searchFoods(
  query: string,
  language: Language,
  catalog: FoodCatalog,
): FoodSearchResult[] {
  const normalizedQuery = normalizeText(query.trim());
  if (normalizedQuery === '') return [];
  return catalog.foods
    .flatMap((food) => {
      const name = food.names[language].find((candidate) =>
        normalizeText(candidate).startsWith(normalizedQuery),
      );
      return name === undefined ? [] : [{ food, name }];
    })
    .sort((left, right) => left.name.length - right.name.length)
    .slice(0, MAX_RESULT_COUNT);
}
