import {
  createAppleNonceRoute,
  deleteAccountRoute,
  signInWithAppleRoute,
} from '@photo-calorie/api-contract';
import { describe, expect, vi } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { runCleanup } from '../../cleanup.ts';

async function createNonce(api) {
  return (await api.callRoute(null, createAppleNonceRoute)).body.nonce;
}

async function signIn(
  api,
  { subject = 'apple-user', verifiedEmail = null, role = 'member', nonce } = {},
) {
  const body = {
    nonce: nonce ?? (await createNonce(api)),
    identityToken: JSON.stringify({ subject, verifiedEmail }),
    authorizationCode: 'code',
    displayName: 'Apple Name',
    registration: { role, country: 'DE', timeZone: 'Europe/Berlin' },
  };
  return (await api.callRoute(null, signInWithAppleRoute, { body })).body;
}

describe('Sign in with Apple', () => {
  it('creates the account with the chosen role', async ({ api }) => {
    const { account } = await signIn(api, { role: 'coach', verifiedEmail: 'Coach@Example.com' });

    expect(account).toMatchObject({
      role: 'coach',
      email: 'coach@example.com',
      displayName: 'Apple Name',
    });
  });

  it('identifies the user by subject after the address has changed', async ({ api, member }) => {
    const first = await signIn(api, { verifiedEmail: 'old@example.com' });

    const second = await signIn(api, { verifiedEmail: member.account.email });

    expect(second.account.id).toBe(first.account.id);
  });

  it('links the account of a verified address without changing it', async ({ api, member }) => {
    const { account } = await signIn(api, { role: 'coach', verifiedEmail: member.account.email });

    expect(account).toEqual(member.account);
  });

  it('keeps two users without an address apart', async ({ api }) => {
    const first = await signIn(api, { subject: 'first' });

    const second = await signIn(api, { subject: 'second' });

    expect(second.account.id).not.toBe(first.account.id);
  });

  it('creates one account for parallel first sign-ins', async ({ api }) => {
    const [first, second] = await Promise.all([signIn(api), signIn(api)]);

    expect(second.account.id).toBe(first.account.id);
  });

  it('rejects a used nonce', async ({ api }) => {
    const nonce = await createNonce(api);
    await signIn(api, { nonce });

    expect(await signIn(api, { nonce })).toMatchObject({ code: 'invalidAppleCredential' });
  });

  it('rejects a nonce after 10 minutes', async ({ api }) => {
    const nonce = await createNonce(api);
    api.setClock('2027-07-10T10:10:00Z');

    expect(await signIn(api, { nonce })).toMatchObject({ code: 'invalidAppleCredential' });
  });

  it('issues no nonce without its settings', async ({ api }) => {
    api.dependencies.appleTokenVerifier = null;

    const { body } = await api.callRoute(null, createAppleNonceRoute);

    expect(body.code).toBe('appleSignInNotConfigured');
  });

  it('stores the refresh token encrypted', async ({ api, pool }) => {
    await signIn(api);

    const { rows } = await pool.query('SELECT encrypted_refresh_token FROM apple_identities');

    expect(rows).toEqual([
      { encrypted_refresh_token: expect.not.stringContaining('refresh-token') },
    ]);
  });
});

describe("a deleted account's refresh token", () => {
  it('is revoked once by parallel cleanup jobs', async ({ api }) => {
    await api.callRoute(await signIn(api), deleteAccountRoute);

    await Promise.all([runCleanup(api.dependencies), runCleanup(api.dependencies)]);

    expect(api.fakes.revokedAppleTokens).toEqual(['refresh-token-of-apple-user']);
  });

  it('is revoked an hour after a failed attempt', async ({ api }) => {
    await api.callRoute(await signIn(api), deleteAccountRoute);
    vi.spyOn(api.dependencies.appleTokenVerifier, 'revokeToken').mockRejectedValueOnce(
      new Error('outage'),
    );
    await runCleanup(api.dependencies);

    api.setClock('2027-07-10T11:00:00Z');
    await runCleanup(api.dependencies);

    expect(api.fakes.revokedAppleTokens).toEqual(['refresh-token-of-apple-user']);
  });
});
