import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row without an item is the tombstone of a deleted one.
    CREATE TABLE shopping_items (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      sequence bigint GENERATED ALWAYS AS IDENTITY,
      updated_at timestamptz,
      item jsonb,
      PRIMARY KEY (user_id, id),
      CHECK ((updated_at IS NULL) = (item IS NULL))
    );
    CREATE INDEX ON shopping_items (user_id, sequence) WHERE item IS NOT NULL;
  `.execute(database);
}
