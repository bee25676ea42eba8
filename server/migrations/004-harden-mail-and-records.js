import { QueryTypes } from 'sequelize';

const ALTER_TABLES = `
  ALTER TABLE sign_in_codes
    DROP CONSTRAINT sign_in_codes_pkey,
    ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid();
  CREATE INDEX ON sign_in_codes (email);

  ALTER TABLE outgoing_emails
    ADD is_urgent boolean NOT NULL DEFAULT false,
    ADD is_sending boolean NOT NULL DEFAULT false,
    ADD inviter_id uuid;
  UPDATE outgoing_emails SET is_urgent = true WHERE subject LIKE 'Fever alert for %';
  UPDATE outgoing_emails SET inviter_id = invitations.inviter_id FROM invitations
  WHERE NOT is_urgent AND invitations.patient_id = outgoing_emails.patient_id
    AND email = recipient AND status IN ('pending', 'expired');
  DELETE FROM outgoing_emails WHERE inviter_id IS NOT NULL AND inviter_id NOT IN (SELECT id FROM users)`;

const HAS_DELETED_MEDICATION =
  'medication_id IN (SELECT id FROM medications WHERE deleted_at IS NOT NULL)';
const TOMBSTONE_VALUES =
  'deleted_at = now(), field_versions = NULL, medication_id = NULL, by = NULL';

// The rows that the server no longer allows, and the values that correct them.
const CORRECTIONS = [
  {
    table: 'medication_photos',
    condition: HAS_DELETED_MEDICATION,
    values: `${TOMBSTONE_VALUES}, is_uploaded = NULL`,
  },
  {
    table: 'medication_holds',
    condition: HAS_DELETED_MEDICATION,
    values: `${TOMBSTONE_VALUES}, starts_at = NULL, ends_at = NULL, note = NULL`,
  },
  // The phones showed the most recently edited of several on-call providers.
  {
    table: 'providers',
    condition: `is_on_call AND id NOT IN (
      SELECT DISTINCT ON (patient_id) id FROM providers WHERE is_on_call
      ORDER BY patient_id, updated_at DESC)`,
    values: 'is_on_call = false',
  },
];

/** Gives each corrected row its patient's next revision, so that phones pull it. */
async function correctRows(
  { sequelize, transaction },
  { table, condition, values },
) {
  const rows = await sequelize.query(
    `SELECT id, patient_id FROM ${table} WHERE ${condition}`,
    {
      type: QueryTypes.SELECT,
      transaction,
    },
  );
  for (const row of rows) {
    await sequelize.query(
      `WITH patient AS (
         UPDATE patients SET head_revision = head_revision + 1 WHERE id = $patient_id RETURNING head_revision
       )
       UPDATE ${table} SET ${values}, revision = head_revision FROM patient WHERE id = $id`,
      { bind: row, transaction },
    );
  }
}

/**
 * Allows several sign-in codes per address and urgent e-mail. Deletes the photos and holds of
 * deleted medications, and leaves each patient one on-call provider.
 */
export async function up({ context }) {
  const { sequelize, transaction } = context;
  await sequelize.query(ALTER_TABLES, { transaction });
  for (const correction of CORRECTIONS) {
    await correctRows(context, correction);
  }
  await sequelize.query(
    'DELETE FROM photo_contents WHERE photo_id IN (SELECT id FROM medication_photos WHERE deleted_at IS NOT NULL)',
    { transaction },
  );
}
