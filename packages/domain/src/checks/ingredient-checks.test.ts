import { describe, expect, it } from 'vitest';
import { buildMeal, runCheck } from '../../test/builders.ts';

function getConditionLevel(checkKind, condition, item) {
  return runCheck(checkKind, buildMeal([item]), { conditions: [condition] }).level;
}

function runMedicationCheck(medication, item) {
  return runCheck('medication', buildMeal([item]), { medications: [medication] });
}

describe('gluten check', () => {
  it.each([
    [{ name: 'Gerste' }, 'critical'],
    [{ name: 'Gerste', confidence: 0.5 }, 'noteworthy'],
    [{ name: 'Haferflocken' }, 'noteworthy'],
    [{ name: 'Reis', confidence: 0.5 }, 'notRated'],
    [{ name: 'Ketchup' }, 'notRated'],
    [{ name: 'Ketchup, glutenfrei' }, 'unremarkable'],
    [{ name: 'Buchweizen' }, 'unremarkable'],
  ])('rates %j as %s', (item, expected) => {
    expect(getConditionLevel('gluten', 'celiac', item)).toBe(expected);
  });
});

describe('gout check', () => {
  it.each([
    [{ name: 'Leber' }, 'critical'],
    [{ name: 'Miesmuscheln' }, 'critical'],
    [{ name: 'Bier', confidence: 0.5 }, 'critical'],
    [{ name: 'Sardellen', grams: 10 }, 'critical'],
    [{ name: 'Cola' }, 'noteworthy'],
    [{ name: 'Hähnchen' }, 'noteworthy'],
    [{ name: 'Rotwein' }, 'noteworthy'],
    [{ name: 'Xylqz' }, 'notRated'],
    [{ name: 'Sardellen', grams: 9 }, 'unremarkable'],
    [{ name: 'Spinat' }, 'unremarkable'],
  ])('rates %j as %s', (item, expected) => {
    expect(getConditionLevel('gout', 'gout', item)).toBe(expected);
  });

  it('names only the high purines of beef liver', () => {
    const { reasons } = runCheck('gout', buildMeal([{ name: 'Rinderleber' }]), {
      conditions: ['gout'],
    });

    expect(reasons).toMatchObject([{ concern: { trigger: 'highPurine' } }]);
  });

  it.each([
    [
      'an item without a trigger',
      [
        { name: 'Sardellen', grams: 5 },
        { name: 'Reis', grams: 5 },
      ],
      'unremarkable',
    ],
    [
      'a likely ingredient',
      [{ name: 'Sardellen', grams: 5, likelyIngredients: ['Leber'] }],
      'unremarkable',
    ],
    [
      'a large item',
      [
        { name: 'Sardellen', grams: 5 },
        { name: 'Hähnchen', grams: 10 },
      ],
      'noteworthy',
    ],
  ])('does not add the weight of %s to a seasoning', (_, items, expected) => {
    expect(runCheck('gout', buildMeal(items), { conditions: ['gout'] }).level).toBe(expected);
  });

  it('adds up small amounts before it ignores them as seasoning', () => {
    const meal = buildMeal([
      { name: 'Sardellen', grams: 5 },
      { name: 'Leber', grams: 5 },
    ]);

    expect(runCheck('gout', meal, { conditions: ['gout'] }).level).toBe('critical');
  });
});

describe('IBS check', () => {
  it.each([
    [{ name: 'Zwiebel' }, 'noteworthy'],
    [{ name: 'Knoblauch', grams: 1 }, 'noteworthy'],
    [{ name: 'Xylqz' }, 'notRated'],
    [{ name: 'Reis', confidence: 0.5 }, 'unremarkable'],
  ])('rates %j as %s', (item, expected) => {
    expect(getConditionLevel('ibs', 'ibs', item)).toBe(expected);
  });
});

describe('pregnancy check', () => {
  it.each([
    [{ name: 'Mett' }, 'critical'],
    [{ name: 'Speck' }, 'noteworthy'],
    [{ name: 'Gehacktes mit Zwiebeln' }, 'noteworthy'],
    [{ name: 'Räucherlachs' }, 'critical'],
    [{ name: 'rohes Ei' }, 'critical'],
    [{ name: 'Sprossen' }, 'critical'],
    [{ name: 'Rohmilch' }, 'critical'],
    [{ name: 'Camembert, pasteurisiert' }, 'critical'],
    [{ name: 'Schwertfisch' }, 'critical'],
    [{ name: 'Leber' }, 'critical'],
    [{ name: 'Rotwein' }, 'critical'],
    [{ name: 'Rotwein', confidence: 0.5 }, 'noteworthy'],
    [{ name: 'Tonic Water' }, 'noteworthy'],
    [{ name: 'Lakritz' }, 'noteworthy'],
    [{ name: 'seared salmon' }, 'noteworthy'],
    [{ name: 'kaltgepresster Apfelsaft' }, 'noteworthy'],
    [{ name: 'Kaffee' }, 'noteworthy'],
    [{ name: 'Steak' }, 'noteworthy'],
    [{ name: 'Steak, well-done', nameSource: 'model' }, 'noteworthy'],
    [{ name: 'Reis', confidence: 0.5 }, 'notRated'],
    [{ name: 'Xylqz' }, 'notRated'],
    [{ name: 'Steak, well-done' }, 'unremarkable'],
  ])('rates %j as %s', (item, expected) => {
    expect(getConditionLevel('pregnancy', 'pregnancy', item)).toBe(expected);
  });

  it.each([
    ['Lachs', 'noteworthy'],
    ['Beef, sliced', 'noteworthy'],
    ['Ei', 'noteworthy'],
    ['gegrillter Lachs', 'unremarkable'],
    ['Hähnchen', 'unremarkable'],
  ])("rates a photo's %s as %s", (name, expected) => {
    const meal = buildMeal([{ name }], { source: 'photo' });

    expect(runCheck('pregnancy', meal, { conditions: ['pregnancy'] }).level).toBe(expected);
  });
});

describe('medication check', () => {
  it.each([
    ['statin', 'Grapefruit'],
    ['statin', 'Rotschimmelreis'],
    ['anticoagulant', 'Natto'],
    ['tetracycline', 'Milch'],
    ['tetracycline', 'laktosefreie Milch'],
    ['antihypertensive', 'Lakritz'],
  ])('rates %s with %s as critical at any confidence', (medication, name) => {
    expect(runMedicationCheck(medication, { name, confidence: 0.1 }).level).toBe('critical');
  });

  it.each([
    ['anticoagulant', 'Grapefruit'],
    ['anticoagulant', 'Cranberrysaft'],
    ['antihypertensive', 'Kaliumchlorid'],
    ['antihypertensive', 'Grapefruit'],
  ])('rates %s with %s as noteworthy', (medication, name) => {
    expect(runMedicationCheck(medication, { name }).level).toBe('noteworthy');
  });

  it.each([
    ['statin', 'Orange'],
    ['statin', 'Milch'],
    ['tetracycline', 'Butter'],
  ])('rates %s with %s as unremarkable', (medication, name) => {
    expect(runMedicationCheck(medication, { name }).level).toBe('unremarkable');
  });

  it.each([
    [100, 'critical'],
    [20, 'noteworthy'],
    [5, 'unremarkable'],
  ])('rates the vitamin K of %d g of spinach as %s', (grams, expected) => {
    expect(runMedicationCheck('anticoagulant', { name: 'Spinat', grams }).level).toBe(expected);
  });

  it('does not rate the vitamin K of an item that could not be weighed', () => {
    const item = { name: 'Spinat', grams: 5, nutrientsPer100g: { kcal: null } };

    expect(runMedicationCheck('anticoagulant', item).level).toBe('notRated');
  });

  it.each([
    ['a likely ingredient', { likelyIngredients: ['Grünkohl'] }, {}],
    ['a dish without a figure', { likelyIngredients: ['Spinatdip'] }, {}],
    ['a dish with a large portion', { likelyIngredients: ['Spinatlasagne'] }, {}],
    ['a bracket', { name: 'Reis (Spinat)' }, {}],
    ['a note', {}, { notes: ['mit Mangold'] }],
    ['the dish name', {}, { source: 'photo', name: 'Reis mit Spinat' }],
  ])('does not rate a source of vitamin K that is only in %s', (_, item, mealOverrides) => {
    const meal = buildMeal([item], mealOverrides);

    expect(runCheck('medication', meal, { medications: ['anticoagulant'] }).level).toBe('notRated');
  });

  it('rates a source of vitamin K in the dish name by its item', () => {
    const meal = buildMeal([{ name: 'Spinat', grams: 5 }], { source: 'photo', name: 'Spinat' });

    expect(runCheck('medication', meal, { medications: ['anticoagulant'] }).level).toBe(
      'unremarkable',
    );
  });

  it.each([
    [1.9, 'unremarkable'],
    [2, 'notRated'],
  ])('rates %d g of a food with unknown vitamin K as %s', (grams, expected) => {
    expect(runMedicationCheck('anticoagulant', { name: 'Queller', grams }).level).toBe(expected);
  });

  it("does not count one item's spinach for the likely ingredient of another", () => {
    const meal = buildMeal([{ name: 'Spinat', grams: 5 }, { likelyIngredients: ['Spinat'] }]);

    expect(runCheck('medication', meal, { medications: ['anticoagulant'] }).level).toBe('notRated');
  });

  it.each(['Rapsöl', 'Tomate'])('ignores the vitamin K of %s as a likely ingredient', (name) => {
    expect(runMedicationCheck('anticoagulant', { likelyIngredients: [name] }).level).toBe(
      'unremarkable',
    );
  });

  it.each([
    ['recipe', 'noteworthy'],
    ['text', 'unremarkable'],
  ])(
    'rates 100 g of lentils, which only a recipe weighs dry, from a %s as %s',
    (source, expected) => {
      const meal = buildMeal([{ name: 'Linsen' }], { source });

      expect(runCheck('medication', meal, { medications: ['anticoagulant'] }).level).toBe(expected);
    },
  );

  it('counts a source of vitamin K that is one part of an item', () => {
    expect(runMedicationCheck('anticoagulant', { name: 'Reis mit Spinat', grams: 10 }).level).toBe(
      'unremarkable',
    );
  });

  it('names the medications that it checked', () => {
    expect(runMedicationCheck('statin', {}).reasons).toEqual([
      { code: 'checkedMedications', level: 'unremarkable', medications: ['statin'] },
    ]);
  });
});
