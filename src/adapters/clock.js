import { AppState } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';

const MILLISECONDS_PER_MINUTE = 60000;

/** The phone's clock. The time zone is read natively, because Hermes caches it until a restart. */
export function createClock() {
  // Reading this setting builds a native date formatter, too slow to repeat for each list row.
  let is24HourClock = uses24HourClock();
  const listeners = new Set();
  let timeoutId;

  function scheduleTick() {
    clearTimeout(timeoutId);
    if (listeners.size > 0) {
      const elapsedMilliseconds = Date.now() % MILLISECONDS_PER_MINUTE;
      timeoutId = setTimeout(
        notifyListeners,
        MILLISECONDS_PER_MINUTE - elapsedMilliseconds,
      );
    }
  }

  function notifyListeners() {
    scheduleTick();
    [...listeners].forEach(listener => listener());
  }

  // Timers are suspended in the background, and the phone's settings may have changed meanwhile.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      is24HourClock = uses24HourClock();
      notifyListeners();
    }
  });

  return {
    getNow: () => new Date().toISOString(),
    /** Returns how many minutes this clock is ahead of `serverTime`. */
    getOffsetMinutes: serverTime =>
      (Date.now() - Date.parse(serverTime)) / MILLISECONDS_PER_MINUTE,
    getTimeZone: () => getTimeZone(),
    uses24HourClock: () => is24HourClock,
    subscribe(listener) {
      listeners.add(listener);
      // Rescheduling for a later subscriber could cancel a tick that is already due.
      if (listeners.size === 1) {
        scheduleTick();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timeoutId);
        }
      };
    },
  };
}
