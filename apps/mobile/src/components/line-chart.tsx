import type { CalendarDate, DateRange } from '@photo-calorie/domain';
import { curveMonotoneX, line, symbol, symbolDiamond } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/theme.ts';
import { ChartFrame, type ChartProps, type Plot } from './chart-frame.tsx';

const MAX_LARGE_POINT_COUNT = 31;
const FLAGGED_SYMBOL_PATH = symbol(symbolDiamond, 70)() ?? '';

interface ChartPoint {
  date: CalendarDate;
  value: number;
  /** Drawn as a hollow diamond instead of a dot. */
  isFlagged?: boolean;
}

/** Open on a side whose bound is null or absent. */
interface Band {
  min?: number | null;
  max?: number | null;
}

function ShadedBand({ band: { min, max }, plot }: { band: Band; plot: Plot }): ReactNode {
  const colors = useColors();
  const top = typeof max === 'number' ? plot.getY(max) : 0;
  const bottom = typeof min === 'number' ? plot.getY(min) : plot.height;
  return (
    <Rect
      transform={`translate(${plot.left} ${top})`}
      width={plot.width}
      height={bottom - top}
      fill={colors.accent}
      fillOpacity={0.14}
    />
  );
}

interface LineChartProps extends Omit<ChartProps, 'dateRange'> {
  /** Ascending by date. Nothing is drawn without points. */
  points: readonly ChartPoint[];
  /** The line follows these instead of `points`. */
  smoothedPoints?: readonly ChartPoint[];
  referenceBand?: Band;
  /** By default the axis runs from the first point to the last. */
  dateRange?: DateRange;
}

export function LineChart(props: LineChartProps): ReactNode {
  const { points, smoothedPoints, referenceBand = {}, dateRange, ...frameProps } = props;
  const colors = useColors();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const bounds = [referenceBand.min, referenceBand.max].flatMap((bound) => bound ?? []);
  const linePoints = smoothedPoints ?? points;
  const values = [...points, ...linePoints].map(({ value }) => value);

  function renderMarks(plot: Plot): ReactNode {
    const getX = ({ date }: ChartPoint): number => plot.getX(date);
    const getY = ({ value }: ChartPoint): number => plot.getY(value);
    return (
      <>
        {bounds.length > 0 && <ShadedBand band={referenceBand} plot={plot} />}
        {points
          .filter(({ isFlagged }) => !isFlagged)
          .map((point, index) => (
            <Circle
              key={index}
              cx={getX(point)}
              cy={getY(point)}
              r={points.length > MAX_LARGE_POINT_COUNT ? 1.25 : 3.5}
              fill={smoothedPoints ? colors.outline : colors.accent}
            />
          ))}
        <Path
          d={line(getX, getY).curve(curveMonotoneX)(linePoints) ?? ''}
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
              transform={`translate(${getX(point)} ${getY(point)})`}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      dateRange={dateRange ?? { from: firstPoint.date, to: lastPoint.date }}
      values={[...values, ...bounds]}
      renderMarks={renderMarks}
    />
  );
}
