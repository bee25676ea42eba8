import { Op } from 'sequelize';
import { queryRows } from './queries.js';

// `next_attempt_at` follows the database's clock, which is common to all processes.

/** Stores `emails`, which are due at once. */
export async function insertEmails({ database, transaction }, emails) {
  await database.models.outgoingEmail.bulkCreate(emails, { transaction });
}

/**
 * Returns the `batchSize` e-mails that have been due longest, and postpones them by `leaseSeconds`.
 * No other process sends them meanwhile, and they become due again if this process exits.
 */
export function claimDueEmails(scope, { isUrgent, batchSize, leaseSeconds }) {
  return queryRows(
    scope,
    `WITH due AS (
       SELECT id FROM outgoing_emails WHERE is_urgent = $isUrgent AND next_attempt_at <= now()
       ORDER BY next_attempt_at LIMIT $batchSize FOR UPDATE SKIP LOCKED
     )
     UPDATE outgoing_emails
     SET is_sending = true, attempt_count = attempt_count + 1,
       next_attempt_at = now() + make_interval(secs => $leaseSeconds)
     WHERE id IN (SELECT id FROM due)
     RETURNING id, recipient, subject, text, html, attempt_count AS "attemptCount"`,
    { isUrgent, batchSize, leaseSeconds },
  );
}

/** Makes an e-mail due in `delaySeconds`. */
export async function postponeEmail(scope, emailId, delaySeconds) {
  await queryRows(
    scope,
    `UPDATE outgoing_emails
     SET is_sending = false, next_attempt_at = now() + make_interval(secs => $delaySeconds)
     WHERE id = $emailId`,
    { emailId, delaySeconds },
  );
}

/** Deletes the e-mails that match `where`. */
export async function deleteEmails({ database, transaction }, where) {
  await database.models.outgoingEmail.destroy({ where, transaction });
}

/** Deletes the e-mails that were stored before `cutoff`. */
export function deleteStaleEmails(scope, cutoff) {
  return deleteEmails(scope, { createdAt: { [Op.lt]: cutoff } });
}

/** Deletes the e-mails about one fever of the scope's patient, and returns them. */
export function deleteFeverEmails(scope, feverId) {
  return queryRows(
    scope,
    `DELETE FROM outgoing_emails WHERE patient_id = $patientId AND fever_id = $feverId
     RETURNING recipient, is_sending AS "isSending", is_first_alert AS "isFirstAlert"`,
    { patientId: scope.patient.id, feverId },
  );
}
