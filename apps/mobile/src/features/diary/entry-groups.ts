import type { DiaryEntry } from '@photo-calorie/api-contract';
import { isFoodEntry, MEAL_SLOTS } from '@photo-calorie/domain';

/** The sections of a day, in the order in which the diary shows them. */
export const ENTRY_GROUPS = [...MEAL_SLOTS, 'water', 'exercise', 'weight'] as const;

export type EntryGroup = (typeof ENTRY_GROUPS)[number];

export function getEntryGroup(entry: DiaryEntry): EntryGroup {
  return isFoodEntry(entry) ? entry.slot : entry.type;
}
