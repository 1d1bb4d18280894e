import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import {
  answerScanRoute,
  getHealthRoute,
  getScanQuotaRoute,
  getScanRoute,
  startScanRoute,
} from '@photo-calorie/api-contract';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { PROCESS_TOKEN_SECRET, spawnApiProcess, startApiProcess } from '../test/api-process.ts';
import { buildClarifyReply, buildDoneReply } from '../test/builders.ts';
import { startDiaryLoad } from '../test/diary-load.ts';
import { startHeldModelServer } from '../test/held-model-server.ts';
import { createTestApi } from '../test/test-api.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { createPool } from './database/database.ts';
import { systemClock } from './dependencies.ts';
import { createSigningKeys } from './features/auth/signing-keys.ts';
import { createLogger } from './logger.ts';

const START_TIMEOUT_MS = 120_000;

let testDatabase;
let pool;
let model;
/** Creates members and photos for the processes; it serves no request. */
let seedApi;
let processOptions;
let apiProcesses = [];
let member;

async function scanPhoto(apiProcess, { id = randomUUID(), mode = 'full' } = {}) {
  const body = { mode, language: 'en', photoBase64: await seedApi.createPhoto() };
  return (await apiProcess.callRoute(member, startScanRoute, { params: { id }, body })).body;
}

async function getRemainingScanCount(apiProcess) {
  return (await apiProcess.callRoute(member, getScanQuotaRoute)).body.remainingCount;
}

/** Starts as many scans as the process may send to the model, and returns their promises. */
async function fillModelSlots(apiProcess) {
  const scans = Array.from({ length: processOptions.modelConcurrency }, () =>
    scanPhoto(apiProcess, { mode: 'quick' }),
  );
  await model.waitForCalls(scans.length);
  return scans;
}

/** The processes use the system clock, so the deadlines move instead of the time. */
async function advanceScanDeadlines(interval) {
  await pool.query('UPDATE scans SET expires_at = expires_at - $1::interval', [interval]);
  await pool.query('UPDATE quota_units SET reserved_until = reserved_until - $1::interval', [
    interval,
  ]);
}

/** Locks the table. The returned function drops the processes' connections once one is blocked. */
async function blockQueries(tableName) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  const connections = `pg_stat_activity
    WHERE datname = current_database() AND application_name = 'api-process'`;
  const countBlockedQueries = async () =>
    (await pool.query(`SELECT FROM ${connections} AND wait_event = 'relation'`)).rowCount;

  return async function dropConnections() {
    try {
      await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBeGreaterThan(0);
      await pool.query(`SELECT pg_terminate_backend(pid) FROM ${connections}`);
    } finally {
      await client.query('ROLLBACK');
      client.release();
    }
  };
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  pool = createPool(testDatabase.url, createLogger('silent'));
  model = await startHeldModelServer();
  seedApi = await createTestApi(pool);
  seedApi.dependencies.clock = systemClock;
  seedApi.dependencies.signingKeys = createSigningKeys(PROCESS_TOKEN_SECRET);
  processOptions = {
    databaseUrl: testDatabase.url,
    modelUrl: model.url,
    // Model calls that each held a connection would exhaust the pool.
    modelConcurrency: pool.options.max + 1,
    photoDirectory: seedApi.dependencies.settings.photoDirectory,
  };
  apiProcesses = await Promise.all([
    startApiProcess(processOptions),
    startApiProcess(processOptions),
  ]);
}, START_TIMEOUT_MS);

afterAll(async () => {
  for (const { child } of apiProcesses) child.kill('SIGKILL');
  await Promise.all(apiProcesses.map(({ exit }) => exit));
  model.close();
  await seedApi.close();
  await pool.end();
  await testDatabase.drop();
});

describe('starting', () => {
  it('succeeds for two processes at once on an unmigrated database', async () => {
    const responses = await Promise.all(
      apiProcesses.map((apiProcess) => apiProcess.callRoute(null, getHealthRoute)),
    );

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  it('prints one line if the database is unreachable', { timeout: START_TIMEOUT_MS }, async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const databaseUrl = `postgres://api:password@127.0.0.1:${server.address().port}/api`;

    const { exit } = spawnApiProcess({ ...processOptions, databaseUrl });

    expect(await exit).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(/^Cannot connect to PostgreSQL .+ DATABASE_URL\.\n$/),
    });
  });
});

describe('two processes under diary load', () => {
  let load;

  async function finishLoad() {
    await load.waitForWrites();
    return load.stopWriters(pool);
  }

  beforeEach(async () => {
    if (apiProcesses[0].child.killed) apiProcesses[0] = await startApiProcess(processOptions);
    member = await seedApi.createMember();
    load = startDiaryLoad(apiProcesses, await seedApi.createMember());
    await load.waitForWrites();
  }, START_TIMEOUT_MS);

  afterEach(async () => {
    model.dropCalls();
    await load.stopWriters(pool);
  });

  it('keep the diary answering while the model hangs', async () => {
    const scans = await fillModelSlots(apiProcesses[0]);
    const sameProcessLoad = startDiaryLoad([apiProcesses[0]], member);

    await sameProcessLoad.waitForWrites();

    expect(await sameProcessLoad.stopWriters(pool)).toEqual({ lostWrites: [], errorCodes: [] });
    await model.sendReply(buildDoneReply());
    for (const scan of scans) expect((await scan).status).toBe('done');
  });

  it('answer "busy" past the limit of concurrent model calls', async () => {
    const scans = await fillModelSlots(apiProcesses[0]);

    const furtherScan = await scanPhoto(apiProcesses[0]);
    model.dropCalls();
    await Promise.all(scans);

    expect(furtherScan.failure).toBe('modelBusy');
    expect(await getRemainingScanCount(apiProcesses[1])).toBe(6);
  });

  describe('with a scan that waits for the model after a question', () => {
    let params;
    let answerResponse;

    beforeEach(async () => {
      params = { id: randomUUID() };
      await Promise.all([scanPhoto(apiProcesses[1], params), model.sendReply(buildClarifyReply())]);
      const body = { questionIndex: 0, answer: 'Cream sauce' };
      answerResponse = apiProcesses[0].callRoute(member, answerScanRoute, { params, body });
      await model.waitForCalls();
      expect(await seedApi.listPhotoFiles()).toHaveLength(1);
      expect(await getRemainingScanCount(apiProcesses[1])).toBe(5);
    });

    it('release its quota and photo if the model answers 503', async () => {
      await model.sendResponses(503);

      expect((await answerResponse).body.failure).toBe('modelBusy');
      expect(await getRemainingScanCount(apiProcesses[1])).toBe(6);
      expect(await seedApi.listPhotoFiles()).toEqual([]);
      expect(await finishLoad()).toEqual({ lostWrites: [], errorCodes: [] });
    });

    it('release its quota and photo after SIGKILL', { timeout: START_TIMEOUT_MS }, async () => {
      apiProcesses[0].child.kill('SIGKILL');
      await expect(answerResponse).rejects.toThrow('fetch failed');
      expect(await finishLoad()).toEqual({ lostWrites: [], errorCodes: [] });

      await advanceScanDeadlines('30 seconds');
      const { body: scan } = await apiProcesses[1].callRoute(member, getScanRoute, { params });
      expect(scan.failure).toBe('expired');
      expect(await getRemainingScanCount(apiProcesses[1])).toBe(6);

      apiProcesses[0] = await startApiProcess(processOptions);
      await expect.poll(seedApi.listPhotoFiles, { timeout: 20_000 }).toEqual([]);
    });

    it('finish it on SIGTERM and exit although clients keep their connections', async () => {
      const { child, port, exit } = apiProcesses[0];
      const unusedSocket = connect(port, '127.0.0.1').resume();
      await once(unusedSocket, 'connect');
      const idleSocket = connect(port, '127.0.0.1');
      idleSocket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
      await once(idleSocket, 'data');

      child.kill('SIGTERM');
      await once(idleSocket, 'close');
      await model.sendReply(buildDoneReply());

      expect((await answerResponse).body.status).toBe('done');
      expect(await finishLoad()).toEqual({ lostWrites: [], errorCodes: [] });
      // Below the shutdown timeout, which would close the connections in any case.
      await expect.poll(() => unusedSocket.closed, { timeout: 15_000 }).toBe(true);
      expect(await exit).toEqual({ exitCode: 0, errorOutput: '' });
    });
  });

  describe('whose database connections are dropped', () => {
    it('answer databaseUnavailable, reconnect and lose no write', async () => {
      const dropConnections = await blockQueries('diary_entries');

      await dropConnections();

      expect(await finishLoad()).toEqual({ lostWrites: [], errorCodes: ['databaseUnavailable'] });
    });

    it('release the quota of a scan whose result was not stored', async () => {
      const scan = scanPhoto(apiProcesses[0]);
      await model.waitForCalls();
      const dropConnections = await blockQueries('quota_units');
      await model.sendReply(buildDoneReply());

      await dropConnections();

      expect((await scan).code).toBe('databaseUnavailable');
      await finishLoad();
      await advanceScanDeadlines('30 seconds');
      expect(await getRemainingScanCount(apiProcesses[1])).toBe(6);
    });
  });
});
