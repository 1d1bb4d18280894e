import type {
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';
import type { Offer, Period } from '../billing.ts';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

function toPeriod(unitName: string | null | undefined, count: number): Period | null {
  const unit = Object.values(PERIOD_UNITS).find((name) => name === unitName);
  return unit && count > 0 ? { unit, count } : null;
}

/** Parses an ISO 8601 duration with one unit, such as P1M. */
function parsePeriod(duration: string): Period | null {
  const [, count, designator] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  return toPeriod(PERIOD_UNITS[designator as keyof typeof PERIOD_UNITS], Number(count));
}

export function listAppStoreOffers(
  product: ProductSubscriptionIOS,
  isTrialEligible: boolean,
): Offer[] {
  const period = toPeriod(
    product.subscriptionPeriodUnitIOS,
    Number(product.subscriptionPeriodNumberIOS),
  );
  if (!period) return [];

  const trial = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const trialPeriod =
    isTrialEligible && trial?.period
      ? toPeriod(trial.period.unit, trial.period.value * (trial.periodCount ?? 1))
      : null;
  return [{ productId: product.id, price: product.displayPrice, period, trialPeriod }];
}

/** Returns null for an offer whose phases the paywall cannot state, such as a paid introduction. */
function toGooglePlayOffer(productId: string, storeOffer: SubscriptionOffer): Offer | null {
  const phases = storeOffer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const [recurringPhase, trialPhase, ...otherPhases] = [...phases].reverse();
  const period = recurringPhase && parsePeriod(recurringPhase.billingPeriod);
  const offerToken = storeOffer.offerTokenAndroid;
  if (!period || !offerToken || otherPhases.length > 0) return null;

  const trialPeriod =
    trialPhase?.priceAmountMicros === '0' ? parsePeriod(trialPhase.billingPeriod) : null;
  if (trialPhase && !trialPeriod) return null;
  return { productId, offerToken, price: recurringPhase.formattedPrice, period, trialPeriod };
}

/** Returns one offer for each base plan. Google Play lists a trial only for an eligible account. */
export function listGooglePlayOffers(product: ProductSubscriptionAndroid): Offer[] {
  const offersByPlan = new Map<unknown, Offer>();
  for (const storeOffer of product.subscriptionOffers) {
    const offer = toGooglePlayOffer(product.id, storeOffer);
    const planId = storeOffer.basePlanIdAndroid;
    if (offer && !offersByPlan.get(planId)?.trialPeriod) offersByPlan.set(planId, offer);
  }
  return [...offersByPlan.values()];
}
