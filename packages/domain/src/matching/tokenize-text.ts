import { toNameKey } from './normalize-text.ts';

export interface Token {
  kind: 'word' | 'number' | 'punctuation';
  /** The user's own spelling. */
  text: string;
  key: string;
  /** The same for tokens that hyphens join. */
  wordIndex: number;
}

const ABBREVIATION = /(?:[zZ]\. ?[bB]|u\. ?a)\.|(?:g\. ?g\. ?A|g\. ?U|i\. ?Tr)\b\.?/u;
const WORD = new RegExp(String.raw`\p{L}[\p{L}\p{M}\d\u00ad]*(?:['’\x60´]\p{L}+)*`, 'u');
// A footnote's asterisk counts as a number, since it names no food either.
const NUMBER = /\p{N}+(?:[.,/]\p{N}+)*(?: ?[%€])?|\*+/u;
const PUNCTUATION = /[,;:.!?()[\]{}/|+\n•·–—]|\s-(?=\s)/u;
const SYMBOL = /[&≠]|(?![®™©°])\p{So}/u;
const TOKEN = new RegExp(
  `${ABBREVIATION.source}|${WORD.source}|(${NUMBER.source})|(${PUNCTUATION.source})|${SYMBOL.source}`,
  'gu',
);

// "gluten- und laktosefrei": the hyphen stands for the "frei" of the last word.
const OMITTED_FREE_SUFFIX = new RegExp(
  String.raw`(\p{L})-(?=(?:, ?\p{L}{1,20}-){0,5}(?:,| und| and| &) \p{L}{1,20}-?fre[ie])`,
  'gu',
);

/** Splits `text` into words, numbers and punctuation. An emoji counts as a word. */
export function tokenizeText(text: string): Token[] {
  const expandedText = text.includes('-') ? text.replace(OMITTED_FREE_SUFFIX, '$1frei') : text;
  const tokens: Token[] = [];
  let wordIndex = 0;
  let previousEndIndex = 0;
  // matchAll would copy the pattern on every call, which costs more than matching a short text.
  for (let match = TOKEN.exec(expandedText); match; match = TOKEN.exec(expandedText)) {
    const [tokenText, number, punctuation] = match;
    if (expandedText.slice(previousEndIndex, match.index) !== '-') wordIndex += 1;
    previousEndIndex = match.index + tokenText.length;

    if (punctuation) {
      tokens.push({ kind: 'punctuation', text: tokenText, key: tokenText.slice(-1), wordIndex });
    } else {
      const kind = number ? 'number' : 'word';
      tokens.push({ kind, text: tokenText, key: toNameKey(tokenText), wordIndex });
    }
  }
  return tokens;
}
