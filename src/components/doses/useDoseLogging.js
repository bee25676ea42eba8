import {
  DOSE_STATUSES,
  describeDoseWarnings,
  formatNameAndAmount,
} from '../../domain/doses/doseDescriptions';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/**
 * Returns the steps of logging a dose:
 * - `confirmGiven(dose, givenAt?)` requests confirmation of any warning, and resolves to whether to log.
 * - `announceLog({dose, status, doseLogId})` triggers the haptic and shows the snackbar with Undo.
 * - `logDose(dose, status, onLogged?)` is the one-tap path through both.
 */
export function useDoseLogging() {
  const { id: patientId } = usePatient();
  const { doses } = useServices();
  const { hapticFeedback } = useAdapters();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const [runLogging] = useAction();
  const [runUndo] = useAction();

  async function confirmGiven(dose, givenAt) {
    const warnings = doses.listWarnings({ patientId, dose, givenAt });
    if (warnings.length === 0) {
      return true;
    }
    hapticFeedback.notifyWarning();
    return confirm({
      ...describeDoseWarnings(warnings, dose, {
        ...formatters,
        getCaregiverName,
      }),
      icon: 'alert-outline',
      isCautionary: true,
      confirmLabel: 'Log as given',
      cancelLabel: 'Don’t log it',
    });
  }

  function announceLog({ dose, status, doseLogId }) {
    hapticFeedback.notifySuccess();
    showSnackbar(
      `${DOSE_STATUSES[status].label}: ${formatNameAndAmount(dose)}`,
      {
        label: 'Undo',
        onPress: () =>
          runUndo(async () => {
            await doses.removeLog({ patientId, doseLogId });
            showSnackbar(`Log removed: ${formatNameAndAmount(dose)}`);
          }),
      },
    );
  }

  function logDose(dose, status, onLogged) {
    return runLogging(async () => {
      if (status === 'skipped' || (await confirmGiven(dose))) {
        const doseLogId = await doses.logDose({ patientId, dose, status });
        announceLog({ dose, status, doseLogId });
        onLogged?.();
      }
    });
  }

  return { confirmGiven, announceLog, logDose };
}
