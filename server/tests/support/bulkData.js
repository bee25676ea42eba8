import { QueryTypes } from 'sequelize';

// Of each 10 consecutive revisions, the table gets those whose last digit is in `digits`.
const HISTORY_TABLES = [
  {
    table: 'dose_logs',
    digits: [0, 1, 2, 3, 4, 5, 6],
    columns: `medication_id, status, scheduled_date, scheduled_time, scheduled_at, given_at,
      medication_name, dose_amount, dose_unit, logged_by, logged_at`,
    values: `md5(id::text || index % 10)::uuid, 'given', at::date, to_char(at, 'HH24:MI'), at, at,
      'Mercaptopurine', 50, 'mg', owner_id, at`,
  },
  {
    table: 'mood_entries',
    digits: [7],
    columns: 'score, note, at, by',
    values: `1 + index / 10 % 5, 'Note ' || md5(index::text), at, owner_id`,
  },
  {
    table: 'side_effects',
    digits: [8],
    columns: 'kind, severity, at, by',
    values: `'nausea', 1 + index / 10 % 4, at, owner_id`,
  },
  {
    table: 'blood_counts',
    digits: [9],
    columns: 'drawn_at, wbc, anc, hemoglobin, platelets, by',
    values: 'at::date, 1.2, 0.36, 9.4, 100 + index % 200, owner_id',
  },
];

/** Appends `recordCount` synthetic records, ten per day, to `patientId` or else to every patient. */
export function insertHistory(
  { sequelize },
  { patientId = null, recordCount },
) {
  const isTarget = '($patientId::uuid IS NULL OR id = $patientId)';
  return sequelize.transaction(async transaction => {
    const options = {
      bind: { patientId, recordCount },
      type: QueryTypes.RAW,
      transaction,
    };
    for (const { table, digits, columns, values } of HISTORY_TABLES) {
      await sequelize.query(
        `INSERT INTO ${table} (id, patient_id, revision, created_at, updated_at, updated_by, field_versions, ${columns})
         SELECT gen_random_uuid(), id, head_revision + index, at, at, owner_id, field_versions, ${values}
         FROM patients, generate_series(1, $recordCount) index,
           LATERAL (SELECT now() - ($recordCount - index) * interval '144 minutes' AS at) times
         WHERE ${isTarget} AND index % 10 IN (${digits})`,
        options,
      );
    }
    await sequelize.query(
      `UPDATE patients SET head_revision = head_revision + $recordCount WHERE ${isTarget}`,
      options,
    );
  });
}
