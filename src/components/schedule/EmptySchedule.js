import { useNavigation } from '@react-navigation/native';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';
import { AppButton } from '../common/AppButton';
import { EmptyState } from '../common/EmptyState';

/** What Home and the agenda show before anything is planned. */
export function EmptySchedule({ title }) {
  const navigation = useNavigation();
  const firstName = getFirstName(usePatient().name);
  return (
    <EmptyState
      title={title}
      message={`Add ${firstName}’s medications and appointments, and everyone on the team sees the same plan.`}
    >
      <AppButton
        label="Add a medication"
        icon="pill"
        onPress={() => navigation.navigate('MedicationForm')}
      />
      <AppButton
        label="Add an appointment"
        icon="calendar-plus"
        variant="tonal"
        onPress={() => navigation.navigate('AppointmentForm')}
      />
    </EmptyState>
  );
}
