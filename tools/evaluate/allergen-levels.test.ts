import { expect, it } from 'vitest';
import { scoreAllergens } from './allergen-levels.ts';

const levelsByAllergen = {
  milk: 'critical',
  eggs: 'noteworthy',
  fish: 'notRated',
  nuts: 'unremarkable',
  sesame: 'noteworthy',
  celery: 'noteworthy',
  lupin: 'notRated',
};
const labels = { allergens: ['milk', 'eggs', 'fish', 'nuts'], possibleAllergens: ['sesame'] };

function scoreCase(testCase) {
  return scoreAllergens(
    [{ testCase, result: { levelsByAllergen } }],
    Object.keys(levelsByAllergen),
  );
}

it.each([
  ['recall', '2 of 4'],
  ['false all-clears', '1 of 4'],
  ['false positives', '1 of 2'],
  ['precision', '2 of 3'],
  ['Not Rated', '2 of 7'],
])('scores %s as %s', (name, expected) => {
  expect(scoreCase(labels)[name].basis).toBe(expected);
});

it('counts no false positive in a case without labels', () => {
  expect(scoreCase({})['false positives'].value).toBeNull();
});
