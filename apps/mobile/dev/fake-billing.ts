import { Platform } from 'react-native';
import { AppError } from '../src/services/app-error.ts';
import type { Billing, Offer, PurchaseResult, StorePurchase } from '../src/services/billing.ts';
import type { Services } from '../src/services/services.ts';

const STORAGE_KEY = 'fake-store-subscription';
const SUBSCRIPTION_DURATION_MS = 7 * 24 * 3600 * 1000;

function listOffers(locale: string): Offer[] {
  const priceFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  return [
    {
      productId: 'premium.yearly',
      price: priceFormat.format(39.99),
      period: { unit: 'year', count: 1 },
      trialPeriod: { unit: 'day', count: 7 },
    },
    {
      productId: 'premium.monthly',
      price: priceFormat.format(6.99),
      period: { unit: 'month', count: 1 },
      trialPeriod: null,
    },
  ];
}

/** As JSON, it is the purchase token that the API's fake verifier accepts. */
interface FakeSubscription {
  reference: string;
  accountId: string;
  status: 'active' | 'ended';
  expiresAt: string;
  willRenew: boolean;
  isFinished: boolean;
}

interface FakeBillingOptions extends Pick<Services, 'storage' | 'getTime' | 'getDeviceLocale'> {
  /** Replaces the store's payment dialog. */
  choosePurchaseStatus: () => Promise<PurchaseResult['status'] | 'denied'>;
  /** Replaces the store's subscription settings; true expires the subscription. */
  confirmExpiry: () => Promise<boolean>;
}

export function createFakeBilling(options: FakeBillingOptions): Billing {
  const { storage, getTime, getDeviceLocale } = options;
  const offers = listOffers(getDeviceLocale().language);
  const listeners = new Set<() => void>();

  async function readSubscription(): Promise<FakeSubscription | null> {
    const json = (await storage.multiGet([STORAGE_KEY]))[0]?.[1];
    return json ? (JSON.parse(json) as FakeSubscription) : null;
  }

  function writeSubscription(subscription: FakeSubscription): Promise<void> {
    return storage.multiSet([[STORAGE_KEY, JSON.stringify(subscription)]]);
  }

  function toPurchase(subscription: FakeSubscription): StorePurchase {
    return {
      purchaseToken: JSON.stringify(subscription),
      isFinished: subscription.isFinished,
      finishTransaction: () => writeSubscription({ ...subscription, isFinished: true }),
    };
  }

  return {
    store: Platform.OS === 'android' ? 'googlePlay' : 'appStore',
    getOffers: (productIds) =>
      Promise.resolve(offers.filter(({ productId }) => productIds.includes(productId))),

    async purchaseOffer(_offer, accountId) {
      const status = await options.choosePurchaseStatus();
      if (status === 'denied') {
        throw new AppError('storeUnavailable', 'The fake store denied the purchase');
      }
      if (status !== 'purchased') return { status };

      const subscription: FakeSubscription = {
        reference: `subscription-of-${accountId}`,
        accountId,
        status: 'active',
        expiresAt: new Date(getTime().getTime() + SUBSCRIPTION_DURATION_MS).toISOString(),
        willRenew: true,
        isFinished: false,
      };
      await writeSubscription(subscription);
      return { status, purchase: toPurchase(subscription) };
    },

    async listPurchases() {
      const subscription = await readSubscription();
      if (!subscription || (subscription.status === 'ended' && subscription.isFinished)) return [];
      return [toPurchase(subscription)];
    },

    restorePurchases: () => Promise.resolve(),

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async openSubscriptionSettings() {
      const subscription = await readSubscription();
      if (!subscription || !(await options.confirmExpiry())) return;
      await writeSubscription({ ...subscription, status: 'ended', isFinished: false });
      for (const listener of listeners) listener();
    },
  };
}
