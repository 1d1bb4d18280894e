import { type Meal, sumNutrients } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';

const MACRONUTRIENTS = ['protein', 'carbs', 'fat'] as const;

/** Shows nothing while a total has unknown parts; the nutrient table has room for "at least". */
export function MacroFigures({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation('meals');
  const { formatAmount } = useFormatters();
  const totals = sumNutrients(meal.items);
  const isComplete = MACRONUTRIENTS.every((nutrient) => totals[nutrient].isComplete);
  if (meal.items.length === 0 || !isComplete) return null;

  return (
    <Row gap="xxl">
      {MACRONUTRIENTS.map((nutrient) => (
        <Column key={nutrient} accessible>
          <AppText variant="heading">{formatAmount(totals[nutrient].amount, 'g')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`nutrients.${nutrient}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
