import { type CalendarDate, countDaysBetween } from '@photo-calorie/domain';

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

/** Returns 0 for `from` and 1 for `to`; 0.5 if they are the same day. */
export function getDateRatio(date: CalendarDate, from: CalendarDate, to: CalendarDate): number {
  return from === to ? 0.5 : countDaysBetween(from, date) / countDaysBetween(from, to);
}
