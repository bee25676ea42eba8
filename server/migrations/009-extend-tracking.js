/** Allows a temperature without a severity, and blood counts that are upper bounds. */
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
    `,
    { transaction },
  );
}
