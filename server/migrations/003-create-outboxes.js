/** Creates the tables of notifications and e-mails that wait for delivery. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
      type text NOT NULL,
      title text NOT NULL,
      body text NOT NULL,
      data jsonb NOT NULL,
      created_at timestamptz NOT NULL,
      acknowledged_at timestamptz
    );
    CREATE INDEX ON notifications (session_id, acknowledged_at);
    CREATE INDEX ON notifications (patient_id);

    CREATE TABLE outgoing_emails (
      id uuid PRIMARY KEY,
      patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
      recipient text NOT NULL,
      subject text NOT NULL,
      text text NOT NULL,
      html text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      next_attempt_at timestamptz NOT NULL DEFAULT now(),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON outgoing_emails (next_attempt_at);
    `,
    { transaction },
  );
}
