import { type } from 'arktype';
import { MEAL_SLOTS } from '../meals/meal-slot.ts';
import { mealSchema } from '../meals/meal.ts';
import { WEIGHT_KG_RANGE } from '../profiles/profile.ts';
import { createNumberSchema, type NumberRange } from '../text/number-range.ts';
import { EXERCISE_ACTIVITIES } from './exercise.ts';

export const QUICK_ADD_KCAL_RANGE: NumberRange = { min: 1, max: 5000 };
export const WATER_ML_RANGE: NumberRange = { min: 0, max: 5000 };
export const EXERCISE_MINUTES_RANGE: NumberRange = { min: 1, max: 1440 };
export const BURNED_KCAL_RANGE: NumberRange = { min: 0, max: 10_000 };

const slotSchema = type.enumerated(...MEAL_SLOTS);

/** What each type of diary entry records, apart from its id and dates. */
export const entryContentSchemas = {
  meal: type({ type: "'meal'", slot: slotSchema, meal: mealSchema }),
  quickAdd: type({
    type: "'quickAdd'",
    slot: slotSchema,
    kcal: createNumberSchema(QUICK_ADD_KCAL_RANGE),
  }),
  // Whole millilitres only: "1,5" means litres.
  water: type({ type: "'water'", ml: createNumberSchema(WATER_ML_RANGE).and('number.integer') }),
  exercise: type({
    type: "'exercise'",
    activity: type.enumerated(...EXERCISE_ACTIVITIES),
    minutes: createNumberSchema(EXERCISE_MINUTES_RANGE),
    kcalBurned: createNumberSchema(BURNED_KCAL_RANGE),
    /** Unless true, `kcalBurned` is the member's own figure, which no estimate may replace. */
    'isKcalEstimated?': 'boolean',
  }),
  weight: type({ type: "'weight'", kg: createNumberSchema(WEIGHT_KG_RANGE) }),
};

export type EntryContent = (typeof entryContentSchemas)[keyof typeof entryContentSchemas]['infer'];

/** A meal or a quick add. */
export function isFoodEntry<Entry extends EntryContent>(
  entry: Entry,
): entry is Extract<Entry, { type: 'meal' | 'quickAdd' }> {
  return entry.type === 'meal' || entry.type === 'quickAdd';
}
