import { expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { createFoodCatalog } from './food-catalog.ts';
import { searchFoods } from './search-foods.ts';

function buildCatalog(namePairs) {
  return createFoodCatalog(
    namePairs.map(([de, en]) => ({
      ...catalog.getFood('water'),
      id: en,
      names: { de: [de], en: [en] },
    })),
  );
}

it('ranks exact, prefix, word prefix, substring and typo matches in that order', () => {
  const names = ['rich tea', 'licorice', 'wild red rice', 'rice pudding with jam', 'rice'];

  const results = searchFoods('rice', 'en', buildCatalog(names.map((name) => ['-', name])));

  expect(results.map(({ name }) => name)).toEqual([
    'rice',
    'rice pudding with jam',
    'wild red rice',
    'licorice',
    'rich tea',
  ]);
});

it.each([
  ['de', ['Birne', 'biryani']],
  ['en', ['biryani', 'Birne']],
])('lists names in the language %s first', (language, names) => {
  const smallCatalog = buildCatalog([
    ['Birne', 'pear'],
    ['Reisgericht', 'biryani'],
  ]);

  expect(searchFoods('bir', language, smallCatalog).map(({ name }) => name)).toEqual(names);
});

it.each([
  ['tom', 'tomato'],
  ['KAESE', 'cheese'],
  ['zwie', 'onion'],
  ['Kartofel', 'potato'],
])('finds the plain food first for %s', (query, foodId) => {
  expect(searchFoods(query, 'de', catalog)[0].food.id).toBe(foodId);
});

it('lists 20 different foods at most', () => {
  const foodIds = searchFoods('s', 'de', catalog).map(({ food }) => food.id);

  expect([foodIds.length, new Set(foodIds).size]).toEqual([20, 20]);
});

it('finds nothing for a blank query', () => {
  expect(searchFoods(' ', 'de', catalog)).toEqual([]);
});
