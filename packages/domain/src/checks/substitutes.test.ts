import { describe, expect, it } from 'vitest';
import { buildMeal, buildProfile, catalog, runCheck } from '../../test/builders.ts';
import { createFoodCatalog } from '../foods/food-catalog.ts';
import { evaluateChecks } from './evaluate-checks.ts';

function getSubstitute(checkKind, name, profile) {
  const { reasons } = runCheck(checkKind, buildMeal([{ name, grams: 15 }]), profile);
  return reasons.find((reason) => reason.code === 'finding').substitute;
}

describe('substitutes', () => {
  it('offers tamari for soy sauce with a wheat allergy', () => {
    expect(getSubstitute('allergy', 'Sojasauce', { allergens: ['wheat'] }).food.id).toBe('tamari');
  });

  it('offers coconut aminos instead of tamari with a soy allergy', () => {
    const substitute = getSubstitute('allergy', 'Sojasauce', { allergens: ['wheat', 'soybeans'] });

    expect(substitute.food.id).toBe('coconut-aminos');
  });

  it('advises leaving the food out if every substitute raises a check', () => {
    const allergens = ['wheat', 'soybeans', 'Coconut Aminos', 'Salz'];

    expect(getSubstitute('allergy', 'Sojasauce', { allergens })).toEqual({ kind: 'omit' });
  });

  it.each(['Steak medium', 'Lachs glasig', 'Ei, nicht durchgegart'])(
    'advises cooking %s through in pregnancy',
    (name) => {
      const substitute = getSubstitute('pregnancy', name, { conditions: ['pregnancy'] });

      expect(substitute).toEqual({ kind: 'cookThrough' });
    },
  );

  it('offers cooked ham for salami in pregnancy', () => {
    const substitute = getSubstitute('pregnancy', 'Salami', { conditions: ['pregnancy'] });

    expect(substitute.food.id).toBe('cooked-ham');
  });

  it('says that the salmon which replaces smoked salmon needs cooking', () => {
    const substitute = getSubstitute('pregnancy', 'Räucherlachs', { conditions: ['pregnancy'] });

    expect(substitute).toMatchObject({ food: { id: 'salmon' }, needsCooking: true });
  });

  it("replaces the cream in a photo's spinach, not the spinach", () => {
    const meal = buildMeal([{ name: 'Spinat' }], { source: 'photo' });

    const { reasons } = runCheck('allergy', meal, { allergens: ['milk'] });

    expect(reasons[0].substitute.replacedFood.id).toBe('cream');
  });

  it('offers no substitute whose varying recipe could hide the allergen', () => {
    const { food } = getSubstitute('allergy', 'Nudeln', { allergens: ['eggs'] });

    expect(food.id).toBe('rice-noodles');
  });

  it('replaces a varying recipe with one that lacks the allergen by definition', () => {
    const { food } = getSubstitute('allergy', 'Brot', { allergens: ['gluten', 'fish'] });

    expect(food.id).toBe('gluten-free-bread');
  });

  it("offers no varying recipe that could keep the replaced food's other allergen", () => {
    const { reasons } = runCheck('allergy', buildMeal([{ name: 'Spätzle' }]), {
      allergens: ['gluten', 'eggs'],
    });

    expect(reasons.map(({ substitute }) => substitute?.food?.id)).not.toContain(
      'gluten-free-pasta',
    );
  });

  it('offers none for a statement on traces', () => {
    const meal = buildMeal([{}], { notes: ['Kann Spuren von Erdnüssen enthalten'] });

    expect(runCheck('allergy', meal, { allergens: ['peanuts'] }).reasons[0].substitute).toBeNull();
  });

  it('offers vegan flatbread for flatbread with a milk allergy', () => {
    const { food } = getSubstitute('allergy', 'Fladenbrot', { allergens: ['milk'] });

    expect(food.id).toBe('vegan-flatbread');
  });

  it('offers none for vitamin K', () => {
    expect(getSubstitute('medication', 'Natto', { medications: ['anticoagulant'] })).toBeNull();
  });
});

describe('the only substitute of a paste with sesame', () => {
  function buildFood(id, { sodiumMg = 100, ...overrides }) {
    const water = catalog.getFood('water');
    const nutrientsPer100g = { ...water.nutrientsPer100g, sodiumMg };
    return {
      ...water,
      id,
      names: { de: [id], en: [id] },
      nutrientsPer100g,
      defaultPortionGrams: 10,
      ...overrides,
    };
  }

  /** The meal has 400 mg of sodium, which is 100 mg below the first threshold. */
  function getSubstituteKind({ paste, spread, item, profile }) {
    const foods = [
      buildFood('paste', { triggers: ['sesame'], substituteIds: ['spread'], ...paste }),
      buildFood('spread', { ...spread }),
      buildFood('dish', { ingredientIds: ['paste'] }),
      buildFood('water', {}),
    ];
    const meal = buildMeal([
      { name: 'water', grams: 1 },
      { name: 'paste', nutrientsPer100g: { sodiumMg: 400 }, ...item },
    ]);
    const healthProfile = buildProfile({
      allergens: ['sesame', 'fish'],
      conditions: ['hypertension', 'ibs'],
      ...profile,
    });
    return evaluateChecks(meal, healthProfile, createFoodCatalog(foods))[0].reasons[0].substitute
      .kind;
  }

  const VARIABLE = { hasVariableRecipe: true };
  const SESAME_FREE = { ...VARIABLE, absentTriggers: ['sesame'] };

  it.each([
    ['stays below the sodium threshold', { spread: { sodiumMg: 199 } }],
    ['replaces a small part of a dish', { spread: { sodiumMg: 200 }, item: { name: 'dish' } }],
    [
      'replaces a likely ingredient',
      { spread: { sodiumMg: 200 }, item: { name: 'big water', likelyIngredients: ['paste'] } },
    ],
    ['varies like the paste, but never has sesame', { paste: VARIABLE, spread: SESAME_FREE }],
    ['replaces an item of low confidence', { item: { confidence: 0.5 } }],
  ])('is offered if it %s', (_, overrides) => {
    expect(getSubstituteKind(overrides)).toBe('replace');
  });

  it.each([
    ['reaches the sodium threshold', { spread: { sodiumMg: 200 } }],
    ['has an unknown amount of sodium', { spread: { sodiumMg: null } }],
    [
      'reaches the vitamin K threshold',
      { spread: { vitaminKUg: 60 }, profile: { medications: ['anticoagulant'] } },
    ],
    ['varies, and the paste does not', { spread: SESAME_FREE }],
    ['varies, and could have sesame', { paste: VARIABLE, spread: VARIABLE }],
    ['has an unmatched allergy in its name', { profile: { allergens: ['sesame', 'Spr'] } }],
  ])('is not offered if it %s', (_, overrides) => {
    expect(getSubstituteKind(overrides)).toBe('omit');
  });
});
