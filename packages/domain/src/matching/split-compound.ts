import type { FoodCatalog } from '../foods/food-catalog.ts';
import { findExactMeaning, findMeaning, isFormWord } from './find-meaning.ts';
import type { Meaning } from './vocabulary/meaning.ts';

const MAX_COMPOUND_LENGTH = 64;
export const MIN_PART_LENGTH = 4;
export const MAX_PART_LENGTH = 24;

// Short words occur inside unrelated ones by chance, so only these are parts, in these positions.
const SHORT_PARTS = {
  first: new Set(
    'ei eis oel rum aal tee gin wok bio rot roh tk egg nut oat pea rye soy'.split(' '),
  ),
  middle: new Set('eis oel rum tee'.split(' ')),
  last: new Set('ei eis oel aal tee dip jus mus mix art'.split(' ')),
};

const PART_KINDS = new Set<Meaning['kind']>([
  'food',
  'filler',
  'shape',
  'descriptor',
  'form',
  'cut',
  'preparation',
  'qualifier',
]);

/** The split with the lowest cost wins: few parts, then foods, then uninflected forms. */
const COSTS = { part: 10, nonFood: 2, inflected: 1 };

interface Split {
  parts: Meaning[];
  cost: number;
}

function isAllowedPart(word: string, startIndex: number, endIndex: number): boolean {
  if (endIndex - startIndex >= MIN_PART_LENGTH) return true;

  const key = word.slice(startIndex, endIndex);
  if (startIndex === 0) return SHORT_PARTS.first.has(key);
  if (endIndex < word.length) return SHORT_PARTS.middle.has(key);
  // "-erei" names a trade: Fischerei.
  return SHORT_PARTS.last.has(key) && !word.endsWith('erei');
}

/** Whether `key` is a form of the food before it: Fenchelsamen are no seed mix, Erbseneiweiß no egg. */
export function isFormOfFood(
  key: string,
  previousPart: Meaning | undefined,
  catalog: FoodCatalog,
): boolean {
  if (previousPart?.kind !== 'food') return false;
  if (!/^eiweiss(?:e|pulver)?$/.test(key)) return isFormWord(key);

  // After a bird or a dish, "Eiweiß" can still mean egg white.
  const { animalSources, hasVariableRecipe } = catalog.getContents(previousPart.food.id);
  return !animalSources.has('meat') && !hasVariableRecipe;
}

function extendSplit(split: Split, key: string, catalog: FoodCatalog): Split | undefined {
  const part: Meaning | undefined = isFormOfFood(key, split.parts.at(-1), catalog)
    ? { kind: 'form' }
    : findMeaning(key, catalog);
  if (!part || !PART_KINDS.has(part.kind)) return undefined;

  const kindCost = part.kind === 'food' ? 0 : COSTS.nonFood;
  const inflectionCost = findExactMeaning(key, catalog) ? 0 : COSTS.inflected;
  return {
    parts: [...split.parts, part],
    cost: split.cost + COSTS.part + kindCost + inflectionCost,
  };
}

/** Splits `word` into known parts, or returns undefined if any letter would be left over. */
export function splitCompound(word: string, catalog: FoodCatalog): Meaning[] | undefined {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;

  const splitsByEndIndex = new Map<number, Split>([[0, { parts: [], cost: 0 }]]);
  for (let startIndex = 0; startIndex < word.length; startIndex += 1) {
    const split = splitsByEndIndex.get(startIndex);
    if (!split) continue;

    const maxEndIndex = Math.min(word.length, startIndex + MAX_PART_LENGTH);
    for (let endIndex = startIndex + 2; endIndex <= maxEndIndex; endIndex += 1) {
      if (!isAllowedPart(word, startIndex, endIndex)) continue;

      const candidate = extendSplit(split, word.slice(startIndex, endIndex), catalog);
      const lowestCost = splitsByEndIndex.get(endIndex)?.cost ?? Infinity;
      if (candidate && candidate.cost < lowestCost) splitsByEndIndex.set(endIndex, candidate);
    }
  }

  // Words that name no food can combine into one that does: "Schwarz" and "Wurzel".
  const parts = splitsByEndIndex.get(word.length)?.parts;
  return parts?.some(({ kind }) => kind === 'food') || isCompoundAdjective(word)
    ? parts
    : undefined;
}

/** Whether `word` ends in a participle or a common adjective: "feingehackt", "ofenfrisch". */
function isCompoundAdjective(word: string): boolean {
  return /(?:ge[a-z]{3,}(?:t|en)|iert|frisch|warm|zart|braun|gelb)(?:e[mnrs]?)?$/.test(word);
}
