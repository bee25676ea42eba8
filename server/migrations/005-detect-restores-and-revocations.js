/** Creates the tables that tell a phone about a restore, and why its token was revoked. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    -- The identity starts as null, so the first request starts an epoch: this may be a restored dump.
    ALTER TABLE database_epoch
      ADD COLUMN database_identity text,
      ADD COLUMN latest_joined_at timestamptz;

    CREATE TABLE epoch_start_heads (
      patient_id uuid PRIMARY KEY REFERENCES patients ON DELETE CASCADE,
      head_revision integer NOT NULL
    );

    CREATE TABLE revoked_tokens (
      token_hash text PRIMARY KEY,
      reason text NOT NULL CHECK (reason IN ('account_deleted', 'signed_out_remotely'))
    );
    `,
    { transaction },
  );
}
