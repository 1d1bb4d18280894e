import type { Sex } from '../profiles/profile.ts';
import type { Language } from '../text/language.ts';
import type { LabMarker } from './lab-markers.ts';
import {
  listReadings,
  normalizeNotation,
  NUMBER_PATTERN,
  type NumberContext,
  resolveNumber,
} from './lab-numbers.ts';
import { parseLabRange } from './lab-range.ts';
import { findLabUnit, isPlausibleValue, normalizeLitreSymbol } from './lab-units.ts';
import type { LabComparator, LabMeasurement, LabRow } from './lab-value.ts';
import { findLabMarker } from './marker-names.ts';

/** Why a row needs the user's review. With the first two, its value is null. */
type LabRowIssue =
  'noNumber' | 'ambiguousNumber' | 'inferredNumber' | 'implausibleValue' | 'unexpectedUnit';

export interface ParsedLabRow extends Omit<LabMeasurement, 'sampledOn' | 'value'> {
  value: number | null;
  issue: LabRowIssue | null;
}

export interface LabRowOptions {
  /** Selects among ranges that are printed for each sex. */
  sex?: Sex;
  /** Set for a typed row: this language's decimal separator is then never a thousands separator. */
  typedLanguage?: Language;
}

type ParsedValue = Pick<ParsedLabRow, 'value' | 'comparator' | 'issue'>;

const MAX_ABBREVIATION_LENGTH = 2;
const COMPARATORS: LabComparator[] = ['<', '<=', '>', '>='];
const FLAGS = String.raw`(?:high|low|[ +\-*!↑↓▲▼()[\]hl])*`;
const VALUE_CELL = new RegExp(`^(${FLAGS})([<>]=?)? ?(${NUMBER_PATTERN})${FLAGS}$`);
const TRAILING_UNIT = /\d\s*(%|fl|[a-zµμ]*\/[a-zµμ]\S*)$/i;

function getPrintedUnit({ unit, value }: LabRow): string {
  return unit.trim() || (TRAILING_UNIT.exec(value.trim())?.[1] ?? '');
}

/** A short name in a foreign unit is another marker: "TG" in ng/mL is thyroglobulin. */
function identifyMarker(
  printedName: string,
  printedUnit: string,
): { marker?: LabMarker; unit?: string } {
  const marker = findLabMarker(printedName);
  const unit = marker && findLabUnit(marker, printedUnit);
  const hasForeignUnit = unit === undefined && printedUnit !== '';
  return hasForeignUnit && printedName.length <= MAX_ABBREVIATION_LENGTH ? {} : { marker, unit };
}

/** Removes the row's unit where a cell repeats it after a number. */
function removeUnit(cellText: string, printedUnit: string): string {
  const text = normalizeNotation(cellText);
  const unit = normalizeNotation(printedUnit);
  // A placeholder such as "-" or a unit such as "s" also occurs in the notation of a range.
  return /[%/]|[a-z]{2}/.test(unit) ? text.split(unit).join(' ').trim() : text;
}

function parseValue(
  valueText: string,
  minusMeaning: 'flag' | 'sign' | 'unknown',
  context: NumberContext,
): ParsedValue {
  const [, flags = '', comparatorText, numberText] = VALUE_CELL.exec(valueText) ?? [];
  if (!numberText) return { value: null, comparator: null, issue: 'noNumber' };

  const comparator = COMPARATORS.find((candidate) => candidate === comparatorText) ?? null;
  const magnitude = resolveNumber(numberText, context);
  const hasMinus = flags.trimEnd().endsWith('-');
  if (magnitude === null || (hasMinus && minusMeaning === 'unknown')) {
    return { value: null, comparator, issue: 'ambiguousNumber' };
  }

  const value = hasMinus && minusMeaning === 'sign' ? -magnitude : magnitude;
  if (!context.isPlausible(value)) return { value, comparator, issue: 'implausibleValue' };
  const isInferred = listReadings(numberText, context.typedLanguage).length > 1;
  return { value, comparator, issue: isInferred ? 'inferredNumber' : null };
}

/** Normalizes a photographed or typed row. Unknown markers and units stay as printed. */
export function parseLabRow(row: LabRow, { sex, typedLanguage }: LabRowOptions = {}): ParsedLabRow {
  const printedName = row.marker.replace(/\s+/g, ' ').trim();
  const printedUnit = getPrintedUnit(row);
  const { marker, unit } = identifyMarker(printedName, printedUnit);
  const valueText = removeUnit(row.value, printedUnit);
  const rangeText = removeUnit(row.reference, printedUnit);
  const context: NumberContext = {
    rowText: `${valueText};${rangeText}`,
    isPlausible: (value) => !marker || unit === undefined || isPlausibleValue(marker, value, unit),
    typedLanguage,
  };
  // A typed range is copied from the report, whose notation may differ from the typed value's.
  const rangeContext = typedLanguage
    ? { rowText: rangeText, isPlausible: context.isPlausible }
    : context;
  const range = {
    ...parseLabRange(rangeText, sex, rangeContext),
    referenceText: row.reference.trim(),
  };

  if (!marker) {
    // Reports also print a minus as the flag for "low".
    const isSigned = typedLanguage !== undefined || (range.refLow ?? 0) < 0;
    const parsedValue = parseValue(valueText, isSigned ? 'sign' : 'unknown', context);
    return {
      markerName: printedName,
      unit: normalizeLitreSymbol(printedUnit),
      ...range,
      ...parsedValue,
    };
  }

  // No known marker can be negative.
  const parsedValue = parseValue(valueText, 'flag', context);
  const issue = parsedValue.issue ?? (unit === undefined ? 'unexpectedUnit' : null);
  return { markerName: marker.name, unit: unit ?? printedUnit, ...range, ...parsedValue, issue };
}
