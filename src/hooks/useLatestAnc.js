import { useSelector } from 'react-redux';
import { selectLatestAncCount } from '../store/bloodCountSelectors';
import { usePatient } from './usePatient';

/** Returns the patient's newest blood count that has an ANC. */
export function useLatestAnc() {
  const patient = usePatient();
  return useSelector(state => selectLatestAncCount(state, patient.id));
}
