import { createPublicKey } from 'node:crypto';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startJsonServer } from '../../../test/json-server.ts';
import { formatLogLine } from '../../../test/log-line.ts';
import { createPrivateKeyPem, writeKeyFile } from '../../../test/signing-keys.ts';
import { createHttpAppleTokenVerifier } from './http-apple-token-verifier.ts';

const NOW = new Date(1_800_000_000_000);
const CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'app.example',
  sub: 'apple-user',
  exp: 1_800_000_600,
  nonce: 'nonce-1',
  email: 'member@example.com',
  email_verified: true,
};
const appleKeys = await generateKeyPair('RS256');
const APPLE_JWK = { ...(await exportJWK(appleKeys.publicKey)), kid: 'apple-key' };
const clientKeyPem = createPrivateKeyPem();

function signToken(overrides, privateKey = appleKeys.privateKey) {
  return new SignJWT({ ...CLAIMS, ...overrides })
    .setProtectedHeader({ alg: 'RS256', kid: 'apple-key' })
    .sign(privateKey);
}

function buildCredential(identityToken) {
  return { identityToken, authorizationCode: 'code-1', nonce: 'nonce-1' };
}

async function createVerifier(responseOverrides) {
  const { url, requests } = await startJsonServer({
    '/auth/keys': { body: { keys: [APPLE_JWK] } },
    '/auth/token': { body: { refresh_token: 'refresh-1', id_token: await signToken() } },
    '/auth/revoke': {},
    ...responseOverrides,
  });
  const config = {
    APPLE_SIGN_IN_BUNDLE_ID: 'app.example',
    APPLE_SIGN_IN_TEAM_ID: 'team-id',
    APPLE_SIGN_IN_KEY_ID: 'key-id',
    APPLE_SIGN_IN_KEY_FILE: writeKeyFile(clientKeyPem),
  };
  return {
    verifier: createHttpAppleTokenVerifier(config, url, { getTime: () => NOW }),
    requests,
    getLastForm: () => Object.fromEntries(new URLSearchParams(requests.at(-1).body)),
  };
}

describe('the Apple token verifier', () => {
  it('returns the identity of a valid credential', async () => {
    const { verifier } = await createVerifier();

    const identity = await verifier.verifyCredential(buildCredential(await signToken()));

    expect(identity).toEqual({
      subject: 'apple-user',
      verifiedEmail: 'member@example.com',
      refreshToken: 'refresh-1',
    });
  });

  it.each([
    ['true', 'member@example.com'],
    ['false', null],
    [false, null],
    [undefined, null],
  ])('with email_verified %j, returns the address %j', async (flag, expected) => {
    const { verifier } = await createVerifier();

    const identity = await verifier.verifyCredential(
      buildCredential(await signToken({ email_verified: flag })),
    );

    expect(identity.verifiedEmail).toBe(expected);
  });

  it.each([
    ['that is expired', () => signToken({ exp: 1_800_000_000 })],
    ['for another audience', () => signToken({ aud: 'host.exp.Exponent' })],
    ['of another issuer', () => signToken({ iss: 'https://example.com' })],
    ['with another nonce', () => signToken({ nonce: 'nonce-2' })],
    ['without a nonce', () => signToken({ nonce: undefined })],
    ['of another user than the authorization code', () => signToken({ sub: 'other-user' })],
    [
      'signed with another key',
      async () => signToken({}, (await generateKeyPair('RS256')).privateKey),
    ],
    ['without a signature', () => new UnsecuredJWT(CLAIMS).encode()],
    ['that is no JWT', () => 'text'],
  ])('rejects a token %s', async (_, createToken) => {
    const { verifier } = await createVerifier();

    await expect(
      verifier.verifyCredential(buildCredential(await createToken())),
    ).rejects.toMatchObject({ code: 'invalidAppleCredential' });
  });

  it.each([
    ['invalidAppleCredential', '/auth/token', { status: 400, body: { error: 'invalid_grant' } }],
    ['appleUnavailable', '/auth/token', { status: 400, body: { error: 'invalid_client' } }],
    ['appleUnavailable', '/auth/keys', { status: 503 }],
  ])('answers %s if %s returns %j', async (code, path, response) => {
    const { verifier } = await createVerifier({ [path]: response });

    await expect(
      verifier.verifyCredential(buildCredential(await signToken())),
    ).rejects.toMatchObject({ code });
  });

  it.each([
    ['"code":"invalid_client"', { status: 400, body: { error: 'invalid_client' } }],
    ['"code":503', { status: 503 }],
  ])('leaves %s in the log if the code exchange returns %j', async (expectedText, response) => {
    const { verifier } = await createVerifier({ '/auth/token': response });

    const logLine = await verifier
      .verifyCredential(buildCredential(await signToken()))
      .catch(formatLogLine);

    expect(logLine).toContain(expectedText);
  });

  it('fetches the key set once for two sign-ins', async () => {
    const { verifier, requests } = await createVerifier();
    const credential = buildCredential(await signToken());

    await verifier.verifyCredential(credential);
    await verifier.verifyCredential(credential);

    expect(requests.filter(({ path }) => path === '/auth/keys')).toHaveLength(1);
  });

  it('accepts a new key 30 s after the last fetch of the key set', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    const keys = [];
    const { verifier } = await createVerifier({ '/auth/keys': { body: { keys } } });
    const credential = buildCredential(await signToken());
    await expect(verifier.verifyCredential(credential)).rejects.toThrow();

    keys.push(APPLE_JWK);
    vi.advanceTimersByTime(30_000);

    expect((await verifier.verifyCredential(credential)).subject).toBe('apple-user');
  });

  it('posts the refresh token to revoke it', async () => {
    const { verifier, getLastForm } = await createVerifier();

    await verifier.revokeToken('refresh-1');

    expect(getLastForm()).toMatchObject({
      client_id: 'app.example',
      token: 'refresh-1',
      token_type_hint: 'refresh_token',
    });
  });

  it("signs the client secret with the team's key", async () => {
    const { verifier, getLastForm } = await createVerifier();

    await verifier.revokeToken('refresh-1');

    expect(
      await jwtVerify(getLastForm().client_secret, createPublicKey(clientKeyPem), {
        currentDate: NOW,
      }),
    ).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key-id' },
      payload: { iss: 'team-id', sub: 'app.example', aud: 'https://appleid.apple.com' },
    });
  });
});
