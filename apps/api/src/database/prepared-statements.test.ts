import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../test/fixtures.ts';
import { createDatabase } from './database.ts';

function executeAndListPreparedNames(pool, statement) {
  return createDatabase(pool)
    .connection()
    .execute(async (connection) => {
      await sql.raw(statement).execute(connection);
      const query = sql`SELECT name FROM pg_prepared_statements WHERE statement = ${statement}`;
      return (await query.execute(connection)).rows.map(({ name }) => name);
    });
}

describe('enablePreparedStatements', () => {
  it('prepares a statement that starts with a name', async ({ pool }) => {
    const names = await executeAndListPreparedNames(pool, '-- name: selectOne\nSELECT 1');

    expect(names).toEqual(['selectOne']);
  });

  it('prepares no statement without a name', async ({ pool }) => {
    expect(await executeAndListPreparedNames(pool, 'SELECT 1')).toEqual([]);
  });
});
