import { type CalendarDate, countDaysBetween, type DateRange } from '@photo-calorie/domain';

const TICK_STEP_FACTORS = [1, 2, 5];
const TICK_INTERVAL_COUNT = 3;

/** Returns at least two round, evenly spaced values that enclose `values`, ascending. */
export function listAxisTicks(values: readonly number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = min === max ? Math.abs(min) * 0.02 || 1 : 0;
  const roughStep = (max - min + 2 * margin) / TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) ?? 10);

  const firstIndex = Math.floor((min - margin) / step);
  const lastIndex = Math.ceil((max + margin) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** Includes both ends. */
export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** Gives each day of `range` an equal column, and returns the center of that of `date`, from 0 to 1. */
export function getDateRatio(date: CalendarDate, range: DateRange): number {
  return (countDaysBetween(range.from, date) + 0.5) / countRangeDays(range);
}
