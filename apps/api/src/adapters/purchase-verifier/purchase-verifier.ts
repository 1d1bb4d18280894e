/** A `suspended` subscription grants nothing now, but a later payment can reactivate it. */
export type StoreStatus =
  { status: 'active'; expiresAt: Date; willRenew: boolean } | { status: 'suspended' | 'ended' };

/** A subscription's current state according to its store. */
export type StoreSubscription = StoreStatus & {
  /** Identifies the subscription across its renewals. */
  reference: string;
  /** The account id that the app passed to the store with the purchase. */
  accountId?: string;
  replacedReference?: string;
};

/** Both functions reject with an `ApiError`: `invalidPurchase` or `storeUnavailable`. */
export interface PurchaseVerifier {
  /** The store's products that grant premium. */
  productIds: string[];
  verifyPurchase: (purchaseToken: string) => Promise<StoreSubscription>;
  getSubscription: (reference: string) => Promise<StoreSubscription>;
}
