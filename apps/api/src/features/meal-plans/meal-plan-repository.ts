import type { MealChoice, MealPlan } from '@photo-calorie/api-contract';
import type { CalendarDate, PlannedMeal } from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import { findRecipe, type RecipeSources } from '../recipes/recipe-repository.ts';

export interface WeekContent {
  generationId: string | null;
  meals: PlannedMeal[];
}

/** Returns an empty plan for a week without one. A meal whose recipe is gone is left out. */
export async function readMealPlan(
  sources: RecipeSources,
  userId: string,
  weekStart: CalendarDate,
): Promise<MealPlan & WeekContent> {
  const row = await sources.database
    .selectFrom('mealPlans')
    .select(['generationId', 'meals'])
    .where('userId', '=', userId)
    .where('weekStart', '=', weekStart)
    .executeTakeFirst();

  const meals: PlannedMeal[] = [];
  for (const { recipeId, ...choice } of row?.meals ?? []) {
    const recipe = await findRecipe(sources, userId, recipeId);
    if (recipe) meals.push({ ...choice, recipe });
  }
  const generationId = row?.generationId ?? null;
  return { weekStart, generationId, isGenerated: generationId !== null, meals };
}

export async function upsertMealPlan(
  database: Database,
  userId: string,
  weekStart: CalendarDate,
  { generationId, meals }: WeekContent,
): Promise<void> {
  const choices = meals.map(({ recipe, ...choice }): MealChoice => ({
    ...choice,
    recipeId: recipe.id,
  }));
  const content = { generationId, meals: JSON.stringify(choices) };
  await database
    .insertInto('mealPlans')
    .values({ userId, weekStart, ...content })
    .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(content))
    .execute();
}

export async function deleteMealPlansBefore(
  database: Database,
  userId: string,
  weekStart: CalendarDate,
): Promise<void> {
  await database
    .deleteFrom('mealPlans')
    .where('userId', '=', userId)
    .where('weekStart', '<', weekStart)
    .execute();
}
