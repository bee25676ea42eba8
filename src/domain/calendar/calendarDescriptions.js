import upperFirst from 'lodash/upperFirst';
import { formatDayPhrase } from '../doses/doseDescriptions';
import { formatTime } from '../format/dateFormats';
import { formatList, joinDetails } from '../format/text';
import { toLocalDate } from '../time/timeZones';

/** Says what signing out removes from the phone. */
export function describeSignOutRemoval({ canRemoveEvents }) {
  return canRemoveEvents
    ? 'Goldcrest’s information, reminders, alerts and calendar events are removed from this phone.'
    : 'Goldcrest’s information, reminders and alerts are removed from this phone. Its events stay in your calendar, because calendar access is off.';
}

/**
 * Returns "In your calendar “Family” · reminders at 6:00 PM today and 8:30 AM", or as much of it
 * as applies. A reminder on the day of the appointment, `start`, names no day.
 */
export function describeAppointmentAlerts(
  { start, calendarTitle, reminderTimes },
  context,
) {
  const times = reminderTimes.map(at => {
    const date = toLocalDate(at, context.timeZone);
    const time = formatTime(at, context);
    return date === toLocalDate(start, context.timeZone)
      ? time
      : `${time} ${formatDayPhrase(date, context)}`;
  });
  const noun = times.length > 1 ? 'reminders' : 'reminder';
  return upperFirst(
    joinDetails([
      calendarTitle && `in your calendar “${calendarTitle}”`,
      times.length > 0 && `${noun} at ${formatList(times)}`,
    ]),
  );
}
