import { isClockErrorCurrent } from '../../domain/time/clockError';
import { selectSettings } from '.';

/** Selects the `ClockError` that applies at the phone's time `now`, or null. */
export function selectClockError(state, now) {
  const { clockError } = selectSettings(state);
  return clockError && isClockErrorCurrent(clockError, now) ? clockError : null;
}
