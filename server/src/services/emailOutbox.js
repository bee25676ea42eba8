import { isRecipientRejection } from '../adapters/smtpMailer.js';
import { describeError } from '../config/logger.js';
import {
  claimDueEmails,
  deleteEmails,
  insertEmails,
  postponeEmail,
} from '../repositories/emailRepository.js';

const LEASE_SECONDS = 120;
const FIRST_RETRY_SECONDS = 2;
const MAXIMUM_RETRY_SECONDS = 60;
const REJECTED_RECIPIENT_RETRY_SECONDS = 60 * 60;
const URGENT_BATCH_SIZE = 50;

function getRetrySeconds(error, attemptCount) {
  return isRecipientRejection(error)
    ? REJECTED_RECIPIENT_RETRY_SECONDS
    : Math.min(
        FIRST_RETRY_SECONDS * 2 ** (attemptCount - 1),
        MAXIMUM_RETRY_SECONDS,
      );
}

/**
 * Returns the outbox that stores e-mails with the write that causes them and retries delivery. Each
 * urgent e-mail is sent at once, on its own connection. The others are sent one at a time.
 */
export function createEmailOutbox({ database, mailer, logger }) {
  const runs = new Set();
  let routineRun = Promise.resolve();
  let isRoutineRunQueued = false;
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

  async function deliverBatches({ isUrgent, batchSize }) {
    while (!isStopped) {
      const emails = await claimDueEmails(
        { database },
        { isUrgent, batchSize, leaseSeconds: LEASE_SECONDS },
      );
      await Promise.all(emails.map(deliverEmail));
      if (emails.length < batchSize) {
        return;
      }
    }
  }

  function trackRun(promise) {
    const run = promise
      .catch(error =>
        logger.error('E-mail outbox failed', describeError(error)),
      )
      .finally(() => runs.delete(run));
    runs.add(run);
    return run;
  }

  function deliverRoutineEmails() {
    isRoutineRunQueued = false;
    return deliverBatches({ isUrgent: false, batchSize: 1 });
  }

  /** Sends the e-mails that are due, and resolves after all runs in progress. Never rejects. */
  async function deliverDueEmails() {
    trackRun(deliverBatches({ isUrgent: true, batchSize: URGENT_BATCH_SIZE }));
    if (!isRoutineRunQueued) {
      isRoutineRunQueued = true;
      routineRun = trackRun(routineRun.then(deliverRoutineEmails));
    }
    await Promise.all(runs);
  }

  return {
    deliverDueEmails,

    /**
     * Stores `message`, `{subject, text, html, isUrgent}`, for each recipient in the scope's
     * transaction. Delivery starts at commit.
     */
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

    /** Resolves when the e-mails in progress are finished. The others stay in the table. */
    async stop() {
      isStopped = true;
      await Promise.all(runs);
    },
  };
}
