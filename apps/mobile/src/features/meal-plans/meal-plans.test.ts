import { getShoppingListRoute } from '@photo-calorie/api-contract';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { restartApp } from '../../../test/launch-app.tsx';
import {
  expectLoggedItems,
  expectNoText,
  expectShoppingLine,
  openPlan,
  preloadRecipeLibrary,
} from '../../../test/meal-plan-actions.ts';
import { navigateBack } from '../../../test/navigate-back.ts';
import {
  expectHeading,
  expectText,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

const ALTERNATIVE_NAME = /^(?!.*Imported).*kcal/;

async function addWeekToList() {
  await pressButton('Add the week to the list');
  await pressButton(/^Add \d+ meals$/);
  await screen.findAllByText('Added to your shopping list');
}

beforeAll(preloadRecipeLibrary);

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
    const alternatives = await screen.findAllByRole('button', { name: ALTERNATIVE_NAME });

    await fireEventAsync.press(alternatives[0]);

    expect(alternatives.length).toBe(5);
    await expectNoText('Tomatenreis');
  });

  it('shows a failed swap in the pressed row', async () => {
    const { phone } = await openPlan();
    await pressButton('Swap Lunch');
    const alternatives = await screen.findAllByRole('button', { name: ALTERNATIVE_NAME });
    phone.isOnline = false;

    await fireEventAsync.press(alternatives[4]);

    await waitFor(() => expect(alternatives[4]).toHaveTextContent(/cannot be reached/));
  });

  it('shows a recipe that was chosen from the search in its slot', async () => {
    await openPlan();
    await pressButton('Choose Dinner');
    await pressButton('Search all recipes');
    await pressButton(/Tomatenreis/);

    await pressButton('Choose as Dinner');

    expect(await screen.findByRole('button', { name: 'Swap Dinner' })).toBeOnTheScreen();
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
    await pressButton(/^Cuisines and dishes/);
    await pressControl('checkbox', 'Spicy');
    await pressButton('Done');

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

  it('has no meal to add once the week is on the list', async () => {
    await openPlan({ isGenerated: true });
    await addWeekToList();

    await pressButton('Add the week to the list');

    await expectText(/meals are already on your list/);
    expect(screen.queryByRole('button', { name: /^Add \d+ meal/ })).toBeNull();
  });

  it('adds a meal whose recipe was already added from its own screen', async () => {
    const { callRoute } = await openPlan({ isGenerated: true, ingredients: ['300 g Reis'] });
    await pressButton(/Tomatenreis/);
    await pressButton('Add to list');
    await expectShoppingLine(callRoute, 'Reis', 112.5);
    await navigateBack();

    await addWeekToList();

    await waitFor(async () => {
      const { items } = await callRoute(getShoppingListRoute);
      expect(items.filter(({ recipe }) => recipe.title === 'Tomatenreis')).toHaveLength(2);
    });
  });

  it('opens a rated recipe offline after a restart', async () => {
    const { phone } = await openPlan({ profile: { allergens: ['milk'] } });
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
