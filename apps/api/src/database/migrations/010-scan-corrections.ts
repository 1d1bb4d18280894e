import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE scans ADD COLUMN entry_id uuid;

    UPDATE scans
    SET entry_id = first_entries.id,
      meal = jsonb_set(first_entries.entry->'meal', '{checkScope}', scans.meal->'checkScope')
    FROM (
      SELECT DISTINCT ON (user_id, entry->>'scanId') user_id, id, entry
      FROM diary_entries
      WHERE entry->>'scanId' IS NOT NULL
      ORDER BY user_id, entry->>'scanId', sequence
    ) AS first_entries
    WHERE scans.user_id = first_entries.user_id
      AND scans.id = (first_entries.entry->>'scanId')::uuid
      AND scans.status = 'done';
  `.execute(database);
}
