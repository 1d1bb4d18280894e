import { describe, expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { foodSchema } from '../../test/food-schema.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { toNameKey } from '../matching/normalize-text.ts';
import { KCAL_PER_GRAM } from '../nutrients/nutrients.ts';
import { EU_ALLERGENS } from './triggers.ts';

const { foods } = catalog;
const foodsByFile = import.meta.glob('../../data/foods/*.json', { eager: true, import: 'default' });
const dishIds = new Set(
  Object.entries(foodsByFile).flatMap(([path, fileFoods]) =>
    path.includes('/dishes-') ? listIds(fileFoods) : [],
  ),
);

function listIds(selectedFoods) {
  return selectedFoods.map(({ id }) => id);
}

function listNames({ names }) {
  return [...names.de, ...names.en];
}

function getTriggerSources(foodId) {
  return catalog.getContents(foodId).triggerSources;
}

describe('size', () => {
  it('loads every data file', () => {
    expect(listIds(foods).sort()).toEqual(listIds(Object.values(foodsByFile).flat()).sort());
  });

  it('has at least 2,000 foods', () => {
    expect(foods.length).toBeGreaterThanOrEqual(2000);
  });

  it('has at least 500 dishes', () => {
    expect(dishIds.size).toBeGreaterThanOrEqual(500);
  });
});

describe('structure', () => {
  it('follows the schema', () => {
    expect(listIds(foods.filter((food) => !foodSchema.allows(food)))).toEqual([]);
  });

  it('has unique ids', () => {
    expect(listIds(foods.filter((food) => catalog.getFood(food.id) !== food))).toEqual([]);
  });

  it('has no dangling id', () => {
    const referencedIds = foods.flatMap((food) =>
      [
        food.ingredientIds,
        food.possibleIngredientIds ?? [],
        food.servedWithIds ?? [],
        food.groupIds ?? [],
        food.substituteIds,
        food.lookalikeId ?? [],
      ].flat(),
    );

    expect(referencedIds.filter((foodId) => !catalog.findFood(foodId))).toEqual([]);
  });

  it('has no group cycle', () => {
    const listGroups = ({ groupIds = [] }) => groupIds.map(catalog.getFood).map(listGroups);

    expect(() => foods.map(listGroups)).not.toThrow();
  });

  it('has no ingredient cycle', () => {
    expect(() => listIds(foods).map(catalog.getContents)).not.toThrow();
  });
});

describe('names', () => {
  it('gives each name to one food', () => {
    const sharedNames = foods.flatMap((food) =>
      listNames(food).filter((name) => catalog.foodsByName.get(toNameKey(name)) !== food),
    );

    expect(sharedNames).toEqual([]);
  });

  it('resolves each name to its own food', () => {
    const unresolvedNames = foods.flatMap((food) =>
      listNames(food).filter((name) => {
        const { matches, unrecognizedWords } = matchFoods(name, catalog);
        return matches.length !== 1 || matches[0].food !== food || unrecognizedWords.length > 0;
      }),
    );

    expect(unresolvedNames).toEqual([]);
  });
});

describe('nutrients', () => {
  const KCAL_TOLERANCE = { absolute: 25, relative: 0.15 };
  const MAX_ALCOHOL_KCAL = 450;
  // Polyols count as carbohydrates but yield less energy; organic acids yield energy but count as nothing.
  const POLYOL_OR_ACID =
    /itol|isomalt|glycerol|sugar alcohol|chewing gum|sweetener|sugar-free|acid|vinegar|tartar/;

  function hasConsistentKcal({ id, names }, { kcal, protein, carbs, fat, fibre }) {
    if ([kcal, protein, carbs, fat].includes(null) || POLYOL_OR_ACID.test(names.en[0])) return true;

    const macroKcal =
      protein * KCAL_PER_GRAM.protein +
      carbs * KCAL_PER_GRAM.carbs +
      fat * KCAL_PER_GRAM.fat +
      (fibre ?? 0) * KCAL_PER_GRAM.fibre;
    // The source tables credit a gram of fibre with anything from 0 to 4 kcal.
    const fibreTolerance = (fibre ?? 0) * KCAL_PER_GRAM.fibre;
    const tolerance =
      Math.max(KCAL_TOLERANCE.absolute, macroKcal * KCAL_TOLERANCE.relative) + fibreTolerance;
    const alcoholKcal = getTriggerSources(id).has('alcohol') ? MAX_ALCOHOL_KCAL : 0;
    return kcal >= macroKcal - tolerance && kcal <= macroKcal + tolerance + alcoholKcal;
  }

  it('cites a table row for nine foods in ten', () => {
    const citedFoods = foods.filter(({ nutrientSource }) => nutrientSource !== 'estimate');

    expect(citedFoods.length / foods.length).toBeGreaterThanOrEqual(0.9);
  });

  // A US label, which includes fibre, gives more than these grams of carbohydrates.
  it.each([
    ['lentil', 55],
    ['chia-seed', 15],
    ['cinnamon', 60],
  ])('excludes fibre from the carbohydrates of %s', (foodId, maxGrams) => {
    expect(catalog.getFood(foodId).nutrientsPer100g.carbs).toBeLessThan(maxGrams);
  });

  it('counts no fibre twice, so that the parts of 100 g fit into it', () => {
    const overweightFoods = foods.filter(
      ({ nutrientsPer100g: { protein, carbs, fat, fibre } }) => protein + carbs + fat + fibre > 102,
    );

    expect(listIds(overweightFoods)).toEqual([]);
  });

  it('has kcal that agree with the macronutrients', () => {
    const inconsistentFoods = foods.filter((food) =>
      [food, food.cooked ?? food].some(
        ({ nutrientsPer100g }) => !hasConsistentKcal(food, nutrientsPer100g),
      ),
    );

    expect(listIds(inconsistentFoods)).toEqual([]);
  });
});

describe('substitutes', () => {
  const additiveIds = new Set(listIds(foodsByFile['../../data/foods/additives.json']));

  function lacksSubstitute(food, allergen) {
    const source = getTriggerSources(food.id).get(allergen);
    if (!source || source.foodPath.some(({ id }) => additiveIds.has(id))) return false;

    return source.foodPath
      .flatMap(({ substituteIds }) => substituteIds)
      .every((substituteId) => getTriggerSources(substituteId).has(allergen));
  }

  function reducesAnyTrigger(food, substituteId) {
    return [...getTriggerSources(food.id)].some(([trigger, { isCertain }]) => {
      const remainingSource = getTriggerSources(substituteId).get(trigger);
      return !remainingSource || (isCertain && !remainingSource.isCertain);
    });
  }

  it('offers one without the allergen, for the food or along its ingredient path', () => {
    const gaps = foods
      .filter(({ id }) => !dishIds.has(id))
      .flatMap((food) =>
        EU_ALLERGENS.filter((allergen) => lacksSubstitute(food, allergen)).map(
          (allergen) => `${food.id}: ${allergen}`,
        ),
      );

    expect(gaps).toEqual([]);
  });

  it('offers none that leaves all triggers as they are', () => {
    // The substitutes of a food without triggers serve free-text allergies.
    const uselessSubstitutes = foods
      .filter(({ id }) => getTriggerSources(id).size > 0)
      .flatMap((food) =>
        food.substituteIds
          .filter((substituteId) => !reducesAnyTrigger(food, substituteId))
          .map((substituteId) => `${food.id}: ${substituteId}`),
      );

    expect(uselessSubstitutes).toEqual([]);
  });
});
