import { useStore } from 'react-redux';
import { describeMissingDoseWrites } from '../../domain/doses/missingDoseWrites';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { selectMissingWrites } from '../../store/selectors/syncSelectors';

/** Returns `confirmMissingWrites(dose)`, which is true at once unless a restore lost a write about it. */
export function useMissingWriteConfirmation() {
  const store = useStore();
  const { id: patientId } = usePatient();
  const formatters = useFormatters();
  const { confirm } = useDialogs();
  return dose => {
    const missingWrites = selectMissingWrites(store.getState(), patientId);
    const loss = describeMissingDoseWrites(missingWrites, dose, formatters);
    return (
      !loss ||
      confirm({
        title: `Check before you give ${dose.medicationName}`,
        message: `${loss}\nAsk the other caregivers first. If you already gave this one, log it.`,
        icon: 'backup-restore',
        isCautionary: true,
        confirmLabel: 'Log as given',
        cancelLabel: 'Don’t log it',
      })
    );
  };
}
