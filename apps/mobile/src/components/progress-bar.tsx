import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Column, Row } from './layout.tsx';

interface ProgressBarProps {
  label: string;
  valueText: string;
  /** The filled share; values above 1 fill the bar. */
  ratio: number;
}

export function ProgressBar({ label, valueText, ratio }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const filledPercent = Math.min(ratio, 1) * 100;
  return (
    <Column gap="xs" accessible role="progressbar" aria-label={label} aria-valuetext={valueText}>
      <Row justify="space-between" wraps style={styles.texts}>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {valueText}
        </AppText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View
          style={[styles.bar, { backgroundColor: colors.accent, width: `${filledPercent}%` }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  texts: { rowGap: 0 },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
