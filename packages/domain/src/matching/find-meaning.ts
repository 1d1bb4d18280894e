import { createLazyIndex, type FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { ADJECTIVE_ENDING, listBaseForms, listStems } from './inflection.ts';
import { DEPENDENT_WORDS } from './vocabulary/dependent-words.ts';
import { FILLER_WORDS } from './vocabulary/filler-words.ts';
import type { Meaning } from './vocabulary/meaning.ts';
import { PREPARATION_WORDS } from './vocabulary/preparation-words.ts';
import { QUALIFIER_WORDS } from './vocabulary/qualifier-words.ts';
import { STRUCTURE_WORDS } from './vocabulary/structure-words.ts';

const VOCABULARY: ReadonlyMap<string, Meaning> = new Map(
  [
    ...FILLER_WORDS,
    ...DEPENDENT_WORDS,
    ...PREPARATION_WORDS,
    ...QUALIFIER_WORDS,
    ...STRUCTURE_WORDS,
  ].flatMap(({ words, ...meaning }) =>
    words.split(/\s+/).map((word) => [word.replaceAll('_', ''), meaning]),
  ),
);

// A catalog name wins over the vocabulary, but these would become the head of "Paprika, gefüllt".
const MODIFIERS_WITH_CATALOG_NAME = new Set(
  'ueberbacken gratiniert augratin gratinated gefuellt stuffed filled crusted geschwefelt knochen'.split(
    ' ',
  ),
);

// Too short for `listBaseForms`, whose limit keeps "Eisen" from being a form of "Eis".
const SHORT_ADJECTIVE = /^(?:roh|rot|gut|pur)e[mnrs]$/;

/** A stem that two foods share maps to null. */
const getFoodsByStem = createLazyIndex(({ foodsByName }) => {
  const foodsByStem = new Map<string, Food | null>();
  foodsByName.forEach((food, key) => {
    for (const stem of listStems(key)) {
      const isShared = foodsByStem.has(stem) && foodsByStem.get(stem) !== food;
      foodsByStem.set(stem, isShared ? null : food);
    }
  });
  return foodsByStem;
});

function toFoodMeaning(food: Food): Meaning {
  return { kind: 'food', food, isCertain: true, hasWeight: true };
}

export function findExactMeaning(key: string, catalog: FoodCatalog): Meaning | undefined {
  const food = catalog.foodsByName.get(key);
  return food && !MODIFIERS_WITH_CATALOG_NAME.has(key) ? toFoodMeaning(food) : VOCABULARY.get(key);
}

export function isFormWord(key: string): boolean {
  return VOCABULARY.get(key)?.kind === 'form';
}

/** Finds a food or a vocabulary word. Only `key` may be inflected, not the words in `prefix`. */
export function findMeaning(key: string, catalog: FoodCatalog, prefix = ''): Meaning | undefined {
  const exactMeaning = findExactMeaning(prefix + key, catalog);
  if (exactMeaning) return exactMeaning;
  if (SHORT_ADJECTIVE.test(key)) return VOCABULARY.get(prefix + key.replace(ADJECTIVE_ENDING, ''));

  for (const baseForm of listBaseForms(key)) {
    const meaning = findExactMeaning(prefix + baseForm, catalog);
    if (meaning) return meaning;
  }

  const food = getFoodsByStem(catalog).get(prefix + key);
  return food ? toFoodMeaning(food) : undefined;
}
