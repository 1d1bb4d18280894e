import type { Store } from '@photo-calorie/api-contract';
import type { Generated, Selectable } from 'kysely';

export interface SubscriptionTables {
  subscriptions: {
    store: Store;
    /** Secret: for Google Play it is the purchase token. */
    storeReference: string;
    userId: string;
    /** Null while the store grants no access. */
    accessUntil: Date | null;
    renewsAt: Date | null;
    /** A later purchase took its place, so it never grants access again. */
    isReplaced: Generated<boolean>;
    /** When the store was asked for the stored state. */
    verifiedAt: Date;
    /** Null once the subscription has ended. */
    nextVerificationAt: Date | null;
  };
}

export type SubscriptionRow = Selectable<SubscriptionTables['subscriptions']>;
export type SubscriptionKey = Pick<SubscriptionRow, 'store' | 'storeReference'>;
export type SubscriptionState = Pick<
  SubscriptionRow,
  'accessUntil' | 'renewsAt' | 'verifiedAt' | 'nextVerificationAt'
>;
