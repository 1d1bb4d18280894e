import type { DailyIntake } from '@photo-calorie/api-contract';
import {
  calculateMeanIntake,
  calculateMovingAverage,
  type DatedWeight,
  type DateRange,
  filterByDateRange,
  listDailyWeights,
  roundToDigits,
} from '@photo-calorie/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { LineChart, type LineChartProps } from '../../components/line-chart.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';

interface ChartCardProps extends LineChartProps {
  title: string;
  figure: string;
  legend?: string;
}

function ChartCard({ title, figure, legend, ...chartProps }: ChartCardProps): ReactNode {
  return (
    <Card>
      <Column accessible role="heading">
        <AppText variant="captionStrong" color="textMuted">
          {title}
        </AppText>
        <AppText variant="title">{figure}</AppText>
      </Column>
      <LineChart {...chartProps} />
      <AppText variant="caption" color="textMuted" aria-hidden>
        {chartProps.summary} {legend}
      </AppText>
    </Card>
  );
}

interface TrendChartProps {
  range: DateRange;
  /** Shown if `range` holds no data. */
  fallback?: ReactNode;
}

interface WeightChartProps extends TrendChartProps {
  /** Those before `range` still count for the smoothed line. */
  weights: readonly DatedWeight[];
}

export function WeightChart({ weights, range, fallback }: WeightChartProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatAmount, formatDate } = useFormatters();
  const dailyWeights = useMemo(() => listDailyWeights(weights), [weights]);
  const averages = useMemo(() => calculateMovingAverage(dailyWeights), [dailyWeights]);
  const points = filterByDateRange(dailyWeights, range);
  const smoothedPoints = filterByDateRange(averages, range);
  const lastWeight = points.at(-1);
  const firstAverage = smoothedPoints[0];
  const lastAverage = smoothedPoints.at(-1);
  if (!lastWeight || !firstAverage || !lastAverage) return fallback;

  function describeChange(changeKg: number): string {
    if (roundToDigits(changeKg, 1) === 0) return t('trends.weightSteady');
    const change = formatAmount(Math.abs(changeKg), 'kg', 1);
    return changeKg < 0 ? t('trends.weightFell', { change }) : t('trends.weightRose', { change });
  }

  const weight = formatAmount(lastWeight.value, 'kg', 1);
  const sentences = [
    t('trends.weightSummary', { weight, date: formatDate(lastWeight.date, 'withYear') }),
  ];
  if (points.length > 1) {
    sentences.push(describeChange(lastAverage.value - firstAverage.value));
  }
  return (
    <ChartCard
      title={t('trends.weight')}
      figure={weight}
      summary={sentences.join(' ')}
      dateRange={range}
      points={points}
      smoothedPoints={smoothedPoints}
    />
  );
}

interface CalorieChartProps extends TrendChartProps {
  /** Without targets, the chart shows none. */
  days: readonly DailyIntake[];
}

export function CalorieChart({ days, range, fallback }: CalorieChartProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatAmount, formatTotal } = useFormatters();
  const shownDays = filterByDateRange(days, range);
  if (shownDays.length === 0) return fallback;

  // The range ends today, and an unfinished day would understate the mean.
  const pastDays = shownDays.filter(({ date }) => date < range.to);
  const averagedDays = pastDays.length > 0 ? pastDays : shownDays;
  const mean = calculateMeanIntake(averagedDays);
  const kcal = formatTotal(mean.kcal, 'kcal');
  const sentences = [
    pastDays.length > 0
      ? t('trends.calorieSummary', { kcal, count: pastDays.length })
      : t('trends.todaySummary', { kcal }),
  ];
  if (mean.targetKcal !== null) {
    sentences.push(t('trends.targetSummary', { target: formatAmount(mean.targetKcal, 'kcal') }));
  }

  const points = shownDays.map((day) => ({
    date: day.date,
    value: day.kcal.amount,
    isFlagged: !day.kcal.isComplete || day.date === range.to,
  }));
  return (
    <ChartCard
      title={t('trends.calories')}
      legend={t('trends.calorieLegend')}
      figure={kcal}
      summary={sentences.join(' ')}
      dateRange={range}
      points={points}
      smoothedPoints={calculateMovingAverage(points.slice(0, pastDays.length))}
      referencePoints={shownDays.flatMap(({ date, targetKcal }) =>
        targetKcal === null ? [] : { date, value: targetKcal },
      )}
    />
  );
}
