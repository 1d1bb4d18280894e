import { getScanQuotaRoute, MAX_BODY_BYTES, updateAccountRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../test/fixtures.ts';

function failRequest(api, member, message) {
  api.dependencies.clock.getTime = () => {
    throw new TypeError(message, { cause: new RangeError(message) });
  };
  return api.callRoute(member, getScanQuotaRoute);
}

describe('an unexpected error', () => {
  it('is logged with its route and code location under the id in the response', async ({
    api,
    member,
  }) => {
    const { body } = await failRequest(api, member, 'Failure');

    const record = JSON.parse(api.fakes.logLines.find((line) => line.includes('request failed')));
    expect(body).toEqual({ code: 'internalError', message: expect.stringContaining(record.reqId) });
    expect(record).toMatchObject({
      route: '/v1/scan-quota',
      err: { type: 'TypeError', cause: { type: 'RangeError' } },
    });
    expect(record.err.locations[0]).toMatch(/api\/src\/http\/error-handlers\.test\.ts:\d+:\d+$/);
  });

  it.for([
    ['text', 'Allergic to LOG-MARKER'],
    ['a stack frame', 'Note\n    at /apps/LOG-MARKER.ts:1:1'],
  ])('is reported without a message that looks like %s', async ([, message], { api, member }) => {
    const { status, body } = await failRequest(api, member, message);

    expect(status).toBe(500);
    expect(body.message + api.fakes.logLines.join('')).not.toContain('LOG-MARKER');
  });
});

describe('an invalid request', () => {
  it('is refused past the body limit', async ({ api, member }) => {
    const body = { displayName: 'a'.repeat(MAX_BODY_BYTES) };

    const response = await api.callRoute(member, updateAccountRoute, { body });

    expect(response.body.code).toBe('payloadTooLarge');
  });

  it('gets a short message about a long value', async ({ api, member }) => {
    const body = { country: 'a'.repeat(500_000) };

    const response = await api.callRoute(member, updateAccountRoute, { body });

    expect(response.body.message).toMatch(/^country.{1,993}$/);
  });
});
