import {
  calendarDateSchema,
  PLAN_SLOTS,
  plannedMealSchema,
  planPositionSchema,
  recipeIdSchema,
} from '@photo-calorie/domain';
import { type } from 'arktype';
import { idSchema, type Route } from './route.ts';

/** Holds no levels: the reader rates each meal for the current profile. */
const mealPlanSchema = type({
  weekStart: calendarDateSchema,
  /** False while the week holds at most the recipes that the member put there. */
  isGenerated: 'boolean',
  meals: plannedMealSchema.array(),
});

const mealChoiceSchema = plannedMealSchema.omit('recipe').merge({ recipeId: recipeIdSchema });
const weekParamsSchema = type({ weekStart: calendarDateSchema });

export type MealPlan = typeof mealPlanSchema.infer;
export type MealChoice = typeof mealChoiceSchema.infer;

export const getMealPlanRoute = {
  method: 'GET',
  path: '/v1/meal-plans/:weekStart',
  summary: 'Read the plan of the week that starts on that Monday',
  access: 'consentingMember',
  params: weekParamsSchema,
  response: mealPlanSchema,
} satisfies Route;

export const generateMealPlanRoute = {
  method: 'PUT',
  path: '/v1/meal-plans/:weekStart',
  summary: 'Plan this or next week, or replace its meals from today on',
  access: 'consentingMember',
  params: weekParamsSchema,
  body: type({
    /** Seeds the planner. Repeating the last one changes nothing. */
    generationId: idSchema,
    /** Today's slots that must stay, because their meals are logged. */
    keptSlots: type
      .enumerated(...PLAN_SLOTS)
      .array()
      .atMostLength(PLAN_SLOTS.length),
  }),
  response: mealPlanSchema,
} satisfies Route;

export type PlanGeneration = typeof generateMealPlanRoute.body.infer;

export const savePlannedMealRoute = {
  method: 'POST',
  path: '/v1/planned-meals',
  summary: 'Put a recipe into a slot of this or next week',
  access: 'consentingMember',
  body: mealChoiceSchema,
  response: mealPlanSchema,
} satisfies Route;

export const deletePlannedMealRoute = {
  method: 'DELETE',
  path: '/v1/planned-meals/:date/:slot',
  summary: 'Empty a slot',
  access: 'consentingMember',
  params: planPositionSchema,
  response: mealPlanSchema,
} satisfies Route;

export const listMealAlternativesRoute = {
  method: 'GET',
  path: '/v1/planned-meals/:date/:slot/alternatives',
  summary: 'List other meals for a slot, at portions that keep the day on target',
  access: 'consentingMember',
  params: planPositionSchema,
  query: type({ seedId: idSchema }),
  response: type({ meals: plannedMealSchema.array() }),
} satisfies Route;
