import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { type } from 'arktype';
import { addMinutes } from 'date-fns/addMinutes';
import { createRemoteJWKSet, decodeJwt, errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { AppleSignInConfig } from '../../config-groups.ts';
import type { Clock } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { ResponseError } from '../response-error.ts';
import type { AppleCredential, AppleIdentity, AppleTokenVerifier } from './apple-token-verifier.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

/** With jose's 5 s for the key set, a sign-in ends before the app's request timeout. */
const REQUEST_TIMEOUT_MS = 6000;
const CLIENT_SECRET_LIFETIME_MINUTES = 5;

/** jose's other errors mean that the key set could not be fetched. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const tokenResponseSchema = type({ refresh_token: 'string', id_token: 'string' });
const errorResponseSchema = type({ error: /^[a-z_]+$/ });
// Apple sends the flag as a boolean or as a string.
const verifiedEmailSchema = type({ email: 'string > 0', email_verified: "true | 'true'" });

function throwApiError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
    throw new ApiError('invalidAppleCredential', 'identityToken is invalid or expired');
  }
  throw new ApiError('appleUnavailable', 'The request to Apple failed', { cause: error });
}

/** Returns the OAuth error code, such as "invalid_client", or else the HTTP status. */
async function readErrorCode(response: Response): Promise<string | number> {
  const body: unknown = await response.json().catch(() => null);
  return errorResponseSchema.allows(body) ? body.error : response.status;
}

export function createHttpAppleTokenVerifier(
  config: AppleSignInConfig,
  serverUrl: string,
  clock: Clock,
): AppleTokenVerifier {
  const clientId = config.APPLE_SIGN_IN_BUNDLE_ID;
  const privateKey = createPrivateKey(readFileSync(config.APPLE_SIGN_IN_KEY_FILE));
  const keySet = createRemoteJWKSet(new URL('/auth/keys', serverUrl));

  function signClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(config.APPLE_SIGN_IN_TEAM_ID)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(clock.getTime())
      .setExpirationTime(addMinutes(clock.getTime(), CLIENT_SECRET_LIFETIME_MINUTES))
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(new URL(path, serverUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;

    const errorCode = await readErrorCode(response);
    throw new ApiError(
      errorCode === 'invalid_grant' ? 'invalidAppleCredential' : 'appleUnavailable',
      `POST ${path} answered with ${errorCode}`,
      { cause: new ResponseError(errorCode) },
    );
  }

  async function verifyIdentityToken({
    identityToken,
    nonce,
  }: AppleCredential): Promise<JWTPayload & { sub: string }> {
    const { payload } = await jwtVerify<{ sub: string }>(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.getTime(),
    });
    if (payload.nonce !== nonce) {
      throw new ApiError('invalidAppleCredential', 'identityToken was issued for another nonce');
    }
    return payload;
  }

  async function verifyCredential(credential: AppleCredential): Promise<AppleIdentity> {
    const claims = await verifyIdentityToken(credential);
    const response = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: credential.authorizationCode,
    });
    const tokens = tokenResponseSchema.assert(await response.json());
    if (decodeJwt(tokens.id_token).sub !== claims.sub) {
      throw new ApiError('invalidAppleCredential', 'authorizationCode belongs to another user');
    }
    return {
      subject: claims.sub,
      verifiedEmail: verifiedEmailSchema.allows(claims) ? claims.email : null,
      refreshToken: tokens.refresh_token,
    };
  }

  async function revokeToken(token: string): Promise<void> {
    await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
  }

  return {
    verifyCredential: (credential) => verifyCredential(credential).catch(throwApiError),
    revokeToken: (refreshToken) => revokeToken(refreshToken).catch(throwApiError),
  };
}
