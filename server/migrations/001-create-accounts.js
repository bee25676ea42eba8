/** Creates the tables for accounts, sign-in and the database epoch. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE,
      display_name text,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      device_token uuid NOT NULL,
      token_hash text NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL,
      UNIQUE (user_id, device_token)
    );

    CREATE TABLE sign_in_codes (
      email text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE passkeys (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      credential_id text NOT NULL UNIQUE,
      public_key bytea NOT NULL,
      counter bigint NOT NULL,
      transports text[] NOT NULL,
      name text NOT NULL,
      created_at timestamptz NOT NULL,
      last_used_at timestamptz
    );
    CREATE INDEX ON passkeys (user_id);

    CREATE TABLE passkey_challenges (
      id uuid PRIMARY KEY,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      challenge text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- rate-limiter-flexible defines this layout.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE database_epoch (
      is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
      epoch uuid NOT NULL DEFAULT gen_random_uuid()
    );
    INSERT INTO database_epoch DEFAULT VALUES;
    `,
    { transaction },
  );
}
