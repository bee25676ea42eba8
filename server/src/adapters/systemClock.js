/** Returns the production clock. `getNow()` returns an ISO instant. */
export function createSystemClock() {
  return { getNow: () => new Date().toISOString() };
}
