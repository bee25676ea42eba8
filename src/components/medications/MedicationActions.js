import { useNavigation } from '@react-navigation/native';
import { listCurrentSchedules } from '../../domain/medications/medications';
import { useDialogs } from '../../hooks/useDialogs';
import { useToday } from '../../hooks/useToday';
import { AppButton } from '../common/AppButton';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { isFinished } from './statuses';
import { useHoldActions } from './useHoldActions';
import { useStopAndDelete } from './useStopAndDelete';

/** The buttons for a medication's `status`: hold and skip, resume, or restart. */
export function MedicationActions({ medication, status }) {
  const navigation = useNavigation();
  const today = useToday();
  const { skipDay, resumeDoses } = useHoldActions(medication);
  const medicationId = medication.id;

  if (isFinished(status)) {
    return (
      <AppButton
        label="Restart"
        icon="restart"
        variant="tonal"
        onPress={() =>
          navigation.navigate('MedicationForm', {
            medicationId,
            isRestart: true,
          })
        }
      />
    );
  }
  if (status === 'held') {
    return <AppButton label="Resume" icon="play" onPress={resumeDoses} />;
  }
  const hasTimedDoses = listCurrentSchedules(medication, today).some(
    schedule => schedule.recurrence,
  );
  return (
    <ButtonRow>
      <AppButton
        label="Hold"
        icon="pause"
        variant="tonal"
        onPress={() => navigation.navigate('MedicationHold', { medicationId })}
      />
      {hasTimedDoses && (
        <AppButton
          label="Skip a day"
          icon="calendar-remove"
          variant="tonal"
          onPress={skipDay}
        />
      )}
    </ButtonRow>
  );
}

/** The header's buttons: Edit, and a menu with Stop, Delete and a further hold. */
export function MedicationMenu({ medication, status }) {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { stopMedication, deleteMedication } = useStopAndDelete(medication);
  const params = { medicationId: medication.id };

  async function openMenu() {
    const action = await chooseOption({
      title: medication.name,
      options: [
        status === 'held' && {
          value: () => navigation.navigate('MedicationHold', params),
          label: 'Add another hold',
          description: 'To hold it for longer, or again later',
          icon: 'pause',
        },
        !isFinished(status) && {
          value: stopMedication,
          label: 'Stop',
          description: 'Ends its doses and keeps its history',
          icon: 'stop-circle-outline',
        },
        {
          value: deleteMedication,
          label: 'Delete',
          description: 'For a medication that was added by mistake',
          icon: 'delete-outline',
          isDestructive: true,
        },
      ].filter(Boolean),
    });
    action?.();
  }

  return (
    <>
      <AppButton
        label="Edit"
        variant="text"
        onPress={() => navigation.navigate('MedicationForm', params)}
      />
      <IconButton
        icon="dots-vertical"
        label="Stop or delete"
        color="onSurface"
        onPress={openMenu}
      />
    </>
  );
}
