import pg from 'pg';
import { ConfigError } from '../src/config.ts';

export const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

const SQL_STATES = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  unknownDatabase: '3D000',
  insufficientPrivilege: '42501',
};

/** Returns one line with the cause of `error` and its remedy. */
function describeServerError(error: unknown, { host, port, user, database }: pg.Client): string {
  const sqlState = error instanceof pg.DatabaseError ? error.code : undefined;
  const isPasswordMissing = error instanceof Error && error.message.includes('password must be');

  if (
    isPasswordMissing ||
    sqlState === SQL_STATES.invalidPassword ||
    sqlState === SQL_STATES.invalidAuthorization
  ) {
    return `PostgreSQL rejected the user "${String(user)}" or its password: set DATABASE_URL=postgres://USER:PASSWORD@${host}:${port}/postgres in .env.`;
  }
  if (sqlState === SQL_STATES.insufficientPrivilege) {
    return `The PostgreSQL user "${String(user)}" may not create databases: as a superuser, run ALTER ROLE "${String(user)}" CREATEDB;`;
  }
  if (sqlState === SQL_STATES.unknownDatabase) {
    return `PostgreSQL has no database "${String(database)}": end DATABASE_URL with an existing one, such as /postgres.`;
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL reported: ${error.message}`;
  return `No PostgreSQL server answers at ${host}:${port}: start it, or set DATABASE_URL in .env to its address.`;
}

/** Runs `operation` on a connection to the database that `serverUrl` names. */
export async function runOnServer(
  serverUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await operation(client);
  } catch (error) {
    throw new ConfigError(describeServerError(error, client));
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the server unless it exists, and returns its URL. */
export async function ensureDatabase(
  serverUrl: string,
  name: string,
  templateName = 'template0',
): Promise<string> {
  await runOnServer(serverUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  });

  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = name;
  return databaseUrl.href;
}

export function dropDatabase(serverUrl: string, name: string): Promise<void> {
  return runOnServer(serverUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
