import { describe, expect, it } from 'vitest';
import { buildMeal, runCheck } from '../../test/builders.ts';

const HYPERTENSION = { conditions: ['hypertension'] };

describe('blood pressure check', () => {
  it.each([
    [499, 'unremarkable'],
    [500, 'noteworthy'],
    [799.4, 'noteworthy'],
    [799.6, 'critical'],
    [800, 'critical'],
  ])('rates %d mg of sodium as %s', (sodiumMg, expectedLevel) => {
    const meal = buildMeal([{ nutrientsPer100g: { sodiumMg } }]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).level).toBe(expectedLevel);
  });

  it('rates the portion, not 100 g', () => {
    const meal = buildMeal([{ grams: 150, nutrientsPer100g: { sodiumMg: 550 } }]);

    const result = runCheck('bloodPressure', meal, HYPERTENSION);

    expect(result.reasons).toMatchObject([{ amount: 825, level: 'critical' }]);
  });

  it('counts an item that weighs less than a gram', () => {
    const meal = buildMeal([
      { nutrientsPer100g: { sodiumMg: 650 } },
      { grams: 0.4, nutrientsPer100g: { sodiumMg: 40_000 } },
    ]);

    const result = runCheck('bloodPressure', meal, HYPERTENSION);

    expect(result.reasons).toMatchObject([{ amount: 810, level: 'critical' }]);
  });

  it.each([
    [100, 'notRated'],
    [600, 'noteworthy'],
  ])('rates %d mg beside an unknown amount as %s', (sodiumMg, expectedLevel) => {
    const meal = buildMeal([
      { nutrientsPer100g: { sodiumMg } },
      { nutrientsPer100g: { sodiumMg: null } },
    ]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).level).toBe(expectedLevel);
  });

  it('names the item whose amount is unknown', () => {
    const meal = buildMeal([{ name: 'Suppe', nutrientsPer100g: { sodiumMg: null } }]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).reasons[0]).toEqual({
      code: 'unknownAmount',
      level: 'notRated',
      nutrient: 'sodiumMg',
      subject: 'Suppe',
    });
  });

  it("lists each item's part of the amount", () => {
    const meal = buildMeal([{ grams: 50, nutrientsPer100g: { sodiumMg: 600 } }]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).reasons).toMatchObject([
      { code: 'amount', itemAmounts: [{ subject: 'Reis', amount: 300 }] },
    ]);
  });

  it.each([
    [600, true],
    [300, false],
  ])('does not ask to check %d mg if isPortionConfirmed is %s', (sodiumMg, isPortionConfirmed) => {
    const meal = buildMeal([{ nutrientsPer100g: { sodiumMg } }], { isPortionConfirmed });

    expect(runCheck('bloodPressure', meal, HYPERTENSION).reasons[0].shouldCheckPortion).toBe(false);
  });

  it('asks to check an estimated portion whose error could reach the next threshold', () => {
    const meal = buildMeal([{ nutrientsPer100g: { sodiumMg: 750 } }], {
      isPortionConfirmed: false,
    });

    const result = runCheck('bloodPressure', meal, HYPERTENSION);

    expect(result.reasons).toMatchObject([{ level: 'noteworthy', shouldCheckPortion: true }]);
  });
});

describe('diabetes check', () => {
  it.each([
    [{ sugar: 14.9, carbs: 59.9 }, 'unremarkable'],
    [{ sugar: 15 }, 'noteworthy'],
    [{ sugar: 24.5 }, 'noteworthy'],
    [{ sugar: 24.95 }, 'critical'],
    [{ carbs: 60 }, 'noteworthy'],
    [{ carbs: 90 }, 'critical'],
  ])('rates %o as %s', (nutrientsPer100g, expectedLevel) => {
    const meal = buildMeal([{ nutrientsPer100g }]);

    expect(runCheck('diabetes', meal, { conditions: ['diabetes2'] }).level).toBe(expectedLevel);
  });
});

describe('cholesterol check', () => {
  it.each([
    [4.9, 'unremarkable'],
    [5, 'noteworthy'],
    [7.9, 'noteworthy'],
    [8, 'critical'],
  ])('rates %d g of saturated fat as %s', (satFat, expectedLevel) => {
    const meal = buildMeal([{ nutrientsPer100g: { satFat } }]);

    expect(runCheck('cholesterol', meal, { conditions: ['cholesterol'] }).level).toBe(
      expectedLevel,
    );
  });
});

describe('an item whose name is partly unknown', () => {
  it.each([
    ['bloodPressure', 'hypertension'],
    ['diabetes', 'diabetes2'],
    ['cholesterol', 'cholesterol'],
  ])('leaves %s not rated', (check, condition) => {
    const meal = buildMeal([{ name: 'Reis mit Xylqz' }]);

    expect(runCheck(check, meal, { conditions: [condition] }).level).toBe('notRated');
  });

  it('keeps the warning of its known part', () => {
    const meal = buildMeal([{ name: 'Salami Xylqz', nutrientsPer100g: { sodiumMg: 1500 } }]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).level).toBe('critical');
  });

  it.each([
    ['Salami mit Xylqz', 'critical'],
    ['Reis mit Xylqz', 'notRated'],
  ])('rates %s as %s by its known part if the model omitted the figure', (name, expected) => {
    const meal = buildMeal([{ name, nameSource: 'model', nutrientsPer100g: { sodiumMg: null } }]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).level).toBe(expected);
  });

  it("is rated by the model's own figure", () => {
    const meal = buildMeal([{ name: 'Reis mit Xylqz', nameSource: 'model' }]);

    expect(runCheck('bloodPressure', meal, HYPERTENSION).level).toBe('unremarkable');
  });
});

describe('an unknown word in a heading or note', () => {
  it.each([
    ['text', 'notRated'],
    ['recipe', 'notRated'],
    ['photo', 'unremarkable'],
  ])('leaves the blood pressure check of a %s %s', (source, expected) => {
    const meal = buildMeal([{}], { source, notes: ['Xylqz'] });

    expect(runCheck('bloodPressure', meal, HYPERTENSION).level).toBe(expected);
  });
});
