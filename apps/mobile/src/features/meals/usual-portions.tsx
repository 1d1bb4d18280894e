import { createUsualGramsLookup, type Meal, updateMealItem } from '@photo-calorie/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Chip } from '../../components/chip.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useHasLargeText } from '../../theme/theme.ts';
import { useRecentMeals } from '../diary/diary-queries.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';

const MIN_DIFFERENCE_RATIO = 0.15;

interface UsualPortionsProps {
  meal: Meal;
  onChange: (meal: Meal) => void;
}

/** Offers the member's last confirmed portion for each item whose weight clearly differs. */
export function UsualPortions({ meal, onChange }: UsualPortionsProps): ReactNode {
  const { t } = useTranslation('meals');
  const { formatAmount } = useFormatters();
  const Layout = useHasLargeText() ? Column : Row;
  const catalog = useFoodCatalog();
  const recentEntries = useRecentMeals().records;
  const findUsualGrams = useMemo(() => {
    const recentMeals = recentEntries.map((entry) => entry.meal);
    return catalog && createUsualGramsLookup(recentMeals, catalog);
  }, [recentEntries, catalog]);
  if (!catalog || !findUsualGrams) return null;

  return meal.items.map(({ name, grams }, index) => {
    const usualGrams = findUsualGrams(name);
    if (usualGrams === undefined) return null;
    if (Math.abs(grams - usualGrams) <= usualGrams * MIN_DIFFERENCE_RATIO) return null;
    return (
      <Layout key={index} gap="sm" justify="space-between">
        <AppText variant="caption">{`${name}: ${formatAmount(grams, 'g', 1)}`}</AppText>
        <Chip
          label={t('usualPortion', { amount: formatAmount(usualGrams, 'g', 1) })}
          onPress={() =>
            onChange(updateMealItem(meal, index, { name, grams: usualGrams }, catalog))
          }
        />
      </Layout>
    );
  });
}
