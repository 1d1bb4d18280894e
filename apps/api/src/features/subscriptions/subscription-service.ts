import { idSchema, type Purchase, type Store } from '@photo-calorie/api-contract';
import type {
  PurchaseVerifier,
  StoreSubscription,
} from '../../adapters/purchase-verifier/purchase-verifier.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import {
  claimDueSubscriptions,
  findOwnerId,
  markSubscriptionReplaced,
  upsertSubscription,
} from './subscription-repository.ts';
import { getSubscriptionState } from './subscription-state.ts';
import type { SubscriptionKey, SubscriptionRow } from './subscription-tables.ts';

const VERIFICATION_LIMIT = { name: 'purchaseVerifications', maxCount: 60, windowSeconds: 3600 };

interface Verification {
  store: Store;
  subscription: StoreSubscription;
  verifiedAt: Date;
  claimantId: string;
}

export function getPurchaseVerifier(
  { purchaseVerifiers }: Dependencies,
  store: Store,
): PurchaseVerifier {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw new ApiError('storeNotConfigured', `The API has no settings for store ${store}`);
  }
  return verifier;
}

async function findBuyerId(
  database: Database,
  { accountId }: StoreSubscription,
): Promise<string | undefined> {
  if (!idSchema.allows(accountId)) return undefined;
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', accountId)
    .executeTakeFirst();
  return user?.id;
}

async function saveVerification(
  database: Database,
  { store, subscription, verifiedAt, claimantId }: Verification,
): Promise<void> {
  const { reference, replacedReference, status } = subscription;
  const state = getSubscriptionState(subscription, verifiedAt);
  await database.transaction().execute(async (transaction) => {
    const ownership = { buyerId: await findBuyerId(transaction, subscription), claimantId };
    await upsertSubscription(transaction, { store, storeReference: reference }, state, ownership);
    // A plan change whose payment is still pending leaves the previous plan in force.
    if (replacedReference && status === 'active') {
      await markSubscriptionReplaced(transaction, { store, storeReference: replacedReference });
    }
  });
}

/** Stores the store's current state of the purchase. Repeating the request is harmless. */
export async function verifyPurchase(
  dependencies: Dependencies,
  userId: string,
  { store, purchaseToken }: Purchase,
): Promise<void> {
  const { database, clock } = dependencies;
  const verifier = getPurchaseVerifier(dependencies, store);
  await consumeRateLimit(dependencies, VERIFICATION_LIMIT, userId);

  const verifiedAt = clock.getTime();
  const subscription = await verifier.verifyPurchase(purchaseToken);
  await saveVerification(database, { store, subscription, verifiedAt, claimantId: userId });

  const ownerId = await findOwnerId(database, { store, storeReference: subscription.reference });
  // An ended subscription grants nothing, and the app must be able to finish its transaction.
  if (ownerId !== userId && subscription.status !== 'ended') {
    throw new ApiError('purchaseOfAnotherAccount', 'The subscription is bound to another account');
  }
}

/** A subscription that the store no longer knows has ended. */
async function fetchSubscription(
  dependencies: Dependencies,
  { store, storeReference }: SubscriptionKey,
): Promise<StoreSubscription> {
  try {
    return await getPurchaseVerifier(dependencies, store).getSubscription(storeReference);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalidPurchase')) throw error;
    return { reference: storeReference, status: 'ended' };
  }
}

async function reverifySubscription(
  dependencies: Dependencies,
  row: SubscriptionRow,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const { store, userId } = row;
  try {
    const verifiedAt = clock.getTime();
    const subscription = await fetchSubscription(dependencies, row);
    await saveVerification(database, { store, subscription, verifiedAt, claimantId: userId });
  } catch (error) {
    logger.warn({ err: error, store }, 'subscription verification failed');
  }
}

export async function reverifyDueSubscriptions(dependencies: Dependencies): Promise<void> {
  const rows = await claimDueSubscriptions(dependencies.database, dependencies.clock.getTime());
  await Promise.all(rows.map((row) => reverifySubscription(dependencies, row)));
}
