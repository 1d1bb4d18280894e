import { describe, expect, onTestFinished } from 'vitest';
import { it } from '../../test/fixtures.ts';
import { createApp } from '../app.ts';

/** Sends the requests in order to an app that allows two a minute, and returns their statuses. */
async function sendRequests({ dependencies }, requests) {
  const settings = { ...dependencies.settings, requestsPerMinute: 2 };
  const app = await createApp({ ...dependencies, settings });
  onTestFinished(() => app.close());

  const statuses = [];
  for (const request of requests) statuses.push((await app.inject(request)).statusCode);
  return statuses;
}

describe('the request rate limit', () => {
  it('counts each user separately', async ({ api, member }) => {
    const requests = [member, member, member, await api.createMember()].map(({ tokens }) => ({
      url: '/v1/account',
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    }));

    expect(await sendRequests(api, requests)).toEqual([200, 200, 429, 200]);
  });

  it('counts each IP address separately on a public route', async ({ api }) => {
    const requests = [1, 1, 1, 2].map((host) => ({
      url: '/v1/app-config',
      remoteAddress: `192.0.2.${host}`,
    }));

    expect(await sendRequests(api, requests)).toEqual([200, 200, 429, 200]);
  });

  it('ignores X-Forwarded-For from a client that is no trusted proxy', async ({ api }) => {
    const requests = [1, 2, 3].map((host) => ({
      url: '/v1/app-config',
      headers: { 'x-forwarded-for': `192.0.2.${host}` },
    }));

    expect(await sendRequests(api, requests)).toEqual([200, 200, 429]);
  });
});
