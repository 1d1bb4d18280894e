import { type Migration, Migrator, sql } from 'kysely';
import { ConfigError } from '../config.ts';
import type { Database } from './database.ts';
import * as accounts from './migrations/001-accounts.ts';
import * as scans from './migrations/002-scans.ts';
import * as diary from './migrations/003-diary.ts';
import * as recipes from './migrations/004-recipes.ts';
import * as mealPlans from './migrations/005-meal-plans.ts';
import * as shopping from './migrations/006-shopping.ts';
import * as labs from './migrations/007-labs.ts';
import * as subscriptions from './migrations/008-subscriptions.ts';
import * as coaches from './migrations/009-coaches.ts';
import * as scanCorrections from './migrations/010-scan-corrections.ts';

/** Applied in the order of their keys. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-scans': scans,
  '003-diary': diary,
  '004-recipes': recipes,
  '005-meal-plans': mealPlans,
  '006-shopping': shopping,
  '007-labs': labs,
  '008-subscriptions': subscriptions,
  '009-coaches': coaches,
  '010-scan-corrections': scanCorrections,
};

async function assertConnection(database: Database): Promise<void> {
  try {
    await sql`SELECT 1`.execute(database);
  } catch (error) {
    // For a host with several addresses, Node reports a code and an empty message.
    const { message, code = 'unknown error' } = error as NodeJS.ErrnoException;
    throw new ConfigError(`Cannot connect to PostgreSQL (${message || code}): check DATABASE_URL.`);
  }
}

/** Safe to call from several processes at once: the migrator holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertConnection(database);
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
