import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectLatestRecords, selectRecords } from '../../store/selectors';

/** Returns whether the patient has no medication, appointment or dose log. */
export function useIsScheduleEmpty() {
  const { id } = usePatient();
  return useSelector(
    state =>
      selectRecords(state, id, 'medication').length === 0 &&
      selectLatestRecords(state, id, 'appointment', 1).length === 0 &&
      selectLatestRecords(state, id, 'doseLog', 1).length === 0,
  );
}
