import {
  deletePlannedMealRoute,
  deleteRecipeRoute,
  generateMealPlanRoute,
  getMealPlanRoute,
  listMealAlternativesRoute,
  recordConsentsRoute,
  savePlannedMealRoute,
  saveRecipeRoute,
} from '@photo-calorie/api-contract';
import { createPortionMeal, isSamePosition, sumNutrients } from '@photo-calorie/domain';
import { catalog } from '@photo-calorie/domain/test';
import { describe, expect } from 'vitest';
import { TEST_DATE } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';
import { buildImportedRecipe } from '../../../test/recipe-builders.ts';
import { getUser } from '../accounts/user-repository.ts';
import { replacePlannedMeal } from './meal-plan-service.ts';

// TEST_DATE is the Saturday of this week.
const WEEK_START = '2027-07-05';
const TARGET_KCAL = 1947;
const FIRST_ID = '00000000-0000-4000-8000-00000000a001';
const SECOND_ID = '00000000-0000-4000-8000-00000000b002';
const LUNCH = { date: TEST_DATE, slot: 'lunch' };

async function generatePlan(api, member, { weekStart = WEEK_START, ...overrides } = {}) {
  const body = { generationId: FIRST_ID, keptSlots: [], ...overrides };
  return (await api.callRoute(member, generateMealPlanRoute, { params: { weekStart }, body })).body;
}

async function listMeals(api, member, weekStart = WEEK_START) {
  return (await api.callRoute(member, getMealPlanRoute, { params: { weekStart } })).body.meals;
}

function saveMeal(api, member, overrides) {
  const body = { ...LUNCH, portion: 1, substitutions: [], ...overrides };
  return api.callRoute(member, savePlannedMealRoute, { body });
}

async function planImportedRecipe(api, member, overrides = {}) {
  const recipe = buildImportedRecipe();
  await api.callRoute(member, saveRecipeRoute, { body: recipe });
  return { recipe, response: await saveMeal(api, member, { recipeId: recipe.id, ...overrides }) };
}

function getKcalErrorRatio(meals) {
  const items = meals.flatMap(
    ({ recipe, portion }) => createPortionMeal(recipe, portion, catalog).items,
  );
  return Math.abs(sumNutrients(items).kcal.amount / TARGET_KCAL - 1);
}

describe('a generated plan', () => {
  it('has seven days within 5 % of the target', async ({ api, member }) => {
    const { meals } = await generatePlan(api, member);

    const onTargetDates = [...new Set(meals.map(({ date }) => date))].filter(
      (date) => getKcalErrorRatio(meals.filter((meal) => meal.date === date)) <= 0.05,
    );

    expect(onTargetDates).toHaveLength(7);
  });

  it('is stored for its own week and member only', async ({ api, member }) => {
    const { meals } = await generatePlan(api, member, { weekStart: '2027-07-12' });

    expect(await listMeals(api, member, '2027-07-12')).toEqual(meals);
    expect(await listMeals(api, member)).toEqual([]);
    expect(await listMeals(api, await api.createMember(), '2027-07-12')).toEqual([]);
  });

  it.for(['2027-06-28', '2027-07-06', '2027-07-19'])(
    'is refused for %s',
    async (weekStart, { api, member }) => {
      expect((await generatePlan(api, member, { weekStart })).code).toBe('invalidRequest');
    },
  );

  it('stays the same when the request is repeated', async ({ api, member }) => {
    const plan = await generatePlan(api, member);

    expect(await generatePlan(api, member)).toEqual(plan);
  });

  it('keeps a recipe that the member planned before', async ({ api, member }) => {
    const { recipe } = await planImportedRecipe(api, member);

    const { meals } = await generatePlan(api, member);

    expect(meals.filter((meal) => isSamePosition(meal, LUNCH))).toMatchObject([{ recipe }]);
  });

  it('shares only past and kept meals with the plan that it replaces', async ({ api, member }) => {
    const { meals } = await generatePlan(api, member);
    const oldIds = meals.map(({ recipe }) => recipe.id);

    const newPlan = await generatePlan(api, member, {
      generationId: SECOND_ID,
      keptSlots: ['lunch'],
    });

    expect(newPlan.meals.filter(({ recipe }) => oldIds.includes(recipe.id))).toEqual(
      meals.filter((meal) => meal.date < TEST_DATE || isSamePosition(meal, LUNCH)),
    );
  });

  it('has five alternatives for a meal that keep the day on target', async ({ api, member }) => {
    const { meals } = await generatePlan(api, member);
    const otherMeals = meals.filter(({ date, slot }) => date === TEST_DATE && slot !== 'lunch');

    const { body } = await api.callRoute(member, listMealAlternativesRoute, {
      params: LUNCH,
      query: { seedId: SECOND_ID },
    });

    expect(
      body.meals.filter((meal) => getKcalErrorRatio([...otherMeals, meal]) <= 0.05),
    ).toHaveLength(5);
  });
});

describe('a planned meal', () => {
  it('keeps its portion and substitutions', async ({ api, member }) => {
    const choice = {
      portion: 1.25,
      substitutions: [{ replacedFoodId: 'tomato', foodId: 'zucchini' }],
    };

    const { recipe } = await planImportedRecipe(api, member, choice);

    expect(await listMeals(api, member)).toEqual([{ ...LUNCH, ...choice, recipe }]);
  });

  it('replaces the meal in its slot', async ({ api, member }) => {
    await planImportedRecipe(api, member);

    const { recipe } = await planImportedRecipe(api, member);

    expect(await listMeals(api, member)).toMatchObject([{ recipe }]);
  });

  it('is not lost when another slot is saved at the same time', async ({ api, member }) => {
    await Promise.all(
      ['breakfast', 'lunch', 'dinner'].map((slot) => planImportedRecipe(api, member, { slot })),
    );

    expect(await listMeals(api, member)).toHaveLength(3);
  });

  it('is refused if the consent is withdrawn during the request', async ({ api, member }) => {
    const caller = await getUser(api.dependencies.database, member.account.id);
    const meal = { ...LUNCH, recipe: buildImportedRecipe(), portion: 1, substitutions: [] };
    await api.callRoute(member, recordConsentsRoute, {
      body: { decisions: { health: false }, textVersion: '1', language: 'en' },
    });

    const plan = replacePlannedMeal(api.dependencies, caller, LUNCH, meal);

    await expect(plan).rejects.toMatchObject({ code: 'healthConsentRequired' });
  });

  it('can be removed', async ({ api, member }) => {
    await planImportedRecipe(api, member);

    await api.callRoute(member, deletePlannedMealRoute, { params: LUNCH });

    expect(await listMeals(api, member)).toEqual([]);
  });

  it('disappears with its recipe', async ({ api, member }) => {
    const { recipe } = await planImportedRecipe(api, member);

    await api.callRoute(member, deleteRecipeRoute, { params: { id: recipe.id } });

    expect(await listMeals(api, member)).toEqual([]);
  });

  it("cannot use another member's recipe", async ({ api, member }) => {
    const { recipe } = await planImportedRecipe(api, await api.createMember());

    expect((await saveMeal(api, member, { recipeId: recipe.id })).body.code).toBe('notFound');
  });

  it.for([0, 1.1, 4.25])('is refused with a portion of %d', async (portion, { api, member }) => {
    const { response } = await planImportedRecipe(api, member, { portion });

    expect(response.body.code).toBe('invalidRequest');
  });
});
