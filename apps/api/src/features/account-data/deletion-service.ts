import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { getUser, runWithUserLock } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import { queueAppleRevocation } from '../auth/apple-revocations.ts';
import { hashText } from '../auth/signing-keys.ts';
import { deletePhoto } from '../scans/photo-store.ts';
import type { ScanKey } from '../scans/scan-tables.ts';

/** `scans` is health data too, and is deleted together with its photos. */
const HEALTH_TABLES = [
  'profiles',
  'profileWeights',
  'targetInputs',
  'diaryEntries',
  'favoriteMeals',
  'mealPlans',
  'labValues',
] as const;

function deleteScanRows(transaction: Database, userId: string): Promise<ScanKey[]> {
  return transaction
    .deleteFrom('scans')
    .where('userId', '=', userId)
    .returning(['userId', 'id'])
    .execute();
}

async function deletePhotos(dependencies: Dependencies, scans: ScanKey[]): Promise<void> {
  await Promise.all(scans.map((scan) => deletePhoto(dependencies, scan)));
}

export async function deleteHealthData(dependencies: Dependencies, userId: string): Promise<void> {
  const scans = await runWithUserLock(dependencies.database, userId, async (transaction) => {
    const { healthConsent } = await getUser(transaction, userId);
    if (healthConsent) {
      throw new ApiError('invalidRequest', 'The health consent must be withdrawn first');
    }
    for (const table of HEALTH_TABLES) {
      await transaction.deleteFrom(table).where('userId', '=', userId).execute();
    }
    return deleteScanRows(transaction, userId);
  });
  await deletePhotos(dependencies, scans);
}

/** Every table that this function does not name follows `users` through ON DELETE CASCADE. */
export async function deleteAccount(
  dependencies: Dependencies,
  { id, email }: User,
): Promise<void> {
  const { database, clock, signingKeys } = dependencies;
  const rateLimitSubjects = email ? [id, email] : [id];
  const subjectHashes = rateLimitSubjects.map((subject) => hashText(signingKeys, subject));

  const scans = await runWithUserLock(database, id, async (transaction) => {
    const deletedScans = await deleteScanRows(transaction, id);
    await queueAppleRevocation(transaction, id, clock.getTime());
    await transaction.deleteFrom('signInChallenges').where('email', '=', email).execute();
    await transaction
      .deleteFrom('rateLimits')
      .where(sql`split_part(key, ':', 2)`, 'in', subjectHashes)
      .execute();
    await transaction.deleteFrom('users').where('id', '=', id).execute();
    return deletedScans;
  });
  await deletePhotos(dependencies, scans);
}
