import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getAsNeededStatus } from '../../domain/doses/asNeededDoses';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { selectDrugLogs } from '../../store/selectors/doseWarningSelectors';

/** Returns the result of `getAsNeededStatus`. Its `lastLog` is null after a week or more without one. */
export function useAsNeededStatus(medication) {
  const { id: patientId } = usePatient();
  const now = useNow();
  const medicationHolds = useRecords('medicationHold');
  const drug = { medicationId: medication.id, medicationName: medication.name };
  const doseLogs = useSelector(state =>
    selectDrugLogs(state, patientId, drug, now),
  );
  return useMemo(
    () => getAsNeededStatus({ medication, medicationHolds, doseLogs, now }),
    [medication, medicationHolds, doseLogs, now],
  );
}
