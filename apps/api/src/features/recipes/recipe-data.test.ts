import { fitsDiet, parseIngredientLine } from '@photo-calorie/domain';
import { catalog } from '@photo-calorie/domain/test';
import { describe, expect, it } from 'vitest';
import { listRecipeFaults } from '../../../test/recipe-faults.ts';
import { recipeLibrary } from '../../../test/recipe-library.ts';

const STAPLE = /^(?:Salz|Wasser)$|pfeffer$|öl$/i;
const MAX_INGREDIENT_SIMILARITY = 0.8;
const MAX_STEP_SIMILARITY = 0.5;

const { recipes, getServing } = recipeLibrary.getIndex();

function listWords(text) {
  return text.toLowerCase().match(/\p{L}+/gu);
}

function listRepeatedValues(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function calculateJaccardIndex(left, right) {
  let sharedCount = 0;
  for (const value of left) if (right.has(value)) sharedCount += 1;
  return sharedCount / (left.size + right.size - sharedCount);
}

/** Crêpes and waffles share their ingredients, so the steps must be alike too. */
function isNearDuplicate(left, right) {
  return (
    calculateJaccardIndex(left.names, right.names) >= MAX_INGREDIENT_SIMILARITY &&
    calculateJaccardIndex(left.stepWords, right.stepWords) >= MAX_STEP_SIMILARITY
  );
}

describe('the curated recipes', { timeout: 120_000 }, () => {
  it('number 1,622', () => {
    expect(recipes).toHaveLength(1622);
  });

  it('have unique ids', () => {
    expect(listRepeatedValues(recipes.map(({ id }) => id))).toEqual([]);
  });

  it('have titles that differ in more than punctuation and word order', () => {
    expect(
      listRepeatedValues(recipes.map(({ title }) => listWords(title).sort().join(''))),
    ).toEqual([]);
  });

  it.each([
    [300, ['breakfast']],
    [1100, ['lunch', 'dinner']],
    [150, ['snack']],
  ])('include at least %i for %j', (minCount, slots) => {
    const slotRecipes = recipes.filter(({ mealSlots }) => slots.includes(mealSlots[0]));

    expect(slotRecipes.length).toBeGreaterThanOrEqual(minCount);
  });

  it.each([
    ['vegetarian', 0.4],
    ['vegan', 0.2],
  ])('have a %s share of at least %d', (diet, minRatio) => {
    const dietRecipes = recipes.filter((recipe) =>
      fitsDiet(getServing(recipe).meal, diet, catalog),
    );

    expect(dietRecipes.length / recipes.length).toBeGreaterThanOrEqual(minRatio);
  });

  it('mostly take under 40 minutes', () => {
    const quickRecipes = recipes.filter(
      ({ durationMinutes }) => durationMinutes && durationMinutes < 40,
    );

    expect(quickRecipes.length / recipes.length).toBeGreaterThan(0.5);
  });

  it('break no rule of listRecipeFaults', () => {
    const faults = recipes.flatMap((recipe) =>
      listRecipeFaults(recipe).map((fault) => `${recipe.id}: ${fault}`),
    );

    expect(faults).toEqual([]);
  });

  it('include no near-duplicates', () => {
    const entries = recipes.map(({ id, ingredients, steps }) => ({
      id,
      names: new Set(
        ingredients
          .map((line) => parseIngredientLine(line).name)
          .filter((name) => !STAPLE.test(name)),
      ),
      stepWords: new Set(listWords(steps.join(' '))),
    }));

    const pairs = entries.flatMap((entry, index) =>
      entries
        .slice(0, index)
        .filter((other) => isNearDuplicate(entry, other))
        .map((other) => `${entry.id}, ${other.id}`),
    );

    expect(pairs).toEqual([]);
  });
});
