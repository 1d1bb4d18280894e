import { deleteDiaryEntryRoute, getScanRoute, listScansRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { buildMealEntry } from '../../../test/builders.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';
import * as scanCorrectionsMigration from '../../database/migrations/010-scan-corrections.ts';

function buildCorrectedEntry(scan, mealChanges, overrides = {}) {
  return buildMealEntry({ scanId: scan.id, meal: { ...scan.meal, ...mealChanges }, ...overrides });
}

async function getScanMeal(api, member, { id }) {
  return (await api.callRoute(member, getScanRoute, { params: { id } })).body.meal;
}

describe('a scan that is saved to the diary', () => {
  it("takes the entry's corrections", async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);

    await saveEntries(api, member, [buildCorrectedEntry(scan, { name: 'Couscous' })]);

    expect((await getScanMeal(api, member, scan)).name).toBe('Couscous');
  });

  it('names the entry in the history', async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);
    const entry = buildCorrectedEntry(scan, {});
    await saveEntries(api, member, [entry]);

    const { body } = await api.callRoute(member, listScansRoute);

    expect(body.scans).toMatchObject([{ entryId: entry.id }]);
  });

  it('takes a later edit of the entry', async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);
    const entry = buildCorrectedEntry(scan, {});
    const laterVersion = { id: entry.id, updatedAt: '2027-07-10T11:00:00.000Z' };

    await saveEntries(api, member, [
      entry,
      buildCorrectedEntry(scan, { name: 'Bulgur' }, laterVersion),
    ]);

    expect((await getScanMeal(api, member, scan)).name).toBe('Bulgur');
  });

  it('ignores a delayed earlier version of the entry', async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);
    const entry = buildCorrectedEntry(scan, { name: 'Couscous' });
    const earlierVersion = { id: entry.id, updatedAt: '2027-07-10T09:00:00.000Z' };

    await saveEntries(api, member, [entry, buildCorrectedEntry(scan, {}, earlierVersion)]);

    expect((await getScanMeal(api, member, scan)).name).toBe('Couscous');
  });

  it('ignores the changes of a repeat', async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);
    const repeat = buildCorrectedEntry(scan, { name: 'Leftovers' });

    await saveEntries(api, member, [buildCorrectedEntry(scan, {}), repeat]);

    expect((await getScanMeal(api, member, scan)).name).toBe('Boiled rice');
  });

  it('follows a new entry after the first was deleted', async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);
    const firstEntry = buildCorrectedEntry(scan, {});
    await saveEntries(api, member, [firstEntry]);
    await api.callRoute(member, deleteDiaryEntryRoute, { params: { id: firstEntry.id } });

    await saveEntries(api, member, [buildCorrectedEntry(scan, { name: 'Couscous' })]);

    expect((await getScanMeal(api, member, scan)).name).toBe('Couscous');
  });

  it('stays a quick scan', async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member, { mode: 'quick' });

    await saveEntries(api, member, [buildCorrectedEntry(scan, { checkScope: 'all' })]);

    expect((await getScanMeal(api, member, scan)).checkScope).toBe('allergy');
  });

  it("ignores another member's entry with its id", async ({ api, member }) => {
    const { body: scan } = await api.scanPhoto(member);

    await saveEntries(api, await api.createMember(), [
      buildCorrectedEntry(scan, { name: 'Other' }),
    ]);

    expect((await getScanMeal(api, member, scan)).name).toBe('Boiled rice');
  });

  it('takes the corrections that were stored before the migration', async ({ api, member }) => {
    const { pool, database } = api.dependencies;
    const { body: scan } = await api.scanPhoto(member);
    await saveEntries(api, member, [
      buildCorrectedEntry(scan, { name: 'Couscous' }),
      buildCorrectedEntry(scan, { name: 'Leftovers' }),
    ]);
    await pool.query('UPDATE scans SET meal = $1', [scan.meal]);
    await pool.query('ALTER TABLE scans DROP COLUMN entry_id');

    await scanCorrectionsMigration.up(database);

    expect((await getScanMeal(api, member, scan)).name).toBe('Couscous');
  });
});
