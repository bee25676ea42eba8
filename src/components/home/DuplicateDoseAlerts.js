import { useSelector } from 'react-redux';
import { getFirstName } from '../../domain/team/people';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { selectPatients } from '../../store/selectors';
import {
  selectCloseLogPairs,
  selectUnansweredDuplicates,
} from '../../store/selectors/doseSelectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { CloseLogsBanner } from '../doses/CloseLogsBanner';
import { DuplicateDoseBanner } from '../doses/DuplicateDoseBanner';

function useDuplicates(patientId) {
  return useSelector(state => selectUnansweredDuplicates(state, patientId));
}

function useCloseLogPairs(patientId) {
  const now = useNow();
  return useSelector(state => selectCloseLogPairs(state, patientId, now));
}

function OtherPatientAlert({ patient }) {
  const { patients } = useServices();
  const [runAction] = useAction();
  const firstName = getFirstName(patient.name);
  const duplicates = useDuplicates(patient.id);
  const closeLogPairs = useCloseLogPairs(patient.id);
  if (duplicates.length === 0 && closeLogPairs.length === 0) {
    return null;
  }
  const title =
    duplicates.length > 0
      ? `A dose of ${firstName}’s was logged twice`
      : `Two people logged a medication of ${firstName}’s`;
  return (
    <Banner tone="warning" title={title}>
      <AppButton
        label={`Switch to ${firstName}`}
        onPress={() => runAction(() => patients.openPatient(patient.id))}
      />
    </Banner>
  );
}

/** An alert for each unanswered duplicate dose and each pair of close logs, of any of the user's patients. */
export function DuplicateDoseAlerts() {
  const { id: patientId } = usePatient();
  const patients = useSelector(selectPatients);
  return (
    <>
      {useDuplicates(patientId).map(doseLog => (
        <DuplicateDoseBanner key={doseLog.id} doseLog={doseLog} />
      ))}
      {useCloseLogPairs(patientId).map(pair => (
        <CloseLogsBanner key={pair.key} pair={pair} />
      ))}
      {patients
        .filter(({ id }) => id !== patientId)
        .map(patient => (
          <OtherPatientAlert key={patient.id} patient={patient} />
        ))}
    </>
  );
}
