import type { IngredientSize, IngredientUnit } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { formatFraction, MIN_FRACTION_QUANTITY } from './format-fraction.ts';

const LARGE_UNITS: Partial<Record<IngredientUnit, string>> = { gram: 'kg', milliliter: 'l' };
const LARGE_UNIT_FACTOR = 1000;
const LARGE_UNIT_STEP = 100;

interface Amount {
  quantity: number;
  unit: IngredientUnit;
  size: IngredientSize | null;
}

/**
 * Formats an ingredient's amount with a translated unit: "½ EL", "1,5 kg", or "4" for pieces.
 * `isEditable` gives plain decimals, which can be typed and which the ingredient parser reads back.
 */
export function useAmountText({ isEditable = false } = {}): (amount: Amount) => string {
  const { t } = useTranslation('shopping');
  const { formatNumber, formatEditableNumber } = useFormatters();
  const formatQuantity = (quantity: number): string =>
    isEditable ? formatEditableNumber(quantity) : formatNumber(quantity, quantity < 1 ? 2 : 1);

  return ({ quantity, unit, size }) => {
    const largeUnit = LARGE_UNITS[unit];
    if (largeUnit && quantity >= LARGE_UNIT_FACTOR && quantity % LARGE_UNIT_STEP === 0) {
      return `${formatQuantity(quantity / LARGE_UNIT_FACTOR)}\u00a0${largeUnit}`;
    }
    const isDecimal = isEditable || largeUnit !== undefined || quantity < MIN_FRACTION_QUANTITY;
    const words = [isDecimal ? formatQuantity(quantity) : formatFraction(quantity)];
    if (size) words.push(t(`sizes.${size}`));
    if (unit !== 'piece') words.push(t(`units.${unit}`, { count: Math.ceil(quantity) }));
    return words.join('\u00a0');
  };
}
