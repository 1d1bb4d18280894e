import { load } from 'cheerio/slim';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Instagram's authors pad captions with U+2800, the blank Braille pattern.
const SPACES = /(?:[^\S\n]|\u2800)+/g;
const INVISIBLE_CHARACTER = /(?![\t\n])[\p{Cc}\p{Cf}\p{Cs}]/gu;
const LINE_BREAK_TAG = /<br ?\/?>|<\/(?:p|li|div)>/gi;

/** Removes the characters that hide a word from the checks or that PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(SPACES, ' ')
    .trim();
}

export function convertHtmlToText(html: string): string {
  return load(html.replace(LINE_BREAK_TAG, '\n')).text();
}
