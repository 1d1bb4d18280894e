import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getAppleTokenVerifier } from './apple-sign-in-service.ts';
import { decryptText } from './signing-keys.ts';

const RETRY_INTERVAL_HOURS = 1;
const RETRY_PERIOD_DAYS = 30;
const BATCH_SIZE = 20;

interface Revocation {
  id: string;
  encryptedRefreshToken: string;
}

/**
 * Call it in the transaction that deletes the user, before the delete. The queued rows name no
 * user, and the deletion does not wait for Apple.
 */
export async function queueAppleRevocation(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const identities = await transaction
    .deleteFrom('appleIdentities')
    .where('userId', '=', userId)
    .returning('encryptedRefreshToken')
    .execute();
  for (const identity of identities) {
    await transaction
      .insertInto('appleRevocations')
      .values({ ...identity, nextAttemptAt: now, expiresAt: addDays(now, RETRY_PERIOD_DAYS) })
      .execute();
  }
}

/** Postpones each returned row: other processes skip it, and a failed attempt is retried. */
function claimDueRevocations(database: Database, now: Date): Promise<Revocation[]> {
  const dueIds = database
    .selectFrom('appleRevocations')
    .select('id')
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('appleRevocations')
    .set({ nextAttemptAt: addHours(now, RETRY_INTERVAL_HOURS) })
    .where('id', 'in', dueIds)
    .returning(['id', 'encryptedRefreshToken'])
    .execute();
}

async function sendRevocation(
  dependencies: Dependencies,
  { id, encryptedRefreshToken }: Revocation,
): Promise<void> {
  const { database, signingKeys, logger } = dependencies;
  try {
    const refreshToken = await decryptText(signingKeys, encryptedRefreshToken);
    await getAppleTokenVerifier(dependencies).revokeToken(refreshToken);
    await database.deleteFrom('appleRevocations').where('id', '=', id).execute();
  } catch (error) {
    logger.warn({ err: error }, 'Apple token revocation failed');
  }
}

export async function sendAppleRevocations(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  await database.deleteFrom('appleRevocations').where('expiresAt', '<=', clock.getTime()).execute();
  const revocations = await claimDueRevocations(database, clock.getTime());
  await Promise.all(revocations.map((revocation) => sendRevocation(dependencies, revocation)));
}
