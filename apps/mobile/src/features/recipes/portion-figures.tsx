import { type Meal, sumNutrients } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useHasLargeText } from '../../theme/theme.ts';

const MACRONUTRIENTS = ['protein', 'carbs', 'fat'] as const;

export function PortionFigures({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation('meals');
  const { formatNumber, formatTotal } = useFormatters();
  const hasLargeText = useHasLargeText();
  const totals = sumNutrients(meal.items);
  return (
    <Row accessible justify="space-between" wraps>
      <Row align="baseline" gap="xs" wraps>
        {!totals.kcal.isComplete && <AppText color="textMuted">{t('atLeast')}</AppText>}
        <AppText variant="numeral">{formatNumber(totals.kcal.amount)}</AppText>
        <AppText color="textMuted">kcal</AppText>
      </Row>
      <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
        {MACRONUTRIENTS.map((key) => (
          <AppText key={key} variant="caption" color="textMuted">
            {t(`nutrients.${key}`)}{' '}
            <AppText variant="captionStrong">{formatTotal(totals[key], 'g')}</AppText>
          </AppText>
        ))}
      </Column>
    </Row>
  );
}
