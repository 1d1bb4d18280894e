import DataLoader from 'dataloader';
import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from './session-service.ts';
import { verifyToken } from './session-tokens.ts';

const FIND_CALLERS_SQL = `
  -- name: findCallers
  SELECT users.id, role, email, display_name, country, time_zone, health_consent,
    coach_sharing_consent, users.created_at, sessions.id AS session_id
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.id = ANY($1)
`;

async function findCallers(
  database: Database,
  sessionIds: readonly string[],
): Promise<(Caller | undefined)[]> {
  const { rows } = await database.executeQuery<Caller>(
    CompiledQuery.raw(FIND_CALLERS_SQL, [sessionIds]),
  );
  return sessionIds.map((sessionId) => rows.find((row) => row.sessionId === sessionId));
}

/**
 * Returns the function that resolves an access token. It reads the session for every request, so
 * that signing out invalidates unexpired tokens too. Requests that arrive together share a query.
 */
export function createAuthenticator(
  dependencies: Dependencies,
): (accessToken: string) => Promise<Caller> {
  const callerLoader = new DataLoader(
    (sessionIds: readonly string[]) => findCallers(dependencies.database, sessionIds),
    {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: (runBatch) => setImmediate(runBatch),
    },
  );

  return async (accessToken) => {
    const caller = await callerLoader.load(
      verifyToken(dependencies, accessToken, 'access').sessionId,
    );
    if (!caller) throw new ApiError('unauthenticated', 'The session has ended');
    return caller;
  };
}
