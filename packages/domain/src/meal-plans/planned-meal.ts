import { type } from 'arktype';
import {
  addCalendarDays,
  type CalendarDate,
  calendarDateSchema,
  getWeekStart,
} from '../dates/calendar-date.ts';
import type { MealSlot } from '../meals/meal-slot.ts';
import { MAX_MEAL_ITEM_COUNT } from '../meals/meal.ts';
import { recipeSchema } from '../recipes/recipe.ts';
import { substitutionSchema } from '../recipes/substitutions.ts';
import { createNumberSchema, type NumberRange } from '../text/number-range.ts';

const DAYS_PER_WEEK = 7;

export const PLAN_SLOTS = [
  'breakfast',
  'morningSnack',
  'lunch',
  'afternoonSnack',
  'dinner',
  'eveningSnack',
] as const;

/** Every day has these; a snack slot is filled only where the calorie target needs it. */
export const MAIN_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;

export type PlanSlot = (typeof PLAN_SLOTS)[number];

/** In servings. */
export const PORTION_STEP = 0.25;
export const PORTION_RANGE: NumberRange = { min: 0.25, max: 4 };

export const planPositionSchema = type({
  date: calendarDateSchema,
  slot: type.enumerated(...PLAN_SLOTS),
});

export const plannedMealSchema = planPositionSchema.merge({
  /** Without `substitutions` applied. */
  recipe: recipeSchema,
  portion: createNumberSchema(PORTION_RANGE).narrow(
    (portion, context) =>
      portion % PORTION_STEP === 0 || context.mustBe(`a multiple of ${PORTION_STEP}`),
  ),
  substitutions: substitutionSchema.array().atMostLength(MAX_MEAL_ITEM_COUNT),
});

export type PlanPosition = typeof planPositionSchema.infer;
export type PlannedMeal = typeof plannedMealSchema.infer;

export function toMealSlot(slot: PlanSlot): MealSlot {
  return MAIN_SLOTS.find((mainSlot) => mainSlot === slot) ?? 'snack';
}

export function isSamePosition(left: PlanPosition, right: PlanPosition): boolean {
  return left.date === right.date && left.slot === right.slot;
}

export function listPlanDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(weekStart, index));
}

/** Returns the Mondays of the two weeks that can be planned. */
export function getPlanWeekStarts(today: CalendarDate): Record<'current' | 'next', CalendarDate> {
  const current = getWeekStart(today);
  return { current, next: addCalendarDays(current, DAYS_PER_WEEK) };
}

export function hasRepeatedRecipe(meals: readonly Pick<PlannedMeal, 'recipe'>[]): boolean {
  return new Set(meals.map(({ recipe }) => recipe.id)).size < meals.length;
}

export function hasEmptyMainSlot(weekMeals: readonly PlanPosition[]): boolean {
  const mainMeals = weekMeals.filter(({ slot }) => toMealSlot(slot) !== 'snack');
  return mainMeals.length < DAYS_PER_WEEK * MAIN_SLOTS.length;
}
