import { formatTimeZone } from '../../domain/format/dateFormats';
import { hasSameOffset, toLocalDate } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';

/**
 * Returns a formatter of a reading's instant: "2:10 AM", with the day unless it is today, and with
 * the patient's time zone if the phone is in another.
 */
export function useReadingTimeFormatter() {
  const { clock } = useAdapters();
  const { today, timeZone, formatTime, formatDayAndTime } = useFormatters();
  return instant => {
    const time =
      toLocalDate(instant, timeZone) === today
        ? formatTime(instant)
        : formatDayAndTime(instant);
    return hasSameOffset(instant, timeZone, clock.getTimeZone())
      ? time
      : `${time} ${formatTimeZone(timeZone)}`;
  };
}
