import type { DiaryPosition } from '../meals/meal-params.ts';

export type DiaryParamList = {
  AddMeal: DiaryPosition;
  Trends: undefined;
};
