import { useMemo } from 'react';
import { TimeZoneContext } from '../../context/contexts';
import { toLocalDate } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';

/** Makes `useToday` and `useFormatters` work in `timeZone`, by default the phone's. */
export function TimeZoneProvider({ timeZone: patientTimeZone, children }) {
  const { clock } = useAdapters();
  const timeZone = patientTimeZone ?? clock.getTimeZone();
  const today = toLocalDate(useNow(), timeZone);
  const uses24HourClock = clock.uses24HourClock();
  const value = useMemo(
    () => ({ timeZone, today, uses24HourClock }),
    [timeZone, today, uses24HourClock],
  );
  return <TimeZoneContext value={value}>{children}</TimeZoneContext>;
}
