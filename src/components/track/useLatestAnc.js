import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectLatestAncCount } from '../../store/selectors/bloodCountSelectors';

/** Returns the patient's newest blood count that has an ANC. */
export function useLatestAnc() {
  const patient = usePatient();
  return useSelector(state => selectLatestAncCount(state, patient.id));
}
