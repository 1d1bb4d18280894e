import { inject, test } from 'vitest';
import { createPool } from '../src/database/database.ts';
import { createLogger } from '../src/logger.ts';
import { createTestApi } from './test-api.ts';
import { createTestDatabase } from './test-database.ts';

/** `it` with fixtures: `api` is a new app on empty tables, `member` a signed-in member of it. */
export const it = test.extend({
  pool: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
    async ({}, provide) => {
      const testDatabase = await createTestDatabase(inject('templateDatabaseName'));
      const pool = createPool(testDatabase.url, createLogger('silent'));
      await provide(pool);
      await pool.end();
      await testDatabase.drop();
    },
    { scope: 'worker' },
  ],
  api: async ({ pool }, provide) => {
    await pool.query('DELETE FROM users; DELETE FROM sign_in_challenges; DELETE FROM rate_limits');
    const api = await createTestApi(pool);
    await provide(api);
    await api.close();
  },
  member: async ({ api }, provide) => {
    await provide(await api.createMember());
  },
});
