import { describe, expect, it } from 'vitest';
import { buildProfile } from '../../test/builders.ts';
import { isAllowedAge, mergeProfileEdit } from './profile.ts';

describe('isAllowedAge', () => {
  it.each([
    ['2011-07-11', false],
    ['2011-07-10', true],
    ['1906-07-11', true],
    ['1906-07-10', false],
  ])('on 10 July 2027 gives the birth date %s the result %s', (birthDate, expected) => {
    expect(isAllowedAge(birthDate, '2027-07-10')).toBe(expected);
  });
});

describe('mergeProfileEdit', () => {
  const before = buildProfile({ heightCm: 170, weightKg: 70, allergens: ['milk'] });

  it('keeps an allergen that another device added', () => {
    const latest = { ...before, allergens: ['milk', 'peanuts'] };
    const after = { ...before, allergens: ['milk', 'eggs'] };

    const { allergens } = mergeProfileEdit(latest, { before, after });

    expect(allergens).toEqual(['milk', 'peanuts', 'eggs']);
  });

  it('removes an allergen that the edit removed', () => {
    const after = { ...before, allergens: [] };

    expect(mergeProfileEdit(before, { before, after }).allergens).toEqual([]);
  });

  it('lists an allergen once if both devices added it', () => {
    const after = { ...before, allergens: ['milk', 'eggs'] };

    expect(mergeProfileEdit(after, { before, after }).allergens).toEqual(['milk', 'eggs']);
  });

  it('keeps a newer weight when the height is edited', () => {
    const latest = { ...before, weightKg: 68 };
    const after = { ...before, heightCm: 172 };

    const profile = mergeProfileEdit(latest, { before, after });

    expect(profile).toMatchObject({ heightCm: 172, weightKg: 68 });
  });
});
