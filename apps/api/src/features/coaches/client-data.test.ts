import {
  getClientConditionsRoute,
  getClientDayRoute,
  getClientPlanRoute,
  listClientIntakesRoute,
  listClientLabValuesRoute,
  listClientScansRoute,
  listClientWeightsRoute,
  saveLabValuesRoute,
  savePlannedMealRoute,
  saveRecipeRoute,
} from '@photo-calorie/api-contract';
import { buildMeal } from '@photo-calorie/domain/test';
import { describe, expect } from 'vitest';
import {
  buildExerciseEntry,
  buildMealEntry,
  buildWaterEntry,
  buildWeightEntry,
  TEST_DATE,
} from '../../../test/builders.ts';
import { createSharingMember, linkCoach } from '../../../test/coach-requests.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it as baseIt } from '../../../test/fixtures.ts';
import { buildLabValue } from '../../../test/lab-builders.ts';
import { buildImportedRecipe } from '../../../test/recipe-builders.ts';

const it = baseIt.extend({
  member: async ({ api }, provide) =>
    provide(await createSharingMember(api, { profile: { allergens: ['milk'] } })),
  /** Returns the body that a new coach with exactly `grants` gets from `route`. */
  readAsCoach: ({ api, member }, provide) =>
    provide(async (grants, route, paramOverrides) => {
      const { coach } = await linkCoach(api, member, grants);
      const params = {
        clientId: member.account.id,
        date: TEST_DATE,
        weekStart: '2027-07-05',
        ...paramOverrides,
      };
      return (await api.callRoute(coach, route, { params })).body;
    }),
});

const MILK_MEAL = buildMeal([{ name: 'Milch' }], { notes: ['I am allergic'] });

async function planMilk(api, member, overrides) {
  const recipe = buildImportedRecipe({
    servings: 1,
    ingredients: ['200 g Milch'],
    sourceText: 'Private caption',
  });
  await api.callRoute(member, saveRecipeRoute, { body: recipe });
  const choice = {
    date: TEST_DATE,
    slot: 'lunch',
    recipeId: recipe.id,
    portion: 1,
    substitutions: [],
  };
  await api.callRoute(member, savePlannedMealRoute, { body: { ...choice, ...overrides } });
}

it('refuses a malformed client id like an unknown one', async ({ readAsCoach }) => {
  const { code } = await readAsCoach(['weight'], listClientWeightsRoute, { clientId: 'x' });

  expect(code).toBe('forbidden');
});

describe('the weight grant', () => {
  it('returns weight entries only', async ({ api, member, readAsCoach }) => {
    const weightEntry = buildWeightEntry();
    await saveEntries(api, member, [buildMealEntry(), weightEntry, buildWaterEntry()]);

    expect(await readAsCoach(['weight'], listClientWeightsRoute)).toEqual({
      entries: [weightEntry],
    });
  });
});

describe('the diary grant', () => {
  it('returns no weight and no target', async ({ api, member, readAsCoach }) => {
    const waterEntry = buildWaterEntry();
    await saveEntries(api, member, [buildWeightEntry(), waterEntry]);

    expect(await readAsCoach(['diary'], getClientDayRoute)).toEqual({
      entries: [waterEntry],
      checksById: {},
    });
  });

  it('returns daily calories without targets', async ({ api, member, readAsCoach }) => {
    await saveEntries(api, member, [buildMealEntry()]);

    const { days } = await readAsCoach(['diary'], listClientIntakesRoute);

    expect(days).toMatchObject([{ date: TEST_DATE, targetKcal: null }]);
  });

  it('keeps the calendar date of an entry', async ({ api, member, readAsCoach }) => {
    await saveEntries(api, member, [buildWaterEntry({ date: '2027-02-10' })]);

    const { entries } = await readAsCoach(['diary'], getClientDayRoute, { date: '2027-02-10' });

    expect(entries).toMatchObject([{ date: '2027-02-10', ml: 250 }]);
  });

  it.for([
    [['diary'], 0],
    [['diary', 'weight'], 315],
  ])(
    'with %j returns %i burned kcal',
    async ([grants, kcalBurned], { api, member, readAsCoach }) => {
      await saveEntries(api, member, [buildExerciseEntry()]);

      const { entries } = await readAsCoach(grants, getClientDayRoute);

      expect(entries).toMatchObject([{ minutes: 30, kcalBurned }]);
    },
  );

  it('alone returns no notes and no checks', async ({ api, member, readAsCoach }) => {
    await saveEntries(api, member, [buildMealEntry({ meal: MILK_MEAL })]);

    const { entries, checksById } = await readAsCoach(['diary'], getClientDayRoute);

    expect(entries[0].meal.notes).toEqual([]);
    expect(checksById).toEqual({});
  });

  it('returns checks together with profileConditions', async ({ api, member, readAsCoach }) => {
    const entry = buildMealEntry({ meal: MILK_MEAL });
    await saveEntries(api, member, [entry]);

    const { checksById } = await readAsCoach(['diary', 'profileConditions'], getClientDayRoute);

    expect(checksById[entry.id]).toMatchObject([{ check: 'allergy', level: 'critical' }]);
  });
});

describe('the scans grant', () => {
  it('alone returns no notes and no checks', async ({ api, member, readAsCoach }) => {
    await api.scanPhoto(member, { note: 'with milk' });

    const { scans, checksById } = await readAsCoach(['scans'], listClientScansRoute);

    expect(scans).toMatchObject([{ meal: { name: 'Boiled rice', notes: [] } }]);
    expect(checksById).toEqual({});
  });

  it('returns checks together with profileConditions', async ({ api, member, readAsCoach }) => {
    const { body: scan } = await api.scanPhoto(member, { note: 'with milk' });

    const { checksById } = await readAsCoach(['scans', 'profileConditions'], listClientScansRoute);

    expect(checksById).toEqual({ [scan.id]: scan.checks });
  });
});

describe('the mealPlan grant', () => {
  it('alone returns no portion, substitution or check', async ({ api, member, readAsCoach }) => {
    await planMilk(api, member);

    const { entries } = await readAsCoach(['mealPlan'], getClientPlanRoute);

    expect(Object.keys(entries[0]).sort()).toEqual(['date', 'kcal', 'recipe', 'slot']);
  });

  it("returns no imported recipe's caption", async ({ api, member, readAsCoach }) => {
    await planMilk(api, member);

    const { entries } = await readAsCoach(['mealPlan'], getClientPlanRoute);

    expect(entries[0].recipe).not.toHaveProperty('sourceText');
  });

  it.for([{ portion: 2 }, { substitutions: [{ replacedFoodId: 'milk', foodId: 'oat-drink' }] }])(
    'alone does not reveal %j through the calories',
    async (overrides, { api, member, readAsCoach }) => {
      await planMilk(api, member);
      await planMilk(api, member, { slot: 'dinner', ...overrides });

      const { entries } = await readAsCoach(['mealPlan'], getClientPlanRoute);
      const fullPlan = await readAsCoach(
        ['mealPlan', 'weight', 'profileConditions'],
        getClientPlanRoute,
      );

      expect(entries[1].kcal).toEqual(entries[0].kcal);
      expect(fullPlan.entries[1].kcal).not.toEqual(entries[0].kcal);
    },
  );

  it('returns portions together with weight', async ({ api, member, readAsCoach }) => {
    await planMilk(api, member, { portion: 2 });

    const { entries } = await readAsCoach(['mealPlan', 'weight'], getClientPlanRoute);

    expect(entries).toMatchObject([{ portion: 2 }]);
  });

  it('returns levels together with profileConditions', async ({ api, member, readAsCoach }) => {
    await planMilk(api, member);

    const { entries } = await readAsCoach(['mealPlan', 'profileConditions'], getClientPlanRoute);

    expect(entries[0].checks).toEqual([{ check: 'allergy', level: 'critical', reasons: [] }]);
  });
});

describe('the labs grant', () => {
  it('returns the lab values', async ({ api, member, readAsCoach }) => {
    const values = [buildLabValue()];
    await api.callRoute(member, saveLabValuesRoute, { body: { values } });

    expect(await readAsCoach(['labs'], listClientLabValuesRoute)).toEqual({ values });
  });
});

describe('the profileConditions grant', () => {
  it('returns no body data', async ({ readAsCoach }) => {
    expect(await readAsCoach(['profileConditions'], getClientConditionsRoute)).toEqual({
      profile: { allergens: ['milk'], conditions: [], medications: [] },
    });
  });
});
