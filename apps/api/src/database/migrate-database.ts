import { type Migration, Migrator } from 'kysely';
import type { Database } from './database.ts';
import * as accounts from './migrations/001-accounts.ts';
import * as scans from './migrations/002-scans.ts';
import * as diary from './migrations/003-diary.ts';

/** Applied in the order of their keys. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-scans': scans,
  '003-diary': diary,
};

/** Safe to call from several processes at once: the migrator holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
