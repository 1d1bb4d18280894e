import type { Database } from '../../database/database.ts';
import { assertAccess } from '../../http/access-control.ts';
import { getUser, runWithUserLock } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';

/** Runs a write of health data. The consent can be withdrawn after the route's access check. */
export function runWithHealthConsent<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(database, userId, async (transaction) => {
    const user = await getUser(transaction, userId);
    assertAccess(user, 'consentingMember');
    return operation(transaction, user);
  });
}
