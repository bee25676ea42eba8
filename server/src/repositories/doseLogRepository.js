import { queryPrepared } from './queries.js';

/** Returns the Given logs of one scheduled dose, with the fields that the duplicate rule reads. */
export async function findGivenLogs(
  scope,
  { patientId, medicationId, scheduledDate, scheduledTime },
) {
  const { rows } = await queryPrepared(scope, {
    name: 'findGivenLogs',
    text: `SELECT id, given_at AS "givenAt", duplicate_of_log_id AS "duplicateOfLogId",
        is_duplicate_confirmed AS "isDuplicateConfirmed"
      FROM dose_logs
      WHERE patient_id = $1 AND medication_id = $2 AND status = 'given'
        AND scheduled_date = $3 AND scheduled_time = $4`,
    values: [patientId, medicationId, scheduledDate, scheduledTime],
  });
  return rows;
}
