import { buildMeal } from '@photo-calorie/domain/test';
import { describe, expect, it } from 'vitest';
import {
  buildExerciseEntry,
  buildMealEntry,
  buildQuickAddEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '../../../test/builders.ts';
import { formatDiaryCsv } from './diary-csv.ts';

function listDataLines(entry, language = 'en') {
  return formatDiaryCsv([entry], language).split('\r\n').slice(1, -1);
}

describe('formatDiaryCsv', () => {
  it.each([
    ['en', /^\uFEFF"Date","Category","Name","Food","Amount \(g\)",/],
    ['de', /^\uFEFF"Datum";"Kategorie";"Name";"Lebensmittel";"Menge \(g\)";/],
  ])('starts an empty diary in %s with a byte order mark and the headers', (language, expected) => {
    expect(formatDiaryCsv([], language)).toMatch(expected);
  });

  it.each([
    [
      'en',
      '"2027-07-10","Lunch","Käsespätzle, ""groß""; mit Salat","Spätzle",350,640,24.5,0,0,0,,0,0,,,,',
    ],
    [
      'de',
      '"2027-07-10";"Mittagessen";"Käsespätzle, ""groß""; mit Salat";"Spätzle";350;640;24,5;0;0;0;;0;0;;;;',
    ],
  ])(
    "writes the portion's known nutrients and the name as one cell in %s",
    (language, expectedLine) => {
      const nutrientsPer100g = { kcal: 640 / 3.5, protein: 7, fibre: null };
      const meal = buildMeal([{ name: 'Spätzle', grams: 350, nutrientsPer100g }], {
        name: 'Käsespätzle, "groß"; mit Salat',
      });

      expect(listDataLines(buildMealEntry({ meal }), language)).toEqual([expectedLine]);
    },
  );

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])('keeps the name %j as text', (name) => {
    const [line] = listDataLines(buildMealEntry({ meal: buildMeal([{ name }], { name }) }));

    expect(line).toContain(`,"'${name}","'${name}",`);
  });

  it('writes one row for each food of a meal', () => {
    expect(listDataLines(buildMealEntry({ meal: buildMeal([{}, {}, {}]) }))).toHaveLength(3);
  });

  it.each([
    ['"Lunch","Reis",,,,,,,,,,,,,,', buildMealEntry({ meal: buildMeal([]) })],
    ['"Snack","Quick add",,,200,,,,,,,,,,,', buildQuickAddEntry()],
    ['"Water",,,,,,,,,,,,250,,,', buildWaterEntry()],
    ['"Exercise","Running",,,,,,,,,,,,30,315,', buildExerciseEntry()],
    ['"Weight",,,,,,,,,,,,,,,68.45', buildWeightEntry({ kg: 68.45 })],
  ])('writes %s', (expectedCells, entry) => {
    expect(listDataLines(entry)).toEqual([`"2027-07-10",${expectedCells}`]);
  });
});
