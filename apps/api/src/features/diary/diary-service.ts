import type { DailyIntake, DiaryEntry } from '@photo-calorie/api-contract';
import { addCalendarDays, type DateRange, getCalendarDate } from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { User } from '../accounts/user-tables.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';
import { getTargetKcalByDate } from '../profiles/profile-repository.ts';
import { applyDiaryWeight } from '../profiles/profile-service.ts';
import { copyCorrectionsToScan } from '../scans/scan-corrections.ts';
import { deleteEntry, upsertEntry } from './diary-repository.ts';
import { findNewestWeight, listDailyIntakes } from './trend-repository.ts';

/** Runs a write that may change the newest weight, and updates the profile in its transaction. */
function runWeightWrite(
  { database, clock }: Dependencies,
  user: User,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  const today = getCalendarDate(clock.getTime(), user.timeZone);
  return runWithHealthConsent(database, user.id, async (transaction) => {
    await write(transaction);
    await applyDiaryWeight(transaction, user, await findNewestWeight(transaction, user.id), today);
  });
}

async function saveWeightEntry(
  dependencies: Dependencies,
  user: User,
  entry: DiaryEntry,
): Promise<void> {
  const { clock } = dependencies;
  // A future weight would outrank every real one. One day allows for a phone's fast clock.
  const maxDate = addCalendarDays(getCalendarDate(clock.getTime(), user.timeZone), 1);
  if (entry.date > maxDate) {
    throw new ApiError('invalidRequest', `date must be at most ${maxDate}, received ${entry.date}`);
  }
  return runWeightWrite(dependencies, user, (transaction) =>
    upsertEntry(transaction, user.id, entry),
  );
}

export async function saveDiaryEntry(
  dependencies: Dependencies,
  user: User,
  entry: DiaryEntry,
): Promise<void> {
  if (entry.type === 'weight') return saveWeightEntry(dependencies, user, entry);

  await upsertEntry(dependencies.database, user.id, entry);
  if (entry.type === 'meal' && entry.scanId) {
    await copyCorrectionsToScan(dependencies.database, user.id, entry.id);
  }
}

export function deleteDiaryEntry(
  dependencies: Dependencies,
  user: User,
  id: string,
): Promise<void> {
  return runWeightWrite(dependencies, user, (transaction) => deleteEntry(transaction, user.id, id));
}

export async function listIntakesWithTargets(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<DailyIntake[]> {
  const days = await listDailyIntakes(database, userId, range);
  const targetKcalByDate = await getTargetKcalByDate(
    database,
    userId,
    days.map(({ date }) => date),
  );
  return days.map((day) => ({ ...day, targetKcal: targetKcalByDate.get(day.date) ?? null }));
}
