import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectPatients } from '../../store/selectors';
import { AppText } from '../common/AppText';

/** Names the patient of a screen, sheet or dialog if the user has several patients. */
export function PatientCaption() {
  const patient = usePatient();
  const hasSeveralPatients = useSelector(
    state => selectPatients(state).length > 1,
  );
  return (
    patient &&
    hasSeveralPatients && (
      <AppText variant="label" color="primary" numberOfLines={1}>
        {`For ${patient.name}`}
      </AppText>
    )
  );
}
