import { type Language, LANGUAGES } from '../text/language.ts';
import type { LabComparator, LabMeasurement } from './lab-value.ts';

/** Matches the extent of a number; `listReadings` decides whether it is well-formed. */
export const NUMBER_PATTERN = String.raw`\d+(?:[.,']\d+| \d{3}(?!\d))*`;

const NOTATIONS: Record<Language, { pattern: RegExp; decimalSeparator: string }> = {
  de: {
    pattern: /^(\d{1,9}|[1-9]\d{0,2}(?:[.' ]\d{3}){1,2})(?:,(\d{1,6}))?$/,
    decimalSeparator: ',',
  },
  en: {
    pattern: /^(\d{1,9}|[1-9]\d{0,2}(?:[,' ]\d{3}){1,2})(?:\.(\d{1,6}))?$/,
    decimalSeparator: '.',
  },
};

const COMPARATOR_SYMBOLS: Record<LabComparator, string> = {
  '<': '<',
  '<=': '≤',
  '>': '>',
  '>=': '≥',
};

export interface NumberContext {
  /** The value and range cells, whose other numbers show the notation. */
  rowText: string;
  isPlausible: (value: number) => boolean;
  typedLanguage?: Language;
}

/** Gives dashes, apostrophes, comparators and spaces one spelling each. */
export function normalizeNotation(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‐‑–—−]/g, '-')
    .replace(/[’`´]/g, "'")
    .replace(/≤|=<|< ?or ?=/g, '<=')
    .replace(/≥|=>|> ?or ?=/g, '>=')
    .replace(/\s+/g, ' ')
    .trim();
}

function readNumber(numberText: string, notation: Language): number | null {
  const [, integerText, fractionText = '0'] = NOTATIONS[notation].pattern.exec(numberText) ?? [];
  return integerText ? Number(`${integerText.replace(/\D/g, '')}.${fractionText}`) : null;
}

/** Returns two readings for text such as "1.250", one for "1,25", and none for "1,2,5". */
export function listReadings(numberText: string, typedLanguage?: Language): number[] {
  const isTypedDecimal =
    typedLanguage !== undefined &&
    numberText.replace(/\d/g, '') === NOTATIONS[typedLanguage].decimalSeparator;
  const notations = isTypedDecimal ? [typedLanguage] : LANGUAGES;
  return [...new Set(notations.flatMap((notation) => readNumber(numberText, notation) ?? []))];
}

/** Decides between two readings by plausibility, then by the row's notation. Null if neither does. */
export function resolveNumber(numberText: string, context: NumberContext): number | null {
  const readings = listReadings(numberText, context.typedLanguage);
  if (readings.length < 2) return readings[0] ?? null;

  const plausibleReadings = readings.filter(context.isPlausible);
  if (plausibleReadings.length < 2) return plausibleReadings[0] ?? null;

  const rowNumbers = context.rowText.match(new RegExp(NUMBER_PATTERN, 'g')) ?? [];
  const [notation, otherNotation] = LANGUAGES.filter((candidate) =>
    rowNumbers.every((text) => readNumber(text, candidate) !== null),
  );
  return notation && !otherNotation ? readNumber(numberText, notation) : null;
}

/** Writes every digit and no thousands separator, so that the text parses to the same value. */
export function formatLabValue(
  { value, comparator }: Pick<LabMeasurement, 'value' | 'comparator'>,
  language: Language,
): string {
  const numberText = String(value).replace('.', NOTATIONS[language].decimalSeparator);
  return comparator ? `${COMPARATOR_SYMBOLS[comparator]}${numberText}` : numberText;
}
