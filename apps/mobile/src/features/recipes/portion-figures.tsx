import { type Meal, sumNutrients } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const isStacked = hasLargeText || !totals.kcal.isComplete;
  return (
    <Row accessible justify="space-between" wraps>
      <Row align="baseline" gap="xs" wraps style={isStacked && styles.fullWidth}>
        {!totals.kcal.isComplete && (
          <AppText color="textMuted" style={hasLargeText && styles.fullWidth}>
            {t('atLeast')}
          </AppText>
        )}
        <AppText variant="numeral">{formatNumber(totals.kcal.amount)}</AppText>
        <AppText color="textMuted">kcal</AppText>
      </Row>
      <Column align={isStacked ? 'stretch' : 'flex-end'} style={isStacked && styles.fullWidth}>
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

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
