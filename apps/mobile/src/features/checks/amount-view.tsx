import { isWarningLevel, type LimitedNutrient } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { type AmountReason, listMainSources } from './list-main-sources.ts';
import { truncateQuote } from './quoted-text.ts';

const NUTRIENT_UNITS: Record<LimitedNutrient, string> = {
  sodiumMg: 'mg',
  sugar: 'g',
  carbs: 'g',
  satFat: 'g',
  vitaminKUg: 'µg',
};

const CRITICAL_TICK_PERCENT = 80;

/** Never green: a low amount is no all-clear while the check has doubts. */
function ThresholdBar({ reason }: { reason: AmountReason }): ReactNode {
  const { amount, thresholds, level } = reason;
  const colors = useColors();
  const fillColor = isWarningLevel(level) ? colors[level] : colors.outline;
  const getPosition = (value: number): `${number}%` =>
    `${Math.min((value / thresholds.critical) * CRITICAL_TICK_PERCENT, 100)}%`;

  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <View style={{ flex: 1, width: getPosition(amount), backgroundColor: fillColor }} />
      {[thresholds.noteworthy, thresholds.critical].map((threshold) => (
        <View
          key={threshold}
          style={[styles.tick, { left: getPosition(threshold), backgroundColor: colors.surface }]}
        />
      ))}
    </View>
  );
}

/** A nutrient's amount against its thresholds, and for a warning the items to change. */
export function AmountView({ reason }: { reason: AmountReason }): ReactNode {
  const { nutrient, thresholds, level, shouldCheckPortion } = reason;
  const { t } = useTranslation('checks');
  const { formatAmount, formatList, formatTotal } = useFormatters();
  const unit = NUTRIENT_UNITS[nutrient];
  const isWarning = isWarningLevel(level);
  const sourceTexts = listMainSources(reason).map(({ subject, amount }) =>
    t('itemAmount', {
      subject: truncateQuote(subject),
      amount: formatAmount(amount, unit, unit === 'g' ? 1 : 0),
    }),
  );

  return (
    <Column accessible gap="xs">
      <AppText variant={level === 'critical' ? 'label' : 'body'}>
        {`${t(`nutrients.${nutrient}`)}: ${formatTotal(reason, unit, 1)}`}
      </AppText>
      <ThresholdBar reason={reason} />
      <AppText variant="caption" color="textMuted">
        {t('thresholds', {
          noteworthy: formatAmount(thresholds.noteworthy, unit),
          critical: formatAmount(thresholds.critical, unit),
        })}
      </AppText>
      {isWarning && <AppText>{t('mainSources', { items: formatList(sourceTexts) })}</AppText>}
      {isWarning && nutrient === 'vitaminKUg' && <AppText>{t('steadyVitaminK')}</AppText>}
      {shouldCheckPortion && <AppText>{t('checkPortion')}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginTop: SPACING.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  tick: { position: 'absolute', top: 0, bottom: 0, width: 3 },
});
