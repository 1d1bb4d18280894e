import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

const STATEMENT_NAME = /^\s*-- name: (\w+)\n/;

/**
 * Kysely has no prepared statements. On this pool, SQL that starts with a `-- name: <name>` line is
 * parsed and planned once for each connection. Such SQL must list its columns, because PostgreSQL
 * rejects a prepared `SELECT *` after a migration has added a column.
 */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) =>
          client.query({ name: STATEMENT_NAME.exec(text)?.[1], text, values }),
        release: client.release.bind(client),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
