import type { CalendarDate } from '../dates/calendar-date.ts';
import { sumNutrients } from '../nutrients/nutrients.ts';
import {
  createPortionChooser,
  KCAL_TOLERANCE_RATIO,
  type PlannerInput,
} from './choose-portions.ts';
import {
  isSamePosition,
  MAIN_SLOTS,
  type PlannedMeal,
  type PlanPosition,
  type PlanSlot,
  toMealSlot,
} from './planned-meal.ts';
import type { FilledSlot } from './portion-costs.ts';
import { resolvePlannedMeal } from './rate-planned-meal.ts';

const ALTERNATIVE_COUNT = 5;

/** The relative size of the meals of a day. */
const SLOT_WEIGHTS = { breakfast: 25, lunch: 35, dinner: 32, snack: 10 };

/** A day has each snack from this target on, and below it only if its meals fall short. */
const SNACKS: { slot: PlanSlot; minTargetKcal: number }[] = [
  { slot: 'afternoonSnack', minTargetKcal: 1800 },
  { slot: 'morningSnack', minTargetKcal: 2600 },
  { slot: 'eveningSnack', minTargetKcal: 3400 },
];

function toFilledSlot(plannedMeal: PlannedMeal, { index, catalog }: PlannerInput): FilledSlot {
  const { date, slot, recipe, portion, substitutions } = plannedMeal;
  if (substitutions.length === 0 && index.recipes.includes(recipe)) {
    const { kcal, traits } = index.getServing(recipe);
    return { date, slot, recipeId: recipe.id, kcal: kcal.amount * portion, traits };
  }
  const { kcal } = sumNutrients(resolvePlannedMeal(plannedMeal, catalog).items);
  return { date, slot, recipeId: recipe.id, kcal: kcal.amount, traits: recipe.tags };
}

function collectRecipeIds(filledSlots: readonly FilledSlot[]): Set<string> {
  return new Set(filledSlots.map(({ recipeId }) => recipeId));
}

function isFilled(position: PlanPosition, filledSlots: readonly FilledSlot[]): boolean {
  return filledSlots.some((filledSlot) => isSamePosition(filledSlot, position));
}

/** Shares the day's remaining calories between `slot` and those of `otherSlots` that are empty. */
function calculateGoalKcal(
  { date, slot }: PlanPosition,
  otherSlots: readonly PlanSlot[],
  filledSlots: readonly FilledSlot[],
  targetKcal: number,
): number {
  const plannedKcal = filledSlots
    .filter((filledSlot) => filledSlot.date === date)
    .reduce((sum, { kcal }) => sum + kcal, 0);
  const weight = SLOT_WEIGHTS[toMealSlot(slot)];
  const otherWeight = otherSlots
    .filter((otherSlot) => otherSlot !== slot && !isFilled({ date, slot: otherSlot }, filledSlots))
    .reduce((sum, otherSlot) => sum + SLOT_WEIGHTS[toMealSlot(otherSlot)], 0);
  return ((targetKcal - plannedKcal) * weight) / (weight + otherWeight);
}

/**
 * Fills the empty slots of `dates`, in that order, and returns the new meals after `keptMeals`. It
 * repeats a recipe only if no unused one fits, and leaves a slot empty if none fits.
 */
export function planWeek(
  input: PlannerInput,
  dates: readonly CalendarDate[],
  keptMeals: readonly PlannedMeal[] = [],
): PlannedMeal[] {
  const { targetKcal } = input;
  const choosePortions = createPortionChooser(input);
  const meals = [...keptMeals];
  const filledSlots = keptMeals.map((meal) => toFilledSlot(meal, input));
  const snackSlots = SNACKS.filter(({ minTargetKcal }) => targetKcal >= minTargetKcal).map(
    ({ slot }) => slot,
  );
  // Lunch and dinner have the most recipes, so they come last and close the gap to the target.
  const daySlots: PlanSlot[] = ['breakfast', ...snackSlots, 'lunch', 'dinner'];

  /** Does nothing for a filled slot, so a second call with fewer exclusions is a fallback. */
  function fillSlot(
    position: PlanPosition,
    laterSlots: readonly PlanSlot[],
    excludedRecipeIds: ReadonlySet<string>,
  ): void {
    if (isFilled(position, filledSlots)) return;

    const goalKcal = calculateGoalKcal(position, laterSlots, filledSlots, targetKcal);
    const isSnack = toMealSlot(position.slot) === 'snack';
    if (isSnack && goalKcal <= targetKcal * KCAL_TOLERANCE_RATIO) return;

    const request = { ...position, goalKcal, filledSlots, excludedRecipeIds, maxCount: 1 };
    for (const { recipe, portion } of choosePortions(request)) {
      const meal = { ...position, recipe, portion, substitutions: [] };
      meals.push(meal);
      filledSlots.push(toFilledSlot(meal, input));
    }
  }

  for (const date of dates) {
    for (const [slotIndex, slot] of daySlots.entries()) {
      const laterSlots = daySlots.slice(slotIndex + 1);
      fillSlot({ date, slot }, laterSlots, collectRecipeIds(filledSlots));
      if (toMealSlot(slot) !== 'snack') fillSlot({ date, slot }, laterSlots, new Set());
    }
    // Limits on salt or carbohydrates can keep the portions too small for the target.
    for (const { slot } of SNACKS) {
      const sameDaySlots = filledSlots.filter((filledSlot) => filledSlot.date === date);
      fillSlot({ date, slot }, [], collectRecipeIds(filledSlots));
      fillSlot({ date, slot }, [], collectRecipeIds(sameDaySlots));
    }
  }
  return meals;
}

/** Lists other meals for `position`, at portions that keep its day on target. */
export function listAlternatives(
  input: PlannerInput,
  { date, slot }: PlanPosition,
  weekMeals: readonly PlannedMeal[],
): PlannedMeal[] {
  const position = { date, slot };
  const choosePortions = createPortionChooser(input);
  const weekSlots = weekMeals.map((meal) => toFilledSlot(meal, input));
  const filledSlots = weekSlots.filter((filledSlot) => !isSamePosition(filledSlot, position));
  const options = choosePortions({
    ...position,
    filledSlots,
    goalKcal: calculateGoalKcal(position, MAIN_SLOTS, filledSlots, input.targetKcal),
    excludedRecipeIds: collectRecipeIds(weekSlots.filter((filledSlot) => filledSlot.date === date)),
    maxCount: ALTERNATIVE_COUNT,
  });
  return options.map(({ recipe, portion }) => ({
    ...position,
    recipe,
    portion,
    substitutions: [],
  }));
}
