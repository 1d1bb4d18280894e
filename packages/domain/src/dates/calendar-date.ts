import { type } from 'arktype';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A day without a time or a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** `Date` rejects an impossible day or rolls it over into the next month. */
function isExistingDate(date: string): boolean {
  return new Date(date).getUTCDate() === Number(date.slice(-2));
}

export const calendarDateSchema = type(/^(?:19|20)\d{2}-\d{2}-\d{2}$/).narrow(
  (date, context) => isExistingDate(date) || context.mustBe('a date that exists'),
);

export const timeZoneSchema = type('0 < string <= 64').narrow(
  (timeZone, context) => isTimeZone(timeZone) || context.mustBe('an IANA time zone'),
);

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive; the lower-case key keeps the cache bounded.
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formattersByTimeZone.set(cacheKey, formatter);
  return formatter;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the date that a calendar in `timeZone` shows at `instant`. */
export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return getFormatter(timeZone)
    .format(instant)
    .replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

/** Returns noon of `date` in the system time zone, for date pickers and formatters. */
export function toSystemDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function fromSystemDate(systemDate: Date): CalendarDate {
  return formatISO(systemDate, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromSystemDate(addDays(toSystemDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toSystemDate(endDate), toSystemDate(startDate));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return fromSystemDate(startOfISOWeek(toSystemDate(date)));
}

export function getAgeYears(birthDate: CalendarDate, today: CalendarDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
