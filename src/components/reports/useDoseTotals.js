import { useMemo } from 'react';
import { listMedicationHistories } from '../../domain/medications/medicationHistory';
import { useDoses } from '../../hooks/useDoses';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';

/** Returns the `MedicationHistory` of each medication with doses from `fromDate` to `toDate`. */
export function useDoseTotals({ fromDate, toDate }) {
  const { timeZone } = usePatient();
  const medications = useRecords('medication');
  const medicationHolds = useRecords('medicationHold');
  const doses = useDoses(fromDate, toDate);
  return useMemo(
    () =>
      listMedicationHistories({
        medications,
        medicationHolds,
        doses,
        fromDate,
        toDate,
        timeZone,
      }),
    [medications, medicationHolds, doses, fromDate, toDate, timeZone],
  );
}
