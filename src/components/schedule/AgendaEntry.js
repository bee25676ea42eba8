import { StyleSheet, useWindowDimensions } from 'react-native';
import { APPOINTMENT_TYPES } from '../../config/labels';
import { describeDosePattern } from '../../domain/doses/agenda';
import { formatDoseTime } from '../../domain/doses/doseDescriptions';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { DoseRow } from '../doses/DoseRow';
import { AppointmentRow } from './AppointmentRow';

// The window width, in points at the default text size, that the time column needs.
const TIME_COLUMN_WINDOW_WIDTH = 350;

/** Returns the row props that put `time` in a column of its own, or else before `details`. */
function useTimeLayout(time, details) {
  const { width } = useWindowDimensions();
  const { fontScale } = useFontScale();
  if (width / fontScale < TIME_COLUMN_WINDOW_WIDTH) {
    return { details: [time, ...details] };
  }
  const leading = (
    <AppText variant="label" style={styles.time}>
      {time?.replace(' ', '\n')}
    </AppText>
  );
  return { details, leading };
}

/** A dose in the agenda. */
export function AgendaDose({ dose }) {
  const formatters = useFormatters();
  const medication = useRecord('medication', dose.medicationId);
  const layout = useTimeLayout(formatDoseTime(dose, formatters), [
    (dose.doseLogs.length === 0 || dose.isUnscheduled) &&
      describeDosePattern(dose, medication),
  ]);
  return (
    <DoseRow
      dose={dose}
      hasDueChip={dose.scheduledDate === formatters.today}
      hasChevron={false}
      {...layout}
    />
  );
}

/** An appointment in the agenda of `date`, which may be a later day of a long one. */
export function AgendaAppointment({ appointment, date }) {
  const { timeZone, formatTime, formatDayAndTime } = useFormatters();
  const provider = useRecord('provider', appointment.providerId);
  const { start, end, type, location } = appointment;
  const isSingleDay =
    toLocalDate(start, timeZone) === toLocalDate(end, timeZone);
  const startsOnDate = toLocalDate(start, timeZone) === date;
  const layout = useTimeLayout(startsOnDate ? formatTime(start) : null, [
    APPOINTMENT_TYPES[type].label,
    location,
    provider?.name,
    !isSingleDay && `Ends: ${formatDayAndTime(end)}`,
  ]);
  return (
    <AppointmentRow appointment={appointment} hasChevron={false} {...layout} />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 42, marginLeft: -4, textAlign: 'right' },
});
