import { describe, expect, it } from 'vitest';
import { getIngredientGrams } from './ingredient-grams.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';

function weighLine(line, foodOverrides = {}) {
  const food = {
    gramsPerUnit: {},
    defaultPortionGrams: 150,
    aisle: 'other',
    nutrientsPer100g: { kcal: 200, fat: 1 },
    ...foodOverrides,
  };
  return getIngredientGrams(parseIngredientLine(line), food);
}

describe('getIngredientGrams', () => {
  it.each([
    ['100 ml Öl', { milliliter: 0.9 }, 90],
    ['1 EL Öl', { milliliter: 0.9, tablespoon: 10 }, 10],
    ['1 tbsp oil', { milliliter: 0.9, tablespoon: 10 }, 13.5],
    ['1 tbsp flour', { tablespoon: 8 }, 8],
    ['1 Kästchen Kresse', { package: 20 }, 20],
    ['2 TL Mehl', { tablespoon: 9 }, 6],
    ['1 cup flour', { tablespoon: 8 }, 128],
    ['1 geh. EL Mehl', { tablespoon: 10 }, 15],
    ['2 Zwiebeln', { piece: 90 }, 180],
    ['1 kleine Zwiebel', { piece: 90 }, 63],
    ['2 Zitronenscheiben', { piece: 65, slice: 8 }, 16],
    ['1 Glas Pesto', { jar: 190 }, 190],
    ['1 Glas Milch', { milliliter: 1.03 }, 206],
    ['1 Blumenkohl', { head: 700 }, 700],
  ])("weighs %j by the food's units", (line, gramsPerUnit, expected) => {
    expect(weighLine(line, { gramsPerUnit })).toBeCloseTo(expected);
  });

  it.each([
    ['1 Prise Salz', 0.3],
    ['1 Handvoll Beeren', 30],
    ['2 Teller Suppe', 300],
    ['2 Filets', 300],
  ])('weighs %j by a general rule', (line, expected) => {
    expect(weighLine(line)).toBeCloseTo(expected);
  });

  it('weighs a large egg yolk by the trade class of its egg', () => {
    expect(
      weighLine('1 large egg yolk', { id: 'egg-yolk', gramsPerUnit: { piece: 20 } }),
    ).toBeCloseTo(22);
  });

  it('weighs a stick of butter as 113 g', () => {
    expect(weighLine('1 stick butter', { nutrientsPer100g: { fat: 82 } })).toBe(113);
  });

  it.each([
    ['Salz und Pfeffer', 1, 0.5],
    ['Öl zum Braten', 10, 4],
  ])('gives %j a small amount', (line, defaultPortionGrams, expected) => {
    expect(weighLine(line, { defaultPortionGrams })).toBe(expected);
  });

  it.each(['1 Packung Nudeln', '20 Garnelen', 'Spaghetti'])('cannot weigh %j', (line) => {
    expect(weighLine(line)).toBeNull();
  });

  it('weighs the mass of an unknown food', () => {
    expect(getIngredientGrams(parseIngredientLine('0,2 kg Xylqz'), undefined)).toBe(200);
  });
});
