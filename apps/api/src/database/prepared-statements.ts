import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';

const STATEMENT_NAME = /^\s*-- name: (\w+)\n/;

function wrapClient(client: PoolClient): PostgresPoolClient {
  // The cast leaves out the overload of `query` for cursors, which the dialect is not given.
  return {
    query: (text: string, values: unknown[]) =>
      client.query({ name: STATEMENT_NAME.exec(text)?.[1], text, values }),
    release: (isBroken?: boolean) => client.release(isBroken),
  } as unknown as PostgresPoolClient;
}

/**
 * Kysely has no prepared statements. On this pool, SQL that starts with a `-- name: <name>` line is
 * parsed and planned once for each connection. Such SQL must list its columns, because PostgreSQL
 * rejects a prepared `SELECT *` after a migration has added a column.
 */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  // Kysely keeps the state of a connection by the identity of its client.
  const wrappersByClient = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappersByClient.get(client) ?? wrapClient(client);
      wrappersByClient.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}
