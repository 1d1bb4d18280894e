import {
  type CoachLinks,
  type Grant,
  type GrantState,
  MAX_COACH_LINK_COUNT,
} from '@photo-calorie/api-contract';
import { addHours } from 'date-fns/addHours';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { assertAccess } from '../../http/access-control.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { getUser, runWithUserLock } from '../accounts/user-repository.ts';
import type { User } from '../accounts/user-tables.ts';
import {
  deleteUnusableInvites,
  listActiveLinks,
  listLinkedClients,
  listOpenInvites,
} from './coach-link-repository.ts';
import type { LinkedClient, LinkKey } from './coach-tables.ts';
import { createInviteCode, findInviteCode } from './invite-code.ts';

const INVITE_VALIDITY_HOURS = 7 * 24;
const COACH_LIMIT: RateLimit = {
  name: 'inviteAttemptsPerCoach',
  maxCount: 40,
  windowSeconds: 3600,
};
const IP_LIMIT: RateLimit = { name: 'inviteAttemptsPerIp', maxCount: 120, windowSeconds: 3600 };

function assertDisplayName({ displayName }: User): void {
  if (displayName.trim() === '') {
    throw new ApiError('invalidRequest', "The account's displayName must not be empty");
  }
}

export async function getCoachLinks(
  database: Database,
  userId: string,
  now: Date,
): Promise<CoachLinks> {
  return {
    invites: await listOpenInvites(database, userId, now),
    links: await listActiveLinks(database, userId),
  };
}

export function createInvite({ database, clock }: Dependencies, key: LinkKey): Promise<void> {
  const now = clock.getTime();
  return runWithUserLock(database, key.userId, async (transaction) => {
    // A withdrawal that committed after the access check would not have revoked this invite.
    const member = await getUser(transaction, key.userId);
    assertAccess(member, 'sharingMember');
    assertDisplayName(member);

    const { links, invites } = await getCoachLinks(transaction, member.id, now);
    const otherLinks = [...links, ...invites].filter(({ id }) => id !== key.id.toLowerCase());
    if (otherLinks.length >= MAX_COACH_LINK_COUNT) {
      throw new ApiError(
        'limitReached',
        `A member has at most ${MAX_COACH_LINK_COUNT} links and invites`,
      );
    }

    await transaction
      .insertInto('coachLinks')
      .values({
        ...key,
        status: 'pending',
        inviteCode: createInviteCode(),
        inviteExpiresAt: addHours(now, INVITE_VALIDITY_HOURS),
      })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doNothing())
      .execute();
    await deleteUnusableInvites(transaction, member.id, now);
  });
}

/** Returns undefined if the invite is no longer open. An existing link keeps its grants. */
function consumeInvite(
  { database, clock }: Dependencies,
  { userId, id }: LinkKey,
  coachId: string,
): Promise<LinkedClient | undefined> {
  return runWithUserLock(database, userId, async (transaction) => {
    const [existingClient] = await listLinkedClients(transaction, { coachId, userId });
    const { numUpdatedRows } = await transaction
      .updateTable('coachLinks')
      .set({ coachId, status: existingClient ? 'revoked' : 'active' })
      .where((builder) => builder.and({ userId, id, status: 'pending' }))
      .where('inviteExpiresAt', '>', clock.getTime())
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return undefined;

    const [client] = await listLinkedClients(transaction, { coachId, userId });
    return client;
  });
}

async function redeemCode(
  dependencies: Dependencies,
  code: string,
  coachId: string,
): Promise<LinkedClient | undefined> {
  const { database } = dependencies;
  const link = await database
    .selectFrom('coachLinks')
    .select(['userId', 'id', 'coachId'])
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  if (!link) return undefined;
  if (link.coachId !== coachId) return consumeInvite(dependencies, link, coachId);

  // The coach repeats a request whose response was lost.
  const [client] = await listLinkedClients(database, { coachId, userId: link.userId });
  return client;
}

export async function redeemInvite(
  dependencies: Dependencies,
  coach: User,
  { text, ip }: { text: string; ip: string },
): Promise<LinkedClient> {
  assertDisplayName(coach);
  await consumeRateLimit(dependencies, COACH_LIMIT, coach.id);
  await consumeRateLimit(dependencies, IP_LIMIT, ip);

  const code = findInviteCode(text);
  const client = code && (await redeemCode(dependencies, code, coach.id));
  if (!client) throw new ApiError('invalidInvite', 'text contains no code of an open invite');
  return client;
}

/** Returns the stored state, which is `state` unless one with its version or a higher one exists. */
export function setGrant(
  database: Database,
  key: LinkKey,
  grant: Grant,
  state: GrantState,
): Promise<GrantState> {
  return database.transaction().execute(async (transaction) => {
    const link = await transaction
      .selectFrom('coachLinks')
      .select('grantStates')
      .where((builder) => builder.and({ ...key, status: 'active' }))
      .forUpdate()
      .executeTakeFirst();
    if (!link) throw new ApiError('notFound', `No active link has the id ${key.id}`);

    const storedState = link.grantStates[grant];
    if (storedState && storedState.version >= state.version) return storedState;

    await transaction
      .updateTable('coachLinks')
      .set({ grantStates: { ...link.grantStates, [grant]: state } })
      .where((builder) => builder.and(key))
      .execute();
    return state;
  });
}
