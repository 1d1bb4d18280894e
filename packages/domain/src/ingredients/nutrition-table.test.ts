import { expect, it } from 'vitest';
import { catalog, runCheck } from '../../test/builders.ts';
import { createTypedMeal } from '../meals/create-typed-meal.ts';
import { sumNutrients } from '../nutrients/nutrients.ts';
import { readStatedNutrients } from './nutrition-table.ts';

function getBloodPressureLevel(text) {
  const { meal } = createTypedMeal(text, catalog);
  return runCheck('bloodPressure', meal, { conditions: ['hypertension'] }).level;
}

it.each([
  'Nährwerte pro 100 g: Fett 12 g, davon gesättigte Fettsäuren 8,5 g, Kohlenhydrate 60 g, davon Zucker <0,5 g, Salz 2 g',
  'Nutrition per 100g\nFat 12g\nof which saturates 8.5g\nCarbohydrate 60g\nof which sugars 0.5g\nSalt 2g',
])('reads the rows of %j', (text) => {
  expect(readStatedNutrients(text, true)).toEqual({
    fat: 12,
    satFat: 8.5,
    carbs: 60,
    sugar: 0.5,
    sodiumMg: 800,
  });
});

it("rates a label's stated salt instead of the estimate", () => {
  expect(getBloodPressureLevel('Zutaten: Reis, Öl. Nährwerte pro 100 g: Salz 2 g')).toBe(
    'critical',
  );
});

it.each(['Reis, Öl, Salz', 'Öl, Zucker', 'Xylqz'])(
  'totals the stated salt for %j',
  (ingredients) => {
    const { meal } = createTypedMeal(
      `Zutaten: ${ingredients}. Nährwerte pro 100 g: Salz 2 g`,
      catalog,
    );

    expect(sumNutrients(meal.items).sodiumMg).toEqual({ amount: 800, isComplete: true });
  },
);

it('attributes the stated salt to the salt, not to the rice', () => {
  const { meal } = createTypedMeal('Zutaten: Reis, Salz. Nährwerte pro 100 g: Salz 2 g', catalog);

  expect(sumNutrients([meal.items[1]]).sodiumMg.amount).toBeGreaterThan(790);
});

it.each([
  ['without a reference amount', 'Zutaten: Reis, Öl. Nährwerte: Salz 2 g'],
  ['above 100 g', 'Zutaten: Reis, Öl. Nährwerte pro 100 g: Salz 200 g'],
  ['for one of several foods', '1 Apfel\n200 g Reis\nNährwerte pro 100 g: Salz 2 g'],
])('gives no all-clear for salt that is stated %s', (_description, text) => {
  expect(getBloodPressureLevel(text)).toBe('notRated');
});
