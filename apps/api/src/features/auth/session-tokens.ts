import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Tokens } from '@photo-calorie/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { decodeJwt, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

type TokenAudience = 'access' | 'refresh';

interface TokenClaims {
  sessionId: string;
  generation: number;
}

interface Session {
  id: string;
  userId: string;
  generation: number;
  expiresAt: Date;
}

export async function issueTokens(
  { signingKeys, clock }: Pick<Dependencies, 'signingKeys' | 'clock'>,
  session: Session,
): Promise<Tokens> {
  const signToken = (audience: TokenAudience, expiresAt: Date): Promise<string> =>
    new SignJWT({ sessionId: session.id, generation: session.generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(session.userId)
      .setAudience(audience)
      .setExpirationTime(expiresAt)
      .sign(signingKeys.tokenKey);

  const accessExpiresAt = addMinutes(clock.getTime(), ACCESS_TOKEN_LIFETIME_MINUTES);
  return {
    accessToken: await signToken('access', accessExpiresAt),
    refreshToken: await signToken('refresh', session.expiresAt),
  };
}

/**
 * Checks HS256 whatever the header says. jose's `jwtVerify` runs the HMAC in the thread pool, where
 * every request would wait behind the photos that sharp is decoding.
 */
function hasValidSignature(token: string, tokenKey: Buffer): boolean {
  const signingInput = token.slice(0, token.lastIndexOf('.'));
  const signature = createHmac('sha256', tokenKey).update(signingInput).digest('base64url');
  const expectedToken = Buffer.from(`${signingInput}.${signature}`);
  const receivedToken = Buffer.from(token);
  return (
    receivedToken.length === expectedToken.length && timingSafeEqual(receivedToken, expectedToken)
  );
}

export function verifyToken(
  { signingKeys, clock }: Dependencies,
  token: string,
  audience: TokenAudience,
): TokenClaims {
  if (hasValidSignature(token, signingKeys.tokenKey)) {
    const { aud, exp = 0, sessionId, generation } = decodeJwt<TokenClaims>(token);
    if (aud === audience && exp > getUnixTime(clock.getTime())) return { sessionId, generation };
  }
  throw new ApiError('unauthenticated', `The ${audience} token is missing, invalid or expired`);
}
