import { randomBytes } from 'node:crypto';
import { loadDevConfig } from '../dev/dev-config.ts';
import { dropDatabase, ensureDatabase } from '../dev/postgres-server.ts';
import { createDatabase, createPool } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { createLogger } from '../src/logger.ts';

/** Creates a database with a random name: empty, or a copy of `templateName`. */
export async function createTestDatabase(templateName) {
  const { serverUrl } = loadDevConfig();
  const name = `photo_calorie_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(serverUrl, name, templateName);
  return { name, url, drop: () => dropDatabase(serverUrl, name) };
}

export async function createMigratedDatabase() {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(createPool(testDatabase.url, createLogger('silent')));
  await migrateDatabase(database);
  await database.destroy();
  return testDatabase;
}
