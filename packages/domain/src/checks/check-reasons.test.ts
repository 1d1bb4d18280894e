import { describe, expect, it } from 'vitest';
import { buildMeal, catalog, runCheck } from '../../test/builders.ts';
import { evaluateChecks } from './evaluate-checks.ts';

function listReasons(items, allergens, mealOverrides = {}) {
  return runCheck('allergy', buildMeal(items, mealOverrides), { allergens }).reasons;
}

describe('findings', () => {
  it.each([
    ['contains', { name: 'Roggen' }, {}],
    ['mayContain', { name: 'Haferflocken' }, {}],
    ['uncertainItem', { name: 'Roggen', confidence: 0.5 }, {}],
    ['unverifiedQualifier', { name: 'glutenfreie Nudeln', nameSource: 'model' }, {}],
    ['unverifiedQualifier', { likelyIngredients: ['glutenfreie Nudeln'] }, {}],
    ['unverifiedQualifier', {}, { source: 'photo', name: 'glutenfreie Nudeln' }],
    ['likelyIngredient', { likelyIngredients: ['Roggen'] }, {}],
    ['dishName', {}, { source: 'photo', name: 'Roggen' }],
    ['note', {}, { notes: ['Roggen'] }],
  ])('gives the evidence %s for %j %j', (evidence, item, mealOverrides) => {
    expect(listReasons([item], ['gluten'], mealOverrides)[0].evidence).toBe(evidence);
  });

  it('names the free text that it concerns', () => {
    expect(listReasons([{ name: 'Kiwi' }], ['Kiwis'])[0].concern).toEqual({
      kind: 'freeText',
      text: 'Kiwis',
    });
  });

  it.each([
    ['once for two sources in one item', ['Roggen und Gerste'], ['gluten'], 1],
    ['once for each item', ['Roggen', 'Gerste'], ['gluten'], 2],
    ['once for each allergen', ['Roggen und Sesam'], ['gluten', 'sesame'], 2],
    ['once for each free text', ['Kiwi und Mango'], ['Kiwi', 'Mango'], 2],
  ])('reports %s', (_, names, allergens, expectedCount) => {
    expect(
      listReasons(
        names.map((name) => ({ name })),
        allergens,
      ),
    ).toHaveLength(expectedCount);
  });

  it('omits the dish name if an item has the allergen', () => {
    const reasons = listReasons([{ name: 'Roggen' }], ['gluten'], {
      source: 'photo',
      name: 'Gerste',
    });

    expect(reasons).toMatchObject([{ subject: 'Roggen' }]);
  });

  it.each([
    ['the name of a typed meal', { name: 'Roggen' }],
    ['a qualified food in a note', { notes: ['glutenfreie Nudeln'] }],
    ['a note that names no food', { notes: ['hausgemacht'] }],
  ])('reports nothing for %s', (_, mealOverrides) => {
    expect(listReasons([{}], ['gluten'], mealOverrides)).toEqual([]);
  });
});

describe('cross-reactions', () => {
  it.each([1, 0.5])('reports one for an item at confidence %d', (confidence) => {
    expect(listReasons([{ name: 'Garnelen', confidence }], ['molluscs'])[0].evidence).toBe(
      'crossReaction',
    );
  });

  it('reports none for a likely ingredient', () => {
    expect(listReasons([{ likelyIngredients: ['Garnelen'] }], ['molluscs'])).toEqual([]);
  });

  it('names lupin for a peanut allergy', () => {
    const reasons = listReasons([{ name: 'Lupinen' }], ['peanuts']);

    expect(reasons.map(({ concern }) => concern.trigger)).toContain('lupin');
  });
});

describe('doubts', () => {
  it.each([
    [{ code: 'noItems' }, [], {}],
    [{ code: 'unansweredQuestion' }, [{}], { hasUnansweredQuestion: true }],
    [{ code: 'lowConfidence', subject: 'Reis' }, [{ confidence: 0.5 }], {}],
    [
      { code: 'unrecognizedWords', subject: 'Reis Xylqz', words: ['Xylqz'] },
      [{ name: 'Reis Xylqz' }],
      {},
    ],
    [{ code: 'variableRecipe', subject: 'Reis mit Ketchup' }, [{ name: 'Reis mit Ketchup' }], {}],
  ])('reports %j', (doubt, items, mealOverrides) => {
    expect(listReasons(items, ['molluscs'], mealOverrides)).toEqual([
      { ...doubt, level: 'notRated' },
    ]);
  });

  it.each(['Xylqz', 'frisch', 'Allergie'])(
    'reports the allergy entry %j as not understood',
    (text) => {
      expect(listReasons([{}], [text])).toEqual([
        { code: 'unmatchedAllergen', level: 'notRated', text },
      ]);
    },
  );

  it('reports a missing profile', () => {
    expect(evaluateChecks(buildMeal(), null, catalog)[0].reasons).toEqual([
      { code: 'noProfile', level: 'notRated', seenAllergens: [], containedAllergens: [] },
    ]);
  });

  it('separates the certain allergens from the possible ones without a profile', () => {
    const meal = buildMeal([{ name: 'Sesam' }, { name: 'Erdnüsse', confidence: 0.5 }]);

    expect(evaluateChecks(meal, null, catalog)[0].reasons).toMatchObject([
      { seenAllergens: ['peanuts', 'sesame'], containedAllergens: ['sesame'] },
    ]);
  });
});
