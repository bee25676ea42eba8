import { UserFacingError } from '../../domain/errors';
import { selectClockError } from '../../store/selectors/clockSelectors';

// Readings such as a fever stay writable, because withholding them is worse than a wrong time.
const CLOCK_DEPENDENT_TYPES = [
  'doseLog',
  'medication',
  'medicationHold',
  'appointment',
  'handover',
  'hospitalStay',
];

/** Throws if `mutation` creates or updates a dose log or the plan while the phone's clock is wrong. */
export function requireCorrectClock(state, mutation) {
  if (
    mutation.operation !== 'delete' &&
    CLOCK_DEPENDENT_TYPES.includes(mutation.entityType) &&
    selectClockError(state, mutation.updatedAt)
  ) {
    throw new UserFacingError(
      'This wasn’t saved, because this phone’s clock is wrong. Set Date & Time to automatic in the phone’s settings, then try again.',
      { code: 'wrong_clock' },
    );
  }
}
