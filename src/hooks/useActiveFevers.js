import { useMemo } from 'react';
import { listActiveFevers } from '../domain/fever';
import { useNow } from './useNow';
import { usePatient } from './usePatient';
import { useRecords } from './useRecords';

/** Returns the patient's fevers that the banner shows, the latest measurement first. */
export function useActiveFevers() {
  const { feverThresholdC } = usePatient();
  const sideEffects = useRecords('sideEffect');
  const now = useNow();
  return useMemo(
    () => listActiveFevers({ sideEffects, feverThresholdC, now }),
    [sideEffects, feverThresholdC, now],
  );
}
