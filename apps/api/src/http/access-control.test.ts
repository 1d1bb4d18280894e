import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { GRANTS } from '@photo-calorie/api-contract';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import {
  createCoach,
  createSharingMember,
  linkCoach,
  revokeLink,
} from '../../test/coach-requests.ts';
import { createTestApi } from '../../test/test-api.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { createPool } from '../database/database.ts';
import { createLogger } from '../logger.ts';

// `client` is the member whose id fills the path parameter `clientId`.
const SHARING_MEMBERS = ['client', 'otherMember'];
const CONSENTING_MEMBERS = [...SHARING_MEMBERS, 'memberWithoutSharingConsent'];
const MEMBERS = [...CONSENTING_MEMBERS, 'memberWithoutHealthConsent'];
const COACHES = [
  'unlinkedCoach',
  'otherMembersCoach',
  'coachWithoutGrants',
  'revokedCoach',
  ...GRANTS.map((grant) => `${grant}Coach`),
];
const USERS = [...MEMBERS, ...COACHES];
const EVERYONE = [...USERS, 'anonymous', 'deletedMember', 'deletedCoach'];

const ALLOWED_CALLERS = {
  'GET /health': EVERYONE,
  'GET /openapi.json': EVERYONE,
  'GET /v1/app-config': EVERYONE,
  'POST /v1/auth/codes': EVERYONE,
  'POST /v1/auth/sessions': EVERYONE,
  'POST /v1/auth/apple/nonces': EVERYONE,
  'POST /v1/auth/apple/sessions': EVERYONE,
  'POST /v1/auth/tokens': EVERYONE,
  'DELETE /v1/auth/sessions/current': USERS,

  'GET /v1/account': USERS,
  'PATCH /v1/account': USERS,
  'DELETE /v1/account': USERS,
  'GET /v1/account/export': USERS,
  'GET /v1/account/export/diary': MEMBERS,
  'DELETE /v1/account/health-data': MEMBERS,
  'POST /v1/consents': MEMBERS,
  'POST /v1/purchases': MEMBERS,
  'PUT /v1/profile': CONSENTING_MEMBERS,

  'GET /v1/scan-quota': MEMBERS,
  'GET /v1/scans': MEMBERS,
  'GET /v1/scans/:id': MEMBERS,
  'PUT /v1/scans/:id': MEMBERS,
  'DELETE /v1/scans/:id': MEMBERS,
  'POST /v1/scans/:id/answers': MEMBERS,
  'POST /v1/scans/:id/upgrade': CONSENTING_MEMBERS,

  'GET /v1/diary/days/:date': CONSENTING_MEMBERS,
  'POST /v1/diary/entries': CONSENTING_MEMBERS,
  'DELETE /v1/diary/entries/:id': CONSENTING_MEMBERS,
  'GET /v1/diary/weights': CONSENTING_MEMBERS,
  'GET /v1/diary/intakes': CONSENTING_MEMBERS,
  'GET /v1/diary/recent-meals': CONSENTING_MEMBERS,
  'GET /v1/diary/favorites': CONSENTING_MEMBERS,
  'POST /v1/diary/favorites': CONSENTING_MEMBERS,
  'DELETE /v1/diary/favorites/:id': CONSENTING_MEMBERS,

  'GET /v1/recipes': CONSENTING_MEMBERS,
  'POST /v1/recipes': CONSENTING_MEMBERS,
  'GET /v1/recipes/:id': CONSENTING_MEMBERS,
  'DELETE /v1/recipes/:id': CONSENTING_MEMBERS,
  'POST /v1/recipe-imports': CONSENTING_MEMBERS,
  'GET /v1/meal-plans/:weekStart': CONSENTING_MEMBERS,
  'PUT /v1/meal-plans/:weekStart': CONSENTING_MEMBERS,
  'POST /v1/planned-meals': CONSENTING_MEMBERS,
  'DELETE /v1/planned-meals/:date/:slot': CONSENTING_MEMBERS,
  'GET /v1/planned-meals/:date/:slot/alternatives': CONSENTING_MEMBERS,
  'GET /v1/shopping-list': CONSENTING_MEMBERS,
  'PATCH /v1/shopping-list': CONSENTING_MEMBERS,
  'GET /v1/products': MEMBERS,

  'POST /v1/chat/answers': CONSENTING_MEMBERS,
  'POST /v1/chat/reports': CONSENTING_MEMBERS,
  'POST /v1/lab-extractions': CONSENTING_MEMBERS,
  'GET /v1/lab-values': CONSENTING_MEMBERS,
  'POST /v1/lab-values': CONSENTING_MEMBERS,
  'DELETE /v1/lab-values/:id': CONSENTING_MEMBERS,

  'GET /v1/coach-links': MEMBERS,
  'PUT /v1/coach-links/:id': SHARING_MEMBERS,
  'DELETE /v1/coach-links/:id': MEMBERS,
  'PUT /v1/coach-links/:id/grants/:grant': SHARING_MEMBERS,
  'GET /v1/clients': COACHES,
  'POST /v1/clients': COACHES,
  'DELETE /v1/clients/:clientId': COACHES,
  'GET /v1/clients/:clientId/days/:date': ['diaryCoach'],
  'GET /v1/clients/:clientId/intakes': ['diaryCoach'],
  'GET /v1/clients/:clientId/weights': ['weightCoach'],
  'GET /v1/clients/:clientId/scans': ['scansCoach'],
  'GET /v1/clients/:clientId/lab-values': ['labsCoach'],
  'GET /v1/clients/:clientId/meal-plans/:weekStart': ['mealPlanCoach'],
  'GET /v1/clients/:clientId/conditions': ['profileConditionsCoach'],
};

/** Lists every route that the app registers, whether or not the contract declares it. */
async function listAppRoutes() {
  const routes = [];
  const observeRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push([method, url]));

  subscribe('fastify.initialization', observeRoutes);
  // Registering routes sends no query, so this pool never connects.
  const api = await createTestApi(new pg.Pool());
  await api.app.ready();
  await api.close();
  unsubscribe('fastify.initialization', observeRoutes);
  return routes;
}

async function createCallers(api) {
  const client = await createSharingMember(api);
  const otherMember = await createSharingMember(api);
  const revokedLink = await linkCoach(api, client, GRANTS);
  await revokeLink(api, revokedLink);

  const callers = {
    anonymous: null,
    client,
    otherMember,
    memberWithoutSharingConsent: await api.createMember(),
    memberWithoutHealthConsent: await api.createUser({
      consents: { health: false, coachSharing: true },
    }),
    deletedMember: await createSharingMember(api),
    unlinkedCoach: await createCoach(api),
    otherMembersCoach: (await linkCoach(api, otherMember, GRANTS)).coach,
    coachWithoutGrants: (await linkCoach(api, client)).coach,
    revokedCoach: revokedLink.coach,
    deletedCoach: (await linkCoach(api, client, GRANTS)).coach,
  };
  for (const grant of GRANTS) {
    callers[`${grant}Coach`] = (await linkCoach(api, client, [grant])).coach;
  }

  const deletedIds = [callers.deletedMember.account.id, callers.deletedCoach.account.id];
  await api.dependencies.database.deleteFrom('users').where('id', 'in', deletedIds).execute();
  return callers;
}

function getExpectedStatus(callerName, allowedCallers = []) {
  if (allowedCallers.includes(callerName)) return 204;
  return USERS.includes(callerName) ? 403 : 401;
}

const routes = await listAppRoutes();
let testDatabase;
let api;
let callers;

beforeAll(async () => {
  testDatabase = await createTestDatabase(inject('templateDatabaseName'));
  api = await createTestApi(createPool(testDatabase.url, createLogger('silent')));
  // Once the callers exist, a request that passes access control ends here with 204, so that no
  // case signs out or deletes a caller of the next one.
  api.app.addHook('preValidation', async (request, reply) => {
    if (callers) await reply.status(204).send();
  });
  callers = await createCallers(api);
});

afterAll(async () => {
  await api.close();
  await api.dependencies.pool.end();
  await testDatabase.drop();
});

it('lists the allowed callers of every route of the app', () => {
  const routeNames = routes.map((route) => route.join(' '));

  expect(routeNames).toContain('GET /health');
  expect(routeNames.filter((name) => !(name in ALLOWED_CALLERS))).toEqual([]);
});

describe.each(routes)('%s %s', (method, path) => {
  const allowedCallers = ALLOWED_CALLERS[`${method} ${path}`];
  const cases = EVERYONE.map((name) => [name, getExpectedStatus(name, allowedCallers)]);

  it.each(cases)('answers %s with %i', async (callerName, expectedStatus) => {
    const url = path.replace(':clientId', callers.client.account.id).replace(/:\w+/g, randomUUID());

    const { status } = await api.callRoute(callers[callerName], { method, path: url });

    expect(status).toBe(expectedStatus);
  });
});
