import { useSelector } from 'react-redux';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';
import { selectPatients } from '../../store/selectors';
import { AppText } from '../common/AppText';

function hasFirstName(title, { name }) {
  const words = title.split(/’s\b|[\s?]/);
  return words.includes(getFirstName(name));
}

/** Names the patient of a screen, sheet or dialog if the user has several and `title` does not. */
export function PatientCaption({ title }) {
  const patient = usePatient();
  const hasSeveralPatients = useSelector(
    state => selectPatients(state).length > 1,
  );
  if (!patient || !hasSeveralPatients || hasFirstName(title, patient)) {
    return null;
  }
  return (
    <AppText variant="label" color="primary" numberOfLines={1}>
      {`For ${patient.name}`}
    </AppText>
  );
}
