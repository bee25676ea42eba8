import { useNavigation } from '@react-navigation/native';
import { APPOINTMENT_TYPES } from '../../config/labels';
import { joinDetails } from '../../domain/format/text';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';

/** An appointment with `details` and `children` below its title; a press opens it. Other props go to the `ListRow`. */
export function AppointmentRow({ appointment, details, children, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={APPOINTMENT_TYPES[appointment.type].icon}
      tone="info"
      title={appointment.title}
      subtitle={joinDetails(details)}
      accessibilityHint="Opens this appointment"
      onPress={() =>
        navigation.navigate('AppointmentDetail', {
          appointmentId: appointment.id,
        })
      }
      {...props}
    >
      {children}
      {appointment.isPending && <PendingBadge />}
    </ListRow>
  );
}
