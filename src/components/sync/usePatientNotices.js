import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectNotices } from '../../store/selectors';

/** Returns the notices about the patient's records. */
export function usePatientNotices() {
  const patient = usePatient();
  return useSelector(selectNotices).filter(
    ({ patientId }) => patientId === patient.id,
  );
}
