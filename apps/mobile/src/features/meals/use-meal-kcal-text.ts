import { type Meal, sumNutrients } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

/** Returns a function that formats a meal's calories, with "about" until the portion is confirmed. */
export function useMealKcalText(): (meal: Meal) => string {
  const { t } = useTranslation('meals');
  const { formatTotal } = useFormatters();
  return ({ items, isPortionConfirmed }) => {
    const { kcal } = sumNutrients(items);
    const kcalText = formatTotal(kcal, 'kcal');
    return kcal.isComplete && !isPortionConfirmed ? `${t('about')}\u00a0${kcalText}` : kcalText;
  };
}
