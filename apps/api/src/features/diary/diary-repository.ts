import {
  type DiaryDay,
  type DiaryEntry,
  MAX_DAY_ENTRY_COUNT,
  type MealEntry,
} from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  calculateCalorieTarget,
  getEatenKcal,
  type TargetInput,
} from '@photo-calorie/domain';
import { CompiledQuery, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';

const SEARCHED_MEAL_COUNT = 400;
const MAX_RECENT_MEAL_COUNT = 60;

const GET_DAY_SQL = `
  -- name: getDay
  SELECT json_agg(entry ORDER BY sequence) AS entries, (
    SELECT input FROM target_inputs
    WHERE user_id = $1 AND valid_from <= $2
    ORDER BY valid_from DESC
    LIMIT 1
  ) AS target_input
  FROM diary_entries
  WHERE user_id = $1 AND date = $2
`;

const UPSERT_ENTRY_SQL = `
  -- name: upsertEntry
  WITH consenting_user AS (
    SELECT FROM users WHERE id = $1 AND health_consent FOR SHARE
  ), day AS (
    SELECT count(*) < ${MAX_DAY_ENTRY_COUNT} OR bool_or(id = $2) AS is_within_limit
    FROM diary_entries
    WHERE user_id = $1 AND date = $3
  ), upsert AS (
    INSERT INTO diary_entries AS stored
      (user_id, id, date, updated_at, entry, kcal, is_kcal_complete)
    SELECT $1, $2, $3, $4, $5, $6, $7 FROM consenting_user, day WHERE is_within_limit
    ON CONFLICT (user_id, id) DO UPDATE
    SET date = excluded.date, updated_at = excluded.updated_at, entry = excluded.entry,
      kcal = excluded.kcal, is_kcal_complete = excluded.is_kcal_complete
    WHERE stored.updated_at < excluded.updated_at AND stored.type = excluded.entry->>'type'
  )
  SELECT is_within_limit FROM consenting_user, day
`;

interface DayRow {
  entries: DiaryEntry[] | null;
  targetInput: TargetInput | null;
}

export async function getDay(
  database: Database,
  userId: string,
  date: CalendarDate,
): Promise<DiaryDay> {
  const query = CompiledQuery.raw(GET_DAY_SQL, [userId, date]);
  const [day] = (await database.executeQuery<DayRow>(query)).rows;
  return {
    date,
    entries: day?.entries ?? [],
    targetKcal: day?.targetInput ? calculateCalorieTarget(day.targetInput, date).kcal : null,
  };
}

/**
 * The later `updatedAt` wins. A tombstone's is null, so no version replaces it.
 * The lock is shared, so concurrent writes can exceed the day's limit by a few entries.
 */
export async function upsertEntry(
  database: Database,
  userId: string,
  entry: DiaryEntry,
): Promise<void> {
  const { id, date, updatedAt } = entry;
  const kcal = getEatenKcal(entry);
  const values = [userId, id, date, updatedAt, entry, kcal?.amount, kcal?.isComplete];
  const query = CompiledQuery.raw(UPSERT_ENTRY_SQL, values);
  const { rows } = await database.executeQuery<{ isWithinLimit: boolean }>(query);

  if (!rows[0]) throw new ApiError('healthConsentRequired', 'The health consent was withdrawn');
  if (!rows[0].isWithinLimit) {
    throw new ApiError('limitReached', `A day holds at most ${MAX_DAY_ENTRY_COUNT} entries`);
  }
}

/** Leaves a tombstone, so that a delayed write from another device cannot restore the entry. */
export async function deleteEntry(database: Database, userId: string, id: string): Promise<void> {
  const tombstone = { date: null, updatedAt: null, entry: null, kcal: null, isKcalComplete: null };
  await database
    .insertInto('diaryEntries')
    .values({ userId, id })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(tombstone))
    .execute();
}

/** Keeps a meal's last confirmed portion beside its last estimate, for "Your usual". */
export async function listRecentMeals(database: Database, userId: string): Promise<MealEntry[]> {
  const { rows } = await sql<{ entry: MealEntry }>`
    WITH searched_meals AS (
      SELECT entry, date, sequence, entry #>> '{meal,name}' AS name,
        entry #>> '{meal,isPortionConfirmed}' AS is_confirmed
      FROM diary_entries
      WHERE user_id = ${userId} AND type = 'meal'
      ORDER BY date DESC, sequence DESC
      LIMIT ${SEARCHED_MEAL_COUNT}
    ), distinct_meals AS (
      SELECT DISTINCT ON (name, is_confirmed) entry, date, sequence
      FROM searched_meals
      ORDER BY name, is_confirmed, date DESC, sequence DESC
    )
    SELECT entry FROM distinct_meals ORDER BY date DESC, sequence DESC LIMIT ${MAX_RECENT_MEAL_COUNT}
  `.execute(database);
  return rows.map(({ entry }) => entry).reverse();
}
