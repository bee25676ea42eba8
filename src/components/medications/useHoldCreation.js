import { useAction } from '../../hooks/useAction';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns `createHold(fields, message)`, which saves a hold and shows `message` with Undo. */
export function useHoldCreation(medicationId) {
  const { id: patientId } = usePatient();
  const { medications } = useServices();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();

  return async function createHold(fields, message) {
    const holdId = await medications.holdMedication({
      patientId,
      medicationId,
      fields,
    });
    showSnackbar(message, {
      label: 'Undo',
      onPress: () =>
        runAction(() => medications.cancelHold({ patientId, holdId })),
    });
  };
}
