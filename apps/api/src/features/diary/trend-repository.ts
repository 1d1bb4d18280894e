import type { DailyIntake, WeightEntry } from '@photo-calorie/api-contract';
import { type CalendarDate, type DateRange, roundToDigits } from '@photo-calorie/domain';
import { type NotNull, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { RecordedWeight } from '../profiles/profile-tables.ts';

export async function listWeightEntries(
  database: Database,
  userId: string,
  { from, to }: DateRange,
): Promise<WeightEntry[]> {
  const rows = await database
    .selectFrom('diaryEntries')
    .select('entry')
    .where('userId', '=', userId)
    .where('kg', 'is not', null)
    .where((builder) => builder.between('date', from, to))
    .orderBy('date')
    .orderBy('sequence')
    .$narrowType<{ entry: WeightEntry }>()
    .execute();
  return rows.map(({ entry }) => entry);
}

export function findNewestWeight(
  database: Database,
  userId: string,
): Promise<RecordedWeight | undefined> {
  return database
    .selectFrom('diaryEntries')
    .select(['kg', 'date', 'updatedAt'])
    .where('userId', '=', userId)
    .where('kg', 'is not', null)
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .$narrowType<{ kg: NotNull; date: NotNull; updatedAt: NotNull }>()
    .executeTakeFirst();
}

/** Lists the days with food entries. Their targets, which reveal the weight, are left null. */
export async function listDailyIntakes(
  database: Database,
  userId: string,
  { from, to }: DateRange,
): Promise<DailyIntake[]> {
  const { rows } = await sql<{ date: CalendarDate; amount: number; isComplete: boolean }>`
    SELECT date, sum(kcal) AS amount, bool_and(is_kcal_complete) AS is_complete
    FROM diary_entries
    WHERE user_id = ${userId} AND date BETWEEN ${from} AND ${to} AND kcal IS NOT NULL
    GROUP BY date
    ORDER BY date
  `.execute(database);
  return rows.map(({ date, amount, isComplete }) => ({
    date,
    kcal: { amount: roundToDigits(amount, 0), isComplete },
    targetKcal: null,
  }));
}
