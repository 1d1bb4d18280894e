import type { FoodCatalog } from '../foods/food-catalog.ts';
import { findMeaning } from './find-meaning.ts';
import { findLongestPhrase, joinKeys, type Phrase } from './find-phrase.ts';
import { guessFoods } from './guess-foods.ts';
import { isMenuCode } from './is-menu-code.ts';
import { isFormOfFood, splitCompound } from './split-compound.ts';
import type { Token } from './tokenize-text.ts';
import { ADDITIVE_CLASS_WORDS } from './vocabulary/dependent-words.ts';
import type { Meaning, Preparation } from './vocabulary/meaning.ts';
import { PUNCTUATION_LINKS } from './vocabulary/structure-words.ts';

const MAX_PHRASE_TOKEN_COUNT = 7;

/** A phrase, a word or a part of a compound, with its meaning. */
export interface Term {
  meaning: Meaning;
  /** The user's own spelling of the whole word or phrase. */
  text: string;
  key: string;
  /** The same for all parts of a compound. */
  wordIndex: number;
}

interface TokenContext {
  isMenuCode: boolean;
  nextToken: Token | undefined;
  previousTerm: Term | undefined;
}

function isFormInContext(
  { key, wordIndex }: Token,
  { nextToken, previousTerm }: TokenContext,
  catalog: FoodCatalog,
): boolean {
  if (previousTerm?.wordIndex === wordIndex) {
    return isFormOfFood(key, previousTerm.meaning, catalog);
  }
  return ADDITIVE_CLASS_WORDS.has(key) && /^[a-z:(]/.test(nextToken?.key ?? '');
}

function listTokenMeanings(token: Token, context: TokenContext, catalog: FoodCatalog): Meaning[] {
  const { kind, key } = token;
  if (context.isMenuCode) return [{ kind: 'unknown' }];
  if (kind === 'number') return [{ kind: 'filler' }];
  if (key === '?') return [{ kind: 'condition' }, { kind: 'link', link: 'sentence' }];
  if (kind === 'punctuation') return [{ kind: 'link', link: PUNCTUATION_LINKS[key] ?? 'comma' }];
  if (isFormInContext(token, context, catalog)) return [{ kind: 'form' }];

  const meaning = findMeaning(key, catalog);
  if (meaning) return [meaning];
  return splitCompound(key, catalog) ?? [{ kind: 'unknown' }, ...guessFoods(key, catalog)];
}

/** "Ohne Salz Erdnüsse" leaves out the salt, and not "Salzerdnüsse". */
function widensExclusion({ canBeList = false }: Phrase, { previousTerm }: TokenContext): boolean {
  return (
    canBeList && previousTerm?.meaning.kind === 'link' && previousTerm.meaning.link === 'without'
  );
}

/**
 * Reads `tokens`, the longest known phrase first. Without `trustsQualifiers`, a catalog name such
 * as "glutenfreie Nudeln" is read as a qualifier and an ordinary food.
 */
export function readTerms(
  tokens: readonly Token[],
  catalog: FoodCatalog,
  trustsQualifiers = true,
): Term[] {
  const terms: Term[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;

    const nextTokens = tokens.slice(index, index + MAX_PHRASE_TOKEN_COUNT);
    const context = {
      isMenuCode: isMenuCode(tokens, index),
      nextToken: nextTokens[1],
      previousTerm: terms.at(-1),
    };
    const longestPhrase = findLongestPhrase(nextTokens, catalog, trustsQualifiers);
    const phrase: Phrase =
      longestPhrase && !widensExclusion(longestPhrase, context)
        ? longestPhrase
        : { tokens: [token], meanings: listTokenMeanings(token, context, catalog) };
    const text = phrase.tokens.map((phraseToken) => phraseToken.text).join(' ');
    const key = joinKeys(phrase.tokens);
    for (const meaning of phrase.meanings) {
      terms.push({ meaning, text, key, wordIndex: token.wordIndex });
    }
    nextIndex = index + phrase.tokens.length;
  }
  return terms;
}

export function hasTermOfKind(terms: readonly Term[], ...kinds: Meaning['kind'][]): boolean {
  return terms.some(({ meaning }) => kinds.includes(meaning.kind));
}

/** Lists each preparation among `terms` once. */
export function listPreparations(terms: readonly Term[]): Preparation[] {
  const preparations: Preparation[] = [];
  for (const { meaning } of terms) {
    if (meaning.kind === 'preparation' && !preparations.includes(meaning)) {
      preparations.push(meaning);
    }
  }
  return preparations;
}
