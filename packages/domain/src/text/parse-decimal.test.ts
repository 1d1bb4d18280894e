import { describe, expect, it } from 'vitest';
import { parseDecimal } from './parse-decimal.ts';

describe('parseDecimal', () => {
  it.each([
    ['68,4', 68.4],
    ['68.4', 68.4],
    ['12,5', 12.5],
    [' 250 ', 250],
    [',5', 0.5],
    ['70,', 70],
    ['0,125', 0.125],
    ['1.500', 1500],
    ['1,500', 1500],
    ['1 500', 1500],
    ["1'500", 1500],
    ['1.024,5', 1024.5],
    ['1,024.5', 1024.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', 'abc', '-5', '1e3', '1,2,3', '1.500.5', '12 g', ','])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
