import { randomUUID } from 'node:crypto';
import {
  exportAccountRoute,
  recordConsentsRoute,
  requestSignInCodeRoute,
} from '@photo-calorie/api-contract';
import { encryptText, hashText } from '../src/features/auth/signing-keys.ts';
import { buildClarifyReply, buildFavoriteMeal, buildMealEntry, TEST_TIME } from './builders.ts';
import { createSharingMember, linkCoach } from './coach-requests.ts';
import { saveEntries } from './diary-requests.ts';
import { buildLabValue } from './lab-builders.ts';
import { buildImportedRecipe } from './recipe-builders.ts';
import { buildShoppingItem } from './shopping-builders.ts';

const TABLES_WITHOUT_USER = [
  'apple_nonces',
  'apple_revocations',
  'kysely_migration',
  'kysely_migration_lock',
];

/** Lists the tables from PostgreSQL's catalog, so that a new one fails export and deletion tests. */
export async function listUserTables({ dependencies }) {
  const { rows } = await dependencies.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  return rows.map((row) => row.tablename).filter((name) => !TABLES_WITHOUT_USER.includes(name));
}

/** Lists the tables in which any column holds the user's id or address, plain or hashed. */
export async function listReferringTables(api, { account }) {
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
export async function createFullMember(api) {
  const member = await createSharingMember(api, { profile: { allergens: ['peanuts'] } });
  const { id, email } = member.account;
  await api.callRoute(null, requestSignInCodeRoute, { body: { email, language: 'en' } });
  await api.scanPhoto(member, { reply: buildClarifyReply() });
  await saveEntries(api, member, [buildMealEntry()]);
  await insertRemainingRows(api, id);
  return linkCoach(api, member, ['diary']);
}

export function withdrawHealthConsent(api, member) {
  const body = { decisions: { health: false }, textVersion: '1', language: 'en' };
  return api.callRoute(member, recordConsentsRoute, { body });
}

export async function exportData(api, user) {
  return (await api.callRoute(user, exportAccountRoute)).body.data;
}
