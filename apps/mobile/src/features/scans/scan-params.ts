import type { ScanMode } from '@photo-calorie/api-contract';
import type { DiaryPosition } from '../meals/meal-params.ts';

export type ScanParamList = {
  Camera: { mode?: ScanMode; position?: DiaryPosition } | undefined;
  ScanHistory: undefined;
};
