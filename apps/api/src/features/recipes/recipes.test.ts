import {
  deleteRecipeRoute,
  getRecipeRoute,
  MAX_IMPORTED_RECIPE_COUNT,
  saveRecipeRoute,
  searchRecipesRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { buildImportedRecipe } from '../../../test/recipe-builders.ts';

function saveRecipe(api, member, body) {
  return api.callRoute(member, saveRecipeRoute, { body });
}

async function searchPage(api, member, query) {
  return (await api.callRoute(member, searchRecipesRoute, { query })).body;
}

async function listOwnTitles(api, member, filters = {}) {
  const { results } = await searchPage(api, member, { isImported: 'true', ...filters });
  return results.map(({ recipe }) => recipe.title);
}

async function fillRecipeLimit(api, member) {
  const recipes = Array.from({ length: MAX_IMPORTED_RECIPE_COUNT }, () => buildImportedRecipe());
  const rows = recipes.map((recipe) => ({
    userId: member.account.id,
    id: recipe.id,
    createdAt: api.fakes.time,
    recipe,
  }));
  await api.dependencies.database.insertInto('importedRecipes').values(rows).execute();
  return recipes;
}

describe('the recipe search', () => {
  it('continues on the next page without a repeat', async ({ api }) => {
    const member = await api.createMember({ profile: { allergens: ['eggs'] } });

    const first = await searchPage(api, member, { fitsProfile: 'true' });
    const second = await searchPage(api, member, { fitsProfile: 'true', cursor: first.nextCursor });

    expect(new Set([...first.results, ...second.results].map(({ recipe }) => recipe.id)).size).toBe(
      40,
    );
  });

  it.for([{ fitsProfile: 'true' }, { maxMinutes: '30' }, { slot: 'lunch' }, { text: 'tomatoes' }])(
    'applies the filter %j',
    async (filters, { api }) => {
      const member = await api.createMember({ profile: { allergens: ['eggs'] } });
      await saveRecipe(api, member, buildImportedRecipe());
      await saveRecipe(
        api,
        member,
        buildImportedRecipe({
          title: 'Omelett',
          ingredients: ['4 Eier'],
          durationMinutes: 31,
          mealSlots: ['snack'],
        }),
      );

      expect(await listOwnTitles(api, member, filters)).toEqual(['Tomatenreis']);
    },
  );

  it('lists an imported recipe first, with the warning from its caption', async ({ api }) => {
    const member = await api.createMember({ profile: { allergens: ['peanuts'] } });
    const recipe = buildImportedRecipe({ sourceText: 'Mit Erdnüssen bestreuen' });
    await saveRecipe(api, member, recipe);

    const { results } = await searchPage(api, member, {});

    expect(results[0]).toMatchObject({
      recipe,
      checks: [{ check: 'allergy', level: 'noteworthy' }],
    });
  });
});

describe('an imported recipe', () => {
  it('is stored once when the request is repeated', async ({ api, member }) => {
    const recipe = buildImportedRecipe();

    await Promise.all([saveRecipe(api, member, recipe), saveRecipe(api, member, recipe)]);

    expect(await listOwnTitles(api, member)).toEqual(['Tomatenreis']);
  });

  it('is hidden from another member', async ({ api, member }) => {
    const recipe = buildImportedRecipe();
    await saveRecipe(api, await api.createMember(), recipe);

    const response = await api.callRoute(member, getRecipeRoute, { params: { id: recipe.id } });

    expect(response.body.code).toBe('notFound');
    expect(await listOwnTitles(api, member)).toEqual([]);
  });

  it('cannot be replaced or deleted by another member', async ({ api, member }) => {
    const otherMember = await api.createMember();
    const recipe = buildImportedRecipe();
    await saveRecipe(api, member, recipe);

    await saveRecipe(api, otherMember, { ...recipe, title: 'Fremder Reis' });
    await api.callRoute(otherMember, deleteRecipeRoute, { params: { id: recipe.id } });

    expect(await listOwnTitles(api, member)).toEqual(['Tomatenreis']);
  });

  it('can be deleted twice', async ({ api, member }) => {
    const recipe = buildImportedRecipe();
    await saveRecipe(api, member, recipe);
    await api.callRoute(member, deleteRecipeRoute, { params: { id: recipe.id } });

    const response = await api.callRoute(member, deleteRecipeRoute, { params: { id: recipe.id } });

    expect(response.status).toBe(204);
    expect(await listOwnTitles(api, member)).toEqual([]);
  });

  it('is refused past the limit', async ({ api, member }) => {
    await fillRecipeLimit(api, member);

    expect((await saveRecipe(api, member, buildImportedRecipe())).body.code).toBe('limitReached');
  });

  it('can be replaced at the limit', async ({ api, member }) => {
    const [recipe] = await fillRecipeLimit(api, member);

    expect((await saveRecipe(api, member, recipe)).status).toBe(204);
  });

  it.for([
    ['a blank title', { title: ' ' }],
    ['the id of a curated recipe', { id: 'chana-masala' }],
    ['a link that is no web address', { sourceUrl: 'tel:110' }],
    ['an overlong caption', { sourceText: 'a'.repeat(8001) }],
    ['more foods than a meal holds', { ingredients: Array(60).fill('1 Ei + 1 Eigelb') }],
  ])('is refused with %s', async ([, overrides], { api, member }) => {
    expect((await saveRecipe(api, member, buildImportedRecipe(overrides))).body.code).toBe(
      'invalidRequest',
    );
  });
});
