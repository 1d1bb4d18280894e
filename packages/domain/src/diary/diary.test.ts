import { describe, expect, it } from 'vitest';
import { buildMeal, catalog } from '../../test/builders.ts';
import { listDailyReferences } from './daily-references.ts';
import { sumEatenNutrients } from './day-totals.ts';
import { estimateBurnedKcal } from './exercise.ts';
import {
  calculateMeanIntake,
  calculateMovingAverage,
  getTrendRange,
  listDailyWeights,
  listWeeklyIntakes,
} from './trends.ts';
import { createUsualGramsLookup } from './usual-portions.ts';

const MEAL_ENTRY = {
  type: 'meal',
  meal: buildMeal([{ nutrientsPer100g: { kcal: 400, sugar: 12, satFat: 3, sodiumMg: 800 } }]),
};

describe('sumEatenNutrients', () => {
  it('counts the calories of a quick add', () => {
    const totals = sumEatenNutrients([MEAL_ENTRY, { type: 'quickAdd', kcal: 1200 }]);

    expect(totals.kcal).toEqual({ amount: 1600, isComplete: true });
  });

  it('makes the other totals lower bounds after a quick add', () => {
    const totals = sumEatenNutrients([MEAL_ENTRY, { type: 'quickAdd', kcal: 1200 }]);

    expect(totals.sugar).toEqual({ amount: 12, isComplete: false });
  });

  it('does not subtract exercise', () => {
    const totals = sumEatenNutrients([MEAL_ENTRY, { type: 'exercise', kcalBurned: 300 }]);

    expect(totals.kcal.amount).toBe(400);
  });
});

describe('listDailyReferences', () => {
  it.each([
    ['hypertension', 'salt', 2, 5],
    ['diabetes2', 'sugar', 12, 50],
    ['cholesterol', 'satFat', 3, 22],
  ])('with %s, compares %s of %i g with %i g', (condition, nutrient, amount, referenceGrams) => {
    const references = listDailyReferences(sumEatenNutrients([MEAL_ENTRY]), [condition], 2000);

    expect(references).toMatchObject([{ nutrient, eatenGrams: { amount }, referenceGrams }]);
  });
});

describe('estimateBurnedKcal', () => {
  it('gives 315 kcal for 30 minutes of running at 70 kg', () => {
    expect(estimateBurnedKcal('running', 30, 70)).toBe(315);
  });
});

describe('getTrendRange', () => {
  it('covers seven dates across the change to summer time', () => {
    expect(getTrendRange('week', '2027-03-30')).toEqual({ from: '2027-03-24', to: '2027-03-30' });
  });
});

describe('calculateMovingAverage', () => {
  const points = [
    { date: '2027-07-01', value: 82 },
    { date: '2027-07-07', value: 80 },
    { date: '2027-07-08', value: 78 },
  ];

  it('averages over seven days, not over seven entries', () => {
    const averages = calculateMovingAverage(points, { from: '2027-07-01', to: '2027-07-08' });

    expect(averages.map(({ value }) => value)).toEqual([82, 81, 79]);
  });

  it("counts the days before the range in the range's first average", () => {
    const averages = calculateMovingAverage(points, { from: '2027-07-07', to: '2027-07-07' });

    expect(averages).toEqual([{ date: '2027-07-07', value: 81 }]);
  });
});

describe('listDailyWeights', () => {
  it('lists the last weight of each day by date', () => {
    const points = listDailyWeights([
      { date: '2027-07-02', kg: 82 },
      { date: '2027-07-01', kg: 80 },
      { date: '2027-07-02', kg: 81 },
    ]);

    expect(points.map(({ value }) => value)).toEqual([80, 81]);
  });
});

describe('calculateMeanIntake', () => {
  it('is a lower bound if one day is', () => {
    const mean = calculateMeanIntake([
      { kcal: { amount: 1000, isComplete: false }, targetKcal: null },
      { kcal: { amount: 2000, isComplete: true }, targetKcal: null },
    ]);

    expect(mean).toEqual({ kcal: { amount: 1500, isComplete: false }, targetKcal: null });
  });
});

describe('listWeeklyIntakes', () => {
  it('averages the logged days from Monday to Sunday', () => {
    const weeks = listWeeklyIntakes([
      { date: '2027-07-05', kcal: { amount: 1000, isComplete: true }, targetKcal: 1900 },
      { date: '2027-07-11', kcal: { amount: 2000, isComplete: true }, targetKcal: 1800 },
      { date: '2027-07-13', kcal: { amount: 2400, isComplete: true }, targetKcal: 1800 },
    ]);

    expect(weeks).toMatchObject([
      { date: '2027-07-05', kcal: { amount: 1500 }, targetKcal: 1850 },
      { date: '2027-07-12', kcal: { amount: 2400 }, targetKcal: 1800 },
    ]);
  });
});

describe('createUsualGramsLookup', () => {
  it('gives the newest confirmed portion under any name of the food', () => {
    const meals = [180, 300].map((grams) => buildMeal([{ name: 'Reis', grams }]));

    expect(createUsualGramsLookup(meals, catalog)('boiled rice')).toBe(180);
  });

  it.each([
    ['an estimated portion', buildMeal([{ name: 'rice' }], { isPortionConfirmed: false })],
    ["a recipe's raw weight", buildMeal([{ name: 'rice' }], { source: 'recipe' })],
    ['a dish that contains the food', buildMeal([{ name: 'rice with chicken' }])],
  ])('ignores %s', (_, meal) => {
    expect(createUsualGramsLookup([meal], catalog)('rice')).toBeUndefined();
  });
});
