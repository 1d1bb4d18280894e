import {
  deleteDiaryEntryRoute,
  deleteFavoriteMealRoute,
  getAccountRoute,
  listDailyIntakesRoute,
  listFavoriteMealsRoute,
  listRecentMealsRoute,
  listWeightsRoute,
  saveDiaryEntryRoute,
  saveFavoriteMealRoute,
  saveProfileRoute,
} from '@photo-calorie/api-contract';
import { buildMeal, buildProfile } from '@photo-calorie/domain/test';
import { describe, expect, vi } from 'vitest';
import {
  buildExerciseEntry,
  buildFavoriteMeal,
  buildMealEntry,
  buildQuickAddEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '../../../test/builders.ts';
import { getDiaryDay, listEntries, saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';
import { upsertEntry } from './diary-repository.ts';

const LATER_TIME = '2027-07-10T10:00:01.000Z';

function saveEntry(api, member, body) {
  return api.callRoute(member, saveDiaryEntryRoute, { body });
}

function deleteEntry(api, member, { id }) {
  return api.callRoute(member, deleteDiaryEntryRoute, { params: { id } });
}

describe('diary entries', () => {
  it('are read back on their date', async ({ api, member }) => {
    const entry = buildMealEntry({ date: '2027-02-10' });

    await saveEntry(api, member, entry);

    expect(await listEntries(api, member, '2027-02-10')).toEqual([entry]);
  });

  it('are stored once when the request is repeated', async ({ api, member }) => {
    const entry = buildMealEntry();

    await saveEntry(api, member, entry);
    await saveEntry(api, member, entry);

    expect(await listEntries(api, member)).toHaveLength(1);
  });

  it('keep the later version, whichever arrives first', async ({ api, member }) => {
    const entry = buildMealEntry({ slot: 'lunch' });

    await saveEntry(api, member, {
      ...entry,
      slot: 'dinner',
      updatedAt: '2027-07-10T10:00:01.000Z',
    });
    await saveEntry(api, member, entry);

    expect(await listEntries(api, member)).toMatchObject([{ slot: 'dinner' }]);
  });

  it('stay deleted when a later version arrives', async ({ api, member }) => {
    const entry = buildMealEntry();
    await saveEntry(api, member, entry);
    await api.callRoute(member, deleteDiaryEntryRoute, { params: { id: entry.id } });

    await saveEntry(api, member, { ...entry, updatedAt: '2027-07-11T10:00:00.000Z' });

    expect(await listEntries(api, member)).toEqual([]);
  });

  it("are untouched by another member's write to the same id", async ({ api, member }) => {
    const entry = buildMealEntry();
    await saveEntry(api, member, entry);

    await api.callRoute(await api.createMember(), deleteDiaryEntryRoute, {
      params: { id: entry.id },
    });

    expect(await listEntries(api, member)).toEqual([entry]);
  });

  it.for([buildQuickAddEntry(), buildWaterEntry(), buildExerciseEntry(), buildWeightEntry()])(
    'of type $type are read back unchanged',
    async (entry, { api, member }) => {
      await saveEntry(api, member, entry);

      expect(await listEntries(api, member)).toEqual([entry]);
    },
  );

  it.for(['Europe/Berlin', 'America/Los_Angeles'])(
    'keep their date on a server in %s',
    async (timeZone, { api, member, onTestFinished }) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => vi.unstubAllEnvs());

      await saveEntry(api, member, buildWaterEntry({ date: '2027-02-10' }));

      expect(await listEntries(api, member, '2027-02-10')).toMatchObject([{ date: '2027-02-10' }]);
    },
  );

  it('keep their order when one is edited', async ({ api, member }) => {
    const entries = [100, 200].map((ml) => buildWaterEntry({ ml }));
    await saveEntries(api, member, entries);

    await saveEntry(api, member, { ...entries[0], ml: 150, updatedAt: LATER_TIME });

    expect(await listEntries(api, member)).toMatchObject([{ ml: 150 }, { ml: 200 }]);
  });

  it('keep their type', async ({ api, member }) => {
    const entry = buildWeightEntry();
    await saveEntry(api, member, entry);

    await saveEntry(api, member, buildWaterEntry({ id: entry.id, updatedAt: LATER_TIME }));

    expect(await listEntries(api, member)).toEqual([entry]);
  });
});

describe.for([
  ['5001 ml', buildWaterEntry({ ml: 5001 })],
  ['29.9 kg', buildWeightEntry({ kg: 29.9 })],
  ['300.1 kg', buildWeightEntry({ kg: 300.1 })],
  ['0 kcal', buildQuickAddEntry({ kcal: 0 })],
  ['1441 minutes', buildExerciseEntry({ minutes: 1441 })],
  ['-1 kcal burned', buildExerciseEntry({ kcalBurned: -1 })],
])('an entry of %s', ([, entry]) => {
  it('is refused by the API', async ({ api, member }) => {
    expect((await saveEntry(api, member, entry)).body.code).toBe('invalidRequest');
  });

  it('is refused by the database', async ({ api, member }) => {
    await expect(upsertEntry(api.dependencies.database, member.account.id, entry)).rejects.toThrow(
      'violates check constraint',
    );
  });
});

describe('a day with 100 entries', () => {
  const entries = Array.from({ length: 100 }, () => buildWaterEntry());

  it('refuses another', async ({ api, member }) => {
    await saveEntries(api, member, entries);

    expect((await saveEntry(api, member, buildWaterEntry())).body.code).toBe('limitReached');
    expect(await listEntries(api, member)).toHaveLength(100);
  });

  it('accepts an edit', async ({ api, member }) => {
    await saveEntries(api, member, entries);

    await saveEntry(api, member, { ...entries[0], ml: 300, updatedAt: LATER_TIME });

    expect((await listEntries(api, member))[0].ml).toBe(300);
  });
});

describe("the profile's weight", () => {
  const olderEntry = buildWeightEntry({ date: '2027-07-05', kg: 69 });
  const newestEntry = buildWeightEntry({ date: '2027-07-09', kg: 68 });

  /** The profile says 70 kg on 1 July; the two entries are saved on 10 July. */
  async function createWeighedMember(api) {
    await api.setTime('2027-07-01T10:00:00Z');
    const member = await api.createMember();
    await api.setTime('2027-07-10T12:00:00Z');
    await saveEntries(api, member, [newestEntry, olderEntry]);
    return member;
  }

  async function getWeightKg(api, member) {
    return (await api.callRoute(member, getAccountRoute)).body.profile.weightKg;
  }

  it('follows the entry with the newest date, not the last one saved', async ({ api }) => {
    const member = await createWeighedMember(api);

    expect(await getWeightKg(api, member)).toBe(68);
  });

  it('changes the target from today on only', async ({ api }) => {
    const member = await createWeighedMember(api);

    expect((await getDiaryDay(api, member, '2027-07-09')).targetKcal).toBe(1948);
    expect((await getDiaryDay(api, member, '2027-07-10')).targetKcal).toBe(1920);
  });

  it.for([
    ['edited', { kg: 67 }, 67],
    ['moved before another', { date: '2027-07-02' }, 69],
  ])('changes when the newest entry is %s', async ([, changes, expectedKg], { api }) => {
    const member = await createWeighedMember(api);

    await saveEntry(api, member, { ...newestEntry, ...changes, updatedAt: LATER_TIME });

    expect(await getWeightKg(api, member)).toBe(expectedKg);
  });

  it('returns to the previous entry when the newest is deleted', async ({ api }) => {
    const member = await createWeighedMember(api);

    await deleteEntry(api, member, newestEntry);

    expect(await getWeightKg(api, member)).toBe(69);
  });

  it('returns to the typed weight when every entry is deleted', async ({ api }) => {
    const member = await createWeighedMember(api);

    await deleteEntry(api, member, newestEntry);
    await deleteEntry(api, member, olderEntry);

    expect(await getWeightKg(api, member)).toBe(70);
  });

  it.for(['2027-07-08', '2027-07-10'])(
    'stays as typed when an earlier entry of %s arrives',
    async (date, { api }) => {
      const member = await createWeighedMember(api);
      await api.callRoute(member, saveProfileRoute, { body: buildProfile({ weightKg: 66 }) });

      await saveEntry(api, member, buildWeightEntry({ date, kg: 72 }));

      expect(await getWeightKg(api, member)).toBe(66);
    },
  );

  it('cannot be set for a future date', async ({ api, member }) => {
    const response = await saveEntry(api, member, buildWeightEntry({ date: '2027-07-12' }));

    expect(response.body.code).toBe('invalidRequest');
  });
});

describe('trends', () => {
  it("sum a day's food, round once, and give its target", async ({ api, member }) => {
    const meal = buildMeal([{ nutrientsPer100g: { kcal: 100.4 } }]);
    await saveEntries(api, member, [
      buildMealEntry({ meal }),
      buildMealEntry({ meal }),
      buildQuickAddEntry({ kcal: 200 }),
      buildExerciseEntry(),
      buildWaterEntry({ date: '2027-07-09' }),
    ]);

    const { body } = await api.callRoute(member, listDailyIntakesRoute);

    expect(body.days).toEqual([
      { date: '2027-07-10', kcal: { amount: 401, isComplete: true }, targetKcal: 1948 },
    ]);
  });

  it('list the weights of the last 365 days by date', async ({ api, member }) => {
    const dates = ['2027-07-10', '2026-07-11', '2026-07-10'];
    await saveEntries(
      api,
      member,
      dates.map((date) => buildWeightEntry({ date })),
    );

    const { body } = await api.callRoute(member, listWeightsRoute);

    expect(body.entries).toMatchObject([{ date: '2026-07-11' }, { date: '2027-07-10' }]);
  });
});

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
});

it.for([listWeightsRoute, listDailyIntakesRoute, listRecentMealsRoute, listFavoriteMealsRoute])(
  '$path returns nothing of another member',
  async (route, { api, member }) => {
    await saveEntries(api, member, [buildMealEntry(), buildWeightEntry()]);
    await api.callRoute(member, saveFavoriteMealRoute, { body: buildFavoriteMeal() });

    const { body } = await api.callRoute(await api.createMember(), route);

    expect(Object.values(body)).toEqual([[]]);
  },
);
