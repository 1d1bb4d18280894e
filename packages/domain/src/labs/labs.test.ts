import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  appendLabPage,
  editLabDraft,
  formatLabRow,
  formatLabValue,
  getRangePosition,
  listLabSeries,
  parseLabRow,
  parseSamplingDate,
  searchLabMarkers,
  upsertLabDraft,
} from './index.ts';
import { LAB_MARKERS } from './lab-markers.ts';

function parseRow(cells, options) {
  return parseLabRow({ marker: 'Lipase', value: '5', unit: '', reference: '', ...cells }, options);
}

function buildDraft(cells, sampledOn = '2027-03-10') {
  return { ...parseRow(cells), id: cells.marker, sampledOn, valueText: cells.value };
}

describe('marker names', () => {
  it.each(LAB_MARKERS)('resolves every name of $name to it', ({ name, germanName, aliases }) => {
    const markerNames = [name, germanName, ...aliases].map(
      (marker) => parseRow({ marker }).markerName,
    );

    expect(new Set(markerNames)).toEqual(new Set([name]));
  });

  it.each([
    ['HAEMOGLOBIN', 'Hemoglobin'],
    ['Creatinin (Jaffé) i.S.', 'Creatinine'],
    ['ASAT/GOT', 'AST'],
    ['GPT (ALAT) 37°C', 'ALT'],
    ['GFR (CKD-EPI)', 'eGFR'],
    ['Cholesterin, HDL', 'HDL cholesterol'],
    ['25-Hydroxyvitamin D', 'Vitamin D (25-OH)'],
    ['Vit. B12', 'Vitamin B12'],
    ['Quick (TPZ)', 'Prothrombin time (Quick)'],
  ])('normalizes %s to %s', (marker, expected) => {
    expect(parseRow({ marker }).markerName).toBe(expected);
  });

  it.each([
    'Non-HDL',
    'Cholesterin/HDL',
    'Glukose (Urin)',
    'Harnstoff-N',
    'BUN',
    '1,25-(OH)₂-Vitamin D',
    'Bilirubin direkt',
    'Vitamin K',
    'Vitamin C',
    'CK',
    'Serum',
  ])('keeps %s as printed', (marker) => {
    expect(parseRow({ marker }).markerName).toBe(marker);
  });

  it('keeps an abbreviation in a foreign unit as printed', () => {
    expect(parseRow({ marker: 'TG', unit: 'ng/ml' }).markerName).toBe('TG');
  });

  it('suggests all 30 markers for an empty query', () => {
    expect(searchLabMarkers('')).toHaveLength(30);
  });

  it('suggests markers by the start of a word', () => {
    expect(searchLabMarkers('harn').map(({ name }) => name)).toEqual(['Uric acid', 'Urea']);
  });
});

describe('units', () => {
  it.each([
    ['Leukozyten', 'G/l', '10^9/L'],
    ['Hb', 'g/l', 'g/L'],
    ['WBC', 'cells/uL', '/µL'],
    ['Quick', '% der Norm', '%'],
    ['PLT', 'x10³/μl', '10^9/L'],
    ['Ery', 'Mio./µl', '10^12/L'],
    ['GPT', 'µmol/(s·l)', 'µkat/L'],
    ['TSH', 'uIU/mL', 'mIU/L'],
    ['GFR', 'ml/min/1,73 m2', 'mL/min/1.73m²'],
    ['Neutrophile', 'G/l', 'G/L'],
  ])('reads %s in %s as %s', (marker, unit, expected) => {
    expect(parseRow({ marker, unit }).unit).toBe(expected);
  });

  it('flags a unit that the marker does not have', () => {
    expect(parseRow({ marker: 'Ferritin', unit: 'kg' }).issue).toBe('unexpectedUnit');
  });
});

describe('values', () => {
  it.each([
    ['5,9', 5.9],
    ['5.9', 5.9],
    ['0,125', 0.125],
    ["245'000", 245000],
    ['245 000', 245000],
    ['1.024,5', 1024.5],
    ['H 7,2', 7.2],
    ['22 Low', 22],
    ['7,2 (+)', 7.2],
    ['↓3,1*', 3.1],
    ['3,1 --', 3.1],
    ['5,9 %', 5.9],
  ])('reads %s as %d', (value, expected) => {
    expect(parseRow({ value })).toMatchObject({ value: expected, issue: null });
  });

  it.each([
    ['<0,5', '<'],
    ['> 90', '>'],
    ['≥60', '>='],
  ])('keeps the comparator of %s', (value, expected) => {
    expect(parseRow({ value }).comparator).toBe(expected);
  });

  it.each(['hämolytisch', 'folgt', 'n.b.', 's. Bem. 2', '', '-', '1:160', '3-5'])(
    'finds no number in "%s"',
    (value) => {
      expect(parseRow({ value })).toMatchObject({ value: null, issue: 'noNumber' });
    },
  );

  it.each([
    [{ marker: 'TSH', unit: 'mU/l' }, 1.25],
    [{ marker: 'Triglyzeride', unit: 'mg/dl' }, 1250],
    [{ reference: '0.8 - 2.0' }, 1.25],
  ])('infers and flags 1.250 for %o', (cells, expected) => {
    expect(parseRow({ value: '1.250', ...cells })).toMatchObject({
      value: expected,
      issue: 'inferredNumber',
    });
  });

  it.each(['1.250', '1,2,5', '-2,3'])('leaves %s of an unknown marker to the user', (value) => {
    expect(parseRow({ value })).toMatchObject({ value: null, issue: 'ambiguousNumber' });
  });

  it('reads a minus before a known marker as a flag', () => {
    expect(parseRow({ marker: 'Kalium', value: '-3,1' }).value).toBe(3.1);
  });

  it('reads a minus as a sign if the range has one', () => {
    expect(parseRow({ value: '-1,5', reference: '-2 bis +3' }).value).toBe(-1.5);
  });

  it('flags a value that lost its comma, without correcting it', () => {
    expect(parseRow({ marker: 'HbA1c', value: '59', unit: '%' })).toMatchObject({
      value: 59,
      issue: 'implausibleValue',
    });
  });

  it.each(['de', 'en'])('parses a value formatted in %s to the same number', (language) => {
    const property = fc.property(fc.integer({ min: -1e7, max: 1e7 }), (thousandths) => {
      const text = formatLabValue({ value: thousandths / 1000, comparator: null }, language);

      expect(parseRow({ value: text }, { typedLanguage: language }).value).toBe(thousandths / 1000);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('ranges', () => {
  it.each([
    ['4,0 - 5,6', 4, 5.6],
    ['4,0–5,6', 4, 5.6],
    ['4 bis 6', 4, 6],
    ['135 ... 145', 135, 145],
    ['(13-60 U/l)', 13, 60],
    ['bis 200', null, 200],
    ['≤ 200', null, 200],
    ['- 200', null, 200],
    ['ab 40', 40, null],
    ['> OR = 60', 60, null],
    ['-3--1', -3, -1],
    ['m: <60 w: <40', null, null],
    ['<100 optimal, <130 normal', null, null],
    ['60 - 13', null, null],
  ])('reads %s as %s to %s', (reference, refLow, refHigh) => {
    expect(parseRow({ reference, unit: 'U/l' })).toMatchObject({ refLow, refHigh });
  });

  it.each([
    ['m: <60 w: <40', 'male', 60],
    ['m: <60 w: <40', 'female', 40],
    ['Frauen bis 35; Männer bis 50', 'female', 35],
    ['m: <60', 'female', null],
    ['<60 (m) <40 (w)', 'male', null],
  ])('selects from %s for a %s profile', (reference, sex, expected) => {
    expect(parseRow({ reference }, { sex }).refHigh).toBe(expected);
  });

  it.each([
    ['3,9', '4 - 6', 'below'],
    ['6', '4 - 6', 'within'],
    ['200', '< 200', 'above'],
    ['200', 'bis 200', 'within'],
    ['<0,5', '<0,5', 'within'],
    ['>90', '> 60', 'within'],
    ['<4', '4 - 6', 'below'],
    ['<5', '< 3', null],
    ['5', '', null],
  ])('locates %s against "%s" as %s', (value, reference, expected) => {
    expect(getRangePosition(parseRow({ value, reference }))).toBe(expected);
  });
});

describe('sampling dates', () => {
  it.each([
    ['04.03.2027 08:15', '2027-03-04'],
    ['4.3.27', '2027-03-04'],
    ['2027-03-04', '2027-03-04'],
    ['03/24/2027', '2027-03-24'],
    ['03/04/2027', null],
    ['31.02.2027', null],
    ['11.07.2027', null],
    ['01.02.2027, 04.03.2027', null],
    ['', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseSamplingDate(text, '2027-07-10')).toBe(expected);
  });
});

describe('series', () => {
  it.each([
    ['Glucose', '100', 'mg/dL', 'mmol/L', 5.55],
    ['HbA1c', '6,5', '%', 'mmol/mol', 47.545],
    ['HbA1c', '48', 'mmol/mol', '%', 6.54],
    ['CRP', '0,4', 'mg/dL', 'mg/L', 4],
    ['ALT', '0,5', 'µkat/L', 'U/L', 30],
  ])('converts %s of %s %s to the latest unit, %s', (marker, value, unit, latestUnit, expected) => {
    const [series] = listLabSeries([
      buildDraft({ marker, value, unit }, '2026-01-01'),
      buildDraft({ marker, unit: latestUnit }),
    ]);

    expect(series.points[0].value).toBeCloseTo(expected);
  });

  it.each(['Ferritin', 'Zink'])('separates units of %s that it cannot convert', (marker) => {
    expect(
      listLabSeries([buildDraft({ marker, unit: 'µg/l' }), buildDraft({ marker, unit: 'pmol/l' })]),
    ).toHaveLength(2);
  });
});

describe('drafts', () => {
  it('adds nothing for a page that is photographed twice', () => {
    expect(
      appendLabPage([buildDraft({ value: '30' })], [buildDraft({ value: '30' }, null)]),
    ).toHaveLength(1);
  });

  it.each([
    [null, '2027-02-01'],
    ['2027-03-10', '2027-03-10'],
  ])('with two rows dated %s, moving one to 2027-02-01 gives the other %s', (date, expected) => {
    const drafts = [buildDraft({ marker: 'CRP' }, date), buildDraft({ marker: 'TSH' }, date)];

    const [, otherDraft] = upsertLabDraft(drafts, { ...drafts[0], sampledOn: '2027-02-01' });

    expect(otherDraft.sampledOn).toBe(expected);
  });

  it('keeps the bounds of a German range when the row is edited in English', () => {
    const draft = buildDraft({ value: '830,5', reference: '< 1.200' });

    const editedDraft = editLabDraft(draft, formatLabRow(draft, 'en'), { typedLanguage: 'en' });

    expect(editedDraft).toMatchObject({ value: 830.5, refHigh: 1200 });
  });

  it('parses the range again when the unit is corrected', () => {
    const row = { marker: 'WBC', value: '6800', unit: '/nl', reference: '4.000 - 10.000' };

    const editedDraft = editLabDraft(
      buildDraft(row),
      { ...row, unit: '/µl' },
      { typedLanguage: 'en' },
    );

    expect(editedDraft).toMatchObject({ refLow: 4000, refHigh: 10000 });
  });
});
