import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row without an entry is the tombstone of a deleted one.
    CREATE TABLE diary_entries (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      sequence bigint GENERATED ALWAYS AS IDENTITY,
      date date,
      updated_at timestamptz,
      entry jsonb,
      type text GENERATED ALWAYS AS (entry->>'type') STORED
        CHECK (type IN ('meal', 'quickAdd', 'water', 'exercise', 'weight')),
      kg double precision GENERATED ALWAYS AS ((entry->'kg')::double precision) STORED
        CHECK (kg BETWEEN 30 AND 300),
      kcal double precision CHECK (kcal >= 0),
      is_kcal_complete boolean,
      PRIMARY KEY (user_id, id),
      CHECK (num_nulls(date, updated_at, entry) IN (0, 3)),
      CHECK ((entry->'kcal')::numeric BETWEEN 1 AND 5000),
      CHECK ((entry->'ml')::numeric BETWEEN 0 AND 5000),
      CHECK ((entry->'minutes')::numeric BETWEEN 1 AND 1440),
      CHECK ((entry->'kcalBurned')::numeric BETWEEN 0 AND 10000)
    );
    CREATE INDEX ON diary_entries (user_id, date, sequence);
    CREATE INDEX ON diary_entries (user_id, date, sequence) WHERE kg IS NOT NULL;

    -- A row without a favorite is a tombstone.
    CREATE TABLE favorite_meals (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      favorite jsonb,
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE profile_weights (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      kg double precision NOT NULL CHECK (kg BETWEEN 30 AND 300),
      date date NOT NULL,
      updated_at timestamptz NOT NULL
    );
  `.execute(database);
}
