import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { isSoon } from '../../domain/doses/agenda';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNow } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { AppointmentRow } from '../schedule/AppointmentRow';
import { useUpcomingAppointments } from './useUpcomingAppointments';

const NOTE_LINE_COUNT = 3;

function UpcomingAppointmentRow({ appointment, label, children }) {
  const { formatDayAndTime } = useFormatters();
  const { start, end, location } = appointment;
  const hasStarted = useSelector(state => start <= selectNow(state));
  const time = hasStarted
    ? ['Under way', `Ends: ${formatDayAndTime(end)}`]
    : [formatDayAndTime(start)];
  return (
    <AppointmentRow
      appointment={appointment}
      details={[label, ...time, location]}
    >
      {children}
    </AppointmentRow>
  );
}

/** Today's and tomorrow's appointments that have not ended, with their notes. */
export function SoonAppointments() {
  const formatters = useFormatters();
  const appointments = useUpcomingAppointments().filter(appointment =>
    isSoon(appointment, formatters),
  );
  if (appointments.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {appointments.map(appointment => (
        <UpcomingAppointmentRow key={appointment.id} appointment={appointment}>
          {appointment.notes ? (
            <AppText
              variant="label"
              color="onInfoContainer"
              numberOfLines={NOTE_LINE_COUNT}
            >
              {appointment.notes}
            </AppText>
          ) : null}
        </UpcomingAppointmentRow>
      ))}
    </ListCard>
  );
}

/** The next appointment if it is after tomorrow, or a row that adds one if there is none. */
export function LaterAppointment() {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const [appointment] = useUpcomingAppointments();
  if (appointment && isSoon(appointment, formatters)) {
    return null;
  }
  return (
    <ListCard>
      {appointment ? (
        <UpcomingAppointmentRow appointment={appointment} label="Next" />
      ) : (
        <ListRow
          icon="calendar-plus"
          tone="primary"
          title="Add an appointment"
          subtitle="Nothing is coming up"
          onPress={() => navigation.navigate('AppointmentForm')}
        />
      )}
    </ListCard>
  );
}
