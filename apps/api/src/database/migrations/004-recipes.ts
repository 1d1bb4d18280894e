import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE imported_recipes (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      created_at timestamptz NOT NULL,
      recipe jsonb NOT NULL,
      PRIMARY KEY (user_id, id)
    );
  `.execute(database);
}
