import { getMedicationStatus } from '../../domain/medications/medications';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';

/** Returns `getStatus(medication)`, which is `getMedicationStatus` at the present time. */
export function useMedicationStatus() {
  const { timeZone } = usePatient();
  const now = useNow();
  const medicationHolds = useRecords('medicationHold');
  return medication =>
    getMedicationStatus({ medication, medicationHolds, timeZone, now });
}
