import { useNavigation } from '@react-navigation/native';
import { findNextAppointment } from '../../domain/doses/agenda';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { AppointmentRow } from '../schedule/AppointmentRow';

/** The appointment that is under way or comes next, else a row that adds one. */
export function NextAppointmentSection() {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const now = useNow();
  const appointment = findNextAppointment(useRecords('appointment'), now);

  return (
    <>
      <SectionHeader title="Next appointment" />
      <ListCard>
        {appointment ? (
          <AppointmentRow
            appointment={appointment}
            details={[
              appointment.start <= now && 'Under way',
              formatDayAndTime(appointment.start),
              appointment.location,
            ]}
          />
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
    </>
  );
}
