import { describe, expect, it } from 'vitest';
import { matchesSearchText } from './search-text.ts';

describe('matchesSearchText', () => {
  it.each([
    ['Anna Müller', 'Mueller'],
    ['Anna Müller', 'muller'],
    ['Anna Mueller', 'Müller'],
    ['Anna Müller', 'müller, anna '],
    ['José Weiß', 'jose weiss'],
    ['Österreich', 'oster'],
    ['America/New York', 'new york'],
    ['Anna Müller', ''],
  ])('finds %j by %j', (label, searchText) => {
    expect(matchesSearchText(label, searchText)).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearchText('Anna Müller', 'anna meier')).toBe(false);
  });
});
