import { describe, expect, it } from 'vitest';
import { listStatedServings } from './stated-servings.ts';

describe('listStatedServings', () => {
  it.each([
    ['Zutaten für 4 Personen', [4]],
    ['Für zwei Portionen', [2]],
    ['Serves 4-6', [4]],
    ['4 to 6 servings', [4]],
    ['Zutaten für 2:', [2]],
    ['Bake for 20 minutes', []],
    ['Pro Portion: 450 kcal', []],
  ])('reads %j', (text, expectedCounts) => {
    expect(listStatedServings(text)).toEqual(expectedCounts);
  });
});
