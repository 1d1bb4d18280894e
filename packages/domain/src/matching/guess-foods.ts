import { createLazyIndex, type FoodCatalog } from '../foods/food-catalog.ts';
import { findMeaning } from './find-meaning.ts';
import { isWithinOneEdit } from './is-within-one-edit.ts';
import { MAX_PART_LENGTH, MIN_PART_LENGTH } from './split-compound.ts';
import type { Meaning } from './vocabulary/meaning.ts';

const MIN_DISTINCTIVE_LENGTH = 5;
const AFFIX_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 2 * AFFIX_LENGTH;

/** One edit leaves the start or the end of a long word intact. */
function listAffixes(key: string): string[] {
  return [`${key.slice(0, AFFIX_LENGTH)}-`, `-${key.slice(-AFFIX_LENGTH)}`];
}

const getNamesByAffix = createLazyIndex(({ foodsByName }) => {
  const namesByAffix = new Map<string, string[]>();
  for (const name of foodsByName.keys()) {
    for (const affix of listAffixes(name)) {
      const names = namesByAffix.get(affix) ?? [];
      names.push(name);
      namesByAffix.set(affix, names);
    }
  }
  return namesByAffix;
});

function listNearMisses(word: string, catalog: FoodCatalog): Meaning[] {
  if (word.length < MIN_MISSPELLING_LENGTH) return [];

  const namesByAffix = getNamesByAffix(catalog);
  const foods = listAffixes(word)
    .flatMap(
      (affix) => namesByAffix.get(affix)?.filter((name) => isWithinOneEdit(word, name)) ?? [],
    )
    .flatMap((name) => catalog.foodsByName.get(name) ?? []);
  return [...new Set(foods)].map((food) => ({
    kind: 'food',
    food,
    isCertain: false,
    hasWeight: false,
  }));
}

/** Lists the foods inside `word`, except those that lie within a longer one. */
function listEmbeddedFoods(word: string, catalog: FoodCatalog): Meaning[] {
  const meanings: Meaning[] = [];
  let coveredEndIndex = 0;
  for (let startIndex = 0; startIndex < word.length; startIndex += 1) {
    const minEndIndex = Math.max(startIndex + MIN_PART_LENGTH, coveredEndIndex + 1);
    const maxEndIndex = Math.min(word.length, startIndex + MAX_PART_LENGTH);
    for (let endIndex = maxEndIndex; endIndex >= minEndIndex; endIndex -= 1) {
      const key = word.slice(startIndex, endIndex);
      const isAtEdge = startIndex === 0 || endIndex === word.length;
      const isDistinctive = key.length >= MIN_DISTINCTIVE_LENGTH;
      const meaning = isAtEdge || isDistinctive ? findMeaning(key, catalog) : undefined;
      if (meaning?.kind !== 'food') continue;

      const isCertain = isAtEdge && isDistinctive && key !== 'eiweiss';
      meanings.push({ ...meaning, isCertain, hasWeight: isCertain && endIndex === word.length });
      coveredEndIndex = endIndex;
      break;
    }
  }
  return meanings;
}

/** Lists the foods that an unrecognized `word` contains or may be a misspelling of. */
export function guessFoods(word: string, catalog: FoodCatalog): Meaning[] {
  return [...listNearMisses(word, catalog), ...listEmbeddedFoods(word, catalog)];
}
