import { type DailyIntake, listDailyIntakesRoute } from '@photo-calorie/api-contract';
import { isFoodEntry, sumEatenNutrients } from '@photo-calorie/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useSession } from '../../services/session/session.ts';
import {
  applyDayChanges,
  type CachedDay,
  diaryCollection,
  type EntryChanges,
  INTAKES_QUERY_KEY,
  listAffectedDays,
} from './diary-collection.ts';

/** Returns null if `changes` leave the day without food. */
function updateIntake(
  serverIntake: DailyIntake | undefined,
  day: CachedDay,
  changes: EntryChanges,
): DailyIntake | null {
  const { entries } = applyDayChanges(day, changes);
  const { kcal } = sumEatenNutrients(entries);
  if (day.isPartial && serverIntake) {
    // The server's total includes entries that this phone has not loaded.
    const unloadedKcal = serverIntake.kcal.amount - sumEatenNutrients(day.entries).kcal.amount;
    const isComplete = serverIntake.kcal.isComplete && kcal.isComplete;
    if (unloadedKcal > 0) {
      return { ...serverIntake, kcal: { amount: unloadedKcal + kcal.amount, isComplete } };
    }
  }
  if (!entries.some(isFoodEntry)) return null;
  return { date: day.date, kcal, targetKcal: serverIntake?.targetKcal ?? day.targetKcal };
}

/** The server's daily calories with the unsent writes on top, oldest first. */
export function useDailyIntakes(): { days: DailyIntake[]; query: UseQueryResult } {
  const { callApi, queryClient } = useSession();
  const writes = useOutboxWrites(diaryCollection);
  const query = useQuery({
    queryKey: INTAKES_QUERY_KEY,
    queryFn: () => callApi(listDailyIntakesRoute, {}),
    meta: { isPersisted: true },
  });

  const intakesByDate = new Map(query.data?.days.map((intake) => [intake.date, intake]));
  for (const day of listAffectedDays(queryClient, writes)) {
    const intake = updateIntake(intakesByDate.get(day.date), day, writes);
    if (intake) intakesByDate.set(day.date, intake);
    else intakesByDate.delete(day.date);
  }
  const days = [...intakesByDate.values()].sort((left, right) => (left.date < right.date ? -1 : 1));
  return { query, days };
}
