import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { findMeaning } from './find-meaning.ts';
import { toNameKey } from './normalize-text.ts';
import { MIN_PART_LENGTH } from './split-compound.ts';

const POSSIBLE_ABBREVIATION = /-[ ,/]| or /;
/** The groups are "Weiß" and "Maismehl" in "Weiß-, Reis- und Maismehl". */
const GERMAN_ABBREVIATION = new RegExp(
  String.raw`(?<!\p{L})(\p{L}{2,20})-(?=(?:, ?\p{L}{2,20}-){0,5}(?:,|\/| und| oder| &) ?(\p{L}{5,30}))`,
  'giu',
);
/** The groups are "whole" and "milk" in "whole or almond milk". */
const ENGLISH_ABBREVIATION = /\b([a-z]{2,20}) or (?=[a-z]{2,20} ([a-z]{2,20}))/gi;

function findFirstFood(keys: readonly string[], catalog: FoodCatalog): Food | undefined {
  const meanings = keys.map((key) => findMeaning(key, catalog));
  return meanings.find((meaning) => meaning?.kind === 'food')?.food;
}

/** Without a name for the completed word, its ending is the food: the "joghurt" of "Kiwijoghurt". */
function completeCompound(start: string, compound: string, catalog: FoodCatalog): Food | undefined {
  const key = toNameKey(compound);
  const endings = Array.from(key, (_, index) => key.slice(index + 1)).filter(
    (ending) => ending.length >= MIN_PART_LENGTH,
  );
  const names = endings.map((ending) => toNameKey(start) + ending);
  return findFirstFood([...names, ...endings], catalog);
}

/** Lists the foods whose name in `text` omits the ending that it shares with the next one. */
export function listAbbreviatedFoods(text: string, catalog: FoodCatalog): Food[] {
  if (!POSSIBLE_ABBREVIATION.test(text)) return [];

  const germanFoods = [...text.matchAll(GERMAN_ABBREVIATION)].flatMap(
    ([, start = '', compound = '']) => completeCompound(start, compound, catalog) ?? [],
  );
  const englishFoods = [...text.matchAll(ENGLISH_ABBREVIATION)].flatMap(
    ([, start = '', noun = '']) => findFirstFood([toNameKey(start + noun)], catalog) ?? [],
  );
  return [...germanFoods, ...englishFoods];
}
