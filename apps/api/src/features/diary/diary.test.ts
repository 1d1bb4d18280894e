import {
  deleteDiaryEntryRoute,
  getDiaryDayRoute,
  saveDiaryEntryRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { buildMealEntry, TEST_DATE } from '../../../test/builders.ts';
import { it } from '../../../test/fixtures.ts';

function saveEntry(api, member, body) {
  return api.callRoute(member, saveDiaryEntryRoute, { body });
}

async function listEntries(api, member, date = TEST_DATE) {
  return (await api.callRoute(member, getDiaryDayRoute, { params: { date } })).body.entries;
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
});
