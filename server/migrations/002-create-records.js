// User ids have no foreign key, because records outlive the account of their author.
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

/** A tombstone has no content, so required columns are checked only for live rows. */
function requireColumns(columns) {
  return `CHECK (deleted_at IS NOT NULL OR num_nulls(${columns}) = 0)`;
}

/** Creates the patient table and one table per synced entity type. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    CREATE TABLE patients (
      id uuid PRIMARY KEY,
      head_revision integer NOT NULL,
      revision integer NOT NULL,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      updated_by uuid NOT NULL,
      field_versions jsonb,
      name text NOT NULL,
      date_of_birth date NOT NULL,
      diagnosis text,
      allergies text[] NOT NULL,
      time_zone text NOT NULL,
      fever_instructions text,
      fever_threshold_c double precision NOT NULL CHECK (fever_threshold_c BETWEEN 37 AND 38),
      owner_id uuid NOT NULL
    );

    CREATE TABLE memberships (
      ${RECORD_COLUMNS},
      user_id uuid NOT NULL,
      display_name text NOT NULL,
      email text,
      role text NOT NULL CHECK (role IN ('owner', 'caregiver')),
      joined_at timestamptz NOT NULL,
      removed_at timestamptz,
      UNIQUE (user_id, patient_id),
      CHECK (deleted_at IS NULL),
      CHECK (role <> 'owner' OR removed_at IS NULL)
    );
    CREATE UNIQUE INDEX ON memberships (patient_id) WHERE role = 'owner';

    CREATE TABLE invitations (
      ${RECORD_COLUMNS},
      email text,
      inviter_id uuid,
      status text CHECK (status IN ('pending', 'accepted', 'declined', 'revoked', 'expired')),
      expires_at timestamptz,
      ${requireColumns('email, inviter_id, status, expires_at')}
    );
    CREATE INDEX ON invitations (email);
    CREATE UNIQUE INDEX ON invitations (patient_id, email) WHERE status IN ('pending', 'expired');

    CREATE TABLE providers (
      ${RECORD_COLUMNS},
      name text,
      specialty text,
      phone text,
      notes text,
      is_on_call boolean,
      ${requireColumns('name, is_on_call')}
    );

    CREATE TABLE appointments (
      ${RECORD_COLUMNS},
      title text,
      type text,
      start timestamptz,
      "end" timestamptz CHECK ("end" > start),
      location text,
      provider_id uuid,
      notes text,
      ${requireColumns('title, type, start, "end"')}
    );

    CREATE TABLE medications (
      ${RECORD_COLUMNS},
      name text,
      pubchem_cid integer,
      route text,
      as_needed boolean,
      instructions text,
      active boolean,
      stopped_at timestamptz,
      schedules jsonb CHECK (jsonb_array_length(schedules) > 0),
      ${requireColumns('name, route, as_needed, active, schedules')}
    );

    CREATE TABLE medication_holds (
      ${RECORD_COLUMNS},
      medication_id uuid,
      starts_at timestamptz,
      ends_at timestamptz CHECK (ends_at >= starts_at),
      note text,
      by uuid,
      ${requireColumns('medication_id, starts_at, by')}
    );

    CREATE TABLE medication_photos (
      ${RECORD_COLUMNS},
      medication_id uuid,
      is_uploaded boolean,
      by uuid,
      ${requireColumns('medication_id, is_uploaded, by')}
    );

    CREATE TABLE photo_contents (
      photo_id uuid PRIMARY KEY REFERENCES medication_photos ON DELETE CASCADE,
      bytes bytea NOT NULL
    );
    -- JPEG data does not compress further.
    ALTER TABLE photo_contents ALTER bytes SET STORAGE EXTERNAL;

    CREATE TABLE dose_logs (
      ${RECORD_COLUMNS},
      medication_id uuid,
      status text CHECK (status IN ('given', 'skipped')),
      scheduled_date date,
      scheduled_time text,
      scheduled_at timestamptz,
      given_at timestamptz CHECK (status <> 'given' OR given_at IS NOT NULL),
      administration_outcome text,
      note text,
      duplicate_of_log_id uuid,
      is_duplicate_confirmed boolean,
      medication_name text,
      dose_amount double precision CHECK (dose_amount > 0),
      dose_unit text,
      logged_by uuid,
      logged_at timestamptz,
      ${requireColumns(
        'medication_id, status, medication_name, dose_amount, dose_unit, logged_by, logged_at',
      )}
    );
    CREATE INDEX ON dose_logs (patient_id, scheduled_date, medication_id);

    CREATE TABLE mood_entries (
      ${RECORD_COLUMNS},
      score integer CHECK (score BETWEEN 1 AND 5),
      note text,
      at timestamptz,
      by uuid,
      ${requireColumns('score, at, by')}
    );

    CREATE TABLE side_effects (
      ${RECORD_COLUMNS},
      kind text,
      severity integer CHECK (severity BETWEEN 1 AND 4),
      temperature_c double precision CHECK (temperature_c BETWEEN 34 AND 43),
      note text,
      at timestamptz,
      by uuid,
      fever_reported_at timestamptz,
      ${requireColumns('kind, severity, at, by')}
    );

    CREATE TABLE blood_counts (
      ${RECORD_COLUMNS},
      drawn_at date,
      wbc double precision CHECK (wbc >= 0),
      anc double precision CHECK (anc >= 0),
      neutrophil_pct double precision CHECK (neutrophil_pct BETWEEN 0 AND 100),
      hemoglobin double precision CHECK (hemoglobin >= 0),
      platelets double precision CHECK (platelets >= 0),
      is_anc_calculated boolean,
      by uuid,
      ${requireColumns('drawn_at, by')}
    );

    CREATE TABLE applied_mutations (
      patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
      mutation_id uuid NOT NULL,
      entity_type text NOT NULL,
      entity_id uuid NOT NULL,
      conflicts jsonb,
      PRIMARY KEY (patient_id, mutation_id)
    );
    CREATE INDEX ON applied_mutations (entity_id) WHERE conflicts IS NOT NULL;
    `,
    { transaction },
  );
}
