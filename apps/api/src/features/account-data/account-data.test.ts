import { randomUUID } from 'node:crypto';
import {
  deleteAccountRoute,
  deleteDiaryEntryRoute,
  deleteHealthDataRoute,
  exportAccountRoute,
  exportDiaryRoute,
  getAccountRoute,
  recordConsentsRoute,
  requestSignInCodeRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import {
  buildClarifyReply,
  buildFavoriteMeal,
  buildMealEntry,
  buildWaterEntry,
  TEST_TIME,
} from '../../../test/builders.ts';
import { createSharingMember, linkCoach, listClients } from '../../../test/coach-requests.ts';
import { saveEntries } from '../../../test/diary-requests.ts';
import { it } from '../../../test/fixtures.ts';
import { buildLabValue } from '../../../test/lab-builders.ts';
import { buildImportedRecipe } from '../../../test/recipe-builders.ts';
import { buildShoppingItem } from '../../../test/shopping-builders.ts';
import { sendAppleRevocations } from '../auth/apple-revocations.ts';
import { encryptText, hashText } from '../auth/signing-keys.ts';

const TABLES_WITHOUT_USER = [
  'apple_nonces',
  'apple_revocations',
  'kysely_migration',
  'kysely_migration_lock',
];

/** Lists the tables from PostgreSQL's catalog, so that a new one fails these tests. */
async function listUserTables({ dependencies }) {
  const { rows } = await dependencies.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  return rows.map((row) => row.tablename).filter((name) => !TABLES_WITHOUT_USER.includes(name));
}

/** Lists the tables in which any column holds the user's id or address, plain or hashed. */
async function listReferringTables(api, { account }) {
  const { pool, signingKeys } = api.dependencies;
  const patterns = [account.id, account.email].flatMap((text) => [
    `%${text}%`,
    `%${hashText(signingKeys, text)}%`,
  ]);
  const tableNames = [];
  for (const name of await listUserTables(api)) {
    const { rowCount } = await pool.query(
      `SELECT 1 FROM ${name} AS record WHERE record::text LIKE ANY($1)`,
      [patterns],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function insertRemainingRows({ dependencies }, userId) {
  const id = randomUUID();
  const encryptedRefreshToken = await encryptText(dependencies.signingKeys, `apple-${userId}`);
  const rowsByTable = {
    appleIdentities: { subject: randomUUID(), encryptedRefreshToken },
    favoriteMeals: { id, favorite: buildFavoriteMeal({ id }) },
    importedRecipes: { id, createdAt: TEST_TIME, recipe: buildImportedRecipe({ id }) },
    labValues: buildLabValue(),
    mealPlans: { weekStart: '2027-07-05', meals: '[]' },
    shoppingItems: { id, updatedAt: TEST_TIME, item: buildShoppingItem({ id }) },
    subscriptions: { store: 'googlePlay', storeReference: randomUUID(), verifiedAt: TEST_TIME },
  };
  for (const [table, row] of Object.entries(rowsByTable)) {
    await dependencies.database
      .insertInto(table)
      .values({ ...row, userId })
      .execute();
  }
}

/** Creates a member with a row in every table, a stored photo and a linked coach. */
async function createFullMember(api) {
  const member = await createSharingMember(api, { profile: { allergens: ['peanuts'] } });
  const { id, email } = member.account;
  await api.callRoute(null, requestSignInCodeRoute, { body: { email, language: 'en' } });
  await api.scanPhoto(member, { reply: buildClarifyReply() });
  await saveEntries(api, member, [buildMealEntry()]);
  await insertRemainingRows(api, id);
  return linkCoach(api, member, ['diary']);
}

function withdrawHealthConsent(api, member) {
  const body = { decisions: { health: false }, textVersion: '1', language: 'en' };
  return api.callRoute(member, recordConsentsRoute, { body });
}

async function exportData(api, user) {
  return (await api.callRoute(user, exportAccountRoute)).body.data;
}

function toCamelCase(name) {
  return name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

// Test files share the database, and no user's deletion cascades to this table.
it.afterEach(async ({ pool }) => {
  await pool.query('DELETE FROM apple_revocations');
});

it('tests with a member who has a row in every table and a stored photo', async ({ api }) => {
  const { member } = await createFullMember(api);

  expect(await listReferringTables(api, member)).toEqual(await listUserTables(api));
  expect(await api.listPhotoFiles()).toHaveLength(1);
});

describe('the export', () => {
  it('has records of every table but codes and counters, without the health consent', async ({
    api,
  }) => {
    const { member } = await createFullMember(api);
    await withdrawHealthConsent(api, member);

    const data = await exportData(api, member);

    const tableNames = await listUserTables(api);
    expect(tableNames.filter((name) => !data[toCamelCase(name)]?.length)).toEqual([
      'rate_limits',
      'sign_in_challenges',
    ]);
  });

  it("holds the records' content", async ({ api }) => {
    const { member } = await createFullMember(api);

    expect(await exportData(api, member)).toMatchObject({
      users: [{ email: member.account.email, createdAt: TEST_TIME }],
      profiles: [{ birthDate: '1990-05-20', allergens: ['peanuts'] }],
      diaryEntries: [{ slot: 'lunch', meal: { name: 'Reis' } }],
      labValues: [{ markerName: 'Glucose', value: 92, sampledOn: '2027-03-10' }],
      coachLinks: [{ status: 'active', grantStates: { diary: { isGranted: true } } }],
    });
  });

  it.for([
    ['apple_identities', 'encrypted_refresh_token'],
    ['coach_links', 'invite_code'],
    ['sessions', 'id'],
    ['sign_in_challenges', 'code_hash'],
    ['subscriptions', 'store_reference'],
  ])('leaves out %s.%s', async ([table, column], { api, pool }) => {
    const { member } = await createFullMember(api);
    const { rows } = await pool.query(`SELECT ${column} AS secret FROM ${table}`);

    const text = JSON.stringify(await exportData(api, member));

    expect(rows).not.toEqual([]);
    expect(rows.filter(({ secret }) => text.includes(secret))).toEqual([]);
  });

  it.for([
    ['member', 'coach'],
    ['coach', 'member'],
  ])('of a %s does not identify the linked %s', async ([role, otherRole], { api }) => {
    const link = await createFullMember(api);

    const text = JSON.stringify(await exportData(api, link[role]));

    expect(text).toContain(link[role].account.id);
    expect(text).not.toContain(link[otherRole].account.id);
  });

  it("holds none of another member's rows", async ({ api, member }) => {
    const expectedData = await exportData(api, member);

    await createFullMember(api);

    expect(await exportData(api, member)).toEqual(expectedData);
  });

  it('leaves out a deleted entry', async ({ api, member }) => {
    const entry = buildWaterEntry();
    await saveEntries(api, member, [entry]);
    await api.callRoute(member, deleteDiaryEntryRoute, { params: { id: entry.id } });

    expect((await exportData(api, member)).diaryEntries).toEqual([]);
  });

  it.for(['Europe/Berlin', 'America/Los_Angeles'])(
    "keeps an entry's date in %s",
    async (timeZone, { api }) => {
      const member = await api.createMember({ timeZone });
      await saveEntries(api, member, [buildWaterEntry({ date: '2027-02-10' })]);

      const { diaryEntries } = await exportData(api, member);
      const { body } = await api.callRoute(member, exportDiaryRoute, { query: { language: 'de' } });

      expect(diaryEntries).toMatchObject([{ date: '2027-02-10', ml: 250 }]);
      expect(body.csv).toContain('"2027-02-10";"Wasser"');
    },
  );

  it('is limited to 20 an hour', async ({ api, member }) => {
    for (let index = 0; index < 20; index += 1) await exportData(api, member);

    expect((await api.callRoute(member, exportAccountRoute)).status).toBe(429);
  });
});

describe('deleting the account', () => {
  it.for(['member', 'coach'])('leaves no row that refers to the %s', async (role, { api }) => {
    const user = (await createFullMember(api))[role];

    await api.callRoute(user, deleteAccountRoute);

    expect(await listReferringTables(api, user)).toEqual([]);
  });

  it.for(['member', 'coach'])('invalidates the access token of a %s', async (role, { api }) => {
    const user = await api.createUser({ role });

    await api.callRoute(user, deleteAccountRoute);

    expect((await api.callRoute(user, getAccountRoute)).status).toBe(401);
  });

  it('of a coach takes only the link from the member', async ({ api }) => {
    const { member, coach } = await createFullMember(api);
    const earlierData = await exportData(api, member);

    await api.callRoute(coach, deleteAccountRoute);

    expect(await exportData(api, member)).toEqual({ ...earlierData, coachLinks: [] });
  });

  it('of a member leaves the coach signed in, without the client', async ({ api }) => {
    const { member, coach } = await createFullMember(api);

    await api.callRoute(member, deleteAccountRoute);

    expect(await listClients(api, coach)).toEqual([]);
  });

  it("revokes Apple's token", async ({ api }) => {
    const { member } = await createFullMember(api);

    await api.callRoute(member, deleteAccountRoute);
    await sendAppleRevocations(api.dependencies);

    expect(api.fakes.revokedAppleTokens).toContain(`apple-${member.account.id}`);
  });
});

describe('deleting the health data', () => {
  it('keeps only the tables without health data', async ({ api }) => {
    const { member } = await createFullMember(api);
    await withdrawHealthConsent(api, member);

    await api.callRoute(member, deleteHealthDataRoute);

    expect(await listReferringTables(api, member)).toEqual([
      'apple_identities',
      'coach_links',
      'consents',
      'imported_recipes',
      'quota_units',
      'rate_limits',
      'sessions',
      'shopping_items',
      'sign_in_challenges',
      'subscriptions',
      'users',
    ]);
  });

  it('is refused while the health consent is given', async ({ api, member }) => {
    expect((await api.callRoute(member, deleteHealthDataRoute)).status).toBe(400);
  });
});

it.for([deleteAccountRoute, deleteHealthDataRoute])(
  "DELETE $path removes the stored photo and spares another member's data",
  async (route, { api }) => {
    const { member } = await createFullMember(api);
    const { member: otherMember } = await createFullMember(api);
    await withdrawHealthConsent(api, member);

    await api.callRoute(member, route);

    expect(await api.listPhotoFiles()).toEqual([expect.stringContaining(otherMember.account.id)]);
    expect(await listReferringTables(api, otherMember)).toEqual(await listUserTables(api));
  },
);
