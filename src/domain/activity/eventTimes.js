import { formatDayAndTime } from '../format/dateFormats';
import { countMinutesBetween } from '../time/dates';

// A form's times are taken when it opens, and the event's `at` when it is saved.
const TOLERANCE_MINUTES = 5;

/** Returns whether `instant` is the time of `event` itself, which its row already shows. */
export function isEventTime(instant, event) {
  return Math.abs(countMinutesBetween(instant, event.at)) <= TOLERANCE_MINUTES;
}

/** Returns "Stopped from Today, 8:00 AM", or only `text` if `instant` is the time of `event`. */
export function formatEffect(text, instant, event, context) {
  return isEventTime(instant, event)
    ? text
    : `${text} from ${formatDayAndTime(instant, context)}`;
}
