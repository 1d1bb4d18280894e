import type { Store } from '@photo-calorie/api-contract';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  productId: string;
  /** Google Play's id of a plan within the product. */
  offerToken?: string;
  /** The amount billed for each period, as the store formats it. */
  price: string;
  period: Period;
  /** Null if there is no free trial, or the store account has used it. */
  trialPeriod: Period | null;
}

export interface StorePurchase {
  purchaseToken: string;
  isFinished: boolean;
  /** Call it once the API has verified the purchase. Google Play refunds it otherwise. */
  finishTransaction: () => Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The phone's store. It never decides the access level: only the API grants premium. */
export interface Billing {
  store: Store;
  getOffers: (productIds: string[]) => Promise<Offer[]>;
  purchaseOffer: (offer: Offer, accountId: string) => Promise<PurchaseResult>;
  /** Returns the paid purchases that are active or unfinished, without any dialog. */
  listPurchases: () => Promise<StorePurchase[]>;
  /** Reloads the purchases from the store, which may ask for a password. */
  restorePurchases: () => Promise<void>;
  /** Reports changes outside `purchaseOffer`, such as a renewal. Returns the unsubscriber. */
  subscribeToPurchases: (listener: () => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
}
