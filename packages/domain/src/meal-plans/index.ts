export type { PlannerInput } from './choose-portions.ts';
export * from './plan-week.ts';
export * from './planned-meal.ts';
export { createPlannedMealRater, type RatedPlannedMeal } from './rate-planned-meal.ts';
