import { useSelector } from 'react-redux';
import { PatientContext } from '../../context/contexts';
import { selectPatients } from '../../store/selectors';
import { TimeZoneProvider } from './TimeZoneProvider';

/**
 * Provides one patient to `usePatient` and the record hooks. Its children remount when
 * `patientId` changes, and unmount when the patient leaves the phone.
 */
export function PatientProvider({ patientId, children }) {
  const patient = useSelector(state =>
    selectPatients(state).find(({ id }) => id === patientId),
  );
  if (!patient) {
    return null;
  }
  return (
    <PatientContext key={patient.id} value={patient}>
      <TimeZoneProvider timeZone={patient.timeZone}>
        {children}
      </TimeZoneProvider>
    </PatientContext>
  );
}
