import { shallowEqual, useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectUpcomingAppointments } from '../../store/selectors/appointmentSelectors';

/** Returns the patient's appointments that have not ended, by start. */
export function useUpcomingAppointments() {
  const patient = usePatient();
  return useSelector(
    state => selectUpcomingAppointments(state, patient.id),
    shallowEqual,
  );
}
