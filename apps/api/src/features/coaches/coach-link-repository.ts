import { type CoachLink, GRANTS, type Invite } from '@photo-calorie/api-contract';
import type { Database } from '../../database/database.ts';
import type { LinkedClient } from './coach-tables.ts';

export async function listActiveLinks(database: Database, userId: string): Promise<CoachLink[]> {
  const rows = await database
    .selectFrom('coachLinks')
    .innerJoin('users', 'users.id', 'coachLinks.coachId')
    .select(['coachLinks.id', 'grantStates', 'displayName', 'email'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('inviteExpiresAt', 'desc')
    .execute();
  return rows.map(({ id, grantStates, ...coach }) => ({ id, grantStates, coach }));
}

export async function listOpenInvites(
  database: Database,
  userId: string,
  now: Date,
): Promise<Invite[]> {
  const rows = await database
    .selectFrom('coachLinks')
    .select(['id', 'inviteCode', 'inviteExpiresAt'])
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .where('inviteExpiresAt', '>', now)
    .orderBy('inviteExpiresAt', 'desc')
    .execute();
  return rows.map(({ id, inviteCode, inviteExpiresAt }) => ({
    id,
    code: inviteCode,
    expiresAt: inviteExpiresAt.toISOString(),
  }));
}

/** Lists the members who have an active link that matches `filter`, and both consents. */
export async function listLinkedClients(
  database: Database,
  filter: { coachId: string; userId?: string },
): Promise<LinkedClient[]> {
  const rows = await database
    .selectFrom('coachLinks')
    .innerJoin('users', 'users.id', 'coachLinks.userId')
    .selectAll('users')
    .select('grantStates')
    .where((builder) => builder.and(filter))
    .where('status', '=', 'active')
    .where('healthConsent', '=', true)
    .where('coachSharingConsent', '=', true)
    .execute();
  return rows.map(({ grantStates, ...user }) => ({
    ...user,
    grants: GRANTS.filter((grant) => grantStates[grant]?.isGranted),
  }));
}

/** Revokes the member's links and invites that match `filter`. */
export async function revokeLinks(
  database: Database,
  filter: { userId: string; id?: string; coachId?: string },
): Promise<void> {
  await database
    .updateTable('coachLinks')
    .set({ status: 'revoked', grantStates: {} })
    .where((builder) => builder.and(filter))
    .execute();
}

/** Deletes the member's invites that were revoked or expired before anyone redeemed them. */
export async function deleteUnusableInvites(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('coachLinks')
    .where('userId', '=', userId)
    .where('coachId', 'is', null)
    .where((builder) => builder('status', '=', 'revoked').or('inviteExpiresAt', '<=', now))
    .execute();
}
