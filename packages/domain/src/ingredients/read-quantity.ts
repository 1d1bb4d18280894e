import { parseDecimal } from '../text/parse-decimal.ts';
import type { Prefix } from './ingredient.ts';

const NUMBER_WORDS: [number, string][] = [
  [0.25, 'viertel quarter'],
  [0.5, 'halb halbe halben halber halbes half'],
  [0.75, 'dreiviertel'],
  [1, 'ein eine einem einen einer eines a an one'],
  [1.5, 'anderthalb eineinhalb'],
  [2, 'zwei doppelte two'],
  [2.5, 'zweieinhalb'],
  [3, 'drei three'],
  [4, 'vier four'],
  [5, 'fünf fuenf five'],
  [6, 'sechs six'],
  [7, 'sieben seven'],
  [8, 'acht eight'],
  [9, 'neun nine'],
  [10, 'zehn ten'],
  [11, 'elf eleven'],
  [12, 'zwölf zwoelf twelve dutzend dozen'],
];

const NUMBERS_BY_WORD = new Map(
  NUMBER_WORDS.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)),
);

const FRACTION = /^(?:(\d{1,3})(?: and | und | & |[ -]))?(\d{1,2}) ?[/⁄] ?([1-9]\d?)(?!\d)/;
const FRACTION_CHARACTER = /^(\d{1,3})?(?: and | und | & | )?([¼-¾⅐-⅞])/;
// A space groups thousands only in "1 500 g" and "2 000 g": "2 150 g steaks" is a count and a weight.
const SPACE_GROUPED_NUMBER = /^(?:1 \d{3}|\d 000)(?!\d| ?(?:g|ml)[ -](?:can|tin|jar|pack|dose))/i;
const DECIMAL_NUMBER = /^(?:\d{1,6}(?:[.,'’]\d{1,16}){0,2}|[.,]\d{1,6})(?!\d)/;
const RANGE_SEPARATOR = /^ ?(?:[-–—]|bis|to|oder|or) ?/i;
const MULTIPLIER_WORD =
  /^ (halbe[nrs]?|half(?! (?:and|&) half)|viertel|quarter|dutzend|dozen)(?= )/i;
const AND_A_HALF = /^ and a half(?= )/i;
const ARTICLE = /^ (?:of )?(?:an?|eine[rs]?)(?= )/i;

function readFraction(text: string): Prefix<number> | null {
  // The space keeps "1½" from becoming eleven halves.
  const spelledText = text.replace(
    FRACTION_CHARACTER,
    (_, whole: string | undefined, character: string) =>
      `${whole ?? 0} ${character.normalize('NFKC')}`,
  );
  const match = FRACTION.exec(spelledText);
  if (!match) return null;

  const [fractionText, whole = 0, numerator, denominator] = match;
  return {
    value: Number(whole) + Number(numerator) / Number(denominator),
    rest: spelledText.slice(fractionText.length),
  };
}

function readDecimal(text: string): Prefix<number> | null {
  const [numberText = ''] = SPACE_GROUPED_NUMBER.exec(text) ?? DECIMAL_NUMBER.exec(text) ?? [];
  const value = parseDecimal(numberText);
  return value === null ? null : { value, rest: text.slice(numberText.length) };
}

function readNumberWord(text: string): Prefix<number> | null {
  const [word = ''] = text.split(' ', 1);
  const value = NUMBERS_BY_WORD.get(word.toLowerCase());
  return value === undefined ? null : { value, rest: text.slice(word.length) };
}

/** Completes "eine halbe", "one and a half" and "half a". */
function readNumberSuffix({ value, rest }: Prefix<number>): Prefix<number> {
  const multiplier = MULTIPLIER_WORD.test(rest) ? readNumberWord(rest.trimStart()) : null;
  if (multiplier) return { value: value * multiplier.value, rest: multiplier.rest };
  if (AND_A_HALF.test(rest)) return { value: value + 0.5, rest: rest.replace(AND_A_HALF, '') };
  return { value, rest: value < 1 ? rest.replace(ARTICLE, '') : rest };
}

function readNumber(text: string): Prefix<number> | null {
  const number = readFraction(text) ?? readDecimal(text) ?? readNumberWord(text);
  return number && readNumberSuffix(number);
}

/** Reads a number, or the upper bound of a range. */
export function readQuantity(text: string): Prefix<number> | null {
  const lowerBound = readNumber(text);
  if (!lowerBound || !RANGE_SEPARATOR.test(lowerBound.rest)) return lowerBound;

  const upperBound = readNumber(lowerBound.rest.replace(RANGE_SEPARATOR, ''));
  return upperBound && upperBound.value >= lowerBound.value ? upperBound : lowerBound;
}
