/** Adds temperatures without a severity, count bounds, the weight, and withdrawable fever e-mails. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    ALTER TABLE side_effects
      DROP CONSTRAINT side_effects_check,
      ADD CHECK (
        deleted_at IS NOT NULL
        OR (num_nulls(kind, at, by) = 0 AND num_nonnulls(severity, temperature_c) > 0)
      );

    ALTER TABLE blood_counts
      ADD COLUMN is_wbc_bound boolean,
      ADD COLUMN is_anc_bound boolean,
      ADD COLUMN is_hemoglobin_bound boolean,
      ADD COLUMN is_platelets_bound boolean;

    ALTER TABLE patients
      ADD COLUMN weight_kg double precision CHECK (weight_kg > 0),
      ADD COLUMN weighed_on date;

    ALTER TABLE outgoing_emails
      ADD COLUMN fever_id uuid,
      ADD COLUMN is_first_alert boolean NOT NULL DEFAULT false;
    `,
    { transaction },
  );
}
