import { getAccountRoute, refreshTokensRoute, signOutRoute } from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { runCleanup } from '../../cleanup.ts';

function requestRefresh(api, { refreshToken }) {
  return api.callRoute(null, refreshTokensRoute, { body: { refreshToken } });
}

async function getAccountStatus(api, tokens) {
  return (await api.callRoute({ tokens }, getAccountRoute)).status;
}

describe('access tokens', () => {
  it('expire after 15 minutes', async ({ api, member }) => {
    api.setClock('2027-07-10T10:15:00Z');

    expect(await getAccountStatus(api, member.tokens)).toBe(401);
  });

  it('resolve to their own accounts when requests arrive together', async ({ api }) => {
    const users = [
      await api.createUser(),
      await api.createUser(),
      await api.createUser(),
    ].reverse();

    const responses = await Promise.all(users.map((user) => api.callRoute(user, getAccountRoute)));

    expect(responses.map(({ body }) => body.id)).toEqual(users.map(({ account }) => account.id));
  });

  it('stop working at sign-out', async ({ api, member }) => {
    await api.callRoute(member, signOutRoute);

    expect(await getAccountStatus(api, member.tokens)).toBe(401);
  });

  it('cannot be replaced by a refresh token', async ({ api, member }) => {
    expect(await getAccountStatus(api, { accessToken: member.tokens.refreshToken })).toBe(401);
  });
});

describe('refresh tokens', () => {
  it('give a working access token', async ({ api, member }) => {
    api.setClock('2027-07-20T10:00:00Z');

    const { body } = await requestRefresh(api, member.tokens);

    expect(await getAccountStatus(api, body)).toBe(200);
  });

  it('rotate on use', async ({ api, member }) => {
    const { body } = await requestRefresh(api, member.tokens);

    expect(body.refreshToken).not.toBe(member.tokens.refreshToken);
  });

  it('give the active token again after a lost response', async ({ api, member }) => {
    const lostResponse = await requestRefresh(api, member.tokens);

    const retryResponse = await requestRefresh(api, member.tokens);

    expect(retryResponse.body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  it('end the session when an older one is reused', async ({ api, member }) => {
    const second = await requestRefresh(api, member.tokens);
    const third = await requestRefresh(api, second.body);

    await requestRefresh(api, member.tokens);

    expect(await getAccountStatus(api, third.body)).toBe(401);
  });

  it('expire 180 days after sign-in', async ({ api, member }) => {
    api.setClock('2028-01-07T10:00:00Z');

    expect((await requestRefresh(api, member.tokens)).status).toBe(401);
  });
});

describe('cleanup', () => {
  it('deletes expired sessions', async ({ api, pool }) => {
    await api.createMember();
    api.setClock('2028-01-07T10:00:00Z');

    await runCleanup(api.dependencies);

    expect((await pool.query('SELECT FROM sessions')).rowCount).toBe(0);
  });
});
