import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { loadDevConfig } from './dev-config.ts';
import { ensureDatabase, runOnServer } from './postgres-server.ts';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

// Raising the state on the real server needs no second role, which the tests may not create.
function raiseSqlState(sqlState) {
  return runOnServer(loadDevConfig().serverUrl, (client) =>
    client.query(`DO $$ BEGIN RAISE SQLSTATE ${pg.escapeLiteral(sqlState)}; END $$`),
  );
}

describe('a PostgreSQL problem at start-up', () => {
  it('names the address of an unreachable server', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;

    await expect(ensureDatabase(`postgres://${address}/postgres`, 'unused')).rejects.toThrow(
      `No PostgreSQL server answers at ${address}: start it`,
    );
  });

  it('names DATABASE_URL for a wrong password', async () => {
    await expect(raiseSqlState('28P01')).rejects.toThrow(/password: set DATABASE_URL=/);
  });

  it('gives the statement that grants CREATEDB', async () => {
    await expect(raiseSqlState('42501')).rejects.toThrow(/ALTER ROLE ".+" CREATEDB;$/);
  });
});
