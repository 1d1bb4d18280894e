import type { MealEntry } from '@photo-calorie/api-contract';
import type { Meal } from '@photo-calorie/domain';

/** Where a meal will be logged. Without it: today, in the slot of the current time. */
export type DiaryPosition = Pick<MealEntry, 'date' | 'slot'>;

export interface MealParams {
  meal: Meal;
  scanId: string | null;
  position?: DiaryPosition;
  /** The diary entry that saving replaces. */
  entry?: MealEntry;
  /** Of a scan that has just finished. The photo exists only in memory. */
  photoUri?: string;
  remark?: string;
}

export type MealParamList = {
  Meal: MealParams;
  TypeMeal: { position?: DiaryPosition } | undefined;
};
