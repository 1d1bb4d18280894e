import type { CalendarDate } from '../dates/calendar-date.ts';
import type { Language } from '../text/language.ts';
import { formatLabValue } from './lab-numbers.ts';
import type { LabMeasurement, LabRow } from './lab-value.ts';
import { getLabMarkerLabel } from './marker-names.ts';
import { type LabRowOptions, type ParsedLabRow, parseLabRow } from './parse-lab-row.ts';

/** A row under review. */
export interface LabDraft extends ParsedLabRow {
  id: string;
  sampledOn: CalendarDate | null;
  /** The value cell before parsing. */
  valueText: string;
}

export const EMPTY_LAB_ROW: LabRow = { marker: '', value: '', unit: '', reference: '' };

export function createLabDraft(
  row: LabRow,
  { id, sampledOn }: Pick<LabDraft, 'id' | 'sampledOn'>,
  options?: LabRowOptions,
): LabDraft {
  return { ...parseLabRow(row, options), id, sampledOn, valueText: row.value };
}

function toContentKey({ sampledOn, markerName, valueText, unit }: LabDraft): string {
  return JSON.stringify([sampledOn, markerName, valueText, unit]);
}

/** A page without a date continues the previous one. A page photographed twice adds nothing. */
export function appendLabPage(
  drafts: readonly LabDraft[],
  pageDrafts: readonly LabDraft[],
): LabDraft[] {
  const previousDate = drafts.at(-1)?.sampledOn ?? null;
  const contentKeys = new Set(drafts.map(toContentKey));
  const newDrafts = pageDrafts
    .map((draft) => ({ ...draft, sampledOn: draft.sampledOn ?? previousDate }))
    .filter((draft) => !contentKeys.has(toContentKey(draft)));
  return [...drafts, ...newDrafts];
}

export function replaceSamplingDate(
  drafts: readonly LabDraft[],
  oldDate: CalendarDate | null,
  newDate: CalendarDate | null,
): LabDraft[] {
  return drafts.map((draft) =>
    draft.sampledOn === oldDate ? { ...draft, sampledOn: newDate } : draft,
  );
}

/** Adds or replaces `editedDraft`. A date chosen for one undated row applies to all of them. */
export function upsertLabDraft(drafts: readonly LabDraft[], editedDraft: LabDraft): LabDraft[] {
  const previousDraft = drafts.find(({ id }) => id === editedDraft.id);
  if (!previousDraft) return [...drafts, editedDraft];

  const editedDrafts = drafts.map((draft) => (draft === previousDraft ? editedDraft : draft));
  return previousDraft.sampledOn === null
    ? replaceSamplingDate(editedDrafts, null, editedDraft.sampledOn)
    : editedDrafts;
}

/** Returns the drafts that have a number and a date, in the form in which they are stored. */
export function listCompleteLabValues(
  drafts: readonly LabDraft[],
): (LabMeasurement & { id: string })[] {
  return drafts.flatMap((draft) => {
    const { id, sampledOn, markerName, value, comparator, unit } = draft;
    const { referenceText, refLow, refHigh, isRefExclusive } = draft;
    if (value === null || sampledOn === null) return [];
    return {
      id,
      sampledOn,
      markerName,
      value,
      comparator,
      unit,
      referenceText,
      refLow,
      refHigh,
      isRefExclusive,
    };
  });
}

export function editLabDraft(draft: LabDraft, row: LabRow, options: LabRowOptions): LabDraft {
  const editedDraft = { ...draft, ...parseLabRow(row, options), valueText: row.value };
  if (row.reference !== draft.referenceText || editedDraft.unit !== draft.unit) return editedDraft;

  // The printed value may have decided the range's notation, and the form no longer has that text.
  const { refLow, refHigh, isRefExclusive } = draft;
  return { ...editedDraft, refLow, refHigh, isRefExclusive };
}

/** Returns the text for the fields of a form. */
export function formatLabRow(
  { markerName, value, comparator, unit, referenceText }: ParsedLabRow,
  language: Language,
): LabRow {
  return {
    marker: getLabMarkerLabel(markerName, language),
    value: value === null ? '' : formatLabValue({ value, comparator }, language),
    unit,
    reference: referenceText,
  };
}
