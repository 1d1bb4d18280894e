import type { DiaryEntry } from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';

export async function listEntries(
  database: Database,
  userId: string,
  date: CalendarDate,
): Promise<DiaryEntry[]> {
  const rows = await database
    .selectFrom('diaryEntries')
    .select('entry')
    .where('userId', '=', userId)
    .where('date', '=', date)
    .orderBy('updatedAt')
    .execute();
  return rows.flatMap((row) => row.entry ?? []);
}

/** The later `updatedAt` wins. A tombstone's is null, so no version replaces it. */
export async function upsertEntry(
  database: Database,
  userId: string,
  entry: DiaryEntry,
): Promise<void> {
  const content = { date: entry.date, updatedAt: new Date(entry.updatedAt), entry };
  await database
    .insertInto('diaryEntries')
    .values({ userId, id: entry.id, ...content })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'id'])
        .doUpdateSet(content)
        .where('diaryEntries.updatedAt', '<', content.updatedAt),
    )
    .execute();
}

/** Leaves a tombstone, so that a delayed write from another device cannot restore the entry. */
export async function deleteEntry(database: Database, userId: string, id: string): Promise<void> {
  await database
    .insertInto('diaryEntries')
    .values({ userId, id })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet({ date: null, updatedAt: null, entry: null }),
    )
    .execute();
}
