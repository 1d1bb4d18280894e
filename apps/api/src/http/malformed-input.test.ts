import {
  ERROR_STATUSES,
  formatRouteUrl,
  GRANTS,
  saveRecipeRoute,
} from '@photo-calorie/api-contract';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { buildClarifyReply, buildDoneReply } from '../../test/builders.ts';
import { createSharingMember, linkCoach } from '../../test/coach-requests.ts';
import { buildImportedRecipe } from '../../test/recipe-builders.ts';
import { listFields, listOperations } from '../../test/request-schemas.ts';
import {
  createValidValue,
  listMalformedJsonTexts,
  listMalformedStrings,
} from '../../test/schema-values.ts';
import { createTestApi } from '../../test/test-api.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { createPool } from '../database/database.ts';
import { createLogger } from '../logger.ts';

const MARKER = 'REPLACED-FIELD';
const MALFORMED_ENCODINGS = ['%', '%zz', '%C3%28', '%ED%A0%80', '%2F..%2F'];
const WRONG_CONTENT_TYPES = [
  undefined,
  ';',
  'text/plain',
  'application/xml',
  'application/x-www-form-urlencoded',
  'application/json; charset=utf-16',
  'multipart/form-data',
];
const LIMITED_TABLES = ['rate_limits', 'scans', 'quota_units', 'diary_entries', 'favorite_meals'];

let testDatabase;
let api;

beforeAll(async () => {
  testDatabase = await createTestDatabase(inject('templateDatabaseName'));
  api = await createTestApi(createPool(testDatabase.url, createLogger('silent')));
});

afterAll(async () => {
  await api.close();
  await api.dependencies.pool.end();
  await testDatabase.drop();
});

/** Creates the caller and the records that a valid request needs to reach the route's handler. */
async function createClient(route) {
  const member = await createSharingMember(api);
  const link = await linkCoach(api, member, GRANTS);
  const recipe = buildImportedRecipe();
  await api.callRoute(member, saveRecipeRoute, { body: recipe });
  const caller = route.path.startsWith('/v1/clients') ? link.coach : member;
  const valuesByName = {
    birthDate: '1990-01-01',
    clientId: member.account.id,
    photoBase64: await api.createPhoto(),
    recipeId: recipe.id,
    refreshToken: member.tokens.refreshToken,
    timeZone: 'Europe/Berlin',
  };

  // The coach link and the scan share this id, for the routes below either of them.
  const parentId = link.id;

  /** An exhausted limit or an answered question would end later requests early. */
  async function resetRecords() {
    await api.dependencies.pool.query(
      LIMITED_TABLES.map((name) => `DELETE FROM ${name}`).join(';'),
    );
    // The fake's own answer is streamed at reading speed.
    api.fakes.model.replies.length = 0;
    if (route.path === '/v1/chat/answers') api.queueModelReplies('An answer.');
    if (route.path.startsWith('/v1/scans/:id/')) {
      const reply = route.path.endsWith('/answers') ? buildClarifyReply() : buildDoneReply();
      await api.scanPhoto(member, { id: parentId, mode: 'quick', reply });
    }
  }

  await resetRecords();
  return {
    createInput(branches = []) {
      const input = createValidValue(route.schema, { branches, valuesByName });
      if (route.path.includes('/:id/')) input.params.id = parentId;
      return input;
    },

    async sendRequest({ url, payload, headers }) {
      const authorization = `Bearer ${caller.tokens.accessToken}`;
      const response = await api.app.inject({
        method: route.method,
        url,
        payload,
        headers: { authorization, ...headers },
      });
      if (response.statusCode !== 400) await resetRecords();
      return response;
    },
  };
}

function formatRequest(route, input) {
  const payload = JSON.stringify(input.body);
  const headers = payload ? { 'content-type': 'application/json' } : {};
  return { url: formatRouteUrl(route, input), payload, headers };
}

function getField(input, keys) {
  return keys.reduce((parent, key) => parent[key], input);
}

/** Lists requests that are valid except for one field. Each has its own record ids. */
function listFieldRequests(route, client, { schema, keys, branches }) {
  function formatRequestWith(value) {
    const input = client.createInput(branches);
    getField(input, keys.slice(0, -1))[keys.at(-1)] = value;
    return formatRequest(route, input);
  }

  function replaceField(part, text) {
    const request = formatRequestWith(MARKER);
    const marker = part === 'url' ? MARKER : `"${MARKER}"`;
    const description = `${keys.join('.')} = ${text.slice(0, 40)} (${text.length} characters)`;
    return { ...request, [part]: request[part].replace(marker, () => text), description };
  }

  const omission = { ...formatRequestWith(undefined), description: `no ${keys.join('.')}` };
  if (keys[0] === 'body') {
    const texts = listMalformedJsonTexts(schema, getField(client.createInput(branches), keys));
    return [omission, ...texts.map((text) => replaceField('payload', text))];
  }
  const texts = [
    ...listMalformedStrings(schema).map((text) => encodeURIComponent(text.toWellFormed())),
    ...MALFORMED_ENCODINGS,
    `1&${keys.at(-1)}=2`,
  ];
  return [omission, ...texts.map((text) => replaceField('url', text))];
}

function listUnparsableRequests(route, client) {
  const { url, payload = '{}' } = formatRequest(route, client.createInput());
  const headers = { 'content-type': 'application/json' };
  return [
    { url, headers, payload: '', description: 'an empty body' },
    { url, headers, payload: payload.slice(0, -1), description: 'truncated JSON' },
    { url, headers, payload: Buffer.from([0xff, 0xfe, 0]), description: 'invalid UTF-8' },
    ...WRONG_CONTENT_TYPES.map((contentType) => ({
      url,
      payload,
      headers: contentType && { 'content-type': contentType },
      description: `content-type ${contentType}`,
    })),
  ];
}

function listInputFields(route) {
  return listFields(route.schema).filter(({ keys }) => keys.length > 1 || keys[0] === 'body');
}

function isHandled(response) {
  const { statusCode } = response;
  if (statusCode < 300) return true;
  return statusCode < 500 && ERROR_STATUSES[response.json().code] === statusCode;
}

function hasLengthLimit(schema) {
  if (schema.type === 'array') return 'maxItems' in schema;
  if (schema.type === 'object') return 'properties' in schema && !schema.additionalProperties;
  if (['boolean', 'integer', 'null', 'number'].includes(schema.type)) return true;
  if (['const', 'enum', 'maxLength'].some((keyword) => keyword in schema)) return true;

  const operators = (schema.pattern ?? '').replace(/\\.|\[.*?\]/g, '');
  return /^\^.*\$$/.test(operators) && !/[*+]|,\}/.test(operators);
}

const routes = await listOperations();
const routesWithInput = routes.filter((route) => listInputFields(route).length > 0);

describe.each(routes)('$method $path', (route) => {
  it('answers malformed input without a server error', { timeout: 120_000 }, async () => {
    const client = await createClient(route);
    const requests = [
      ...listInputFields(route).flatMap((field) => listFieldRequests(route, client, field)),
      ...listUnparsableRequests(route, client),
    ];

    const failures = [];
    for (const request of requests) {
      const response = await client.sendRequest(request);
      if (!isHandled(response)) failures.push(`${request.description}: ${response.statusCode}`);
    }

    expect(failures).toEqual([]);
  });
});

describe.each(routesWithInput)('the schema of $method $path', (route) => {
  it('accepts the valid requests from which the malformed ones are derived', async () => {
    const unionFields = listFields(route.schema).filter(({ schema, branches }) =>
      branches.includes(schema),
    );
    const client = await createClient(route);

    for (const { branches } of [{ branches: [] }, ...unionFields]) {
      const response = await client.sendRequest(formatRequest(route, client.createInput(branches)));

      expect([200, 204, 404, 422], response.body).toContain(response.statusCode);
    }
  });

  it('limits the length of every string and list', () => {
    const unlimitedFields = listInputFields(route).filter(({ schema }) => !hasLengthLimit(schema));

    expect(unlimitedFields.map(({ keys }) => keys.join('.'))).toEqual([]);
  });
});
