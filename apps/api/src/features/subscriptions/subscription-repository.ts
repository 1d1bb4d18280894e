import type { Entitlement } from '@photo-calorie/api-contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Database } from '../../database/database.ts';
import { RETRY_INTERVAL_MINUTES } from './subscription-state.ts';
import type { SubscriptionKey, SubscriptionRow, SubscriptionState } from './subscription-tables.ts';

const VERIFICATION_BATCH_SIZE = 50;

interface Ownership {
  /** The existing account that the store names. It always owns the subscription. */
  buyerId: string | undefined;
  /** Owns the subscription only if there is neither a buyer nor an earlier owner. */
  claimantId: string;
}

export async function getEntitlement(
  database: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const subscription = await database
    .selectFrom('subscriptions')
    .select(['store', 'accessUntil', 'renewsAt'])
    .where('userId', '=', userId)
    .where('isReplaced', '=', false)
    .where('accessUntil', '>', now)
    .orderBy('accessUntil', 'desc')
    .executeTakeFirst();
  if (!subscription?.accessUntil) return { accessLevel: 'free' };
  return {
    accessLevel: 'premium',
    store: subscription.store,
    expiresAt: subscription.accessUntil.toISOString(),
    renewsAt: subscription.renewsAt?.toISOString() ?? null,
  };
}

/** One statement, so parallel claims yield one owner. An older answer never replaces a newer one. */
export async function upsertSubscription(
  database: Database,
  key: SubscriptionKey,
  state: SubscriptionState,
  { buyerId, claimantId }: Ownership,
): Promise<void> {
  await database
    .insertInto('subscriptions')
    .values({ ...key, ...state, userId: buyerId ?? claimantId })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'storeReference'])
        .doUpdateSet({ ...state, userId: buyerId })
        .where('subscriptions.verifiedAt', '<=', state.verifiedAt),
    )
    .execute();
}

export async function findOwnerId(
  database: Database,
  key: SubscriptionKey,
): Promise<string | undefined> {
  const subscription = await database
    .selectFrom('subscriptions')
    .select('userId')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return subscription?.userId;
}

export async function markSubscriptionReplaced(
  database: Database,
  key: SubscriptionKey,
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set({ isReplaced: true, nextVerificationAt: null })
    .where((builder) => builder.and(key))
    .execute();
}

/** Postpones each returned row: other processes skip it, and a failed verification is retried. */
export function claimDueSubscriptions(database: Database, now: Date): Promise<SubscriptionRow[]> {
  return database
    .with('due', (builder) =>
      builder
        .selectFrom('subscriptions')
        .select(['store', 'storeReference'])
        .where('nextVerificationAt', '<=', now)
        .orderBy('nextVerificationAt')
        .limit(VERIFICATION_BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('subscriptions')
    .from('due')
    .set({ nextVerificationAt: addMinutes(now, RETRY_INTERVAL_MINUTES) })
    .whereRef('subscriptions.store', '=', 'due.store')
    .whereRef('subscriptions.storeReference', '=', 'due.storeReference')
    .returningAll('subscriptions')
    .execute();
}
