import type { DailyIntake } from '@photo-calorie/api-contract';
import {
  calculateMeanIntake,
  calculateMovingAverage,
  countDaysBetween,
  type DatedWeight,
  type DateRange,
  filterByDateRange,
  listDailyWeights,
  listWeeklyIntakes,
  roundToDigits,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/bar-chart.tsx';
import { LineChart } from '../../components/line-chart.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ChartCard, Figure, LegendItem } from './chart-card.tsx';

const MAX_DAILY_BAR_COUNT = 31;
const CHANGE_SIGNS = { fell: '−', rose: '+', steady: '±' };

interface TrendChartProps {
  /** Ends today. */
  range: DateRange;
  /** Shown if `range` holds no data. */
  fallback?: ReactNode;
}

interface WeightChartProps extends TrendChartProps {
  /** Those before `range` still count for the smoothed line. */
  weights: readonly DatedWeight[];
}

function getDirection(changeKg: number): keyof typeof CHANGE_SIGNS {
  if (changeKg === 0) return 'steady';
  return changeKg < 0 ? 'fell' : 'rose';
}

export function WeightChart({ weights, range, fallback }: WeightChartProps): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'trends.weight' });
  const { formatAmount, formatDate } = useFormatters();
  const dailyWeights = listDailyWeights(weights);
  const points = filterByDateRange(dailyWeights, range);
  const averages = calculateMovingAverage(dailyWeights, range);
  const lastPoint = points.at(-1);
  const firstAverage = averages[0];
  const lastAverage = averages.at(-1);
  if (!lastPoint || !firstAverage || !lastAverage) return fallback;

  const hasTrend = points.length > 1;
  const changeKg = roundToDigits(lastAverage.value - firstAverage.value, 1);
  const direction = getDirection(changeKg);
  const change = formatAmount(Math.abs(changeKg), 'kg', 1);
  const weight = formatAmount(lastPoint.value, 'kg', 1);
  const sentences = [t('summary', { weight, date: formatDate(lastPoint.date, 'withYear') })];
  if (hasTrend) sentences.push(t(direction, { change }));

  return (
    <ChartCard
      title={t('title')}
      figures={
        <>
          <Figure
            value={weight}
            caption={t('lastDate', { date: formatDate(lastPoint.date, 'short') })}
          />
          {hasTrend && (
            <Figure isSecondary value={CHANGE_SIGNS[direction] + change} caption={t('change')} />
          )}
        </>
      }
      legend={
        <>
          <LegendItem mark="dot" label={t('measurement')} />
          {hasTrend && <LegendItem mark="line" label={t('average')} />}
        </>
      }
    >
      <LineChart
        summary={sentences.join(' ')}
        dateRange={range}
        allowsWeekdays
        points={points}
        smoothedPoints={averages}
      />
    </ChartCard>
  );
}

interface CalorieChartProps extends TrendChartProps {
  /** Without targets, the chart shows none. */
  days: readonly DailyIntake[];
}

export function CalorieChart({ days, range, fallback }: CalorieChartProps): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'trends.calories' });
  const { formatAmount, formatTotal } = useFormatters();
  const shownDays = filterByDateRange(days, range);
  if (shownDays.length === 0) return fallback;

  // Today is unfinished and would understate a mean, so it counts only while it is the only day.
  const pastDays = shownDays.filter(({ date }) => date < range.to);
  const hasPastDays = pastDays.length > 0;
  const averagedDays = hasPastDays ? pastDays : shownDays;
  const mean = calculateMeanIntake(averagedDays);
  const kcal = formatTotal(mean.kcal, 'kcal');
  const caption = hasPastDays ? t('mean', { count: pastDays.length }) : t('todaySoFar');
  const target = mean.targetKcal === null ? null : formatAmount(mean.targetKcal, 'kcal');
  const sentences = [`${caption}: ${kcal}.`];
  if (target) sentences.push(`${t('meanTarget')}: ${target}.`);

  const isWeekly = countDaysBetween(range.from, range.to) >= MAX_DAILY_BAR_COUNT;
  const bars = (isWeekly ? listWeeklyIntakes(averagedDays) : shownDays).map((intake) => ({
    date: intake.date,
    value: intake.kcal.amount,
    isHollow: !intake.kcal.isComplete || intake.date === range.to,
    target: intake.targetKcal,
  }));

  return (
    <ChartCard
      title={t('title')}
      figures={
        <>
          <Figure value={kcal} caption={caption} />
          {target && <Figure isSecondary value={target} caption={t('meanTarget')} />}
        </>
      }
      legend={
        <>
          <LegendItem mark="bar" label={isWeekly ? t('weeklyMean') : t('eaten')} />
          {bars.some(({ isHollow }) => isHollow) && (
            <LegendItem mark="hollowBar" label={t('incomplete')} />
          )}
          {target && <LegendItem mark="dashedLine" label={t('target')} />}
        </>
      }
    >
      <BarChart
        summary={sentences.join(' ')}
        dateRange={range}
        allowsWeekdays
        bars={bars}
        daysPerBar={isWeekly ? 7 : 1}
      />
    </ChartCard>
  );
}
