import { addMinutes } from '../domain/time/dates';
import { createInstantSchema } from './fields';

// `now` advances once a minute, so an entry stamped this moment can be slightly ahead of it.
const FUTURE_TOLERANCE_MINUTES = 2;

/** The `at` of an entry. It may be in the future only if `record` already has that value. */
export function createEntryTimeSchema({ now, record }) {
  const latestInstant = addMinutes(now, FUTURE_TOLERANCE_MINUTES);
  return createInstantSchema('Choose when this was.').refine(
    at => at <= latestInstant || at === record?.at,
    'This time is still to come. Check the day and the time.',
  );
}
