const BYPASS_FAILURE_COUNT = 3;
const MAXIMUM_DELAY_POLL_COUNT = 12;

/**
 * Decides which queued mutation is sent next. Delays count successful polls rather than time, so
 * they do not depend on the phone's clock, and an outage does not count against a mutation.
 */
export function createRetrySchedule() {
  // By mutationId: `{failureCount, failedAtPoll, dueAtPoll}`.
  const failures = new Map();
  let pollCount = 0;

  return {
    recordSuccessfulPoll() {
      pollCount += 1;
    },

    recordFailure(mutationId) {
      const previous = failures.get(mutationId);
      const hasPollSucceeded = previous?.failedAtPoll !== pollCount;
      const failureCount =
        (previous?.failureCount ?? 0) + (hasPollSucceeded ? 1 : 0);
      const delay = Math.min(2 ** (failureCount - 1), MAXIMUM_DELAY_POLL_COUNT);
      failures.set(mutationId, {
        failureCount,
        failedAtPoll: pollCount,
        dueAtPoll: pollCount + delay,
      });
    },

    recordAnswer(mutationId) {
      failures.delete(mutationId);
    },

    /** Makes every failed mutation due at once. */
    skipDelays() {
      failures.forEach(failure => {
        failure.dueAtPoll = pollCount;
      });
    },

    /**
     * Returns the first of one patient's `mutations` that may be sent, or undefined. A delayed
     * mutation blocks all later ones at first, and only those of its record after 3 failures.
     */
    findNextMutation(mutations) {
      const blockedEntityIds = new Set();
      for (const mutation of mutations) {
        if (blockedEntityIds.has(mutation.entityId)) {
          continue;
        }
        const failure = failures.get(mutation.mutationId);
        if (!failure || failure.dueAtPoll <= pollCount) {
          return mutation;
        }
        if (failure.failureCount < BYPASS_FAILURE_COUNT) {
          return undefined;
        }
        blockedEntityIds.add(mutation.entityId);
      }
      return undefined;
    },
  };
}
