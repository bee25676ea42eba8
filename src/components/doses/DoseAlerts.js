import { useSelector } from 'react-redux';
import { getFirstName } from '../../domain/team/people';
import { useAction } from '../../hooks/useAction';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { selectNow, selectPatients } from '../../store/selectors';
import { selectUnansweredDuplicates } from '../../store/selectors/doseSelectors';
import { selectDoseAlerts } from '../../store/selectors/doseWarningSelectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ClockErrorBanner } from './ClockErrorBanner';
import { DoseAlertBanner } from './DoseAlertBanner';
import { DuplicateDoseBanner } from './DuplicateDoseBanner';

function useDuplicates(patientId) {
  return useSelector(state => selectUnansweredDuplicates(state, patientId));
}

function useAlerts(patientId) {
  return useSelector(state =>
    selectDoseAlerts(state, patientId, selectNow(state)),
  );
}

function OtherPatientAlert({ patient }) {
  const { patients } = useServices();
  const [runAction] = useAction();
  const firstName = getFirstName(patient.name);
  const duplicates = useDuplicates(patient.id);
  const alerts = useAlerts(patient.id);
  if (duplicates.length === 0 && alerts.length === 0) {
    return null;
  }
  const title =
    duplicates.length > 0
      ? `A dose of ${firstName}’s was logged twice`
      : `A dose of ${firstName}’s needs checking`;
  return (
    <Banner tone="warning" title={title}>
      <AppButton
        label={`Switch to ${firstName}`}
        onPress={() => runAction(() => patients.openPatient(patient.id))}
      />
    </Banner>
  );
}

/** A wrong clock, and the unanswered duplicates and unconfirmed warnings of all of the user's patients. */
export function DoseAlerts() {
  const { id: patientId } = usePatient();
  const patients = useSelector(selectPatients);
  return (
    <>
      <ClockErrorBanner />
      {useDuplicates(patientId).map(doseLog => (
        <DuplicateDoseBanner key={doseLog.id} doseLog={doseLog} />
      ))}
      {useAlerts(patientId).map(alert => (
        <DoseAlertBanner key={alert.medicationId} alert={alert} />
      ))}
      {patients
        .filter(({ id }) => id !== patientId)
        .map(patient => (
          <OtherPatientAlert key={patient.id} patient={patient} />
        ))}
    </>
  );
}
