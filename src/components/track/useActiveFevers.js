import { useMemo } from 'react';
import { isFeverEntry, listActiveFevers } from '../../domain/tracking/fever';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';

/** Returns the patient's fevers that the banner shows, the latest measurement first. */
export function useActiveFevers() {
  const { feverThresholdC } = usePatient();
  const now = useNow();
  // No date range applies: a fever that has just arrived counts, however long ago its `at` is.
  const sideEffects = useRecords('sideEffect');
  const fevers = useMemo(
    () => sideEffects.filter(entry => isFeverEntry(entry, feverThresholdC)),
    [sideEffects, feverThresholdC],
  );
  return useMemo(
    () => listActiveFevers({ sideEffects: fevers, feverThresholdC, now }),
    [fevers, feverThresholdC, now],
  );
}
