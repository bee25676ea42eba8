import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectLatestCounts } from '../../store/selectors/trackingSelectors';

/** Returns the patient's latest value of each count. See `selectLatestCounts`. */
export function useLatestCounts() {
  const patient = usePatient();
  return useSelector(state => selectLatestCounts(state, patient.id));
}
