import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getAsNeededStatus } from '../../domain/doses/asNeededDoses';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { selectRelatedLogs } from '../../store/selectors/doseWarningSelectors';

/** Returns the result of `getAsNeededStatus`. Its `lastLog` is null after a week or more without one. */
export function useAsNeededStatus(medication) {
  const { id: patientId } = usePatient();
  const now = useNow();
  const medicationHolds = useRecords('medicationHold');
  const doseLogs = useSelector(state =>
    selectRelatedLogs(state, patientId, now),
  );
  return useMemo(
    () => getAsNeededStatus({ medication, medicationHolds, doseLogs, now }),
    [medication, medicationHolds, doseLogs, now],
  );
}
