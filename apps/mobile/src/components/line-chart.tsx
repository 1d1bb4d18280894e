import type { CalendarDate } from '@photo-calorie/domain';
import { curveMonotoneX, curveStepAfter, line, symbol, symbolDiamond } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useFormatters } from '../i18n/use-formatters.ts';
import { DISPLAY_FONT_FAMILY, useColors } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { getDateRatio, listAxisTicks } from './chart-scales.ts';
import { Row } from './layout.tsx';

const HEIGHT = 180;
const AXIS_WIDTH = 44;
const PLOT_INSET = 10;
const MAX_LARGE_POINT_COUNT = 31;
const FLAGGED_SYMBOL_PATH = symbol(symbolDiamond, 70)() ?? '';

export interface ChartPoint {
  date: CalendarDate;
  value: number;
  /** Drawn as a hollow diamond instead of a dot. */
  isFlagged?: boolean;
}

export interface LineChartProps {
  /** Ascending by date. Nothing is drawn without points. */
  points: readonly ChartPoint[];
  /** What screen readers say in place of the drawing. */
  summary: string;
  /** The line follows these instead of `points`. */
  smoothedPoints?: readonly ChartPoint[];
  /** A shaded range, open on a side whose bound is null or absent. */
  referenceBand?: { min?: number | null; max?: number | null };
  /** A dashed line for a reference that changes over time, such as a target. */
  referencePoints?: readonly ChartPoint[];
  /** The horizontal axis. By default it runs from the first point to the last. */
  dateRange?: { from: CalendarDate; to: CalendarDate };
}

export function LineChart(props: LineChartProps): ReactNode {
  const { points, summary, smoothedPoints, referenceBand, referencePoints = [] } = props;
  const { formatNumber, formatDate } = useFormatters();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const { from, to } = props.dateRange ?? { from: firstPoint.date, to: lastPoint.date };
  const dateFormat = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'shortWithYear';
  const bounds = [referenceBand?.min, referenceBand?.max].flatMap((bound) => bound ?? []);
  const linePoints = smoothedPoints ?? points;
  const values = [...points, ...linePoints, ...referencePoints].map(({ value }) => value);
  const ticks = listAxisTicks([...values, ...bounds]);
  const axisMin = Math.min(...ticks);
  const axisMax = Math.max(...ticks);
  const plotWidth = Math.max(width - AXIS_WIDTH, 0);

  const getX = ({ date }: ChartPoint): number =>
    AXIS_WIDTH + PLOT_INSET + getDateRatio(date, from, to) * (plotWidth - 2 * PLOT_INSET);
  const getY = (value: number): number =>
    PLOT_INSET + ((axisMax - value) / (axisMax - axisMin)) * (HEIGHT - 2 * PLOT_INSET);
  const createPath = line<ChartPoint>(getX, ({ value }) => getY(value));
  const bandTop = typeof referenceBand?.max === 'number' ? getY(referenceBand.max) : 0;
  const bandBottom = typeof referenceBand?.min === 'number' ? getY(referenceBand.min) : HEIGHT;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {bounds.length > 0 && (
          <Rect
            transform={`translate(${AXIS_WIDTH} ${bandTop})`}
            width={plotWidth}
            height={bandBottom - bandTop}
            fill={colors.accentSoft}
          />
        )}
        {ticks.map((tick) => (
          <GridLine key={tick} y={getY(tick)} width={width} label={formatNumber(tick, 3)} />
        ))}
        {points
          .filter(({ isFlagged }) => !isFlagged)
          .map((point, index) => (
            <Circle
              key={index}
              cx={getX(point)}
              cy={getY(point.value)}
              r={points.length > MAX_LARGE_POINT_COUNT ? 1.25 : 3.5}
              fill={smoothedPoints ? colors.outline : colors.accent}
            />
          ))}
        {referencePoints.length > 0 && (
          <Path
            d={createPath.curve(curveStepAfter)(referencePoints) ?? ''}
            fill="none"
            stroke={colors.textMuted}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        )}
        <Path
          d={createPath.curve(curveMonotoneX)(linePoints) ?? ''}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {points
          .filter(({ isFlagged }) => isFlagged)
          .map((point, index) => (
            <Path
              key={index}
              d={FLAGGED_SYMBOL_PATH}
              transform={`translate(${getX(point)} ${getY(point.value)})`}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
      </Svg>
      <Row justify={from === to ? 'center' : 'space-between'} style={{ marginLeft: AXIS_WIDTH }}>
        {[...new Set([from, to])].map((date) => (
          <AppText key={date} variant="caption" color="textMuted">
            {formatDate(date, dateFormat)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

function GridLine({ y, width, label }: { y: number; width: number; label: string }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.separator} />
      <SvgText
        transform={`translate(${AXIS_WIDTH - 6} ${y + 4})`}
        textAnchor="end"
        fontFamily={DISPLAY_FONT_FAMILY}
        fontSize={12}
        fill={colors.textMuted}
      >
        {label}
      </SvgText>
    </>
  );
}
