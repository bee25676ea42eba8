/** Adds the warnings that the author of a dose log confirmed. */
export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query(
    'ALTER TABLE dose_logs ADD COLUMN confirmed_warning_keys text[]',
    { transaction },
  );
}
