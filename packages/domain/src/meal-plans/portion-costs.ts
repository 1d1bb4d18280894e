import { isWeekend } from 'date-fns/isWeekend';
import type { CheckLevel } from '../checks/check-level.ts';
import { toSystemDate } from '../dates/calendar-date.ts';
import type { MealSlot } from '../meals/meal-slot.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { type PlanPosition, toMealSlot } from './planned-meal.ts';
import type { PortionOption } from './portion-options.ts';

const WEEKDAY_MINUTES: Record<MealSlot, number> = {
  breakfast: 15,
  lunch: 30,
  dinner: 35,
  snack: 10,
};
const WEEKEND_MINUTES: Record<MealSlot, number> = {
  breakfast: 35,
  lunch: 90,
  dinner: 90,
  snack: 20,
};

const LEVEL_COSTS: Record<CheckLevel, number> = {
  unremarkable: 0,
  notRated: 4,
  noteworthy: 6,
  critical: Infinity,
};

const COSTS = {
  perRepeat: 100,
  missedTolerance: 10,
  avoidedRecipe: 10,
  perServingFromOne: 1,
  perTraitOfDay: 1,
  perKcalTolerance: 0.5,
  perTraitOfWeek: 0.15,
  perExcessMinute: 0.15,
};

/** What the planner needs to know of a meal that is already in the week. */
export interface FilledSlot extends PlanPosition {
  recipeId: string;
  kcal: number;
  traits: readonly string[];
}

export interface SlotGoal {
  kcal: number;
  toleranceKcal: number;
  maxMinutes: number;
}

export function getMaxMinutes({ date, slot }: PlanPosition): number {
  const minutesBySlot = isWeekend(toSystemDate(date)) ? WEEKEND_MINUTES : WEEKDAY_MINUTES;
  return minutesBySlot[toMealSlot(slot)];
}

/** In multiples of the tolerance. */
function getKcalError(option: PortionOption, goal: SlotGoal): number {
  return Math.abs(option.kcal - goal.kcal) / goal.toleranceKcal;
}

export function getExcessMinutes(recipe: Recipe, goal: SlotGoal): number {
  return Math.max(0, (recipe.durationMinutes ?? 0) - goal.maxMinutes);
}

function isOnTarget(option: PortionOption, goal: SlotGoal): boolean {
  return getKcalError(option, goal) <= 1;
}

export function isPreferred(option: PortionOption, goal: SlotGoal): boolean {
  return (
    isOnTarget(option, goal) &&
    option.level === 'unremarkable' &&
    getExcessMinutes(option.recipe, goal) === 0
  );
}

export function getPortionCost(option: PortionOption, goal: SlotGoal): number {
  const kcalCost = isOnTarget(option, goal) ? COSTS.perKcalTolerance : COSTS.missedTolerance;
  return (
    LEVEL_COSTS[option.level] +
    getKcalError(option, goal) * kcalCost +
    getExcessMinutes(option.recipe, goal) * COSTS.perExcessMinute +
    Math.abs(option.portion - 1) * COSTS.perServingFromOne
  );
}

/** Returns a function that gives the cost of a recipe's likeness to the rest of the week. */
export function createSimilarityRater(
  { date }: PlanPosition,
  filledSlots: readonly FilledSlot[],
  avoidedRecipeIds: readonly string[],
): (recipeId: string, traits: readonly string[]) => number {
  const costsByRecipeId = new Map(avoidedRecipeIds.map((id) => [id, COSTS.avoidedRecipe]));
  const costsByTrait = new Map<string, number>();
  for (const { date: filledDate, recipeId, traits } of filledSlots) {
    const traitCost = filledDate === date ? COSTS.perTraitOfDay : COSTS.perTraitOfWeek;
    for (const trait of traits) costsByTrait.set(trait, (costsByTrait.get(trait) ?? 0) + traitCost);
    costsByRecipeId.set(recipeId, (costsByRecipeId.get(recipeId) ?? 0) + COSTS.perRepeat);
  }

  return (recipeId, traits) =>
    traits.reduce(
      (cost, trait) => cost + (costsByTrait.get(trait) ?? 0),
      costsByRecipeId.get(recipeId) ?? 0,
    );
}
