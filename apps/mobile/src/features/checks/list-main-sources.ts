import type { CheckReason } from '@photo-calorie/domain';

const MAX_SOURCE_COUNT = 3;
/** Relative to the largest item's amount. */
const MIN_SOURCE_RATIO = 0.25;

export type AmountReason = Extract<CheckReason, { code: 'amount' }>;

/** Returns the items that contribute the most to the reason's amount, the largest first. */
export function listMainSources({
  itemAmounts,
}: AmountReason): { subject: string; amount: number }[] {
  const sources = itemAmounts
    .flatMap(({ subject, amount }) => (amount ? { subject, amount } : []))
    .sort((left, right) => right.amount - left.amount);
  const minAmount = (sources[0]?.amount ?? 0) * MIN_SOURCE_RATIO;
  return sources.filter(({ amount }) => amount >= minAmount).slice(0, MAX_SOURCE_COUNT);
}
