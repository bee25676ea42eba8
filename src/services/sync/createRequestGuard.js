/**
 * Discards responses whose request predates a sign-out, a removal or a server restore. The request
 * is repeated if it still applies, since all requests are idempotent.
 */
export function createRequestGuard(persistence) {
  let generation = 0;

  return {
    /** Makes the responses of all requests in flight stale. */
    invalidate() {
      generation += 1;
    },

    /**
     * Call this before sending a request. It returns `applyResponse(applyChanges)`, which skips a
     * stale response and resolves to `{isApplied, isSaved}`.
     */
    beginRequest() {
      const requestGeneration = generation;
      return async applyChanges => {
        let isApplied = false;
        const isSaved = await persistence.applyThenSave(async () => {
          if (generation === requestGeneration) {
            isApplied = true;
            await applyChanges();
          }
        });
        return { isApplied, isSaved };
      };
    },
  };
}
