import type { CalendarDate } from '@photo-calorie/domain';
import { curveStepAfter, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/theme.ts';
import { ChartFrame, type ChartProps, type Plot } from './chart-frame.tsx';

const BAR_WIDTH_RATIO = 0.55;

interface Bar {
  /** The first day that the bar covers. */
  date: CalendarDate;
  value: number;
  isHollow: boolean;
  /** Drawn as a dashed line across the bars. */
  target: number | null;
}

interface BarChartProps extends ChartProps {
  /** Ascending by date. */
  bars: readonly Bar[];
  daysPerBar: number;
}

export function BarChart({ bars, daysPerBar, ...frameProps }: BarChartProps): ReactNode {
  const colors = useColors();

  function renderMarks({ getX, getY, dayWidth }: Plot): ReactNode {
    const columnWidth = dayWidth * daysPerBar;
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    const getColumnLeft = (date: CalendarDate): number => getX(date) - dayWidth / 2;
    const targetPoints = bars.flatMap(({ date, target }): [number, number][] => {
      if (target === null) return [];
      const left = getColumnLeft(date);
      return [
        [left, getY(target)],
        [left + columnWidth, getY(target)],
      ];
    });
    const targetPath = line().curve(curveStepAfter)(targetPoints);

    return (
      <>
        {bars.map(({ date, value, isHollow }) => (
          <Rect
            key={date}
            transform={`translate(${getColumnLeft(date) + (columnWidth - barWidth) / 2} ${getY(value)})`}
            width={barWidth}
            height={getY(0) - getY(value)}
            rx={barWidth / 4}
            fill={isHollow ? colors.accentSoft : colors.accent}
            stroke={colors.accent}
          />
        ))}
        {targetPath && (
          <Path
            d={targetPath}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        )}
      </>
    );
  }

  const values = bars.flatMap(({ value, target }) => [0, value, target ?? 0]);
  return <ChartFrame {...frameProps} values={values} renderMarks={renderMarks} />;
}
