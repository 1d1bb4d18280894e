import { describe, expect, it } from 'vitest';
import { buildRecipe } from '../../test/build-recipe.ts';
import { buildProfile, catalog } from '../../test/builders.ts';
import { createRecipeIndex } from '../recipes/recipe-index.ts';
import { listAlternatives, planWeek } from './plan-week.ts';

const DATES = ['2027-07-05', '2027-07-06'];

function buildLunch(id, ...ingredients) {
  return buildRecipe({
    id,
    servings: 1,
    mealSlots: ['lunch'],
    ingredients: ['100 g Reis', ...ingredients],
  });
}

function buildInput(recipes, profile) {
  const index = createRecipeIndex(recipes, catalog);
  return { index, catalog, profile: buildProfile(profile), targetKcal: 1500, seed: 1 };
}

function planLunches(recipes, profile, dates = DATES) {
  return planWeek(buildInput(recipes, profile), dates);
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

  it.each([
    ['quick', 'Friday', '2027-07-09'],
    ['slow', 'Saturday', '2027-07-10'],
  ])(
    'takes the %s recipe on a %s if the slow one is closer to one serving',
    (expectedId, _, date) => {
      const recipes = [
        { ...buildLunch('slow', '100 g Linsen'), durationMinutes: 70 },
        { ...buildLunch('quick'), durationMinutes: 20 },
      ];

      const [meal] = planLunches(recipes, {}, [date]);

      expect(meal.recipe.id).toBe(expectedId);
    },
  );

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

describe('the alternatives for a meal', () => {
  it('start with the few Unremarkable recipes among many Noteworthy ones', () => {
    const recipes = Array.from({ length: 300 }, (_, index) =>
      index < 3 ? buildLunch(`plain-${index}`) : buildLunch(`salted-${index}`, '1,1 g Salz'),
    );
    const input = buildInput(recipes, { conditions: ['hypertension'] });

    const meals = listAlternatives(input, { date: DATES[0], slot: 'lunch' }, []);

    const firstIds = meals.slice(0, 3).map(({ recipe }) => recipe.id);
    expect(firstIds.sort()).toEqual(['plain-0', 'plain-1', 'plain-2']);
  });
});
