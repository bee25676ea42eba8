const MILLISECONDS_PER_MINUTE = 60000;

/**
 * A clock that can be set. It does not advance unless `isTicking` is true. `setNow` and
 * `advanceMinutes` simulate the passing of time; only `setOffsetMinutes` makes the clock wrong.
 */
export function createFakeClock({
  now = new Date().toISOString(),
  timeZone = 'America/New_York',
  uses24HourClock = false,
  isTicking = false,
} = {}) {
  const listeners = new Set();
  let baseTime = Date.parse(now);
  let systemTimeAtBase = Date.now();
  let minuteTimer = null;
  let offsetMinutes = 0;

  function getTime() {
    return baseTime + (isTicking ? Date.now() - systemTimeAtBase : 0);
  }

  function scheduleMinuteTimer() {
    clearTimeout(minuteTimer);
    if (isTicking && listeners.size > 0) {
      const delay =
        MILLISECONDS_PER_MINUTE - (getTime() % MILLISECONDS_PER_MINUTE);
      minuteTimer = setTimeout(notifyListeners, delay);
    }
  }

  function notifyListeners() {
    scheduleMinuteTimer();
    [...listeners].forEach(listener => listener());
  }

  function setTime(time) {
    baseTime = time;
    systemTimeAtBase = Date.now();
    notifyListeners();
  }

  return {
    getNow: () => new Date(getTime()).toISOString(),
    getOffsetMinutes: () => offsetMinutes,
    getTimeZone: () => timeZone,
    uses24HourClock: () => uses24HourClock,
    subscribe(listener) {
      listeners.add(listener);
      scheduleMinuteTimer();
      return () => {
        listeners.delete(listener);
        scheduleMinuteTimer();
      };
    },
    setNow: instant => setTime(Date.parse(instant)),
    setOffsetMinutes(minuteCount) {
      const change = minuteCount - offsetMinutes;
      offsetMinutes = minuteCount;
      setTime(getTime() + change * MILLISECONDS_PER_MINUTE);
    },
    advanceMinutes: minuteCount =>
      setTime(getTime() + minuteCount * MILLISECONDS_PER_MINUTE),
  };
}
