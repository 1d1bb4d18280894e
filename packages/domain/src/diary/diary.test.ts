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
} from './trends.ts';
import { createUsualGramsLookup } from './usual-portions.ts';

const MEAL_ENTRY = {
  type: 'meal',
  meal: buildMeal([{ nutrientsPer100g: { kcal: 400, sugar: 12, satFat: 3, sodiumMg: 800 } }]),
};

describe('sumEatenNutrients', () => {
  it('counts the calories of a quick add and makes the other totals lower bounds', () => {
    const totals = sumEatenNutrients([MEAL_ENTRY, { type: 'quickAdd', kcal: 1200 }]);

    expect(totals.kcal).toEqual({ amount: 1600, isComplete: true });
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
  ])('follows %s with %s', (condition, nutrient, amount, referenceGrams) => {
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
  it('averages over seven days, not over seven entries', () => {
    const points = calculateMovingAverage([
      { date: '2027-07-01', value: 82 },
      { date: '2027-07-07', value: 80 },
      { date: '2027-07-08', value: 78 },
    ]);

    expect(points.map(({ value }) => value)).toEqual([82, 81, 79]);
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
