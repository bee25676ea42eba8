import { QueryTypes } from 'sequelize';
import { describeError } from '../config/logger.js';

const LEASE_SECONDS = 120;
const FIRST_RETRY_SECONDS = 2;
const MAXIMUM_RETRY_SECONDS = 60;
const REJECTED_RECIPIENT_RETRY_SECONDS = 60 * 60;

// Claiming moves `next_attempt_at` past the lease. No other process sends the e-mail meanwhile,
// and it becomes due again if this process dies. The database's clock is common to all processes.
const CLAIM_EMAIL = `
  UPDATE outgoing_emails
  SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $1)
  WHERE id = (
    SELECT id FROM outgoing_emails WHERE next_attempt_at <= now()
    ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
  )
  RETURNING id, recipient, subject, text, html, attempt_count AS "attemptCount"`;

const POSTPONE_EMAIL = `
  UPDATE outgoing_emails SET next_attempt_at = now() + make_interval(secs => $2) WHERE id = $1`;

function getRetrySeconds(error, attemptCount) {
  const isRecipientRejected =
    error.command === 'RCPT TO' && error.responseCode >= 500;
  return isRecipientRejected
    ? REJECTED_RECIPIENT_RETRY_SECONDS
    : Math.min(
        FIRST_RETRY_SECONDS * 2 ** (attemptCount - 1),
        MAXIMUM_RETRY_SECONDS,
      );
}

/** Returns the outbox that stores e-mails with the write that causes them and retries delivery. */
export function createEmailOutbox({
  database: { sequelize, models },
  mailer,
  logger,
}) {
  let deliveries = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;

  async function deliverEmail(email) {
    try {
      await mailer.send(email);
    } catch (error) {
      logger.warn('E-mail delivery failed', {
        attemptCount: email.attemptCount,
        ...describeError(error),
      });
      await sequelize.query(POSTPONE_EMAIL, {
        bind: [email.id, getRetrySeconds(error, email.attemptCount)],
      });
      return;
    }
    await models.outgoingEmail.destroy({ where: { id: email.id } });
  }

  async function runDelivery() {
    isRunQueued = false;
    while (!isStopped) {
      const [email] = await sequelize.query(CLAIM_EMAIL, {
        bind: [LEASE_SECONDS],
        type: QueryTypes.SELECT,
      });
      if (!email) {
        return;
      }
      await deliverEmail(email);
    }
  }

  /** Sends the e-mails that are due, after any run in progress. Never rejects. */
  function deliverDueEmails() {
    if (!isRunQueued) {
      isRunQueued = true;
      deliveries = deliveries
        .then(runDelivery)
        .catch(error =>
          logger.error('E-mail outbox failed', describeError(error)),
        );
    }
    return deliveries;
  }

  return {
    deliverDueEmails,

    /** Stores `message` for each recipient in the scope's transaction; delivery starts at commit. */
    async enqueue({ patient, now, transaction }, recipients, message) {
      await models.outgoingEmail.bulkCreate(
        recipients.map(recipient => ({
          ...message,
          recipient,
          patientId: patient.id,
          createdAt: now,
        })),
        { transaction },
      );
      // Sequelize awaits this hook's result, and the response must not wait for the mail server.
      transaction.afterCommit(() => {
        deliverDueEmails();
      });
    },

    /** Resolves when the e-mail in progress is finished. The others stay in the table. */
    stop() {
      isStopped = true;
      return deliveries;
    },
  };
}
