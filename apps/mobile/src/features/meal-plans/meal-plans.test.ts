import {
  generateMealPlanRoute,
  getDiaryDayRoute,
  getMealPlanRoute,
  getShoppingListRoute,
  savePlannedMealRoute,
  saveRecipeRoute,
  updateShoppingListRoute,
} from '@photo-calorie/api-contract';
import { TEST_DATE } from '@photo-calorie/api/test/builders.ts';
import { buildImportedRecipe } from '@photo-calorie/api/test/recipe-builders.ts';
import { buildShoppingItem } from '@photo-calorie/api/test/shopping-builders.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemberPhone, launchApp, restartApp } from '../../../test/launch-app.tsx';
import {
  enterText,
  expectHeading,
  expectText,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

const WEEK = { params: { weekStart: '2027-07-05' } };
const GENERATION = { generationId: '00000000-0000-4000-8000-00000000a001', keptSlots: [] };
const MILK_ALLERGY = { allergens: ['milk'] };

/** Opens the Plan tab of a member whose lunch today is 1½ servings of "Tomatenreis". */
async function openPlan({
  profile = {},
  isGenerated = false,
  ingredients = ['300 g Reis', '200 g Milch'],
} = {}) {
  const { api, member, phone } = await createMemberPhone({ profile });
  const callRoute = async (route, input = {}) => (await api.callRouteAs(member, route, input)).body;
  const recipe = buildImportedRecipe({ ingredients, tags: ['spicy'] });
  const choice = {
    date: TEST_DATE,
    slot: 'lunch',
    recipeId: recipe.id,
    portion: 1.5,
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

async function expectShoppingLine(callRoute, name, quantity) {
  await waitFor(async () => {
    const { items } = await callRoute(getShoppingListRoute);
    expect(items.filter(({ recipe }) => recipe.title === 'Tomatenreis')).toContainEqual(
      expect.objectContaining({ name, quantity, unit: 'gram' }),
    );
  });
}

async function expectLoggedItems(callRoute, items) {
  await waitFor(async () => {
    const { entries } = await callRoute(getDiaryDayRoute, { params: { date: TEST_DATE } });
    expect(entries.filter(({ type }) => type === 'meal')).toMatchObject([
      { slot: 'lunch', meal: { items } },
    ]);
  });
}

async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

// The API's first plan reads the recipe library, which can outlast a request on a busy machine.
beforeAll(async () => {
  const { api, member } = await createMemberPhone();
  await api.callRouteAs(member, generateMealPlanRoute, { ...WEEK, body: GENERATION });
});

describe('the Plan tab', () => {
  it('fills the empty slots of the week', async () => {
    await openPlan();

    await pressButton('Plan my week');

    await expectNoText('Nothing planned');
  });

  it('replaces the week after a confirmation', async () => {
    const { phone } = await openPlan({ isGenerated: true });

    await pressButton('Plan the week again');

    await expectNoText('Tomatenreis');
    expect(phone.confirmations).toHaveLength(1);
  });

  it('swaps a meal for one of five alternatives', async () => {
    await openPlan();
    await pressButton('Swap Lunch');
    const alternatives = await screen.findAllByRole('button', { name: /^(?!.*Imported).*kcal/ });

    await act(async () => fireEvent.press(alternatives[0]));

    expect(alternatives.length).toBe(5);
    await expectNoText('Tomatenreis');
  });

  it('restores a removed meal with Undo', async () => {
    await openPlan();
    await pressButton('Swap Lunch');
    await pressButton('Remove from the plan');
    await expectNoText('Tomatenreis');

    await pressButton('Undo');

    await expectText('Tomatenreis');
  });

  it('logs the planned portion once on a double tap', async () => {
    const { callRoute } = await openPlan();
    const button = await screen.findByRole('button', { name: 'Log Lunch', disabled: false });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await expectText('Logged');
    await expectLoggedItems(callRoute, [{ grams: 112.5 }, { grams: 75 }]);
  });

  it('logs a meal again after Undo', async () => {
    const { callRoute } = await openPlan();
    await pressButton('Log Lunch');
    await pressButton('Undo');

    await pressButton('Log Lunch');

    await expectLoggedItems(callRoute, [{ name: 'Reis' }, { name: 'Milch' }]);
  });

  it('flags a meal once its tag is disliked', async () => {
    await openPlan();
    await openTab('Settings');
    await pressButton(/^Preferences/);
    await pressControl('checkbox', 'Spicy');

    await pressButton('Save');
    await openTab('Plan');

    await expectText('Contains something you dislike');
  });

  it('says so when too few recipes fit', async () => {
    const allergens = ['gluten', 'soybeans', 'nuts', 'peanuts', 'sesame', 'histamine', 'fructose'];

    await openPlan({
      profile: { allergens, diets: ['vegan'], dislikes: ['onion', 'garlic', 'salt'] },
      isGenerated: true,
    });

    await expectText(/^Some recipes repeat/);
  });

  it('adds 1½ servings for four people as 6 servings of a recipe for 4', async () => {
    const { callRoute } = await openPlan({ isGenerated: true });
    await pressButton('Add the week to the list');
    for (let count = 1; count < 4; count += 1) await pressButton('People: more');

    await pressButton(/^Add \d+ meals$/);

    await expectShoppingLine(callRoute, 'Reis', 450);
  });

  it('leaves out the meals that are already on the list', async () => {
    await openPlan({ isGenerated: true });
    await pressButton('Add the week to the list');
    await pressButton(/^Add \d+ meals$/);
    await screen.findByText('Added to your shopping list');

    await pressButton('Add the week to the list');

    expect(await screen.findByRole('button', { name: 'Add 0 meals' })).toBeDisabled();
  });

  it('adds a meal whose recipe is still on the list from another week', async () => {
    const { callRoute, phone } = await openPlan({ isGenerated: true });
    const { meals } = await callRoute(getMealPlanRoute, WEEK);
    const { id, title } = meals.find(({ recipe }) => recipe.title === 'Tomatenreis').recipe;
    const savedItems = [buildShoppingItem({ isChecked: true, recipe: { id, title } })];
    await callRoute(updateShoppingListRoute, { body: { savedItems, deletedIds: [] } });
    await restartApp(phone);
    await openTab('Plan');
    await screen.findByText('Tomatenreis');
    await pressButton('Add the week to the list');
    await screen.findByText('1 meal is already on your list.');

    await pressButton(/^Add \d+ meals$/);

    await expectShoppingLine(callRoute, 'Reis', 112.5);
  });

  it('opens a rated recipe offline after a restart', async () => {
    const { phone } = await openPlan({ profile: MILK_ALLERGY });
    await waitFor(() => expect([...phone.storedValues.values()].join()).toContain('Tomatenreis'));
    phone.isOnline = false;

    await restartApp(phone);
    await openTab('Plan');
    await pressButton(/Tomatenreis/);

    await expectHeading('Allergies: Critical');
  });

  it('says only until dismissed that the recipes are in German', async () => {
    await openPlan();

    await pressButton('Got it');
    await pressButton('Recipes');
    await screen.findByText('Tomatenreis');

    await expectNoText(/written in German/);
  });
});

describe('a recipe', () => {
  it('is found by the English names of its ingredients', async () => {
    await openPlan();
    await pressButton('Recipes');
    await pressControl('checkbox', 'My recipes');
    await enterText('Dish or ingredient', 'lentils');
    await screen.findByText('No recipe found');

    await enterText('Dish or ingredient', 'rice milk');

    await expectText('Tomatenreis');
  });

  it('shows the amounts of the planned portion, with a fraction for a spoon', async () => {
    await openPlan({ ingredients: ['1 TL Zimt', '300 g Reis'] });

    await pressButton(/Tomatenreis/);

    await expectText('⅓ tsp');
    await expectText('113 g');
  });

  it('has an excluding check before its ingredients, and the others after them', async () => {
    await openPlan({ profile: { ...MILK_ALLERGY, conditions: ['hypertension'] } });

    await pressButton(/Tomatenreis/);

    const headings = await screen.findAllByRole('heading', {
      name: /^(?:Allergies|Ingredients|Blood pressure)/,
    });
    expect(headings[0]).toHaveTextContent(/^Allergies/);
    expect(headings[2]).toHaveTextContent(/^Blood pressure/);
  });

  it('for 4 adds 450 g instead of 300 g to the list at 6 servings', async () => {
    const { callRoute } = await openPlan();
    await pressButton(/Tomatenreis/);
    for (let servings = 2; servings <= 6; servings += 1) await pressButton('Servings: more');

    await pressButton('Add to list');

    await expectShoppingLine(callRoute, 'Reis', 450);
  });

  it('leaves the plan when it is deleted', async () => {
    await openPlan();
    await pressButton(/Tomatenreis/);

    await pressButton('Delete the recipe');

    await expectText('A week that fits you');
  });
});

describe('an applied substitute', () => {
  async function applySubstitute() {
    const context = await openPlan({ profile: MILK_ALLERGY });
    await pressButton(/Tomatenreis/);
    await pressButton(/^Use oat/);
    return context;
  }

  it('removes the finding until it is undone', async () => {
    await applySubstitute();
    await expectNoText('Critical');

    await pressButton('Undo');

    await expectHeading('Allergies: Critical');
  });

  it('is noted in the steps', async () => {
    await applySubstitute();

    await expectText('Use Haferdrink wherever the steps say Milch.');
  });

  it('goes on the shopping list', async () => {
    const { callRoute } = await applySubstitute();

    await pressButton('Add to list');

    await expectShoppingLine(callRoute, 'Haferdrink', 75);
  });

  it('is logged', async () => {
    const { callRoute } = await applySubstitute();

    await pressButton('Log');
    await pressButton('Save to diary');

    await expectLoggedItems(callRoute, [{ name: 'Reis' }, { name: 'Haferdrink' }]);
  });

  it('is kept in the plan', async () => {
    const { callRoute } = await applySubstitute();

    await pressButton('Update plan');
    await pressButton(/^Plan 1½/);
    await screen.findByText(/^Planned for/);

    expect((await callRoute(getMealPlanRoute, WEEK)).meals).toMatchObject([
      { slot: 'lunch', substitutions: [{ replacedFoodId: 'milk', foodId: 'oat-drink' }] },
    ]);
  });
});
