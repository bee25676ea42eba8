import { formatEventDay } from '../../domain/activity/eventDescriptions';
import { toLocalDate } from '../../domain/time/timeZones';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { useLatestChange } from './useActivity';

/** "Was 11:00 AM · Luis moved it today", or nothing unless an event led to the present start. */
export function AppointmentMoveNote({ appointment }) {
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const event = useLatestChange(appointment.id, 'start');
  if (event?.newValues.start !== appointment.start) {
    return null;
  }
  const { timeZone, formatTime, formatDayAndTime } = formatters;
  const { start } = event.formerValues;
  const isSameDay =
    toLocalDate(start, timeZone) === toLocalDate(appointment.start, timeZone);
  const formerStart = isSameDay ? formatTime(start) : formatDayAndTime(start);
  return (
    <AppText variant="secondary">
      {`Was ${formerStart} · ${getCaregiverName(event.by)} moved it ${formatEventDay(event, formatters)}`}
    </AppText>
  );
}
