import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { countDosesByMedication } from '../../domain/tracking/reports';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { selectDoses } from '../../store/selectors/doseSelectors';

/** Returns each medication's doses from `fromDate` to `toDate`, counted by outcome. */
export function useDoseTotals({ fromDate, toDate }) {
  const patient = usePatient();
  const now = useNow();
  const medications = useRecords('medication');
  const doses = useSelector(state =>
    selectDoses(state, patient.id, fromDate, toDate, now),
  );
  return useMemo(
    () => countDosesByMedication(doses, medications),
    [doses, medications],
  );
}
