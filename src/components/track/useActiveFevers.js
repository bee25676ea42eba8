import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listActiveFevers } from '../../domain/tracking/fever';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { selectFevers } from '../../store/selectors/trackingSelectors';

/** Returns the patient's fevers that the banner shows, the latest measurement first. */
export function useActiveFevers() {
  const { id: patientId, feverThresholdC } = usePatient();
  const now = useNow();
  const fevers = useSelector(state => selectFevers(state, patientId));
  return useMemo(
    () => listActiveFevers({ sideEffects: fevers, feverThresholdC, now }),
    [fevers, feverThresholdC, now],
  );
}
