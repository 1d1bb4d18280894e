import type { ShoppingAmount } from '@photo-calorie/domain';
import { useAmountText } from '../recipes/use-amount-text.ts';

/** Formats an entry's sums, one for each unit: "1,150 g + 2 tbsp". */
export function useAmountsText(options?: {
  isEditable: boolean;
}): (amounts: readonly ShoppingAmount[]) => string {
  const formatAmount = useAmountText(options);
  return (amounts) => amounts.map(formatAmount).join(' + ');
}
