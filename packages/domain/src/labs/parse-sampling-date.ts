import { type CalendarDate, calendarDateSchema } from '../dates/calendar-date.ts';

const ISO_DATE = /\d{4}-\d{2}-\d{2}/g;
const YEAR_LAST_DATE = /\b(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d{2})\b/g;

function formatDate(year: string, month: string, day: string): string {
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns null unless `text` has exactly one reading as a date, and that is not after `today`. */
export function parseSamplingDate(text: string, today: CalendarDate): CalendarDate | null {
  const yearLastDates = [...text.matchAll(YEAR_LAST_DATE)].flatMap(
    ([, first = '', separator, second = '', year = '']) => {
      const dayFirstDate = formatDate(year, second, first);
      return separator === '.' ? dayFirstDate : [dayFirstDate, formatDate(year, first, second)];
    },
  );
  const [date, otherDate] = [
    ...new Set([...(text.match(ISO_DATE) ?? []), ...yearLastDates]),
  ].filter((candidate) => calendarDateSchema.allows(candidate));
  return date && !otherDate && date <= today ? date : null;
}
