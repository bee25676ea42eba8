import { useSelector } from 'react-redux';
import { getFirstName } from '../../domain/people';
import { useAction } from '../../hooks/useAction';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { selectUnansweredDuplicates } from '../../store/doseSelectors';
import { selectPatients } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { DuplicateDoseBanner } from '../doses/DuplicateDoseBanner';

function useDuplicates(patientId) {
  return useSelector(state => selectUnansweredDuplicates(state, patientId));
}

function OtherPatientAlert({ patient }) {
  const { patients } = useServices();
  const [runAction] = useAction();
  const firstName = getFirstName(patient.name);
  if (useDuplicates(patient.id).length === 0) {
    return null;
  }
  return (
    <Banner tone="warning" title={`A dose of ${firstName}’s was logged twice`}>
      <AppButton
        label={`Switch to ${firstName}`}
        onPress={() => runAction(() => patients.openPatient(patient.id))}
      />
    </Banner>
  );
}

/** An alert for each unanswered duplicate dose, of any day and of any of the user's patients. */
export function DuplicateDoseAlerts() {
  const { id: patientId } = usePatient();
  const patients = useSelector(selectPatients);
  return (
    <>
      {useDuplicates(patientId).map(doseLog => (
        <DuplicateDoseBanner key={doseLog.id} doseLog={doseLog} />
      ))}
      {patients
        .filter(({ id }) => id !== patientId)
        .map(patient => (
          <OtherPatientAlert key={patient.id} patient={patient} />
        ))}
    </>
  );
}
