import { CONSENT_KINDS, type ConsentRequest } from '@photo-calorie/api-contract';
import type { Dependencies } from '../../dependencies.ts';
import { getUser, runWithUserLock } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import { revokeLinks } from '../coaches/coach-link-repository.ts';

/** Appends each decision to the consent log and returns the user with the new state. */
export function recordConsents(
  { database, clock }: Dependencies,
  userId: string,
  { decisions, textVersion, language }: ConsentRequest,
): Promise<User> {
  return runWithUserLock(database, userId, async (transaction) => {
    for (const kind of CONSENT_KINDS) {
      const isGranted = decisions[kind];
      if (isGranted === undefined) continue;

      await transaction
        .insertInto('consents')
        .values({ userId, kind, isGranted, textVersion, language, createdAt: clock.getTime() })
        .execute();
      await transaction
        .updateTable('users')
        .set(`${kind}Consent`, isGranted)
        .where('id', '=', userId)
        .execute();
      // Coach access needs both consents, and consenting again does not restore it.
      if (!isGranted) await revokeLinks(transaction, { userId });
    }
    return getUser(transaction, userId);
  });
}
