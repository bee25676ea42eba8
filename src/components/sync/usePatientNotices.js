import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectNotices } from '../../store/selectors';

const PATIENT_NOTICE_TYPES = ['conflict', 'refusal'];

/** Returns the patient's conflict and refusal notices. */
export function usePatientNotices() {
  const patient = usePatient();
  return useSelector(selectNotices).filter(
    ({ type, patientId }) =>
      PATIENT_NOTICE_TYPES.includes(type) && patientId === patient.id,
  );
}
