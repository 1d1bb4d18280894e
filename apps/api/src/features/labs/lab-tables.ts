import type { LabValue } from '@photo-calorie/api-contract';

export interface LabTables {
  labValues: LabValue & { userId: string };
}
