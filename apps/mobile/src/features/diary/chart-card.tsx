import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { SPACING, useColors } from '../../theme/theme.ts';

interface FigureProps {
  value: string;
  caption: string;
  isSecondary?: boolean;
}

export function Figure({ value, caption, isSecondary }: FigureProps): ReactNode {
  return (
    <Column accessible style={styles.shrinkable}>
      <AppText variant={isSecondary ? 'heading' : 'title'}>{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </Column>
  );
}

interface LegendItemProps {
  mark: 'dot' | 'line' | 'dashedLine' | 'bar' | 'hollowBar';
  label: string;
}

export function LegendItem({ mark, label }: LegendItemProps): ReactNode {
  const colors = useColors();
  const barProps = {
    transform: 'translate(3 1)',
    width: 6,
    height: 10,
    rx: 1.5,
    stroke: colors.accent,
  };
  const marks = {
    dot: <Circle cx={6} cy={6} r={3.5} fill={colors.outline} />,
    line: <Path d="M0 6h12" stroke={colors.accent} strokeWidth={2.5} />,
    dashedLine: <Path d="M0 6h4m3 0h4" stroke={colors.text} strokeWidth={1.5} />,
    bar: <Rect {...barProps} fill={colors.accent} />,
    hollowBar: <Rect {...barProps} fill={colors.accentSoft} />,
  };
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Svg width={12} height={12}>
        {marks[mark]}
      </Svg>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

interface ChartCardProps {
  title: string;
  /** `Figure` elements. */
  figures: ReactNode;
  /** `LegendItem` elements. */
  legend: ReactNode;
  /** The chart. */
  children: ReactNode;
}

export function ChartCard({ title, figures, legend, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        <Row gap="xl" align="flex-end" justify="space-between" wraps style={styles.wrappingRow}>
          {figures}
        </Row>
      </Column>
      {children}
      <Row aria-hidden gap="lg" wraps style={styles.wrappingRow}>
        {legend}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  wrappingRow: { rowGap: SPACING.xs },
});
