import {
  calculateMacroTargetGrams,
  MACRO_KEYS,
  type NutrientTotal,
  type NutrientTotals,
} from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { ProgressBar } from '../../components/progress-bar.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';
import { CalorieRing } from './calorie-ring.tsx';

interface DaySummaryCardProps {
  totals: NutrientTotals;
  targetKcal: number;
  isLoading: boolean;
}

export function DaySummaryCard({ totals, targetKcal, isLoading }: DaySummaryCardProps): ReactNode {
  const { t } = useTranslation('home');
  const { formatNumber, formatAmount, formatTotal } = useFormatters();
  const navigation = useNavigation();
  const targetGrams = calculateMacroTargetGrams(targetKcal);

  const formatProgress = ({ amount, isComplete }: NutrientTotal, target: number): string =>
    `${isComplete ? '' : '≥'}${formatNumber(amount)}/${formatAmount(target, 'g')}`;

  return (
    <Card>
      <Row gap="md" justify="center" wraps>
        <CalorieRing eatenKcal={totals.kcal} targetKcal={targetKcal} isLoading={isLoading} />
        <Column gap="md" style={styles.macros}>
          {MACRO_KEYS.map((key) => (
            <ProgressBar
              key={key}
              label={t(`macros.${key}`)}
              valueText={formatProgress(totals[key], targetGrams[key])}
              ratio={totals[key].amount / targetGrams[key]}
            />
          ))}
        </Column>
      </Row>
      <Row justify="space-between" style={styles.target}>
        <AppText variant="caption" color="textMuted">
          {t('eatenOfTarget', {
            eaten: formatTotal(totals.kcal, 'kcal'),
            target: formatAmount(targetKcal, 'kcal'),
          })}
        </AppText>
        <IconButton
          icon={Info}
          label={t('targetSources')}
          onPress={() => navigation.navigate('Sources')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  macros: { flexGrow: 1, flexBasis: 150 },
  target: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
