/** Adds the patient's latest change of time zone. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    'ALTER TABLE patients ADD COLUMN time_zone_change jsonb',
    { transaction },
  );
}
