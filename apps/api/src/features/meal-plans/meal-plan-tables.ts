import type { MealChoice } from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';
import type { JSONColumnType } from 'kysely';

export interface MealPlanTables {
  mealPlans: {
    userId: string;
    weekStart: CalendarDate;
    /** Null until the planner has filled the week. */
    generationId: string | null;
    meals: JSONColumnType<MealChoice[]>;
  };
}
