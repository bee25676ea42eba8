import { AppointmentAlertsLine } from '../../components/appointments/AppointmentAlertsLine';
import { AppointmentFacts } from '../../components/appointments/AppointmentFacts';
import { MissingAppointmentSheet } from '../../components/appointments/MissingAppointmentSheet';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { PendingBadge } from '../../components/common/PendingBadge';
import { Sheet } from '../../components/layout/Sheet';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { APPOINTMENT_TYPES } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';

/** An appointment to read, with its note first. Params: `{appointmentId}`. */
export function AppointmentDetailSheet({ navigation, route }) {
  const { appointmentId } = route.params;
  const appointment = useRecord('appointment', appointmentId);
  if (!appointment) {
    return <MissingAppointmentSheet />;
  }
  const { icon, label } = APPOINTMENT_TYPES[appointment.type];

  return (
    <Sheet
      leading={<IconTile icon={icon} tone="info" size={56} />}
      title={appointment.title}
      subtitle={label}
    >
      {appointment.notes && (
        <Card tone="info">
          <AppText variant="button" color="onInfoContainer" selectable>
            {appointment.notes}
          </AppText>
        </Card>
      )}
      <ConflictNotice entityType="appointment" entityId={appointmentId} />
      <AppointmentFacts appointment={appointment} />
      <AppointmentAlertsLine appointment={appointment} />
      {appointment.isPending && <PendingBadge />}
      <ButtonRow>
        <AppButton
          label="Repeat"
          icon="repeat"
          variant="outlined"
          onPress={() =>
            navigation.replace('AppointmentRepeat', { appointmentId })
          }
        />
        <AppButton
          label="Edit"
          icon="pencil"
          onPress={() =>
            navigation.replace('AppointmentForm', { appointmentId })
          }
        />
      </ButtonRow>
    </Sheet>
  );
}
