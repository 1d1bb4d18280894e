import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE meal_plans (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      week_start date NOT NULL,
      generation_id uuid,
      meals jsonb NOT NULL,
      PRIMARY KEY (user_id, week_start)
    );
  `.execute(database);
}
