import { expect, it } from 'vitest';
import { isMoreSevere, isWarningLevel } from './check-level.ts';

it.each([
  ['critical', true],
  ['noteworthy', true],
  ['notRated', false],
  ['unremarkable', false],
])('counts %s as a warning: %s', (level, expected) => {
  expect(isWarningLevel(level)).toBe(expected);
});

it.each([
  ['critical', 'noteworthy', true],
  ['notRated', 'unremarkable', true],
  ['notRated', 'noteworthy', false],
  ['critical', 'critical', false],
])('ranks %s above %s: %s', (level, otherLevel, expected) => {
  expect(isMoreSevere(level, otherLevel)).toBe(expected);
});
