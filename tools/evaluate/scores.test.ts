import { describe, expect, it } from 'vitest';
import { formatScore, scoreMeanError, scoreMedianError, scoreShare } from './scores.ts';

describe('scoreMedianError', () => {
  it.each([
    [[110, 80, 400], 0.2],
    [[110, 80, 140, 400], 0.3],
  ])('scores %j against 100 as %d', (amounts, expectedError) => {
    const score = scoreMedianError(amounts.map((actual) => ({ actual, expected: 100 })));

    expect(score.value).toBeCloseTo(expectedError);
  });

  it.each([undefined, null, 0])('skips the expected value %s', (expected) => {
    expect(scoreMedianError([{ actual: 5, expected }]).value).toBeNull();
  });
});

describe('scoreMeanError', () => {
  it('divides the sum of absolute errors by the sum of expected values', () => {
    const score = scoreMeanError([
      { actual: 200, expected: 100 },
      { actual: 800, expected: 900 },
    ]);

    expect(score).toEqual({ value: 0.2, basis: '2 cases' });
  });
});

describe('formatScore', () => {
  it.each([
    [[true, false, false], '33.3 % (1 of 3)'],
    [[], 'nothing to score'],
  ])('formats the share of %j', (values, expected) => {
    expect(formatScore(scoreShare(values, Boolean))).toBe(expected);
  });
});
