import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE subscriptions (
      store text NOT NULL CHECK (store IN ('appStore', 'googlePlay')),
      store_reference text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      access_until timestamptz,
      renews_at timestamptz,
      is_replaced boolean NOT NULL DEFAULT false,
      verified_at timestamptz NOT NULL,
      next_verification_at timestamptz,
      PRIMARY KEY (store, store_reference)
    );
    CREATE INDEX ON subscriptions (user_id);
    CREATE INDEX ON subscriptions (next_verification_at);

    CREATE TABLE apple_identities (
      subject text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      encrypted_refresh_token text NOT NULL
    );
    CREATE INDEX ON apple_identities (user_id);

    CREATE TABLE apple_nonces (
      nonce uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE apple_revocations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      encrypted_refresh_token text NOT NULL,
      next_attempt_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(database);
}
