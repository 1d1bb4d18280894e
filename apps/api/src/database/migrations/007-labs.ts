import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE lab_values (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      sampled_on date NOT NULL,
      marker_name text NOT NULL,
      value double precision NOT NULL,
      comparator text CHECK (comparator IN ('<', '<=', '>', '>=')),
      unit text NOT NULL,
      reference_text text NOT NULL,
      ref_low double precision,
      ref_high double precision,
      is_ref_exclusive boolean NOT NULL,
      PRIMARY KEY (user_id, id),
      UNIQUE (user_id, sampled_on, marker_name, value, unit)
    );
  `.execute(database);
}
