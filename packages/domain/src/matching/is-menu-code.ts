import type { Token } from './tokenize-text.ts';

const RAISED_OR_CIRCLED_NUMBER = /[¹²³⁴-⁹①-⑳]/;
const NUMBER_CODE = /^[1-9]\d?(?:[.,/][1-9]\d?)*$/;
const NUMBER_LIST = /^\d\d?(?:[.,/]\d\d?){2,}$/;
// Other abbreviations of allergens are unknown words anyway.
const LETTER_CODE = /^(?:[A-Za-z]|So|Fl|Ml)$/;
// After a number, these letters continue a code, "1a" or "2 G", and are no unit.
const CODE_SUFFIX = /^[a-fA-H]$/;
// A price alone can be the surcharge of an option: "(vegan + 2 €)".
const SMALL_NUMBER = /^\d\d?(?:,\d\d?)*(?: ?€)?$/;

const NUMBERED_WORDS = new Set(['note', 'type', 'typ', 'klasse', 'groesse', 'size']);
const LINK_WORDS = new Set(['mit', 'und', 'an', 'auf', 'dazu', 'in', 'with', 'on']);
const MAX_RANGE_TOKEN_COUNT = 4;

/** Whether a noun or a unit follows the token at `index`, also after a range: "2-3 Stück". */
function precedesNoun(tokens: readonly Token[], index: number): boolean {
  const nextToken = tokens
    .slice(index + 1, index + 1 + MAX_RANGE_TOKEN_COUNT)
    .find(({ kind, text }) => !CODE_SUFFIX.test(text) && (kind !== 'number' || text.endsWith('%')));
  return !!nextToken && nextToken.kind !== 'punctuation' && !LINK_WORDS.has(nextToken.key);
}

/** Menus mark allergens with letters or numbers, "G" or "1,3,7", whose legend is unknown. */
export function isMenuCode(tokens: readonly Token[], index: number): boolean {
  const previousToken = tokens[index - 1];
  const text = tokens[index]?.text;
  if (!previousToken || !text) return false;
  if (RAISED_OR_CIRCLED_NUMBER.test(text) || NUMBER_LIST.test(text)) return true;
  if (/^[A-Z]$/.test(text) && previousToken.kind === 'word') return true;

  const canBeCode =
    (NUMBER_CODE.test(text) && !NUMBERED_WORDS.has(previousToken.key)) ||
    (LETTER_CODE.test(text) && previousToken.kind !== 'number') ||
    (SMALL_NUMBER.test(text) && previousToken.kind === 'punctuation');
  return canBeCode && !precedesNoun(tokens, index);
}
