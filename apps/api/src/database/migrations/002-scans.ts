import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE scans (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      mode text NOT NULL CHECK (mode IN ('quick', 'full')),
      status text NOT NULL CHECK (status IN ('pending', 'clarifying', 'done', 'failed')),
      language text NOT NULL,
      note text NOT NULL,
      clarifications jsonb NOT NULL DEFAULT '[]',
      question jsonb CHECK ((question IS NOT NULL) = (status = 'clarifying')),
      meal jsonb CHECK ((meal IS NOT NULL) = (status = 'done')),
      remark text NOT NULL DEFAULT '',
      failure text CHECK ((failure IS NOT NULL) = (status = 'failed')),
      expires_at timestamptz CHECK ((expires_at IS NOT NULL) = (status IN ('pending', 'clarifying'))),
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON scans (user_id, sequence_number) WHERE status = 'done';
    CREATE INDEX ON scans (expires_at) WHERE expires_at IS NOT NULL;

    -- No foreign key to scans: deleting a finished scan returns no quota.
    CREATE TABLE quota_units (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      scan_id uuid NOT NULL,
      time_zone text NOT NULL,
      reserved_until timestamptz,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, scan_id)
    );
  `.execute(database);
}
