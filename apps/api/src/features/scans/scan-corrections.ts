import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/**
 * Copies a stored diary entry's meal to its scan, so that the history and the coach rate what the
 * member corrected. While the scan's first entry exists, any other is a repeat and changes nothing.
 * The scan keeps its `checkScope`, which only an upgrade may widen.
 */
export async function copyCorrectionsToScan(
  database: Database,
  userId: string,
  entryId: string,
): Promise<void> {
  await sql`
    UPDATE scans
    SET entry_id = saved.id,
      meal = jsonb_set(saved.entry->'meal', '{checkScope}', scans.meal->'checkScope')
    FROM diary_entries AS saved
    WHERE saved.user_id = ${userId} AND saved.id = ${entryId}
      AND scans.user_id = ${userId} AND scans.id = (saved.entry->>'scanId')::uuid
      AND scans.status = 'done'
      AND NOT EXISTS (
        SELECT FROM diary_entries AS other
        WHERE other.user_id = ${userId} AND other.id = scans.entry_id
          AND other.id <> saved.id AND other.entry IS NOT NULL
      )
  `.execute(database);
}
