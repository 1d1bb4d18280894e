import { isWithinOneEdit } from '../matching/is-within-one-edit.ts';
import { splitWords, toNameKey } from '../matching/normalize-text.ts';
import { type Language, LANGUAGES } from '../text/language.ts';
import { createLazyIndex, type FoodCatalog } from './food-catalog.ts';
import type { Food } from './food.ts';

const MAX_RESULT_COUNT = 20;
const MIN_SUBSTRING_QUERY_LENGTH = 2;
const MIN_TYPO_QUERY_LENGTH = 4;

/** The sort position of a match in the user's own language and in the other one. */
interface Rank {
  own: number;
  other: number;
}

const RANKS = {
  exact: { own: 0, other: 1 },
  prefix: { own: 2, other: 5 },
  wordPrefix: { own: 3, other: 6 },
  substring: { own: 4, other: 7 },
  typo: { own: 8, other: 9 },
} satisfies Record<string, Rank>;

/** In letters of name length. */
const OBSCURITY_WEIGHTS = { synonym: 6, useCountDoubling: -2 };

export interface FoodSearchResult {
  food: Food;
  /** The name of the food that matched the query. */
  name: string;
}

interface SearchEntry extends FoodSearchResult {
  key: string;
  language: Language;
}

/** Lists every name, plain foods first: short display names of foods that many others contain. */
const getSearchEntries = createLazyIndex(({ foods }): SearchEntry[] => {
  const useCounts = new Map<string, number>();
  for (const foodId of foods.flatMap(({ ingredientIds }) => ingredientIds)) {
    useCounts.set(foodId, (useCounts.get(foodId) ?? 0) + 1);
  }

  return foods
    .flatMap((food) =>
      LANGUAGES.flatMap((language) =>
        food.names[language].map((name, nameIndex) => {
          const obscurity =
            name.length +
            (nameIndex > 0 ? OBSCURITY_WEIGHTS.synonym : 0) +
            Math.log2(1 + (useCounts.get(food.id) ?? 0)) * OBSCURITY_WEIGHTS.useCountDoubling;
          return { food, name, key: toNameKey(name), language, obscurity };
        }),
      ),
    )
    .sort((left, right) => left.obscurity - right.obscurity);
});

function startsWithTypo(key: string, queryKey: string): boolean {
  // One edit leaves a letter in common between the first two of the name and of the query.
  const queryStart = queryKey.slice(0, 2);
  if (!queryStart.includes(key.charAt(0)) && !queryStart.includes(key.charAt(1))) return false;

  return [-1, 0, 1].some((offset) =>
    isWithinOneEdit(key.slice(0, queryKey.length + offset), queryKey),
  );
}

function getRank({ key, name }: SearchEntry, queryKey: string): Rank | undefined {
  if (key === queryKey) return RANKS.exact;
  if (key.startsWith(queryKey)) return RANKS.prefix;
  if (queryKey.length >= MIN_SUBSTRING_QUERY_LENGTH && key.includes(queryKey)) {
    const startsWord = splitWords(name).some((word) => toNameKey(word).startsWith(queryKey));
    return startsWord ? RANKS.wordPrefix : RANKS.substring;
  }
  return queryKey.length >= MIN_TYPO_QUERY_LENGTH && startsWithTypo(key, queryKey)
    ? RANKS.typo
    : undefined;
}

/** Lists the foods for a type-ahead `query`, the best first and each food once. */
export function searchFoods(
  query: string,
  language: Language,
  catalog: FoodCatalog,
): FoodSearchResult[] {
  const queryKey = toNameKey(query);
  if (queryKey === '') return [];

  const rankedEntries: { entry: SearchEntry; rank: number }[] = [];
  for (const entry of getSearchEntries(catalog)) {
    const rank = getRank(entry, queryKey);
    if (rank === undefined) continue;

    rankedEntries.push({ entry, rank: entry.language === language ? rank.own : rank.other });
  }

  const resultsByFood = new Map<Food, FoodSearchResult>();
  for (const { entry } of rankedEntries.sort((left, right) => left.rank - right.rank)) {
    if (resultsByFood.size === MAX_RESULT_COUNT) break;
    if (!resultsByFood.has(entry.food)) {
      resultsByFood.set(entry.food, { food: entry.food, name: entry.name });
    }
  }
  return [...resultsByFood.values()];
}
