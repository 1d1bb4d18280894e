import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row whose other columns are all null is the tombstone of a deleted entry.
    CREATE TABLE diary_entries (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      date date,
      updated_at timestamptz,
      entry jsonb,
      PRIMARY KEY (user_id, id),
      CHECK (num_nulls(date, updated_at, entry) IN (0, 3))
    );
    CREATE INDEX ON diary_entries (user_id, date);
  `.execute(database);
}
