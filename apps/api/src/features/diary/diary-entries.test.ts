import {
  deleteDiaryEntryRoute,
  getAccountRoute,
  saveDiaryEntryRoute,
  saveProfileRoute,
} from '@photo-calorie/api-contract';
import { buildProfile } from '@photo-calorie/domain/test';
import { describe, expect, vi } from 'vitest';
import {
  buildExerciseEntry,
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

    await saveEntry(api, member, { ...entry, slot: 'dinner', updatedAt: LATER_TIME });
    await saveEntry(api, member, entry);

    expect(await listEntries(api, member)).toMatchObject([{ slot: 'dinner' }]);
  });

  it('stay deleted when a later version arrives', async ({ api, member }) => {
    const entry = buildMealEntry();
    await saveEntry(api, member, entry);
    await deleteEntry(api, member, entry);

    await saveEntry(api, member, { ...entry, updatedAt: LATER_TIME });

    expect(await listEntries(api, member)).toEqual([]);
  });

  it('stay deleted when the deletion arrives before the entry', async ({ api, member }) => {
    const entry = buildMealEntry();
    await deleteEntry(api, member, entry);

    await saveEntry(api, member, entry);

    expect(await listEntries(api, member)).toEqual([]);
  });

  it("are untouched by another member's deletion of the same id", async ({ api, member }) => {
    const entry = buildMealEntry();
    await saveEntry(api, member, entry);

    await deleteEntry(api, await api.createMember(), entry);

    expect(await listEntries(api, member)).toEqual([entry]);
  });

  it("are untouched by another member's write to the same id", async ({ api, member }) => {
    const entry = buildWaterEntry({ ml: 250 });
    await saveEntry(api, member, entry);

    await saveEntry(api, await api.createMember(), { ...entry, ml: 500, updatedAt: LATER_TIME });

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

describe('a weight in the future', () => {
  it('is accepted for tomorrow', async ({ api, member }) => {
    const response = await saveEntry(api, member, buildWeightEntry({ date: '2027-07-11' }));

    expect(response.status).toBe(204);
  });

  it('is refused for any later date', async ({ api, member }) => {
    const response = await saveEntry(api, member, buildWeightEntry({ date: '2027-07-12' }));

    expect(response.body.code).toBe('invalidRequest');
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
});
