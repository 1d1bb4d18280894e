import type { NutrientTotal } from '@photo-calorie/domain';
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
const MAX_FULL_SIZE_LENGTH = 5;

function createRingPath(filledRatio: number): string {
  const angles = { startAngle: 0, endAngle: 2 * Math.PI * Math.min(filledRatio, 1) };
  return arc().cornerRadius(5)({ innerRadius: 41.5, outerRadius: 50, ...angles }) ?? '';
}

interface CalorieRingProps {
  eatenKcal: NutrientTotal;
  targetKcal: number;
  /** Hides the figure, which would leave out the entries that are still loading. */
  isLoading: boolean;
}

export function CalorieRing({ eatenKcal, targetKcal, isLoading }: CalorieRingProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const size = RING_SIZE * Math.min(Math.max(fontScale, 1), MAX_RING_SCALE);
  const isOverTarget = eatenKcal.amount > targetKcal;
  const difference = formatNumber(Math.abs(targetKcal - eatenKcal.amount));
  // With unknown parts, more was eaten than the total says.
  const boundSign = isOverTarget ? '≥' : '≤';
  const figure = eatenKcal.isComplete ? difference : boundSign + difference;
  const caption = isOverTarget ? t('kcalOver') : t('kcalLeft');

  return (
    <Column accessible align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path d={createRingPath(1)} fill={colors.accentSoft} />
        {eatenKcal.amount > 0 && (
          <Path d={createRingPath(eatenKcal.amount / targetKcal)} fill={colors.accent} />
        )}
      </Svg>
      <AppText
        variant="numeral"
        style={[styles.numeral, figure.length > MAX_FULL_SIZE_LENGTH && styles.longNumeral]}
      >
        {isLoading ? '–' : figure}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {isLoading ? t('common:loading') : caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  numeral: { fontSize: 30, lineHeight: 34 },
  longNumeral: { fontSize: 25 },
});
