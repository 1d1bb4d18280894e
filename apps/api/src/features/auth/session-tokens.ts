import type { Tokens } from '@photo-calorie/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import { errors, jwtVerify, SignJWT } from 'jose';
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
  { signingKeys, clock }: Dependencies,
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

export async function verifyToken(
  { signingKeys, clock }: Dependencies,
  token: string,
  audience: TokenAudience,
): Promise<TokenClaims> {
  try {
    const options = { algorithms: ['HS256'], audience, currentDate: clock.getTime() };
    return (await jwtVerify<TokenClaims>(token, signingKeys.tokenKey, options)).payload;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('unauthenticated', `The ${audience} token is missing, invalid or expired`);
  }
}
