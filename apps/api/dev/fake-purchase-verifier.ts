import { type } from 'arktype';
import type {
  PurchaseVerifier,
  StoreSubscription,
} from '../src/adapters/purchase-verifier/purchase-verifier.ts';
import { ApiError } from '../src/http/api-error.ts';

const fakeTokenSchema = type('string.json.parse').to({
  reference: 'string',
  'accountId?': 'string',
  'replacedReference?': 'string',
  status: "'active' | 'suspended' | 'ended'",
  expiresAt: 'string.date.iso.parse',
  willRenew: 'boolean',
});

/** Accepts a token that is the subscription as JSON, and remembers it in `subscriptions`. */
export function createFakePurchaseVerifier(
  subscriptions = new Map<string, StoreSubscription>(),
): PurchaseVerifier {
  function getSubscription(reference: string): Promise<StoreSubscription> {
    const subscription = subscriptions.get(reference);
    if (subscription) return Promise.resolve(subscription);
    return Promise.reject(new ApiError('invalidPurchase', `reference ${reference} is unknown`));
  }

  function verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    const subscription = fakeTokenSchema(purchaseToken);
    if (subscription instanceof type.errors) {
      return Promise.reject(new ApiError('invalidPurchase', subscription.summary));
    }
    subscriptions.set(subscription.reference, subscription);
    return Promise.resolve(subscription);
  }

  return { productIds: ['premium.yearly', 'premium.monthly'], verifyPurchase, getSubscription };
}
