import type { AccountExport, DiaryEntry } from '@photo-calorie/api-contract';
import type { Language } from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { formatDiaryCsv } from './diary-csv.ts';

const EXPORT_LIMIT: RateLimit = { name: 'exports', maxCount: 20, windowSeconds: 3600 };

/** These hold no secret, no tombstone and nothing about another person. */
const FULLY_EXPORTED_TABLES = [
  'consents',
  'profiles',
  'profileWeights',
  'targetInputs',
  'scans',
  'quotaUnits',
  'importedRecipes',
  'mealPlans',
  'labValues',
] as const;

async function listDiaryEntries(database: Database, userId: string): Promise<DiaryEntry[]> {
  const rows = await database
    .selectFrom('diaryEntries')
    .select('entry')
    .where('userId', '=', userId)
    .orderBy('date')
    .orderBy('sequence')
    .execute();
  return rows.flatMap(({ entry }) => entry ?? []);
}

/** Leaves out tombstones. */
async function readSyncedRecords(
  database: Database,
  userId: string,
): Promise<AccountExport['data']> {
  const favoriteRows = await database
    .selectFrom('favoriteMeals')
    .select('favorite')
    .where('userId', '=', userId)
    .execute();
  const shoppingRows = await database
    .selectFrom('shoppingItems')
    .select('item')
    .where('userId', '=', userId)
    .orderBy('sequence')
    .execute();
  return {
    diaryEntries: await listDiaryEntries(database, userId),
    favoriteMeals: favoriteRows.flatMap(({ favorite }) => favorite ?? []),
    shoppingItems: shoppingRows.flatMap(({ item }) => item ?? []),
  };
}

/** Leaves out tokens, invite codes, store references and the other party of a coach link. */
async function readRedactedRows(
  database: Database,
  userId: string,
): Promise<AccountExport['data']> {
  return {
    sessions: await database
      .selectFrom('sessions')
      .select('expiresAt')
      .where('userId', '=', userId)
      .execute(),
    appleIdentities: await database
      .selectFrom('appleIdentities')
      .select('subject')
      .where('userId', '=', userId)
      .execute(),
    subscriptions: await database
      .selectFrom('subscriptions')
      .select(['store', 'accessUntil', 'renewsAt', 'isReplaced', 'verifiedAt'])
      .where('userId', '=', userId)
      .execute(),
    coachLinks: await database
      .selectFrom('coachLinks')
      .select(['status', 'inviteExpiresAt', 'grantStates'])
      .where((builder) => builder('userId', '=', userId).or('coachId', '=', userId))
      .execute(),
  };
}

export async function exportAccount(
  dependencies: Dependencies,
  userId: string,
): Promise<AccountExport> {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, EXPORT_LIMIT, userId);

  const data: AccountExport['data'] = {
    users: await database.selectFrom('users').selectAll().where('id', '=', userId).execute(),
  };
  for (const table of FULLY_EXPORTED_TABLES) {
    data[table] = await database
      .selectFrom(table)
      .selectAll()
      .where('userId', '=', userId)
      .execute();
  }
  return {
    exportedAt: clock.getTime().toISOString(),
    data: {
      ...data,
      ...(await readSyncedRecords(database, userId)),
      ...(await readRedactedRows(database, userId)),
    },
  };
}

export async function exportDiary(
  dependencies: Dependencies,
  userId: string,
  language: Language,
): Promise<{ csv: string }> {
  await consumeRateLimit(dependencies, EXPORT_LIMIT, userId);
  return { csv: formatDiaryCsv(await listDiaryEntries(dependencies.database, userId), language) };
}
