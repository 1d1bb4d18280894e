import type { DiaryEntry } from '@photo-calorie/api-contract';
import { type RatedPlannedMeal, toMealSlot } from '@photo-calorie/domain';

/** Read from the diary, so that it also holds for a meal that was logged or deleted elsewhere. */
export function isMealLogged(
  { date, slot, meal }: RatedPlannedMeal,
  diaryEntries: DiaryEntry[],
): boolean {
  return diaryEntries.some(
    (entry) =>
      entry.type === 'meal' &&
      entry.date === date &&
      entry.slot === toMealSlot(slot) &&
      entry.meal.name === meal.name,
  );
}
