import type { SignInResult, Tokens } from '@photo-calorie/api-contract';
import { addDays } from 'date-fns/addDays';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { getAccount } from '../accounts/account-service.ts';
import { getUser } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import { issueTokens, verifyToken } from './session-tokens.ts';

const SESSION_LIFETIME_DAYS = 180;

/** The signed-in user of a request. */
export interface Caller extends User {
  sessionId: string;
}

export async function startSession(dependencies: Dependencies, user: User): Promise<SignInResult> {
  const { database, clock } = dependencies;
  const session = await database
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt: addDays(clock.getTime(), SESSION_LIFETIME_DAYS) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    tokens: issueTokens(dependencies, session),
    account: await getAccount(dependencies, user),
  };
}

export async function endSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/**
 * Rotates the refresh token. The direct parent of the active token gets the active one, because its
 * response may have been lost. Any older token was copied, and ends the session.
 */
export async function refreshTokens(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Tokens> {
  const { database } = dependencies;
  const { sub: userId, sessionId, generation } = verifyToken(dependencies, refreshToken, 'refresh');
  const session = await database
    .updateTable('sessions')
    .set({ generation: generation + 1 })
    .where('id', '=', sessionId)
    .where('generation', 'in', [generation, generation + 1])
    .returningAll()
    .executeTakeFirst();
  if (session) return issueTokens(dependencies, session);

  // Throws accountDeleted, on which the app wipes the phone; after an ended session it keeps data.
  await getUser(database, userId);
  await endSession(database, sessionId);
  throw new ApiError('unauthenticated', 'The session has ended');
}

export async function deleteExpiredSessions({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', clock.getTime()).execute();
}
