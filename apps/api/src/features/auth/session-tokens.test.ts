import { SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { verifyToken } from './session-tokens.ts';
import { createSigningKeys } from './signing-keys.ts';

const signingKeys = createSigningKeys('test secret');
const dependencies = { signingKeys, clock: { getTime: () => new Date(1_000_000) } };
const CLAIMS = { sessionId: 'own-session', generation: 0, aud: 'access', exp: 1001 };

function signToken({ claims = {}, alg = 'HS256', key = signingKeys.tokenKey } = {}) {
  return new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg }).sign(key);
}

const validToken = await signToken();
const [header, payload, signature] = validToken.split('.');
const [, otherPayload] = (await signToken({ claims: { sessionId: 'other-session' } })).split('.');

const INVALID_TOKENS = {
  'no content': '',
  'no signature': `${header}.${payload}.`,
  'a changed payload': `${header}.${otherPayload}.${signature}`,
  'a truncated signature': validToken.slice(0, -1),
  'a multi-byte character in its signature': `${validToken.slice(0, -1)}ä`,
  'a fourth segment': `${validToken}.${signature}`,
  'the algorithm none': new UnsecuredJWT(CLAIMS).encode(),
  'another algorithm': await signToken({ alg: 'HS384' }),
  'another key': await signToken({ key: signingKeys.hashKey }),
};

describe('verifyToken', () => {
  it('returns the claims of a token that jose signed', () => {
    expect(verifyToken(dependencies, validToken, 'access')).toMatchObject({
      sessionId: 'own-session',
      generation: 0,
    });
  });

  it.each(Object.entries(INVALID_TOKENS))('rejects a token with %s', (_, token) => {
    expect(() => verifyToken(dependencies, token, 'access')).toThrow(
      'The access token is missing, invalid or expired',
    );
  });
});
