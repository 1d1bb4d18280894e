import { getMealPlanRoute } from '@photo-calorie/api-contract';
import { screen } from '@testing-library/react-native';
import {
  expectLoggedItems,
  expectNoText,
  expectShoppingLine,
  openPlan,
  preloadRecipeLibrary,
  WEEK,
} from '../../../test/meal-plan-actions.ts';
import {
  enterText,
  expectHeading,
  expectText,
  pressButton,
  pressControl,
} from '../../../test/user-actions.ts';

const MILK_ALLERGY = { allergens: ['milk'] };

beforeAll(preloadRecipeLibrary);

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

  it('for one with 2 g of salt shows 775 mg of sodium beside 1.9 g of salt', async () => {
    await openPlan({
      profile: { conditions: ['hypertension'] },
      ingredients: ['2 g Salz'],
      servings: 1,
      portion: 1,
    });

    await pressButton(/Tomatenreis/);

    await expectText('Sodium: 775 mg');
    expect(screen.root).toHaveTextContent(/Salt1\.9 g\D*sodium775 mg/i);
  });

  it('scales the amounts in its steps with the servings', async () => {
    await openPlan();
    await pressButton('Recipes');
    await enterText('Dish or ingredient', 'Zwiebelfleisch aus der Pfanne');
    await pressButton(/Zwiebelfleisch aus der Pfanne/);

    await pressButton('Servings: more');

    await expectText(/^Das Fleisch in 1½ tbsp Öl bei starker Hitze 3 Minuten/);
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

  it('that is raw meat comes with the instruction to cook it', async () => {
    await openPlan({ ingredients: ['200 g Lachs'], profile: { allergens: ['fish'] } });
    await pressButton(/Tomatenreis/);

    await pressButton('Use chicken breast');

    await expectText('Use Hähnchenbrust wherever the steps say Lachs, and cook it through.');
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
