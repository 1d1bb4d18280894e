import {
  convertSodiumToSaltGrams,
  type NutrientTotal,
  type Portion,
  sumNutrients,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Row } from '../../components/layout.tsx';
import { Section } from '../../components/section.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING } from '../../theme/theme.ts';

interface NutrientRowProps {
  label: string;
  total: NutrientTotal;
  unit?: string;
  /** A part of the row above. */
  isIndented?: boolean;
}

function NutrientRow({ label, total, unit = 'g', isIndented }: NutrientRowProps): ReactNode {
  const { formatTotal } = useFormatters();
  const color = isIndented ? 'textMuted' : 'text';
  return (
    <Row accessible wraps style={[styles.row, isIndented && styles.indentedRow]}>
      <AppText color={color}>{label}</AppText>
      <AppText color={color} variant={isIndented ? 'body' : 'label'} style={styles.amount}>
        {formatTotal(total, unit, 3)}
      </AppText>
    </Row>
  );
}

export function NutrientTable({ portions }: { portions: readonly Portion[] }): ReactNode {
  const { t } = useTranslation('meals');
  const totals = sumNutrients(portions);
  const salt = { ...totals.sodiumMg, amount: convertSodiumToSaltGrams(totals.sodiumMg.amount) };
  return (
    <Section title={t('nutrientsTitle')}>
      <Card>
        <NutrientRow label={t('nutrients.kcal')} total={totals.kcal} unit="kcal" />
        <NutrientRow label={t('nutrients.protein')} total={totals.protein} />
        <NutrientRow label={t('nutrients.carbs')} total={totals.carbs} />
        <NutrientRow label={t('nutrients.sugar')} total={totals.sugar} isIndented />
        <NutrientRow label={t('nutrients.fat')} total={totals.fat} />
        <NutrientRow label={t('nutrients.satFat')} total={totals.satFat} isIndented />
        <NutrientRow label={t('nutrients.fibre')} total={totals.fibre} />
        <NutrientRow label={t('nutrients.salt')} total={salt} />
        <NutrientRow label={t('nutrients.sodiumMg')} total={totals.sodiumMg} unit="mg" isIndented />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  indentedRow: { paddingLeft: SPACING.lg, marginTop: -SPACING.sm },
  amount: { marginLeft: 'auto', textAlign: 'right' },
});
