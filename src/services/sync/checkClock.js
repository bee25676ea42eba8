import { toClockError } from '../../domain/time/clockError';
import { countMinutesBetween } from '../../domain/time/dates';
import { selectSettings } from '../../store/selectors';
import { settingsUpdated } from '../../store/slices/settingsSlice';

const MAXIMUM_ROUND_TRIP_MINUTES = 1;

/**
 * Stores or clears the phone's `clockError` from the `serverTime` of a response. A round trip that
 * spans a suspension of the app or a change of the clock measures nothing.
 */
export function checkClock({ store, clock, startedAt, serverTime }) {
  const now = clock.getNow();
  if (
    Math.abs(countMinutesBetween(startedAt, now)) > MAXIMUM_ROUND_TRIP_MINUTES
  ) {
    return;
  }
  const clockError = toClockError(clock.getOffsetMinutes(serverTime), now);
  if (clockError || selectSettings(store.getState()).clockError) {
    store.dispatch(settingsUpdated({ clockError }));
  }
}
