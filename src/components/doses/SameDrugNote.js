import maxBy from 'lodash/maxBy';
import { useSelector } from 'react-redux';
import { describeAdministration } from '../../domain/doses/doseDescriptions';
import { listAdministrations } from '../../domain/doses/doseLogs';
import { isSameDrug } from '../../domain/medications/medicationNames';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { selectLogsGivenAfter } from '../../store/selectors/doseSelectors';
import { InlineNote } from './InlineNote';

/** Names the last time after `givenAfter` that the drug of `dose` was given under another medication record. */
export function SameDrugNote({ dose, givenAfter }) {
  const patient = usePatient();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const doseLog = useSelector(state => {
    const doseLogs = selectLogsGivenAfter(state, patient.id, givenAfter).filter(
      log => log.medicationId !== dose.medicationId && isSameDrug(log, dose),
    );
    return maxBy(listAdministrations(doseLogs), 'givenAt');
  });
  if (!doseLog) {
    return null;
  }
  return (
    <InlineNote icon="alert-outline" color="onWarningContainer">
      {describeAdministration(doseLog, { ...formatters, getCaregiverName })}
    </InlineNote>
  );
}
