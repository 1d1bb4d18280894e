import { type CalendarDate, getAgeYears } from '../dates/calendar-date.ts';
import { roundToDigits } from '../nutrients/nutrients.ts';
import type { Profile } from '../profiles/profile.ts';

const MIFFLIN_ST_JEOR_OFFSET_KCAL = { female: -161, male: 5 };
const FLOOR_KCAL = { female: 1200, male: 1500 };
const GOAL_SIGNS = { lose: -1, maintain: 0, gain: 1 };
const DAILY_KCAL_PER_WEEKLY_KG = 7700 / 7;
const ADULT_AGE_YEARS = 18;
const UNDERWEIGHT_BMI = 18.5;

export type TargetInput = Omit<Profile, 'allergens' | 'medications' | 'diets' | 'dislikes'>;

export type TargetLimit =
  | { reason: 'pregnancy' | 'underage' | 'underweight' | 'lowExpenditure' }
  | { reason: 'floor'; achievableRateKgPerWeek: number };

export interface CalorieTarget {
  kcal: number;
  /** Why the target is higher than the goal asks for, if it is. */
  limit: TargetLimit | null;
}

function calculateDailyExpenditureKcal(input: TargetInput, ageYears: number): number {
  const { sex, weightKg, heightCm, activityFactor } = input;
  const restingKcal =
    10 * weightKg + 6.25 * heightCm - 5 * ageYears + MIFFLIN_ST_JEOR_OFFSET_KCAL[sex];
  return restingKcal * activityFactor;
}

function findDeficitLimit(input: TargetInput, ageYears: number): TargetLimit | null {
  if (input.goal !== 'lose') return null;
  if (input.conditions.includes('pregnancy')) return { reason: 'pregnancy' };
  if (ageYears < ADULT_AGE_YEARS) return { reason: 'underage' };

  const bodyMassIndex = input.weightKg / (input.heightCm / 100) ** 2;
  return bodyMassIndex < UNDERWEIGHT_BMI ? { reason: 'underweight' } : null;
}

function getFloorLimit(deficitKcal: number): TargetLimit {
  const achievableRateKgPerWeek = roundToDigits(deficitKcal / DAILY_KCAL_PER_WEEKLY_KG, 2);
  return achievableRateKgPerWeek > 0
    ? { reason: 'floor', achievableRateKgPerWeek }
    : { reason: 'lowExpenditure' };
}

export function calculateCalorieTarget(input: TargetInput, date: CalendarDate): CalorieTarget {
  const ageYears = getAgeYears(input.birthDate, date);
  const expenditureKcal = calculateDailyExpenditureKcal(input, ageYears);
  const deficitLimit = findDeficitLimit(input, ageYears);
  const goalKcal = GOAL_SIGNS[input.goal] * input.rateKgPerWeek * DAILY_KCAL_PER_WEEKLY_KG;
  const kcal = Math.round(deficitLimit ? expenditureKcal : expenditureKcal + goalKcal);

  const floorKcal = FLOOR_KCAL[input.sex];
  if (kcal >= floorKcal) return { kcal, limit: deficitLimit };
  return { kcal: floorKcal, limit: deficitLimit ?? getFloorLimit(expenditureKcal - floorKcal) };
}
