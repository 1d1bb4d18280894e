import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { EU_ALLERGENS } from '../foods/triggers.ts';
import { memoize } from '../memoize.ts';
import { findMeaning } from './find-meaning.ts';
import { ADJECTIVE_ENDING } from './inflection.ts';
import { type Token, tokenizeText } from './tokenize-text.ts';
import type { Meaning } from './vocabulary/meaning.ts';

const QUALIFIER_IN_NAME =
  /frei|free|vegan|veggie|vegetari|pflanzlich|ohne|without|koffeiniert|decaf/;
const WORDS_AFTER_FREE = ['range', 'from', 'of', 'von'];
// "H-Milch" and "T-Bone" are also typed with a space.
const INITIAL_WITH_HYPHEN = /^(\w)-/;
const E_NUMBER = /^e\d{3}/;

export interface Phrase {
  tokens: readonly Token[];
  meanings: Meaning[];
  /** True if the words form a name only without their space, as "Salz Erdnüsse" does. */
  canBeList?: boolean;
}

export function hasQualifierInName(key: string): boolean {
  return QUALIFIER_IN_NAME.test(key);
}

export function joinKeys(tokens: readonly Token[]): string {
  return tokens.reduce((key, token) => key + token.key, '');
}

/** The catalog lists "saure Sahne", and a text says "mit saurer Sahne". */
function listAdjectiveForms(key: string): string[] {
  if (!ADJECTIVE_ENDING.test(key) || key.length < 'rote'.length) return [key];

  const stem = key.replace(ADJECTIVE_ENDING, '');
  return [...new Set([key, `${stem}e`, `${stem}er`, `${stem}es`])];
}

function findPhraseMeaning(tokens: readonly Token[], catalog: FoodCatalog): Meaning | undefined {
  const middleKey = joinKeys(tokens.slice(1, -1));
  for (const firstKey of listAdjectiveForms(tokens[0]?.key ?? '')) {
    const meaning = findMeaning(tokens.at(-1)?.key ?? '', catalog, firstKey + middleKey);
    if (meaning) return meaning;
  }
  return undefined;
}

/** The two tokens on either side of a space. */
type WordBreak = [left: Token, right: Token];

function listWordBreaks(tokens: readonly Token[]): WordBreak[] {
  return tokens.flatMap((right, index): WordBreak[] => {
    const left = tokens[index - 1];
    return left && left.wordIndex !== right.wordIndex ? [[left, right]] : [];
  });
}

/** Identifies a word break in a way that no inflection changes. "1 %" differs from "1". */
function toBreakKey([left, right]: WordBreak): string {
  const percentSign = left.text.endsWith('%') ? '%' : '';
  return `${left.key.replace(ADJECTIVE_ENDING, '')}${percentSign} ${right.key.slice(0, 2)}`;
}

const listNameBreakKeys = memoize(({ names }: Food) =>
  [...names.de, ...names.en]
    .map((name) => tokenizeText(name.replace(INITIAL_WITH_HYPHEN, '$1 ')))
    .flatMap(listWordBreaks)
    .map(toBreakKey),
);

/** Lists the spaces in `tokens` at which no name of `food` has one. */
function listExtraBreaks(tokens: readonly Token[], food: Food): WordBreak[] {
  const breakKeys = listNameBreakKeys(food);
  return listWordBreaks(tokens).filter((wordBreak) => !breakKeys.includes(toBreakKey(wordBreak)));
}

/** "Reis Milch" may be a list: lists, as uncertain, each word with an allergen that `food` lacks. */
function listHiddenFoods(
  tokens: readonly Token[],
  food: Food | null,
  catalog: FoodCatalog,
): Meaning[] {
  const phraseSources = food && catalog.getContents(food.id).triggerSources;
  return tokens.flatMap(({ key }) => {
    const meaning = findMeaning(key, catalog);
    if (meaning?.kind !== 'food') return [];

    const wordSources = catalog.getContents(meaning.food.id).triggerSources;
    const hidesAllergen = EU_ALLERGENS.some(
      (allergen) => wordSources.get(allergen)?.isCertain && !phraseSources?.has(allergen),
    );
    return hidesAllergen ? { ...meaning, isCertain: false, hasWeight: false } : [];
  });
}

/** Finds the longest name or vocabulary phrase of several tokens with which `nextTokens` start. */
export function findLongestPhrase(
  nextTokens: readonly Token[],
  catalog: FoodCatalog,
  trustsQualifiers: boolean,
): Phrase | undefined {
  const endIndex = nextTokens.findIndex(({ kind, key }) => kind === 'punctuation' || key === '');
  for (let length = endIndex < 0 ? nextTokens.length : endIndex; length > 1; length -= 1) {
    const tokens = nextTokens.slice(0, length);
    const meaning = findPhraseMeaning(tokens, catalog);
    if (!meaning) continue;
    // "Egg free range" and "Fisch frei von Gräten" still contain their noun.
    if (meaning.kind === 'qualifier' && WORDS_AFTER_FREE.includes(nextTokens[length]?.key ?? '')) {
      continue;
    }
    // "Eis kalt" may be ice cream.
    if (meaning.kind === 'filler') {
      return { tokens, meanings: [meaning, ...listHiddenFoods(tokens.slice(0, 1), null, catalog)] };
    }
    if (meaning.kind !== 'food' || E_NUMBER.test(joinKeys(tokens))) {
      return { tokens, meanings: [meaning] };
    }
    if (!trustsQualifiers && hasQualifierInName(joinKeys(tokens))) continue;

    const joinedTokens = listExtraBreaks(tokens, meaning.food).flat();
    // A single letter or digit is a unit, a count or a code: "100 g oat milk" is not goat milk.
    if (joinedTokens.some(({ key }) => key.length === 1)) continue;
    const meanings = [meaning, ...listHiddenFoods(joinedTokens, meaning.food, catalog)];
    return { tokens, meanings, canBeList: joinedTokens.length > 0 };
  }
  return undefined;
}
