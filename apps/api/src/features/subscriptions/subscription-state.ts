import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { StoreStatus } from '../../adapters/purchase-verifier/purchase-verifier.ts';
import type { SubscriptionState } from './subscription-tables.ts';

export const RETRY_INTERVAL_MINUTES = 15;
const VERIFICATION_INTERVAL_HOURS = 24;

/** Keeps a paying member's access while the store is late with a renewal or unavailable. */
const RENEWAL_GRACE_HOURS = 24;

/** Returns how long the store's answer grants access, and when to ask again. */
export function getSubscriptionState(
  storeStatus: StoreStatus,
  verifiedAt: Date,
): SubscriptionState {
  const dailyVerificationAt = addHours(verifiedAt, VERIFICATION_INTERVAL_HOURS);
  if (storeStatus.status !== 'active') {
    const nextVerificationAt = storeStatus.status === 'suspended' ? dailyVerificationAt : null;
    return { accessUntil: null, renewsAt: null, verifiedAt, nextVerificationAt };
  }

  const { expiresAt, willRenew } = storeStatus;
  return {
    accessUntil: willRenew ? addHours(expiresAt, RENEWAL_GRACE_HOURS) : expiresAt,
    renewsAt: willRenew ? expiresAt : null,
    verifiedAt,
    nextVerificationAt:
      expiresAt > verifiedAt
        ? min([expiresAt, dailyVerificationAt])
        : addMinutes(verifiedAt, RETRY_INTERVAL_MINUTES),
  };
}
