import { useMemo } from 'react';
import { countDosesByMedication } from '../../domain/tracking/reports';
import { useDoses } from '../../hooks/useDoses';
import { useRecords } from '../../hooks/useRecords';

/** Returns each medication's doses from `fromDate` to `toDate`, counted by outcome. */
export function useDoseTotals({ fromDate, toDate }) {
  const medications = useRecords('medication');
  const doses = useDoses(fromDate, toDate);
  return useMemo(
    () => countDosesByMedication(doses, medications),
    [doses, medications],
  );
}
