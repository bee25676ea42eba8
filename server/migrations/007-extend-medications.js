/** Adds the label's limits, the first tracked instant and the schedule versions to medications. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    `
    ALTER TABLE medications
      ADD COLUMN minimum_interval_minutes integer,
      ADD COLUMN maximum_daily_dose_count integer,
      ADD COLUMN intended_with_medication_ids jsonb,
      ADD COLUMN tracked_from timestamptz,
      ADD COLUMN tone_index integer,
      ADD COLUMN replaced_schedules jsonb,
      ADD COLUMN schedule_versions jsonb,
      ADD COLUMN resolved_version_revision integer;
    `,
    { transaction },
  );
}
