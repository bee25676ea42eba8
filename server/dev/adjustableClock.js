/** Returns a clock that `setNow(instant)` moves and `setNow(null)` resets. It keeps ticking. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs).toISOString(),
    setNow(instant) {
      offsetMs = instant === null ? 0 : Date.parse(instant) - Date.now();
    },
  };
}
