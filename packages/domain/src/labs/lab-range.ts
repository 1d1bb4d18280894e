import type { Sex } from '../profiles/profile.ts';
import {
  normalizeNotation,
  NUMBER_PATTERN,
  type NumberContext,
  resolveNumber,
} from './lab-numbers.ts';
import type { LabMeasurement, LabRange } from './lab-value.ts';

type RangePosition = 'below' | 'within' | 'above';

const NO_RANGE: LabRange = { refLow: null, refHigh: null, isRefExclusive: false };

const SEX_LABEL = /\b(m|männer|männlich|male|men|w|f|frauen|weiblich|female|women)\b[.:]*/;
const MALE_LABELS = ['m', 'männer', 'männlich', 'male', 'men'];
const RANGE_LABEL = /^(?:norm(?:al)?|ziel(?:wert)?|nüchtern|ref\.?):? ?/;

const SIGNED_NUMBER = `([+-]?${NUMBER_PATTERN})`;
const BOTH_BOUNDS = new RegExp(`^${SIGNED_NUMBER} ?(?:-|bis|to|\\.{2,3}|…) ?${SIGNED_NUMBER}$`);
const UPPER_BOUND = new RegExp(`^(?:<=?|-|bis(?: zu)?|up to|unter) ?(${NUMBER_PATTERN})$`);
const LOWER_BOUND = new RegExp(`^(?:>=?|ab|über) ?(${NUMBER_PATTERN})$`);
const EXCLUSIVE_PREFIX = /^(?:[<>](?!=)|unter|über)/;

/** Returns the part of "m: <60 w: <40" that applies to `sex`, and text without labels unchanged. */
function selectBySex(text: string, sex: Sex | undefined): string {
  const [unlabelledText = '', ...parts] = text.split(SEX_LABEL);
  if (parts.length === 0) return text;
  // With labels after their ranges, the text that follows a label belongs to the other sex.
  if (!sex || /\d/.test(unlabelledText)) return '';

  const matchingRanges = parts.filter(
    (_part, index) =>
      index % 2 === 1 && MALE_LABELS.includes(parts[index - 1] ?? '') === (sex === 'male'),
  );
  return matchingRanges.join(';');
}

/** Text that is not exactly one range, such as a list of risk classes, has no bounds. */
export function parseLabRange(
  referenceText: string,
  sex: Sex | undefined,
  context: NumberContext,
): LabRange {
  const text = selectBySex(normalizeNotation(referenceText), sex)
    .replace(/^[\s([]+|[\s)\],;/|]+$/g, '')
    .replace(RANGE_LABEL, '');
  const bothBounds = BOTH_BOUNDS.exec(text);
  const lowText = bothBounds?.[1] ?? LOWER_BOUND.exec(text)?.[1];
  const highText = bothBounds?.[2] ?? UPPER_BOUND.exec(text)?.[1];

  function parseBound(boundText = ''): number | null {
    const magnitude = resolveNumber(boundText.replace(/^[+-]/, ''), context);
    return magnitude && boundText.startsWith('-') ? -magnitude : magnitude;
  }

  const refLow = parseBound(lowText);
  const refHigh = parseBound(highText);
  const isOrdered = refLow !== null && refHigh !== null && refLow <= refHigh;
  if (bothBounds && !isOrdered) return NO_RANGE;
  return { refLow, refHigh, isRefExclusive: EXCLUSIVE_PREFIX.test(text) };
}

function locateNumber(value: number, { refLow, refHigh, isRefExclusive }: LabRange): RangePosition {
  if (refLow !== null && (isRefExclusive ? value <= refLow : value < refLow)) return 'below';
  if (refHigh !== null && (isRefExclusive ? value >= refHigh : value > refHigh)) return 'above';
  return 'within';
}

/** Smaller than the last digit that a value can have. */
const COMPARATOR_MARGIN = 1e-7;

/** Null without a range, and for a value such as "<5" that may lie on either side of a bound. */
export function getRangePosition(
  measurement: LabRange & Pick<LabMeasurement, 'value' | 'comparator'>,
): RangePosition | null {
  const { value, comparator, refLow, refHigh } = measurement;
  if (refLow === null && refHigh === null) return null;
  if (comparator === null) return locateNumber(value, measurement);

  const { min, max } = {
    '<': { min: 0, max: value - COMPARATOR_MARGIN },
    '<=': { min: 0, max: value },
    '>': { min: value + COMPARATOR_MARGIN, max: Infinity },
    '>=': { min: value, max: Infinity },
  }[comparator];
  const position = locateNumber(min, measurement);
  return position === locateNumber(max, measurement) ? position : null;
}
