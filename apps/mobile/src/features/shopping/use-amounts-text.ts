import type { ShoppingAmount } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useAmountText } from '../recipes/use-amount-text.ts';

/** Formats an entry's sums, one for each unit: "1,150 g + 2 tbsp", "315 g + 3 pieces" or "3". */
export function useAmountsText(options?: {
  isEditable: boolean;
}): (amounts: readonly ShoppingAmount[]) => string {
  const { t } = useTranslation('shopping');
  const formatAmount = useAmountText(options);

  function formatSummand(amount: ShoppingAmount): string {
    const text = formatAmount(amount);
    if (amount.unit !== 'piece' || amount.size) return text;
    return `${text}\u00a0${t('units.piece', { count: Math.ceil(amount.quantity) })}`;
  }

  return (amounts) => amounts.map(amounts.length > 1 ? formatSummand : formatAmount).join(' + ');
}
