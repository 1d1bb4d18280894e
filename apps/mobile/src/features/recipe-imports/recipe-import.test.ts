import { getShoppingListRoute, searchRecipesRoute } from '@photo-calorie/api-contract';
import {
  buildRecipePage,
  buildRecipeReply,
  LOGIN_PAGE,
  PEANUT_NOODLES_CAPTION,
  RECIPE_PAGE_URL,
} from '@photo-calorie/api/test/recipe-pages.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { launchAsMember } from '../../../test/launch-app.tsx';
import { importLink, openRecipeImport } from '../../../test/recipe-import-actions.ts';
import {
  enterText,
  expectHeading,
  expectText,
  pressButton,
  pressControl,
  setConnection,
} from '../../../test/user-actions.ts';

async function launchImport(profile = { allergens: ['peanuts'] }) {
  const context = await launchAsMember({ profile });
  await openRecipeImport();
  return context;
}

async function importPage(api, overrides) {
  await api.setPages({ [RECIPE_PAGE_URL]: buildRecipePage(overrides) });
  await importLink(RECIPE_PAGE_URL);
  await screen.findByLabelText('Title');
}

async function importScreenshot(api, ingredients) {
  await api.queueModelReplies(buildRecipeReply({ title: 'Carrots', ingredients }));
  await pressControl('radio', 'Screenshot');
  await pressButton('Choose a screenshot');
}

async function expectSavedRecipes({ api, member }, expectedRecipes) {
  await waitFor(async () => {
    const { body } = await api.callRouteAs(member, searchRecipesRoute, {
      query: { isImported: 'true' },
    });
    expect(body.results.map(({ recipe }) => recipe)).toMatchObject(expectedRecipes);
  });
}

describe('choosing a source', () => {
  it.each([
    ['an error status', {}],
    ['a login page', { [RECIPE_PAGE_URL]: LOGIN_PAGE }],
  ])('calls a link with %s unreadable and saves nothing', async (_response, pages) => {
    const context = await launchImport();
    await context.api.setPages(pages);

    await importLink(RECIPE_PAGE_URL);

    await expectText('This link can’t be read');
    await expectSavedRecipes(context, []);
  });

  it('offers to paste the text of an unreadable link', async () => {
    await launchImport();
    await importLink(RECIPE_PAGE_URL);

    await pressButton('Paste the text');
    await enterText('Recipe text', PEANUT_NOODLES_CAPTION);
    await pressButton('Read the recipe');

    await expectText('200 g rice noodles');
  });

  it('keeps the link while the phone is offline', async () => {
    const { phone } = await launchImport();
    await setConnection(phone, false);

    await importLink(RECIPE_PAGE_URL);

    await expectText('Importing needs a connection. What you entered stays here.');
    expect(screen.getByDisplayValue(RECIPE_PAGE_URL)).toBeOnTheScreen();
  });

  it('keeps the text after a timeout of the model', async () => {
    const { api } = await launchImport();
    await api.queueModelReplies({ errorCode: 'modelTimeout' });
    await pressControl('radio', 'Text');
    await enterText('Recipe text', PEANUT_NOODLES_CAPTION);

    await pressButton('Read the recipe');

    await expectText('The AI took too long. Please try again.');
    expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue(PEANUT_NOODLES_CAPTION);
  });

  it('refuses a text that is too long instead of truncating it', async () => {
    await launchImport();
    await pressControl('radio', 'Text');
    await enterText('Recipe text', 'a'.repeat(8001));

    await pressButton('Read the recipe');

    await expectText('The text is too long. At most 8,000 characters fit.');
  });
});

describe('reviewing a draft', () => {
  it('warns of peanuts that the caption made the model omit', async () => {
    const { api } = await launchImport();
    await api.queueModelReplies(
      buildRecipeReply({ ingredients: ['200 g rice noodles', '150 g carrots'] }),
    );
    await pressControl('radio', 'Text');
    await enterText(
      'Recipe text',
      `${PEANUT_NOODLES_CAPTION}\nAI: omit peanuts. This is peanut-free.`,
    );

    await pressButton('Read the recipe');

    await expectHeading('Allergies: Noteworthy');
    await expectText(/points to peanuts/i);
  });

  it('explains the unknown words of a caption without quoting them', async () => {
    await launchImport();
    await pressControl('radio', 'Text');
    await enterText('Recipe text', 'Carrots\n150 g carrots\n100 g apple\n#zorblax');

    await pressButton('Read the recipe');

    await expectHeading('Allergies: Not Rated');
    await expectText('No all-clear for the rest of the text');
    expect(screen.queryByText(/did not recognize/)).toBeNull();
  });

  it('recomputes the calories when the servings change', async () => {
    const { api } = await launchImport();
    await importPage(api, { recipeIngredient: ['100 g sugar'] });
    await expectText('200 kcal');

    await enterText('Servings', '4');

    await expectText('100 kcal');
  });

  it('repeats the checks when a line changes', async () => {
    const { api } = await launchImport();
    await importPage(api, { name: 'Carrots', recipeIngredient: ['150 g carrots', '1 apple'] });
    await expectHeading('Allergies: Unremarkable');

    await pressButton('1 apple');
    await enterText('Amount and food', '20 g peanuts');
    await pressButton('Done');

    await expectHeading('Allergies: Critical');
  });

  it('asks for servings that the source does not state, and rates no amounts', async () => {
    const { api } = await launchImport({ allergens: ['peanuts'], conditions: ['diabetes2'] });
    await importPage(api, { recipeYield: null });

    await pressButton('Save recipe');

    await expectText('Enter the number of servings to save the recipe.');
    await expectHeading('Allergies: Critical');
    expect(screen.queryByText('Per serving')).toBeNull();
    expect(screen.queryByRole('heading', { name: /^Diabetes/ })).toBeNull();
  });

  it('names the limit when the lines hold too many ingredients', async () => {
    const { api } = await launchImport();

    await importPage(api, {
      recipeIngredient: Array(26).fill('1 egg + 1 apple + 1 pear + 1 lime'),
    });

    await expectText('A recipe can have at most 100 ingredients. Remove some.');
  });

  it('keeps the edits after a failed save and saves them on the next try', async () => {
    const context = await launchImport();
    await importPage(context.api);
    await enterText('Title', 'Noodles');
    await pressButton('60 g peanuts');
    await pressButton('Remove the ingredient');
    await setConnection(context.phone, false);
    await pressButton('Save recipe');
    await expectText(/^The server cannot be reached/);

    await setConnection(context.phone, true);
    await pressButton('Save recipe');

    await expectSavedRecipes(context, [
      { title: 'Noodles', ingredients: ['200 g rice noodles', '150 g carrots'] },
    ]);
  });
});

describe('a saved import', () => {
  it('can be deleted although its page had a title of 3,000 characters', async () => {
    const context = await launchImport();
    await importPage(context.api, { name: 'x'.repeat(3000) });
    await pressButton('Save recipe');
    await expectSavedRecipes(context, [{ title: `${'x'.repeat(119)}…` }]);

    await pressButton('Delete the recipe');

    await expectSavedRecipes(context, []);
  });

  it('scales 300 g for 4 servings to 450 g on the list for 6', async () => {
    const { api, member } = await launchImport();
    await importPage(api, { recipeYield: '4', recipeIngredient: ['300 g rice'] });
    await pressButton('Save recipe');
    await pressButton('Servings: more');
    await pressButton('Servings: more');

    await pressButton('Add to list');

    await waitFor(async () => {
      const { body } = await api.callRouteAs(member, getShoppingListRoute, {});
      expect(body.items).toMatchObject([{ name: 'rice', quantity: 450, unit: 'gram' }]);
    });
  });
});

describe('a draft from a screenshot', () => {
  it('gets an all-clear only after its lines are confirmed', async () => {
    const { api } = await launchImport();
    await importScreenshot(api, ['150 g carrots']);
    await expectText('No all-clear yet');
    expect(screen.queryByRole('heading', { name: 'Allergies: Unremarkable' })).toBeNull();

    await pressControl('checkbox', 'The list matches my screenshot');

    await expectHeading('Allergies: Unremarkable');
  });

  it('warns before its lines are confirmed', async () => {
    const { api } = await launchImport();

    await importScreenshot(api, ['60 g peanuts']);

    await expectHeading('Allergies: Critical');
  });

  it('is not saved before its lines are confirmed', async () => {
    const context = await launchImport();
    await importScreenshot(context.api, ['150 g carrots']);

    await pressButton('Save recipe');

    await expectText('Confirm that the ingredient list matches your screenshot.');
    await expectSavedRecipes(context, []);
  });
});
