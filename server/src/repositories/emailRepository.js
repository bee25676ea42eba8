import { Op } from 'sequelize';
import { queryRows } from './queries.js';

// `next_attempt_at` follows the database's clock, which is common to all processes.

/** Stores `emails`, which are due at once. */
export async function insertEmails({ database, transaction }, emails) {
  await database.models.outgoingEmail.bulkCreate(emails, { transaction });
}

/**
 * Returns the e-mail that has been due longest, or undefined, and postpones it by `leaseSeconds`.
 * No other process sends it meanwhile, and it becomes due again if this process exits.
 */
export async function claimDueEmail(scope, { leaseSeconds }) {
  const [email] = await queryRows(
    scope,
    `UPDATE outgoing_emails
     SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $leaseSeconds)
     WHERE id = (
       SELECT id FROM outgoing_emails WHERE next_attempt_at <= now()
       ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, recipient, subject, text, html, attempt_count AS "attemptCount"`,
    { leaseSeconds },
  );
  return email;
}

/** Makes an e-mail due in `delaySeconds`. */
export async function postponeEmail(scope, emailId, delaySeconds) {
  await queryRows(
    scope,
    'UPDATE outgoing_emails SET next_attempt_at = now() + make_interval(secs => $delaySeconds) WHERE id = $emailId',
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
