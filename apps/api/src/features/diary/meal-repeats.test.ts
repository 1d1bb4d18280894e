import {
  deleteFavoriteMealRoute,
  listFavoriteMealsRoute,
  listRecentMealsRoute,
  saveFavoriteMealRoute,
} from '@photo-calorie/api-contract';
import { buildMeal } from '@photo-calorie/domain/test';
import { describe, expect } from 'vitest';
import { buildFavoriteMeal, buildMealEntry } from '../../../test/builders.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';

describe('recent meals', () => {
  it('hold the last confirmed and the last estimated portion of a meal', async ({
    api,
    member,
  }) => {
    await saveEntries(api, member, [
      buildMealEntry({ date: '2027-07-01' }),
      buildMealEntry({ date: '2027-07-02' }),
      buildMealEntry({ date: '2027-07-03', meal: buildMeal([{}], { isPortionConfirmed: false }) }),
    ]);

    const { body } = await api.callRoute(member, listRecentMealsRoute);

    expect(body.entries).toMatchObject([{ date: '2027-07-02' }, { date: '2027-07-03' }]);
  });

  it('hold nothing of another member', async ({ api, member }) => {
    await saveEntries(api, member, [buildMealEntry()]);

    const { body } = await api.callRoute(await api.createMember(), listRecentMealsRoute);

    expect(body.entries).toEqual([]);
  });
});

describe('favorite meals', () => {
  function saveFavorite(api, member, body = buildFavoriteMeal()) {
    return api.callRoute(member, saveFavoriteMealRoute, { body });
  }

  async function listFavorites(api, member) {
    return (await api.callRoute(member, listFavoriteMealsRoute)).body.favorites;
  }

  it('are stored once when the request is repeated', async ({ api, member }) => {
    const favorite = buildFavoriteMeal();

    await saveFavorite(api, member, favorite);
    await saveFavorite(api, member, favorite);

    expect(await listFavorites(api, member)).toEqual([favorite]);
  });

  it('stay deleted when the request is repeated', async ({ api, member }) => {
    const favorite = buildFavoriteMeal();
    await saveFavorite(api, member, favorite);
    await api.callRoute(member, deleteFavoriteMealRoute, { params: { id: favorite.id } });

    await saveFavorite(api, member, favorite);

    expect(await listFavorites(api, member)).toEqual([]);
  });

  it('are limited to 50', async ({ api, member }) => {
    for (let index = 0; index < 50; index += 1) await saveFavorite(api, member);

    expect((await saveFavorite(api, member)).body.code).toBe('limitReached');
    expect(await listFavorites(api, member)).toHaveLength(50);
  });

  it('hold nothing of another member', async ({ api, member }) => {
    await saveFavorite(api, member);

    expect(await listFavorites(api, await api.createMember())).toEqual([]);
  });
});
