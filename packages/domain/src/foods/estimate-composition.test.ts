import { expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { nutrientsPer100gSchema } from '../nutrients/nutrients.ts';
import { estimateComposition } from './estimate-composition.ts';
import { createFoodCatalog } from './food-catalog.ts';

function buildComposition(kcal, fibre = 0) {
  return {
    nutrientsPer100g: { ...catalog.getFood('water').nutrientsPer100g, kcal, fibre },
    vitaminKUg: 0,
  };
}

function buildFood(name, defaultPortionGrams, overrides) {
  return {
    ...catalog.getFood('water'),
    id: name,
    names: { de: [name], en: [name] },
    defaultPortionGrams,
    ...overrides,
  };
}

const smallCatalog = createFoodCatalog([
  buildFood('Reis', 180, { ...buildComposition(350), cooked: buildComposition(100) }),
  buildFood('Butter', 20, buildComposition(700, null)),
]);

function estimateNutrients(text, state = 'served') {
  return estimateComposition(matchFoods(text, smallCatalog), state).nutrientsPer100g;
}

it('weights a side by its default portion', () => {
  expect(estimateNutrients('Reis mit Butter').kcal).toBeCloseTo(160);
});

it.each(['Butterreis', 'Reis, butter'])('weights %s mostly by its head', (text) => {
  expect(estimateNutrients(text).kcal).toBeCloseTo(200);
});

it.each([
  'Reis (Butter)',
  'Reis ohne Butter',
  'Reis oder Butter',
  'Reis mit Buttre',
  'Reis. Kann Spuren von Butter enthalten',
])('gives the butter of %s no weight', (text) => {
  expect(estimateNutrients(text).kcal).toBe(100);
});

it.each([
  ['Reis', 'bought', 350],
  ['Reis', 'served', 100],
  ['gekochter Reis', 'bought', 100],
  ['Reis, roh', 'served', 350],
  ['Reis (dry)', 'served', 350],
])('reads %s with the default state %s as %i kcal', (text, state, kcal) => {
  expect(estimateNutrients(text, state).kcal).toBe(kcal);
});

it('yields null for a nutrient that a weighted food lacks', () => {
  expect(estimateNutrients('Reis mit Butter').fibre).toBeNull();
});

it('yields only null when no food is known', () => {
  expect(new Set(Object.values(estimateNutrients('Blörg')))).toEqual(new Set([null]));
});

it.each(['dried kiwi', 'Kiwipulver'])('concentrates the sugar of the fresh fruit in %s', (text) => {
  const { nutrientsPer100g } = estimateComposition(matchFoods(text, catalog), 'served');

  expect(nutrientsPer100g.sugar).toBeGreaterThan(40);
});

it('keeps every dried fruit and vegetable within the ranges of the schema', () => {
  const invalidTexts = catalog.foods
    .filter(({ aisle }) => aisle === 'produce')
    .map(({ names }) => `dried ${names.en[0]}`)
    .filter((text) => {
      const { nutrientsPer100g } = estimateComposition(matchFoods(text, catalog), 'served');
      return !nutrientsPer100gSchema.allows(nutrientsPer100g);
    });

  expect(invalidTexts).toEqual([]);
});
