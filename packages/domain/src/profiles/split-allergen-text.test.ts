import { expect, it } from 'vitest';
import { splitAllergenText } from './split-allergen-text.ts';

it.each([
  ['kiwi, rote Bete;Mango', ['Kiwi', 'Rote Bete', 'Mango']],
  ['Kiwi und Tomaten', ['Kiwi', 'Tomaten']],
  [' Kiwi,, kiwi, ', ['Kiwi']],
  ['', []],
])('splits %j into %j', (text, expected) => {
  expect(splitAllergenText(text)).toEqual(expected);
});
