const RECORD_COLUMNS = `
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  revision integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  deleted_at timestamptz,
  field_versions jsonb,
  UNIQUE (patient_id, revision)`;

/** Creates the tables of hospital stays, handovers, activity events and their read receipts. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    CREATE TABLE hospital_stays (
      ${RECORD_COLUMNS},
      starts_at timestamptz,
      ends_at timestamptz CHECK (ends_at >= starts_at),
      note text,
      by uuid,
      CHECK (deleted_at IS NOT NULL OR num_nulls(starts_at, by) = 0)
    );

    CREATE TABLE handovers (
      ${RECORD_COLUMNS},
      caregiver_id uuid,
      starts_at timestamptz,
      ends_at timestamptz CHECK (ends_at >= starts_at),
      note text,
      by uuid,
      CHECK (deleted_at IS NOT NULL OR num_nulls(caregiver_id, starts_at, ends_at, by) = 0)
    );

    CREATE TABLE activity_events (
      ${RECORD_COLUMNS},
      subject_type text NOT NULL,
      subject_id uuid NOT NULL,
      subject jsonb NOT NULL,
      operation text NOT NULL CHECK (operation IN ('create', 'update', 'delete')),
      former_values jsonb,
      new_values jsonb,
      at timestamptz NOT NULL,
      by uuid NOT NULL
    );

    CREATE TABLE activity_receipts (
      ${RECORD_COLUMNS},
      seen_through timestamptz,
      by uuid,
      CHECK (deleted_at IS NOT NULL OR num_nulls(seen_through, by) = 0)
    );
    `,
    { transaction },
  );
}
