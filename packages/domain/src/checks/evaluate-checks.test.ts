import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../../test/arbitraries.ts';
import { buildMeal, buildProfile, catalog } from '../../test/builders.ts';
import { ALLERGENS } from '../foods/triggers.ts';
import { CONDITIONS, MEDICATIONS } from '../profiles/profile.ts';
import { listSkippedChecks } from './active-checks.ts';
import { isMoreSevere, isWarningLevel } from './check-level.ts';
import { evaluateChecks } from './evaluate-checks.ts';

const itemArbitrary = fc.record({
  name: fc.constantFrom('Xylqz', ...catalog.foods.map((food) => food.names.de[0])),
  nameSource: fc.constantFrom('user', 'model'),
  grams: fc.integer({ min: 1, max: 400 }),
  confidence: fc.constantFrom(1, 0.8, 0.5),
});
const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 4 });
const profileArbitrary = fc.record({
  allergens: fc.subarray([...ALLERGENS, 'Tomate', 'Haselnuss'], { maxLength: 4 }),
  conditions: fc.subarray([...CONDITIONS]),
  medications: fc.subarray([...MEDICATIONS]),
});

function runChecks(items, profile, mealOverrides = {}) {
  return evaluateChecks(buildMeal(items, mealOverrides), buildProfile(profile), catalog);
}

function getLevels(items, profile, mealOverrides = {}) {
  const results = runChecks(items, profile, mealOverrides);
  return Object.fromEntries(results.map(({ check, level }) => [check, level]));
}

function listFindings(items, profile) {
  return runChecks(items, profile)
    .flatMap((result) => result.reasons)
    .filter((reason) => reason.code === 'finding');
}

describe('evaluateChecks', () => {
  const profile = { allergens: ['peanuts'], conditions: ['celiac', 'pregnancy', 'ibs'] };

  it('runs only the allergy check on a quick scan', () => {
    expect(getLevels([{}], profile, { checkScope: 'allergy' })).toEqual({
      allergy: 'unremarkable',
    });
  });

  it('names the checks that a quick scan skipped', () => {
    const meal = buildMeal([{}], { checkScope: 'allergy' });

    expect(listSkippedChecks(meal, buildProfile(profile))).toEqual(['ibs', 'gluten', 'pregnancy']);
  });

  it('names no skipped checks for a full scan', () => {
    expect(listSkippedChecks(buildMeal(), buildProfile(profile))).toEqual([]);
  });

  it('lists the allergens seen, not rated, without a profile', () => {
    expect(evaluateChecks(buildMeal([{ name: 'Sesam' }]), null, catalog)).toMatchObject([
      { check: 'allergy', level: 'notRated', reasons: [{ seenAllergens: ['sesame'] }] },
    ]);
  });

  it('rates no check of a meal without items', () => {
    expect(new Set(Object.values(getLevels([], profile)))).toEqual(new Set(['notRated']));
  });

  it('withholds the all-clear for allergy, gluten and pregnancy after an unanswered question', () => {
    expect(getLevels([{}], profile, { hasUnansweredQuestion: true })).toEqual({
      allergy: 'notRated',
      gluten: 'notRated',
      pregnancy: 'notRated',
      ibs: 'unremarkable',
    });
  });

  it("keeps a finding's level after an unanswered question", () => {
    const levels = getLevels([{ name: 'Erdnüsse' }], profile, { hasUnansweredQuestion: true });

    expect(levels.allergy).toBe('critical');
  });

  it('sorts the results by severity', () => {
    const items = [{ name: 'Leber' }, { name: 'Zwiebel', confidence: 0.5 }];

    const results = runChecks(items, { conditions: ['hypertension', 'ibs', 'gout'] });

    expect(results.map(({ check, level }) => [check, level])).toEqual([
      ['gout', 'critical'],
      ['ibs', 'noteworthy'],
      ['allergy', 'notRated'],
      ['bloodPressure', 'unremarkable'],
    ]);
  });

  it('does not count fibre as carbohydrates', () => {
    const lentilDish = { grams: 300, nutrientsPer100g: { carbs: 25, fibre: 7, sugar: 2 } };

    const [result] = runChecks([lentilDish], { conditions: ['diabetes2'] });

    expect(result.reasons[0]).toMatchObject({ nutrient: 'carbs', amount: 75, level: 'noteworthy' });
  });
});

describe('properties of evaluateChecks', () => {
  it('never lowers a warning when an item is added', () => {
    fc.assert(
      fc.property(itemsArbitrary, itemArbitrary, profileArbitrary, (items, addedItem, profile) => {
        const levels = getLevels([...items, addedItem], profile);

        const loweredWarnings = runChecks(items, profile).filter(
          ({ check, level }) => isWarningLevel(level) && isMoreSevere(level, levels[check]),
        );

        expect(loweredWarnings).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never turns a level into unremarkable when a confidence is lowered', () => {
    const factorArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(itemsArbitrary, factorArbitrary, profileArbitrary, (items, factor, profile) => {
        const [item, ...otherItems] = items;
        const uncertainItem = { ...item, confidence: item.confidence * factor };
        const levels = getLevels([uncertainItem, ...otherItems], profile);

        const clearedResults = runChecks(items, profile).filter(
          ({ check, level }) => level !== 'unremarkable' && levels[check] === 'unremarkable',
        );

        expect(clearedResults).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same levels in any item order', () => {
    const ordersArbitrary = itemsArbitrary.chain((items) =>
      fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
    );
    fc.assert(
      fc.property(ordersArbitrary, profileArbitrary, ([items, shuffledItems], profile) => {
        expect(getLevels(shuffledItems, profile)).toEqual(getLevels(items, profile));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('offers only substitutes in which no check of the profile finds anything', () => {
    fc.assert(
      fc.property(itemsArbitrary, profileArbitrary, (items, profile) => {
        const substituteItems = listFindings(items, profile)
          .filter(({ substitute }) => substitute?.kind === 'replace')
          .map(({ substitute }) => ({ name: substitute.food.name.de }));

        expect(listFindings(substituteItems, profile)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
