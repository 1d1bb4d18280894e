import { getDateRatio, listAxisTicks } from './chart-scales.ts';

describe('listAxisTicks', () => {
  it.each([
    [
      [72.4, 74.9],
      [72, 73, 74, 75],
    ],
    [
      [0.11, 0.38],
      [0.1, 0.2, 0.3, 0.4],
    ],
    [[70], [68, 69, 70, 71, 72]],
    [[0], [-1, 0, 1]],
  ])('encloses %j with %j', (values, expectedTicks) => {
    expect(listAxisTicks(values)).toEqual(expectedTicks);
  });
});

describe('getDateRatio', () => {
  it.each([
    ['2027-07-10', '2027-07-10', 0.5],
    ['2027-07-10', '2027-07-11', 0.25],
    ['2027-07-06', '2027-07-10', 0.9],
  ])('puts 10 July on an axis from %s to %s at %d', (from, to, expectedRatio) => {
    expect(getDateRatio('2027-07-10', { from, to })).toBe(expectedRatio);
  });
});
