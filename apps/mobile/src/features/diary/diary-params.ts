import type { CalendarDate } from '@photo-calorie/domain';
import type { DiaryPosition } from '../meals/meal-params.ts';

/** The Diary tab's params. A selection lasts until midnight, so that a resumed app shows today. */
export interface DateSelection {
  date: CalendarDate;
  selectedOn: CalendarDate;
}

export type DiaryParamList = {
  AddMeal: DiaryPosition;
  Trends: undefined;
};
