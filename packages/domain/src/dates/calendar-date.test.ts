import { describe, expect, it } from 'vitest';
import {
  addCalendarDays,
  calendarDateSchema,
  getAgeYears,
  getCalendarDate,
  getWeekStart,
  timeZoneSchema,
} from './calendar-date.ts';

describe('getCalendarDate', () => {
  it.each([
    ['Europe/Berlin', '2027-07-11'],
    ['UTC', '2027-07-10'],
    ['America/Los_Angeles', '2027-07-10'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getCalendarDate(new Date('2027-07-10T22:30:00Z'), timeZone)).toBe(expected);
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['2027-10-31', 1, '2027-11-01'],
    ['2027-03-30', -6, '2027-03-24'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});

describe('getWeekStart', () => {
  it('returns the preceding Monday for a Sunday', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });
});

describe('getAgeYears', () => {
  it.each([
    ['2027-06-14', 15],
    ['2027-06-15', 16],
  ])('counts completed years on %s', (today, expected) => {
    expect(getAgeYears('2011-06-15', today)).toBe(expected);
  });
});

describe('calendarDateSchema', () => {
  it('accepts a leap day', () => {
    expect(calendarDateSchema.allows('2028-02-29')).toBe(true);
  });

  it.each([
    '2027-02-29',
    '2027-02-30',
    '2027-01-00',
    '2027-01-32',
    '2027-13-01',
    '0000-01-01',
    '10.02.2027',
  ])('rejects %s', (date) => {
    expect(calendarDateSchema.allows(date)).toBe(false);
  });
});

describe('timeZoneSchema', () => {
  it('rejects an unknown zone', () => {
    expect(timeZoneSchema.allows('Europe/Atlantis')).toBe(false);
  });
});
