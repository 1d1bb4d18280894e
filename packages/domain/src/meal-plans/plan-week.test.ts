import { describe, expect, it } from 'vitest';
import { buildRecipe } from '../../test/build-recipe.ts';
import { buildProfile, catalog } from '../../test/builders.ts';
import { createRecipeIndex } from '../recipes/recipe-index.ts';
import { planWeek } from './plan-week.ts';

const DATES = ['2027-07-05', '2027-07-06'];

function buildLunch(id, ...ingredients) {
  return buildRecipe({
    id,
    servings: 1,
    mealSlots: ['lunch'],
    ingredients: ['100 g Reis', ...ingredients],
  });
}

function planLunches(recipes, profile) {
  const index = createRecipeIndex(recipes, catalog);
  return planWeek(
    { index, catalog, profile: buildProfile(profile), targetKcal: 1500, seed: 1 },
    DATES,
  );
}

describe('the planner', () => {
  it('repeats a recipe rather than use an excluded one', () => {
    const recipes = [buildLunch('plain'), buildLunch('buttered', '10 g Butter')];

    const meals = planLunches(recipes, { allergens: ['milk'] });

    expect(meals.map(({ recipe }) => recipe.id)).toEqual(['plain', 'plain']);
  });

  it('leaves a slot empty if no recipe fits', () => {
    expect(planLunches([buildLunch('buttered', '10 g Butter')], { diets: ['vegan'] })).toEqual([]);
  });

  it('takes an Unremarkable recipe first, and a Noteworthy one before a repeat', () => {
    const recipes = [buildLunch('salted', '0,7 g Salz'), buildLunch('plain')];

    const meals = planLunches(recipes, { conditions: ['hypertension'] });

    expect(meals.map(({ recipe }) => recipe.id)).toEqual(['plain', 'salted']);
  });

  it('keeps a portion below a Critical amount, even if the day falls short', () => {
    const [meal] = planLunches([buildLunch('salted', '1,5 g Salz')], {
      conditions: ['hypertension'],
    });

    expect(meal.portion).toBe(1.25);
  });

  it('excludes a recipe for a finding outside its ingredients', () => {
    const recipe = { ...buildLunch('imported'), sourceText: 'Dazu Erdnüsse' };

    expect(planLunches([recipe], { allergens: ['peanuts'] })).toEqual([]);
  });
});
