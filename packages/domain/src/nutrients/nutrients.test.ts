import { describe, expect, it } from 'vitest';
import { buildMealItem } from '../../test/builders.ts';
import { convertSodiumToSaltGrams, sumNutrients } from './nutrients.ts';

describe('sumNutrients', () => {
  it('scales each item to its portion', () => {
    const totals = sumNutrients([buildMealItem({ grams: 150, nutrientsPer100g: { kcal: 130 } })]);

    expect(totals.kcal).toEqual({ amount: 195, isComplete: true });
  });

  it('rounds once, after summing', () => {
    const item = buildMealItem({ grams: 100, nutrientsPer100g: { sodiumMg: 0.4 } });

    expect(sumNutrients([item, item]).sodiumMg.amount).toBe(1);
  });

  it('marks a total with an unknown part as incomplete', () => {
    const totals = sumNutrients([
      buildMealItem({ nutrientsPer100g: { sugar: 12 } }),
      buildMealItem({ nutrientsPer100g: { sugar: null } }),
    ]);

    expect(totals.sugar).toEqual({ amount: 12, isComplete: false });
  });
});

describe('convertSodiumToSaltGrams', () => {
  it.each([
    [800, 2],
    [12, 0.03],
  ])('converts %d mg of sodium to %d g of salt', (sodiumMg, expected) => {
    expect(convertSodiumToSaltGrams(sodiumMg)).toBe(expected);
  });
});
