import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useColors } from '../../theme/theme.ts';

const RING_SIZE = 120;
const MAX_RING_SCALE = 1.8;

function createRingPath(filledRatio: number): string {
  const angles = { startAngle: 0, endAngle: 2 * Math.PI * Math.min(filledRatio, 1) };
  return arc().cornerRadius(5)({ innerRadius: 41.5, outerRadius: 50, ...angles }) ?? '';
}

interface CalorieRingProps {
  eatenKcal: number;
  targetKcal: number;
}

export function CalorieRing({ eatenKcal, targetKcal }: CalorieRingProps): ReactNode {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const size = RING_SIZE * Math.min(Math.max(fontScale, 1), MAX_RING_SCALE);

  return (
    <Column accessible align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path d={createRingPath(1)} fill={colors.accentSoft} />
        {eatenKcal > 0 && <Path d={createRingPath(eatenKcal / targetKcal)} fill={colors.accent} />}
      </Svg>
      <AppText variant="numeral" style={styles.numeral}>
        {formatNumber(Math.abs(targetKcal - eatenKcal))}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {eatenKcal > targetKcal ? t('kcalOver') : t('kcalLeft')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  numeral: { fontSize: 30, lineHeight: 34 },
});
