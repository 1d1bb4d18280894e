import {
  generateMealPlanRoute,
  getDiaryDayRoute,
  getShoppingListRoute,
  savePlannedMealRoute,
  saveRecipeRoute,
} from '@photo-calorie/api-contract';
import { TEST_DATE } from '@photo-calorie/api/test/builders.ts';
import { buildImportedRecipe } from '@photo-calorie/api/test/recipe-builders.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemberPhone, launchApp } from './launch-app.tsx';
import { openTab } from './user-actions.ts';

export const WEEK = { params: { weekStart: '2027-07-05' } };
const GENERATION = { generationId: '00000000-0000-4000-8000-00000000a001', keptSlots: [] };

/** The API's first plan reads the recipe library, which can outlast a request on a busy machine. */
export async function preloadRecipeLibrary() {
  const { api, member } = await createMemberPhone();
  await api.callRouteAs(member, generateMealPlanRoute, { ...WEEK, body: GENERATION });
}

/** Opens the Plan tab of a member whose lunch today is `portion` servings of "Tomatenreis". */
export async function openPlan({
  profile = {},
  isGenerated = false,
  ingredients = ['300 g Reis', '200 g Milch'],
  servings = 4,
  portion = 1.5,
} = {}) {
  const { api, member, phone } = await createMemberPhone({ profile });
  const callRoute = async (route, input = {}) => (await api.callRouteAs(member, route, input)).body;
  const recipe = buildImportedRecipe({ ingredients, servings, tags: ['spicy'] });
  const choice = {
    date: TEST_DATE,
    slot: 'lunch',
    recipeId: recipe.id,
    portion,
    substitutions: [],
  };
  await callRoute(saveRecipeRoute, { body: recipe });
  await callRoute(savePlannedMealRoute, { body: choice });
  if (isGenerated) await callRoute(generateMealPlanRoute, { ...WEEK, body: GENERATION });

  await launchApp(phone);
  await openTab('Plan');
  await screen.findByText('Tomatenreis');
  return { callRoute, phone };
}

export async function expectShoppingLine(callRoute, name, quantity) {
  await waitFor(async () => {
    const { items } = await callRoute(getShoppingListRoute);
    expect(items.filter(({ recipe }) => recipe.title === 'Tomatenreis')).toContainEqual(
      expect.objectContaining({ name, quantity, unit: 'gram' }),
    );
  });
}

export async function expectLoggedItems(callRoute, items) {
  await waitFor(async () => {
    const { entries } = await callRoute(getDiaryDayRoute, { params: { date: TEST_DATE } });
    expect(entries.filter(({ type }) => type === 'meal')).toMatchObject([
      { slot: 'lunch', meal: { items } },
    ]);
  });
}

export async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
