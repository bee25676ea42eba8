import { describeError } from '../config/logger.js';
import {
  claimDueEmail,
  deleteEmails,
  insertEmails,
  postponeEmail,
} from '../repositories/emailRepository.js';

const LEASE_SECONDS = 120;
const FIRST_RETRY_SECONDS = 2;
const MAXIMUM_RETRY_SECONDS = 60;
const REJECTED_RECIPIENT_RETRY_SECONDS = 60 * 60;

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
export function createEmailOutbox({ database, mailer, logger }) {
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
      await postponeEmail(
        { database },
        email.id,
        getRetrySeconds(error, email.attemptCount),
      );
      return;
    }
    await deleteEmails({ database }, { id: email.id });
  }

  async function runDelivery() {
    isRunQueued = false;
    while (!isStopped) {
      const email = await claimDueEmail(
        { database },
        { leaseSeconds: LEASE_SECONDS },
      );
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
    async enqueue(scope, recipients, message) {
      await insertEmails(
        scope,
        recipients.map(recipient => ({
          ...message,
          recipient,
          patientId: scope.patient.id,
          createdAt: scope.now,
        })),
      );
      // Sequelize awaits this hook's result, and the response must not wait for the mail server.
      scope.transaction.afterCommit(() => {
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
