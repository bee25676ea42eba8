const BYPASS_FAILURE_COUNT = 3;
const MAXIMUM_DELAY_TICK_COUNT = 12;

/**
 * Decides which queued mutation is sent next. Delays count ticks of the poll timer, so they do
 * not depend on the phone's clock. `failureCount` counts only the failures that a successful poll
 * separates, so an outage never reorders the queue.
 */
export function createRetrySchedule() {
  // By mutationId: `{failureCount, failedAtPoll, delayTickCount, dueAtTick}`.
  const failures = new Map();
  let successfulPollCount = 0;
  let tickCount = 0;
  // Mutations whose current attempt started after the last `skipDelays`.
  const delayableIds = new Set();

  return {
    recordTick() {
      tickCount += 1;
    },

    recordSuccessfulPoll() {
      successfulPollCount += 1;
    },

    recordAttempt(mutationId) {
      delayableIds.add(mutationId);
    },

    recordFailure(mutationId) {
      const previous = failures.get(mutationId);
      const hasPollSucceeded = previous?.failedAtPoll !== successfulPollCount;
      const delayTickCount = previous
        ? Math.min(previous.delayTickCount * 2, MAXIMUM_DELAY_TICK_COUNT)
        : 1;
      failures.set(mutationId, {
        failureCount:
          (previous?.failureCount ?? 0) + (hasPollSucceeded ? 1 : 0),
        failedAtPoll: successfulPollCount,
        delayTickCount,
        dueAtTick:
          tickCount + (delayableIds.has(mutationId) ? delayTickCount : 0),
      });
    },

    recordAnswer(mutationId) {
      failures.delete(mutationId);
      delayableIds.delete(mutationId);
    },

    /** Makes every failed mutation due at once, and also one whose attempt in flight fails. */
    skipDelays() {
      delayableIds.clear();
      failures.forEach(failure => {
        failure.dueAtTick = tickCount;
      });
    },

    /**
     * Returns the first of one patient's `mutations` that may be sent, or undefined. A delayed
     * mutation blocks all later ones at first, and after 3 failures only those of its record
     * and those that name it as `prerequisiteId`.
     */
    findNextMutation(mutations) {
      const blockedEntityIds = new Set();
      for (const mutation of mutations) {
        if (
          blockedEntityIds.has(mutation.entityId) ||
          blockedEntityIds.has(mutation.prerequisiteId)
        ) {
          blockedEntityIds.add(mutation.entityId);
          continue;
        }
        const failure = failures.get(mutation.mutationId);
        if (!failure || failure.dueAtTick <= tickCount) {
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
