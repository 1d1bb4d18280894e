import type { AccountChanges, Registration } from '@photo-calorie/api-contract';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { User } from './user-tables.ts';

/** Finds the user by `email`; without one it always creates a user. */
export function findOrCreateUser(
  database: Database,
  newUser: Registration & { email: string | null; displayName?: string; createdAt: Date },
): Promise<User> {
  return (
    database
      .insertInto('users')
      .values(newUser)
      // DO NOTHING would return no row for an existing user.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: newUser.email }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

/** Unlike a request's `caller`, this shows a withdrawal that committed after the access check. */
export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('accountDeleted', 'The account is deleted'));
}

export async function updateUser(
  database: Database,
  user: User,
  changes: AccountChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Runs `operation` in a transaction that excludes every other such transaction of the user. */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    return operation(transaction);
  });
}
