import * as Iap from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { AppError } from '../app-error.ts';
import type { Billing, Offer, PurchaseResult, StorePurchase } from '../billing.ts';
import { listAppStoreOffers, listGooglePlayOffers } from './store-offers.ts';

// The library's link for Android needs a product id; this page lists all subscriptions.
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const RESULTS_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [Iap.ErrorCode.UserCancelled, { status: 'cancelled' }],
  [Iap.ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
  [Iap.ErrorCode.DeferredPayment, { status: 'pending' }],
  [Iap.ErrorCode.Pending, { status: 'pending' }],
]);

/** Connects before each call, because the store can drop the connection at any time. */
async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    await Iap.initConnection();
    return await operation();
  } catch (error) {
    throw new AppError('storeUnavailable', 'The store request failed', { cause: error });
  }
}

/** Returns null for a purchase that is not paid yet. */
function toStorePurchase(purchase: Iap.Purchase, isFinished: boolean): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    purchaseToken: purchase.purchaseToken,
    isFinished,
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

async function listProductOffers(product: Iap.ProductOrSubscription): Promise<Offer[]> {
  if (product.type !== 'subs') return [];
  if (product.platform === 'android') return listGooglePlayOffers(product);
  const groupId = product.subscriptionGroupIdIOS;
  return listAppStoreOffers(product, !!groupId && (await Iap.isEligibleForIntroOfferIOS(groupId)));
}

async function getOffers(skus: string[]): Promise<Offer[]> {
  const products = (await Iap.fetchProducts({ skus, type: 'subs' })) ?? [];
  products.sort((left, right) => skus.indexOf(left.id) - skus.indexOf(right.id));
  return (await Promise.all(products.map(listProductOffers))).flat();
}

async function listPurchases(): Promise<StorePurchase[]> {
  const activePurchases = await Iap.getAvailablePurchases();
  const unfinishedPurchases: Iap.Purchase[] =
    Platform.OS === 'ios'
      ? await Iap.getPendingTransactionsIOS()
      : activePurchases.filter(
          (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
        );
  const unfinishedIds = new Set(unfinishedPurchases.map(({ id }) => id));

  return [
    ...unfinishedPurchases,
    ...activePurchases.filter(({ id }) => !unfinishedIds.has(id)),
  ].flatMap((purchase) => toStorePurchase(purchase, !unfinishedIds.has(purchase.id)) ?? []);
}

/** The result arrives at a listener; a failure arrives at a listener, as a rejection, or as both. */
async function waitForPurchase(
  { productId: sku, offerToken }: Offer,
  accountId: string,
): Promise<Iap.Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        Iap.purchaseErrorListener(reject),
        Iap.purchaseUpdatedListener(
          (purchase) => {
            if (purchase.productId === sku) resolve(purchase);
          },
          // For a subscription that is already owned, StoreKit repeats the earlier transaction.
          { dedupeTransactionIOS: false },
        ),
      );
      const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
      const request = {
        apple: { sku, appAccountToken: accountId },
        google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers },
      };
      Iap.requestPurchase({ type: 'subs', request }).then((result) => {
        // After a change to a lower plan, StoreKit returns the transaction of the current product.
        const [purchase] = [result].flat();
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

export function createStoreBilling(): Billing {
  let isPurchasing = false;

  async function purchaseOffer(offer: Offer, accountId: string): Promise<PurchaseResult> {
    isPurchasing = true;
    try {
      const purchase = toStorePurchase(await waitForPurchase(offer, accountId), false);
      return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
    } catch (error) {
      const result = RESULTS_BY_ERROR_CODE.get((error as Iap.ExpoPurchaseError).code);
      if (!result) throw error;
      return result;
    } finally {
      isPurchasing = false;
    }
  }

  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    getOffers: (productIds) => callStore(() => getOffers(productIds)),
    purchaseOffer: (offer, accountId) => callStore(() => purchaseOffer(offer, accountId)),
    listPurchases: () => callStore(listPurchases),
    restorePurchases: () => callStore(() => Iap.restorePurchases()),
    subscribeToPurchases(listener) {
      const subscription = Iap.purchaseUpdatedListener(() => {
        if (!isPurchasing) listener();
      });
      return () => subscription.remove();
    },
    async openSubscriptionSettings() {
      if (Platform.OS === 'ios') await callStore(() => Iap.deepLinkToSubscriptions());
      else await Linking.openURL(GOOGLE_PLAY_SUBSCRIPTIONS_URL);
    },
  };
}
