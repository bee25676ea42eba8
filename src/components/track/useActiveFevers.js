import { shallowEqual, useSelector } from 'react-redux';
import { listActiveFevers } from '../../domain/tracking/fever';
import { usePatient } from '../../hooks/usePatient';
import { selectNow } from '../../store/selectors';
import { selectFevers } from '../../store/selectors/trackingSelectors';

/** Returns the patient's fevers that the banner shows, the latest measurement first. */
export function useActiveFevers() {
  const { id: patientId, feverThresholdC } = usePatient();
  return useSelector(
    state =>
      listActiveFevers({
        sideEffects: selectFevers(state, patientId),
        feverThresholdC,
        now: selectNow(state),
      }),
    shallowEqual,
  );
}
