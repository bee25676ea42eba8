import { useContext, useMemo } from 'react';
import { TimeZoneContext } from '../context/contexts';
import {
  formatClockTime,
  formatDay,
  formatDayAndTime,
  formatShortDate,
  formatTime,
} from '../domain/format/dateFormats';

/** Returns `timeZone`, `today`, `uses24HourClock` and the date formatters bound to them. */
export function useFormatters() {
  const context = useContext(TimeZoneContext);
  return useMemo(
    () => ({
      ...context,
      formatDay: date => formatDay(date, context.today),
      formatShortDate: date => formatShortDate(date, context.today),
      formatClockTime: time => formatClockTime(time, context),
      formatTime: instant => formatTime(instant, context),
      formatDayAndTime: instant => formatDayAndTime(instant, context),
    }),
    [context],
  );
}
