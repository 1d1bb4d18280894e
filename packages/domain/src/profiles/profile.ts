import { type } from 'arktype';
import { type CalendarDate, calendarDateSchema, getAgeYears } from '../dates/calendar-date.ts';
import { createNumberSchema, type NumberRange } from '../text/number-range.ts';

export const SEXES = ['female', 'male'] as const;
export const ACTIVITY_FACTORS = [1.2, 1.375, 1.55, 1.725, 1.9] as const;
export const GOALS = ['lose', 'maintain', 'gain'] as const;
export const CONDITIONS = [
  'hypertension',
  'diabetes2',
  'cholesterol',
  'gout',
  'ibs',
  'celiac',
  'pregnancy',
] as const;
export const MEDICATIONS = ['statin', 'anticoagulant', 'tetracycline', 'antihypertensive'] as const;
export const DIETS = ['vegetarian', 'vegan', 'pescatarian', 'noPork'] as const;

export type Sex = (typeof SEXES)[number];
export type ActivityFactor = (typeof ACTIVITY_FACTORS)[number];
export type Goal = (typeof GOALS)[number];
export type Condition = (typeof CONDITIONS)[number];
export type Medication = (typeof MEDICATIONS)[number];
export type Diet = (typeof DIETS)[number];

export const AGE_YEARS_RANGE: NumberRange = { min: 16, max: 120 };
export const HEIGHT_CM_RANGE: NumberRange = { min: 100, max: 250 };
export const WEIGHT_KG_RANGE: NumberRange = { min: 30, max: 300 };
export const MAX_ALLERGEN_LENGTH = 60;
const MAX_ALLERGEN_COUNT = 100;

export const profileSchema = type({
  sex: type.enumerated(...SEXES),
  birthDate: calendarDateSchema,
  heightCm: createNumberSchema(HEIGHT_CM_RANGE),
  weightKg: createNumberSchema(WEIGHT_KG_RANGE),
  activityFactor: type.enumerated(...ACTIVITY_FACTORS),
  goal: type.enumerated(...GOALS),
  rateKgPerWeek: '0 <= number <= 1',
  /** Values of `ALLERGENS`, and free text as the member typed it. */
  allergens: type(`0 < string <= ${MAX_ALLERGEN_LENGTH}`).array().atMostLength(MAX_ALLERGEN_COUNT),
  conditions: type
    .enumerated(...CONDITIONS)
    .array()
    .atMostLength(CONDITIONS.length),
  medications: type
    .enumerated(...MEDICATIONS)
    .array()
    .atMostLength(MEDICATIONS.length),
  diets: type
    .enumerated(...DIETS)
    .array()
    .atMostLength(DIETS.length),
  /** Food ids and recipe tags. */
  dislikes: type('0 < string <= 80').array().atMostLength(200),
});

export type Profile = typeof profileSchema.infer;

/** The part of a profile that selects and configures the checks. */
export type HealthProfile = Pick<Profile, 'allergens' | 'conditions' | 'medications'>;

/** Celiac disease counts, because the allergy check covers it. */
export function hasAllergies({ allergens, conditions }: HealthProfile): boolean {
  return allergens.length > 0 || conditions.includes('celiac');
}

export function isAllowedAge(birthDate: CalendarDate, today: CalendarDate): boolean {
  const ageYears = getAgeYears(birthDate, today);
  return ageYears >= AGE_YEARS_RANGE.min && ageYears <= AGE_YEARS_RANGE.max;
}

/** A form's initial and submitted values. */
export interface ProfileEdit {
  before: Profile;
  after: Profile;
}

function mergeLists<Value>(latest: Value[], before: Value[], after: Value[]): Value[] {
  const addedValues = after.filter((value) => !before.includes(value));
  const removedValues = before.filter((value) => !after.includes(value));
  return [...new Set([...latest, ...addedValues])].filter(
    (value) => !removedValues.includes(value),
  );
}

/** A three-way merge: what another device has changed since `before` stays in `latest`. */
export function mergeProfileEdit(latest: Profile, { before, after }: ProfileEdit): Profile {
  const changedFields = Object.entries(after).filter(
    ([name, value]) => value !== before[name as keyof Profile],
  );
  return {
    ...latest,
    ...Object.fromEntries(changedFields),
    allergens: mergeLists(latest.allergens, before.allergens, after.allergens),
    conditions: mergeLists(latest.conditions, before.conditions, after.conditions),
    medications: mergeLists(latest.medications, before.medications, after.medications),
    diets: mergeLists(latest.diets, before.diets, after.diets),
    dislikes: mergeLists(latest.dislikes, before.dislikes, after.dislikes),
  };
}
