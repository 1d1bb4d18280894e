import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE coach_links (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      coach_id uuid REFERENCES users ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('pending', 'active', 'revoked')),
      invite_code text NOT NULL UNIQUE,
      invite_expires_at timestamptz NOT NULL,
      grant_states jsonb NOT NULL DEFAULT '{}',
      PRIMARY KEY (user_id, id),
      CHECK (status <> 'active' OR coach_id IS NOT NULL)
    );
    CREATE INDEX ON coach_links (coach_id);
    CREATE UNIQUE INDEX ON coach_links (user_id, coach_id) WHERE status = 'active';
  `.execute(database);
}
