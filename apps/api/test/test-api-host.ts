// Serves test APIs to the phone app's tests, which run in Jest and cannot load the API's modules.
// The parent process receives the host's URL as a message, and disconnects to stop it.
import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { createPool } from '../src/database/database.ts';
import { createLogger } from '../src/logger.ts';
import { createTestApi } from './test-api.ts';
import { createMigratedDatabase } from './test-database.ts';

const testDatabase = await createMigratedDatabase();
const pool = createPool(testDatabase.url, createLogger('silent'));
const apisById = new Map();
const host = Fastify({ bodyLimit: 50_000_000, forceCloseConnections: true });

host.post('/apis', async () => {
  const id = randomUUID();
  const api = await createTestApi(pool);
  apisById.set(id, api);
  const methodNames = Object.keys(api).filter((name) => typeof api[name] === 'function');
  return { id, methodNames, url: await api.app.listen({ host: '127.0.0.1', port: 0 }) };
});

host.post('/apis/:id/:methodName', async ({ params, body }) => {
  const result = await apisById.get(params.id)[params.methodName](...body);
  if (params.methodName === 'close') apisById.delete(params.id);
  return { result };
});

process.once('disconnect', async () => {
  await Promise.all([...apisById.values()].map((api) => api.close()));
  await host.close();
  await pool.end();
  await testDatabase.drop();
});
process.send(await host.listen({ host: '127.0.0.1', port: 0 }));
