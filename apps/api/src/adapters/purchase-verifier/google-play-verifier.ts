import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { ApiError } from '../../http/api-error.ts';
import {
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type StoreStatus,
  type StoreSubscription,
} from './purchase-verifier.ts';

/** HTTP statuses for an id that is malformed, unknown, or too old to query. */
const UNKNOWN_ID_STATUSES = [400, 404, 410];

const REQUEST_OPTIONS = {
  timeout: STORE_TIMEOUT_MS,
  // The app and the cleanup job retry on their own schedules.
  retry: false,
  // A thrown error's status could also be the authorization server's, so these must not throw.
  validateStatus: (status: number) => status === 200 || UNKNOWN_ID_STATUSES.includes(status),
};

// CANCELED means that the subscription will not renew; the paid period still runs.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const ENDED_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

interface GooglePlayOptions {
  client: androidpublisher_v3.Androidpublisher;
  packageName: string;
  productIds: string[];
}

/** Returns null for a resource that Google Play does not know. */
async function readResource<Data>(
  request: Promise<{ status: number; data: Data }>,
): Promise<Data | null> {
  try {
    const { status, data } = await request;
    return status === 200 ? data : null;
  } catch (error) {
    throw new ApiError('storeUnavailable', 'The Google Play request failed', { cause: error });
  }
}

export function createGooglePlayVerifier({
  client,
  packageName,
  productIds,
}: GooglePlayOptions): PurchaseVerifier {
  async function isOrderRefunded(orderId: string): Promise<boolean> {
    const order = await readResource(client.orders.get({ packageName, orderId }, REQUEST_OPTIONS));
    return order?.state === 'REFUNDED';
  }

  async function getStoreStatus(
    state: string,
    lineItem: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem,
  ): Promise<StoreStatus> {
    const { expiryTime, latestSuccessfulOrderId: orderId, autoRenewingPlan } = lineItem;
    if (ENDED_STATES.includes(state)) return { status: 'ended' };
    if (!ENTITLED_STATES.includes(state) || !expiryTime) return { status: 'suspended' };
    // A refund without revocation leaves the subscription's state unchanged.
    if (orderId && (await isOrderRefunded(orderId))) return { status: 'suspended' };

    const willRenew =
      state === 'SUBSCRIPTION_STATE_ACTIVE' && autoRenewingPlan?.autoRenewEnabled === true;
    return { status: 'active', expiresAt: new Date(expiryTime), willRenew };
  }

  async function getSubscription(token: string): Promise<StoreSubscription> {
    const purchase = await readResource(
      client.purchases.subscriptionsv2.get({ packageName, token }, REQUEST_OPTIONS),
    );
    const lineItem = purchase?.lineItems?.find(({ productId }) =>
      productIds.includes(productId ?? ''),
    );
    if (!purchase || !lineItem) {
      throw new ApiError(
        'invalidPurchase',
        `purchaseToken is no premium subscription of ${packageName}`,
      );
    }

    const identifiers =
      purchase.externalAccountIdentifiers ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      reference: token,
      accountId: identifiers?.obfuscatedExternalAccountId ?? undefined,
      replacedReference: purchase.linkedPurchaseToken ?? undefined,
      ...(await getStoreStatus(purchase.subscriptionState ?? '', lineItem)),
    };
  }

  return { productIds, verifyPurchase: getSubscription, getSubscription };
}
