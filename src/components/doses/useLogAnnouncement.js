import {
  DOSE_STATUSES,
  formatNameAndAmount,
} from '../../domain/doses/doseDescriptions';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/**
 * Returns `announceLogs(doseLogs, doseCount?)`, which triggers the haptic and shows one snackbar with
 * Undo for new logs of one status. `doseCount` is how many doses the user set out to log.
 */
export function useLogAnnouncement() {
  const { id: patientId } = usePatient();
  const { doses } = useServices();
  const { hapticFeedback } = useAdapters();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();

  return function announceLogs(doseLogs, doseCount = 1) {
    if (doseLogs.length === 0) {
      return;
    }
    const names = doseLogs.map(formatNameAndAmount).join(', ');
    const count =
      doseLogs.length < doseCount ? ` ${doseLogs.length} of ${doseCount}` : '';

    async function removeLogs() {
      for (const { id } of doseLogs) {
        await doses.removeLog({ patientId, doseLogId: id });
      }
      showSnackbar(`${doseLogs.length > 1 ? 'Logs' : 'Log'} removed: ${names}`);
    }

    hapticFeedback.notifySuccess();
    showSnackbar(
      `${DOSE_STATUSES[doseLogs[0].status].label}${count}: ${names}`,
      { label: 'Undo', onPress: () => runAction(removeLogs) },
    );
  };
}
