import type { Tokens } from '@photo-calorie/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
// Synchronous, unlike jose, whose HMAC would wait in the thread pool behind the photos of scans.
import jwt from 'jsonwebtoken';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

type TokenAudience = 'access' | 'refresh';
type TokenDependencies = Pick<Dependencies, 'signingKeys' | 'clock'>;

interface TokenClaims {
  /** The user's id. */
  sub: string;
  sessionId: string;
  generation: number;
}

interface Session {
  id: string;
  userId: string;
  generation: number;
  expiresAt: Date;
}

export function issueTokens({ signingKeys, clock }: TokenDependencies, session: Session): Tokens {
  const claims: TokenClaims = {
    sub: session.userId,
    sessionId: session.id,
    generation: session.generation,
  };
  const signToken = (audience: TokenAudience, expiresAt: Date): string =>
    jwt.sign({ ...claims, exp: getUnixTime(expiresAt) }, signingKeys.tokenKey, {
      algorithm: 'HS256',
      audience,
      noTimestamp: true,
    });

  return {
    accessToken: signToken('access', addMinutes(clock.getTime(), ACCESS_TOKEN_LIFETIME_MINUTES)),
    refreshToken: signToken('refresh', session.expiresAt),
  };
}

export function verifyToken(
  { signingKeys, clock }: TokenDependencies,
  token: string,
  audience: TokenAudience,
): TokenClaims {
  const clockTimestamp = getUnixTime(clock.getTime());
  try {
    return jwt.verify(token, signingKeys.tokenKey, {
      algorithms: ['HS256'],
      audience,
      clockTimestamp,
    }) as TokenClaims;
  } catch {
    throw new ApiError('unauthenticated', `The ${audience} token is missing, invalid or expired`);
  }
}
