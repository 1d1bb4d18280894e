import { describe, expect, it } from 'vitest';
import { buildProfile } from '../../test/builders.ts';
import { calculateCalorieTarget } from './calorie-target.ts';

const TODAY = '2027-06-10';
const MAN = {
  sex: 'male',
  birthDate: '1987-01-01',
  heightCm: 180,
  weightKg: 90,
  activityFactor: 1.375,
};
const WOMAN = {
  sex: 'female',
  birthDate: '1997-01-01',
  heightCm: 165,
  weightKg: 60,
  activityFactor: 1.2,
};
const SMALL_OLD_WOMAN = { ...WOMAN, birthDate: '1942-01-01', heightCm: 150, weightKg: 45 };

describe('calculateCalorieTarget', () => {
  it.each([
    ['maintain', 2516],
    ['lose', 1966],
    ['gain', 3066],
  ])('gives the goal %s at 0.5 kg a week %i kcal', (goal, expectedKcal) => {
    const profile = buildProfile({ ...MAN, goal, rateKgPerWeek: 0.5 });

    expect(calculateCalorieTarget(profile, TODAY)).toEqual({ kcal: expectedKcal, limit: null });
  });

  it('stops at 1,200 kcal for a woman and gives the achievable rate', () => {
    const profile = buildProfile({ ...WOMAN, goal: 'lose', rateKgPerWeek: 1 });

    expect(calculateCalorieTarget(profile, TODAY)).toEqual({
      kcal: 1200,
      limit: { reason: 'floor', achievableRateKgPerWeek: 0.35 },
    });
  });

  it('stops at 1,500 kcal for a man', () => {
    const profile = buildProfile({ ...MAN, goal: 'lose', rateKgPerWeek: 1 });

    expect(calculateCalorieTarget(profile, TODAY).kcal).toBe(1500);
  });

  it.each(['lose', 'maintain', 'gain'])(
    'promises no weight loss if the floor exceeds the expenditure, for the goal %s',
    (goal) => {
      const profile = buildProfile({ ...SMALL_OLD_WOMAN, goal, rateKgPerWeek: 0.1 });

      expect(calculateCalorieTarget(profile, TODAY)).toEqual({
        kcal: 1200,
        limit: { reason: 'lowExpenditure' },
      });
    },
  );

  it.each([
    ['at the age of 18', { birthDate: '2009-06-10' }],
    ['at a body mass index of 18.5', { heightCm: 200, weightKg: 74 }],
    ['to maintain weight in pregnancy', { goal: 'maintain', conditions: ['pregnancy'] }],
    ['for a target exactly at the floor', { rateKgPerWeek: 0.3494 }],
  ])('sets no limit %s', (_, overrides) => {
    const profile = buildProfile({ ...WOMAN, goal: 'lose', rateKgPerWeek: 0.25, ...overrides });

    expect(calculateCalorieTarget(profile, TODAY).limit).toBeNull();
  });

  it.each([
    ['pregnancy', { conditions: ['pregnancy'] }, 1584],
    ['underage', { birthDate: '2010-01-01' }, 1662],
    ['underweight', { weightKg: 50 }, 1464],
  ])('allows no deficit for the reason %s', (reason, overrides, expectedKcal) => {
    const profile = buildProfile({ ...WOMAN, goal: 'lose', rateKgPerWeek: 0.25, ...overrides });

    expect(calculateCalorieTarget(profile, TODAY)).toEqual({
      kcal: expectedKcal,
      limit: { reason },
    });
  });
});
