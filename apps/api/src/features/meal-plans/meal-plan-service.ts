import type { MealChoice, MealPlan, PlanGeneration } from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  getCalendarDate,
  getPlanWeekStarts,
  getWeekStart,
  isSamePosition,
  listAlternatives,
  listPlanDates,
  type PlannedMeal,
  type PlannerInput,
  type PlanPosition,
  planWeek,
} from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { User } from '../accounts/user-tables.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';
import { findProfile, findTargetKcal } from '../profiles/profile-repository.ts';
import { getRecipe } from '../recipes/recipe-service.ts';
import {
  deleteMealPlansBefore,
  readMealPlan,
  upsertMealPlan,
  type WeekContent,
} from './meal-plan-repository.ts';

async function createPlannerInput(
  { database, catalog, recipeLibrary, clock }: Dependencies,
  user: User,
  seedId: string,
): Promise<PlannerInput> {
  const today = getCalendarDate(clock.getTime(), user.timeZone);
  const profile = await findProfile(database, user);
  const targetKcal = await findTargetKcal(database, user.id, today);
  if (!profile || targetKcal === null) throw new ApiError('notFound', 'The member has no profile');

  const seed = Number.parseInt(seedId.slice(-8), 16);
  return { index: recipeLibrary.getIndex(), catalog, profile, targetKcal, seed };
}

async function updateWeek(
  { database, recipeLibrary, clock }: Dependencies,
  user: User,
  weekStart: CalendarDate,
  updateContent: (content: WeekContent) => WeekContent,
): Promise<MealPlan> {
  const { current, next } = getPlanWeekStarts(getCalendarDate(clock.getTime(), user.timeZone));
  if (weekStart !== current && weekStart !== next) {
    throw new ApiError(
      'invalidRequest',
      `weekStart must be ${current} or ${next}, received ${weekStart}`,
    );
  }

  return runWithHealthConsent(database, user.id, async (transaction) => {
    const sources = { database: transaction, recipeLibrary };
    const content = updateContent(await readMealPlan(sources, user.id, weekStart));
    await upsertMealPlan(transaction, user.id, weekStart, content);
    await deleteMealPlansBefore(transaction, user.id, current);
    return readMealPlan(sources, user.id, weekStart);
  });
}

/** The first generation keeps the member's own choices; later ones keep what is past or logged. */
export async function generateMealPlan(
  dependencies: Dependencies,
  user: User,
  weekStart: CalendarDate,
  { generationId, keptSlots }: PlanGeneration,
): Promise<MealPlan> {
  const input = await createPlannerInput(dependencies, user, generationId);
  const today = getCalendarDate(dependencies.clock.getTime(), user.timeZone);
  const pastDates = listPlanDates(weekStart).filter((date) => date < today);
  const remainingDates = listPlanDates(weekStart).filter((date) => date >= today);

  return updateWeek(dependencies, user, weekStart, (content) => {
    if (content.generationId === generationId.toLowerCase()) return content;
    if (content.generationId === null) {
      // Where few recipes fit, the days that are still to come get the first choice.
      const dates = [...remainingDates, ...pastDates];
      return { generationId, meals: planWeek(input, dates, content.meals) };
    }

    const keptMeals = content.meals.filter(
      ({ date, slot }) => date < today || (date === today && keptSlots.includes(slot)),
    );
    const avoidedRecipeIds = content.meals.map(({ recipe }) => recipe.id);
    const meals = planWeek({ ...input, avoidedRecipeIds }, remainingDates, keptMeals);
    return { generationId, meals };
  });
}

/** Puts `meal` at `position`, or empties the slot if it is null. */
export function replacePlannedMeal(
  dependencies: Dependencies,
  user: User,
  position: PlanPosition,
  meal: PlannedMeal | null,
): Promise<MealPlan> {
  return updateWeek(dependencies, user, getWeekStart(position.date), ({ generationId, meals }) => {
    const newMeals = meal ? [meal] : [];
    const index = meals.findIndex((oldMeal) => isSamePosition(oldMeal, position));
    if (index < 0) return { generationId, meals: [...meals, ...newMeals] };
    // The other meals keep their indexes, so that the app's cache keeps their ratings.
    return {
      generationId,
      meals: [...meals.slice(0, index), ...newMeals, ...meals.slice(index + 1)],
    };
  });
}

export async function savePlannedMeal(
  dependencies: Dependencies,
  user: User,
  { recipeId, ...choice }: MealChoice,
): Promise<MealPlan> {
  const recipe = await getRecipe(dependencies, user.id, recipeId);
  return replacePlannedMeal(dependencies, user, choice, { ...choice, recipe });
}

export async function listMealAlternatives(
  dependencies: Dependencies,
  user: User,
  position: PlanPosition,
  seedId: string,
): Promise<PlannedMeal[]> {
  const input = await createPlannerInput(dependencies, user, seedId);
  const { meals } = await readMealPlan(dependencies, user.id, getWeekStart(position.date));
  return listAlternatives(input, position, meals);
}
