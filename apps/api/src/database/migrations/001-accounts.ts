import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      role text NOT NULL CHECK (role IN ('member', 'coach')),
      email text UNIQUE,
      display_name text NOT NULL DEFAULT '',
      country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
      time_zone text NOT NULL,
      health_consent boolean,
      coach_sharing_consent boolean,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE consents (
      id bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('health', 'coachSharing')),
      is_granted boolean NOT NULL,
      text_version text NOT NULL,
      language text NOT NULL,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE sign_in_challenges (
      id uuid PRIMARY KEY,
      email text NOT NULL,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_challenges (email);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      generation integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    -- rate-limiter-flexible prescribes these columns and their order.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE profiles (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      sex text NOT NULL CHECK (sex IN ('female', 'male')),
      birth_date date NOT NULL,
      height_cm double precision NOT NULL CHECK (height_cm BETWEEN 100 AND 250),
      weight_kg double precision NOT NULL CHECK (weight_kg BETWEEN 30 AND 300),
      activity_factor double precision NOT NULL CHECK (activity_factor BETWEEN 1.2 AND 1.9),
      goal text NOT NULL CHECK (goal IN ('lose', 'maintain', 'gain')),
      rate_kg_per_week double precision NOT NULL CHECK (rate_kg_per_week BETWEEN 0 AND 1),
      allergens text[] NOT NULL,
      conditions text[] NOT NULL,
      medications text[] NOT NULL,
      diets text[] NOT NULL,
      dislikes text[] NOT NULL
    );

    CREATE TABLE target_inputs (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      valid_from date NOT NULL,
      input jsonb NOT NULL,
      PRIMARY KEY (user_id, valid_from)
    );
  `.execute(database);
}
