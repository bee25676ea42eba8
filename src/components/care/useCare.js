import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectNow } from '../../store/selectors';
import {
  selectCurrentHandover,
  selectOpenStay,
} from '../../store/selectors/careSelectors';

/** Returns the patient's open hospital stay, or undefined. */
export function useOpenStay() {
  const { id } = usePatient();
  return useSelector(state => selectOpenStay(state, id));
}

/** Returns the patient's handover in effect, or undefined. */
export function useCurrentHandover() {
  const { id } = usePatient();
  return useSelector(state =>
    selectCurrentHandover(state, id, selectNow(state)),
  );
}
