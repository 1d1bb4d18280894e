import {
  getAccountRoute,
  getHealthRoute,
  getOpenApiRoute,
  getScanQuotaRoute,
  listScansRoute,
} from '@photo-calorie/api-contract';
import { describe, expect } from 'vitest';
import { it } from '../test/fixtures.ts';

describe('the app', () => {
  it('reports its health without a token', async ({ api }) => {
    expect((await api.callRoute(null, getHealthRoute)).body).toEqual({
      status: 'ok',
      database: 'ok',
    });
  });

  it('marks only public operations with an empty security list', async ({ api }) => {
    const { paths } = (await api.callRoute(null, getOpenApiRoute)).body;

    expect(paths['/v1/auth/codes'].post.security).toEqual([]);
    expect(paths['/v1/scans/{id}'].put.security).toEqual([{ accessToken: [] }]);
  });

  it('denies a route that declares no access rule', async ({ api }) => {
    api.app.get('/undeclared', () => 'data');

    expect((await api.app.inject('/undeclared')).statusCode).toBe(403);
  });

  it('denies an anonymous caller', async ({ api }) => {
    expect((await api.callRoute(null, getAccountRoute)).body.code).toBe('unauthenticated');
  });

  it('accepts the authorization scheme in lower case', async ({ api, member }) => {
    const headers = { authorization: `bearer ${member.tokens.accessToken}` };

    expect((await api.app.inject({ url: getAccountRoute.path, headers })).statusCode).toBe(200);
  });

  it("denies a coach a member's route", async ({ api }) => {
    const coach = await api.createUser({ role: 'coach' });

    expect((await api.callRoute(coach, getScanQuotaRoute)).body.code).toBe('forbidden');
  });

  it('answers an unknown path with an error code', async ({ api }) => {
    expect((await api.app.inject('/v1/unknown')).json().code).toBe('notFound');
  });

  it('logs the route pattern, not the URL', async ({ api, member }) => {
    await api.callRoute(member, listScansRoute, { query: { cursor: '987654321' } });

    expect(api.fakes.logLines.join('')).toContain('"route":"/v1/scans"');
    expect(api.fakes.logLines.join('')).not.toContain('cursor');
  });
});
