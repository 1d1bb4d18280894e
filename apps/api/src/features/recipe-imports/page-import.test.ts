import { randomUUID } from 'node:crypto';
import {
  deleteRecipeRoute,
  saveRecipeRoute,
  searchRecipesRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { importLink } from '../../../test/recipe-import-requests.ts';
import {
  buildRecipePage,
  LOGIN_PAGE,
  PEANUT_NOODLES_LINES,
  RECIPE_PAGE_URL,
} from '../../../test/recipe-pages.ts';

function importRecipePage(api, user, overrides) {
  return importLink(api, user, RECIPE_PAGE_URL, { [RECIPE_PAGE_URL]: buildRecipePage(overrides) });
}

async function countImportedRecipes(api, user) {
  const { body } = await api.callRoute(user, searchRecipesRoute, { query: { isImported: 'true' } });
  return body.results.length;
}

describe('a recipe page', () => {
  it('is read without the model', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member);

    expect(body).toMatchObject({
      origin: 'structuredData',
      servings: 2,
      ingredients: PEANUT_NOODLES_LINES,
    });
    expect(api.fakes.model.requests).toEqual([]);
  });

  it.for([
    ['status 403', { status: 403 }],
    ['a login page with status 200', LOGIN_PAGE],
    ['a title without ingredients', buildRecipePage({ recipeIngredient: [] })],
    ['101 ingredients', buildRecipePage({ recipeIngredient: Array(101).fill('1 egg') })],
  ])('is unreadable and saves nothing with %s', async ([, response], { api, member }) => {
    const { body } = await importLink(api, member, RECIPE_PAGE_URL, {
      [RECIPE_PAGE_URL]: response,
    });

    expect(body.code).toBe('unreadableLink');
    expect(await countImportedRecipes(api, member)).toBe(0);
  });

  it('has a 3,000-character title truncated', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member, { name: 'x'.repeat(3000) });

    expect(body.title).toBe(`${'x'.repeat(119)}…`);
  });

  it('with a 3,000-character title can be saved and deleted', async ({ api, member }) => {
    const { body: draft } = await importRecipePage(api, member, { name: 'x'.repeat(3000) });
    const recipe = {
      ...draft,
      origin: undefined,
      id: randomUUID(),
      mealSlots: ['lunch'],
      tags: [],
    };

    const saved = await api.callRoute(member, saveRecipeRoute, { body: recipe });
    const deleted = await api.callRoute(member, deleteRecipeRoute, { params: { id: recipe.id } });

    expect([saved.status, deleted.status]).toEqual([204, 204]);
    expect(await countImportedRecipes(api, member)).toBe(0);
  });

  it('keeps an allergen from the truncated part of its title', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member, {
      name: `${'very '.repeat(600)}good with sesame`,
    });

    expect(body.sourceText).toMatch(/with sesame$/);
  });

  it('keeps a sentence that adds a food to the ingredient list', async ({ api, member }) => {
    const { body } = await importRecipePage(api, member, {
      recipeInstructions: 'Wash the carrots. Sprinkle with sesame.',
    });

    expect(body.sourceText).toBe('Sprinkle with sesame.');
  });
});
