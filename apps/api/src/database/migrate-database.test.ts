import { readdirSync, readFileSync } from 'node:fs';
import {
  getAccountRoute,
  getMealPlanRoute,
  getShoppingListRoute,
  listFavoriteMealsRoute,
  listLabValuesRoute,
  listScansRoute,
} from '@photo-calorie/api-contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runOnServer } from '../../dev/postgres-server.ts';
import { buildWaterEntry } from '../../test/builders.ts';
import { listClients } from '../../test/coach-requests.ts';
import { listEntries, saveEntries } from '../../test/diary-requests.ts';
import { createTestApi } from '../../test/test-api.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { sendAppleRevocations } from '../features/auth/apple-revocations.ts';
import { createLogger } from '../logger.ts';
import { createPool } from './database.ts';
import { migrateDatabase } from './migrate-database.ts';

const DUMP_DIRECTORY = new URL('../../test/database-dumps/', import.meta.url);

describe.each(readdirSync(DUMP_DIRECTORY))('the migrated dump %s', (fileName) => {
  const dump = readFileSync(new URL(fileName, DUMP_DIRECTORY), 'utf8');
  let testDatabase;
  let api;

  async function findUser(role) {
    const query = api.dependencies.database.selectFrom('users').select('id');
    return { account: await query.where('role', '=', role).executeTakeFirstOrThrow() };
  }

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    // A dump changes its connection's search path, so it must not use the pool.
    await runOnServer(testDatabase.url, (client) => client.query(dump));
    api = await createTestApi(createPool(testDatabase.url, createLogger('silent')));
    await migrateDatabase(api.dependencies.database);
  });

  afterAll(async () => {
    await api.close();
    await api.dependencies.pool.end();
    await testDatabase.drop();
  });

  it('has a row in each of its tables', () => {
    const filledTables = new Set(dump.match(/(?<=^INSERT INTO )\S+/gm));

    expect([...filledTables]).toEqual(dump.match(/(?<=^CREATE TABLE )\S+/gm));
  });

  it.each([
    ['profile', getAccountRoute, { profile: { allergens: ['peanuts'] } }],
    ['consents', getAccountRoute, { consents: { health: true, coachSharing: true } }],
    ['subscription', getAccountRoute, { entitlement: { accessLevel: 'premium' } }],
    ['scans', listScansRoute, { scans: [{ meal: { name: 'Boiled rice' } }] }],
    ['favorites', listFavoriteMealsRoute, { favorites: [{ scanId: null }] }],
    ['plan', getMealPlanRoute, { meals: [{ portion: 1.5, recipe: { title: 'Reispfanne' } }] }],
    ['shopping list', getShoppingListRoute, { items: [{ name: 'Zwiebel', quantity: 1 }] }],
    ['lab values', listLabValuesRoute, { values: [{ markerName: 'Glucose', value: 92 }] }],
  ])("keeps the member's %s", async (_description, route, expectedBody) => {
    const params = { weekStart: '2027-07-05' };

    const { body } = await api.callRouteAs(await findUser('member'), route, { params });

    expect(body).toMatchObject(expectedBody);
  });

  it('keeps a diary entry of each type', async () => {
    expect(await listEntries(api, await findUser('member'))).toMatchObject([
      { type: 'meal', slot: 'lunch' },
      { type: 'quickAdd', kcal: 200 },
      { type: 'water', ml: 250 },
      { type: 'exercise', kcalBurned: 315 },
      { type: 'weight', kg: 68 },
    ]);
  });

  it("keeps the coach's grants", async () => {
    expect(await listClients(api, await findUser('coach'))).toMatchObject([{ grants: ['diary'] }]);
  });

  it('keeps encrypted tokens readable', async () => {
    await sendAppleRevocations(api.dependencies);

    expect(api.fakes.revokedAppleTokens).toEqual(['refresh-token-of-deleted-member']);
  });

  it('accepts a new diary entry', async () => {
    const member = await findUser('member');

    await saveEntries(api, member, [buildWaterEntry({ date: '2027-07-09', ml: 400 })]);

    expect(await listEntries(api, member, '2027-07-09')).toMatchObject([{ ml: 400 }]);
  });
});
