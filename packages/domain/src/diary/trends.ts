import { addCalendarDays, type CalendarDate, getWeekStart } from '../dates/calendar-date.ts';
import type { NutrientTotal } from '../nutrients/nutrients.ts';

export const TREND_PERIODS = ['week', 'month', 'year'] as const;

export type TrendPeriod = (typeof TREND_PERIODS)[number];

const PERIOD_DAY_COUNTS: Record<TrendPeriod, number> = { week: 7, month: 30, year: 365 };

/** Includes both dates. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export interface DatedWeight {
  date: CalendarDate;
  kg: number;
}

interface DatedValue {
  date: CalendarDate;
  value: number;
}

interface CalorieIntake {
  kcal: NutrientTotal;
  targetKcal: number | null;
}

interface DatedIntake extends CalorieIntake {
  date: CalendarDate;
}

export function getTrendRange(period: TrendPeriod, lastDate: CalendarDate): DateRange {
  return { from: addCalendarDays(lastDate, 1 - PERIOD_DAY_COUNTS[period]), to: lastDate };
}

export function filterByDateRange<Item extends { date: CalendarDate }>(
  items: readonly Item[],
  { from, to }: DateRange,
): Item[] {
  return items.filter(({ date }) => date >= from && date <= to);
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns each day's last weight in kg, ascending by date. */
export function listDailyWeights(weights: readonly DatedWeight[]): DatedValue[] {
  const kgByDate = new Map(weights.map(({ date, kg }) => [date, kg]));
  return [...kgByDate]
    .map(([date, value]) => ({ date, value }))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}

/** Returns the mean of the seven days up to each point in `range`. Points before `range` count too. */
export function calculateMovingAverage(
  points: readonly DatedValue[],
  range: DateRange,
): DatedValue[] {
  return filterByDateRange(points, range).map(({ date }) => {
    const weekPoints = filterByDateRange(points, getTrendRange('week', date));
    return { date, value: calculateMean(weekPoints.map(({ value }) => value)) };
  });
}

/** `days` must not be empty. A day without food entries does not belong in it: it is not a fast. */
export function calculateMeanIntake(days: readonly CalorieIntake[]): CalorieIntake {
  const targets = days.flatMap(({ targetKcal }) => targetKcal ?? []);
  return {
    kcal: {
      amount: Math.round(calculateMean(days.map(({ kcal }) => kcal.amount))),
      isComplete: days.every(({ kcal }) => kcal.isComplete),
    },
    targetKcal: targets.length > 0 ? Math.round(calculateMean(targets)) : null,
  };
}

/** Returns the daily mean of each calendar week that occurs in `days`, dated on its Monday. */
export function listWeeklyIntakes(days: readonly DatedIntake[]): DatedIntake[] {
  const weekStarts = new Set(days.map(({ date }) => getWeekStart(date)));
  return [...weekStarts].map((date) => {
    const weekDays = filterByDateRange(days, { from: date, to: addCalendarDays(date, 6) });
    return { date, ...calculateMeanIntake(weekDays) };
  });
}
