import { addCalendarDays, type CalendarDate, type DateRange } from '@photo-calorie/domain';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { useFormatters } from '../i18n/use-formatters.ts';
import { DISPLAY_FONT_FAMILY, useColors } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { countRangeDays, getDateRatio, listAxisTicks } from './chart-scales.ts';
import { Row } from './layout.tsx';

const HEIGHT = 160;
const AXIS_WIDTH = 42;
const AXIS_FONT_SIZE = 12;
const PLOT_INSET = 10;
const WEEK_DAY_COUNT = 7;
// Larger labels would leave no room for the plot.
const MAX_LABEL_FONT_SCALE = 1.3;

/** The area between the axes, in points of the SVG. */
export interface Plot {
  left: number;
  width: number;
  height: number;
  dayWidth: number;
  getX: (date: CalendarDate) => number;
  getY: (value: number) => number;
}

export interface ChartProps {
  /** What screen readers say in place of the drawing. */
  summary: string;
  dateRange: DateRange;
  /** Labels a `dateRange` of seven days with its weekdays instead of its two ends. */
  allowsWeekdays?: boolean;
}

function DateAxis({ dateRange, allowsWeekdays }: Omit<ChartProps, 'summary'>): ReactNode {
  const { formatDate } = useFormatters();
  const { from, to } = dateRange;
  const showsWeekdays = allowsWeekdays && countRangeDays(dateRange) === WEEK_DAY_COUNT;
  const dates = showsWeekdays
    ? Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addCalendarDays(from, index))
    : [...new Set([from, to])];
  const endFormat = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'shortWithYear';
  const labelsEveryDay = dates.length === countRangeDays(dateRange);

  return (
    <Row justify="space-between" style={styles.dateAxis}>
      {dates.map((date) => (
        <AppText
          key={date}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={showsWeekdays ? 1 : MAX_LABEL_FONT_SCALE}
          style={labelsEveryDay && styles.columnLabel}
        >
          {formatDate(date, showsWeekdays ? 'weekday' : endFormat)}
        </AppText>
      ))}
    </Row>
  );
}

interface ChartFrameProps extends ChartProps {
  /** The vertical axis encloses these. */
  values: readonly number[];
  /** Returns SVG elements. */
  renderMarks: (plot: Plot) => ReactNode;
}

/** The axes and grid lines of a chart of values over dates. */
export function ChartFrame({
  summary,
  values,
  renderMarks,
  ...axisProps
}: ChartFrameProps): ReactNode {
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const [frameWidth, setFrameWidth] = useState(0);

  const ticks = listAxisTicks(values);
  const axisMin = Math.min(...ticks);
  const axisMax = Math.max(...ticks);
  const left = AXIS_WIDTH * labelScale;
  const innerWidth = Math.max(frameWidth - left - 2 * PLOT_INSET, 0);
  const innerHeight = HEIGHT - 2 * PLOT_INSET;
  const plot: Plot = {
    left,
    width: innerWidth + 2 * PLOT_INSET,
    height: HEIGHT,
    dayWidth: innerWidth / countRangeDays(axisProps.dateRange),
    getX: (date) => left + PLOT_INSET + getDateRatio(date, axisProps.dateRange) * innerWidth,
    getY: (value) => PLOT_INSET + ((axisMax - value) / (axisMax - axisMin)) * innerHeight,
  };

  function renderGridLine(tick: number): ReactNode {
    const y = plot.getY(tick);
    return (
      <Fragment key={tick}>
        <Line x1={left} x2={frameWidth} y1={y} y2={y} stroke={colors.separator} />
        <SvgText
          transform={`translate(${left - 6} ${y + 4 * labelScale})`}
          textAnchor="end"
          fontFamily={DISPLAY_FONT_FAMILY}
          fontSize={AXIS_FONT_SIZE * labelScale}
          fill={colors.textMuted}
        >
          {formatNumber(tick, 3)}
        </SvgText>
      </Fragment>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <Svg width={frameWidth} height={HEIGHT}>
        {ticks.map(renderGridLine)}
        {renderMarks(plot)}
      </Svg>
      <View style={{ marginLeft: left }}>
        <DateAxis {...axisProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dateAxis: { gap: 0, paddingHorizontal: PLOT_INSET },
  columnLabel: { flex: 1, textAlign: 'center' },
});
