import { timeZoneSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import {
  accountSchema,
  countrySchema,
  displayNameSchema,
  languageSchema,
  roleSchema,
} from './accounts.ts';
import { idSchema, type Route } from './route.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_INTERVAL_SECONDS = 60;

// Excludes the separators and brackets that would let one string name several recipients.
export const emailSchema = type(/^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[\w\u00c0-\u024f-]+\.)+[\w-]{2,}$/)
  .atMostLength(254)
  .describe('one e-mail address');

export const tokensSchema = type({ accessToken: 'string', refreshToken: 'string <= 1000' });

export type Tokens = typeof tokensSchema.infer;

export const requestSignInCodeRoute = {
  method: 'POST',
  path: '/v1/auth/codes',
  summary: 'Send a sign-in code by e-mail',
  access: 'public',
  body: type({ email: emailSchema, language: languageSchema }),
  response: type({ challengeId: idSchema }),
} satisfies Route;

/** Applies only when the sign-in creates the account. */
export const registrationSchema = type({
  role: roleSchema,
  country: countrySchema,
  timeZone: timeZoneSchema,
});

export type Registration = typeof registrationSchema.infer;

export const signInResultSchema = type({ tokens: tokensSchema, account: accountSchema });

export type SignInResult = typeof signInResultSchema.infer;

export const signInWithCodeRoute = {
  method: 'POST',
  path: '/v1/auth/sessions',
  summary: 'Sign in with an e-mailed code; creates the account on first use',
  access: 'public',
  body: type({ challengeId: idSchema, code: /^\d{6}$/, registration: registrationSchema }),
  response: signInResultSchema,
} satisfies Route;

export const createAppleNonceRoute = {
  method: 'POST',
  path: '/v1/auth/apple/nonces',
  summary: 'Issue a single-use nonce for Sign in with Apple',
  access: 'public',
  response: type({ nonce: idSchema }),
} satisfies Route;

export const signInWithAppleRoute = {
  method: 'POST',
  path: '/v1/auth/apple/sessions',
  summary: 'Sign in with an Apple credential; creates the account on first use',
  access: 'public',
  body: type({
    nonce: idSchema,
    identityToken: '0 < string <= 5000',
    authorizationCode: '0 < string <= 1000',
    /** Applies only when the sign-in creates the account. */
    displayName: displayNameSchema,
    registration: registrationSchema,
  }),
  response: signInResultSchema,
} satisfies Route;

export type AppleSignInRequest = typeof signInWithAppleRoute.body.infer;

export const refreshTokensRoute = {
  method: 'POST',
  path: '/v1/auth/tokens',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  body: tokensSchema.pick('refreshToken'),
  response: tokensSchema,
} satisfies Route;

export const signOutRoute = {
  method: 'DELETE',
  path: '/v1/auth/sessions/current',
  summary: 'End the session and invalidate its tokens',
  access: 'user',
} satisfies Route;
