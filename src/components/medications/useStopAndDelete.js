import { useNavigation } from '@react-navigation/native';
import { formatList } from '../../domain/format/text';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useEarlierUnloggedDoses } from './useEarlierUnloggedDoses';

/** Returns `stopMedication()` and `deleteMedication()`, each with its confirmation and snackbar. */
export function useStopAndDelete(medication) {
  const { patientId, id: medicationId, name } = medication;
  const navigation = useNavigation();
  const { medications, photos } = useServices();
  const { chooseOption, confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { formatTime } = useFormatters();
  const [runAction] = useAction();
  const earlierDoses = useEarlierUnloggedDoses(medicationId);

  /** Resolves to `{stoppedAt?}`, or to a falsy value if the user cancels. */
  async function askForStop() {
    const question = {
      title: `Stop ${name}?`,
      message:
        'No more doses will be due, for anyone on the team. Its history stays, and you can restart it later.',
    };
    if (earlierDoses.length === 0) {
      const buttons = { confirmLabel: 'Stop medication', isDestructive: true };
      return (await confirm({ ...question, ...buttons })) && {};
    }
    const times = formatList(
      earlierDoses.map(dose => formatTime(dose.scheduledAt)),
    );
    return chooseOption({
      ...question,
      options: [
        {
          value: { stoppedAt: earlierDoses[0].scheduledAt },
          label: 'Stop, including earlier today',
          description: `Also removes what is still unlogged: ${times}`,
          icon: 'stop-circle-outline',
          isDestructive: true,
        },
        {
          value: {},
          label: 'Stop from now',
          description: `Leaves ${times} to be logged`,
          icon: 'clock-outline',
          isDestructive: true,
        },
      ],
    });
  }

  async function stopMedication() {
    const answer = await askForStop();
    if (answer) {
      await medications.stopMedication({ medication, ...answer });
      showSnackbar(`${name} stopped`, {
        label: 'Undo',
        onPress: () =>
          runAction(() => medications.undoStop({ patientId, medicationId })),
      });
    }
  }

  async function deleteMedication() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      title: `Delete ${name}?`,
      message:
        'Its schedule, holds, instructions and photos are deleted for everyone on the team. Doses that were logged stay in the agenda. This can’t be undone.',
      confirmLabel: 'Delete medication',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await medications.deleteMedication(medication);
      showSnackbar(`${name} deleted`);
      await photos.removeUnusedFiles();
    }
  }

  return {
    stopMedication: () => runAction(stopMedication),
    deleteMedication: () => runAction(deleteMedication),
  };
}
