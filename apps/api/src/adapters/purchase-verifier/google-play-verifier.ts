import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { type } from 'arktype';
import { ApiError } from '../../http/api-error.ts';
import { ResponseError } from '../response-error.ts';
import { awaitStoreResponse } from './await-store-response.ts';
import type { GooglePlayClient } from './google-play-client.ts';
import type { PurchaseVerifier, StoreStatus, StoreSubscription } from './purchase-verifier.ts';

/** HTTP statuses for an id that is malformed, unknown, or too old to query. */
const UNKNOWN_ID_STATUSES = [400, 404, 410];

/** These come with the same statuses, but are about the app and say nothing about the id. */
const UNKNOWN_APP_REASONS = ['applicationNotFound', 'packageNameNotFound'];

const REQUEST_OPTIONS = {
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

const errorResponseSchema = type({ error: { 'errors?': type({ reason: 'string' }).array() } });

type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

interface GooglePlayOptions {
  client: GooglePlayClient;
  packageName: string;
  productIds: string[];
}

/** Returns null only if Google Play says that it does not know the id, which ends a subscription. */
async function readResource<Data>(
  request: Promise<{ status: number; data: Data }>,
): Promise<Data | null> {
  const { status, data } = await request;
  if (status === 200) return data;
  if (!errorResponseSchema.allows(data)) throw new ResponseError(status);

  const appError = data.error.errors?.find(({ reason }) => UNKNOWN_APP_REASONS.includes(reason));
  if (appError) throw new ResponseError(appError.reason);
  return null;
}

function getExpiryTimestamp({ expiryTime }: LineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

/** A deferred plan change lists both products, of which only one has a running period. */
function findCurrentLineItem(lineItems: LineItem[], productIds: string[]): LineItem | undefined {
  return lineItems
    .filter(({ productId }) => productIds.includes(productId ?? ''))
    .sort((first, second) => getExpiryTimestamp(second) - getExpiryTimestamp(first))[0];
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

  async function getStoreStatus(state: string, lineItem: LineItem): Promise<StoreStatus> {
    const { expiryTime, latestSuccessfulOrderId: orderId, autoRenewingPlan } = lineItem;
    if (ENDED_STATES.includes(state)) return { status: 'ended' };
    if (!ENTITLED_STATES.includes(state) || !expiryTime) return { status: 'suspended' };
    // A refund without revocation leaves the subscription's state unchanged.
    if (orderId && (await isOrderRefunded(orderId))) return { status: 'suspended' };

    const willRenew =
      state === 'SUBSCRIPTION_STATE_ACTIVE' && autoRenewingPlan?.autoRenewEnabled === true;
    return { status: 'active', expiresAt: new Date(expiryTime), willRenew };
  }

  async function fetchSubscription(token: string): Promise<StoreSubscription> {
    const purchase = await readResource(
      client.purchases.subscriptionsv2.get({ packageName, token }, REQUEST_OPTIONS),
    );
    const lineItem = findCurrentLineItem(purchase?.lineItems ?? [], productIds);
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

  return {
    productIds,
    verifyPurchase: (purchaseToken) => awaitStoreResponse(fetchSubscription(purchaseToken)),
    getSubscription: (reference) => awaitStoreResponse(fetchSubscription(reference)),
  };
}
