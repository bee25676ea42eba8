import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectMedicationPhotos } from '../../store/selectors/photoSelectors';

/** Returns a medication's photo records, oldest first. */
export function useMedicationPhotos(medicationId) {
  const patient = usePatient();
  return useSelector(state =>
    selectMedicationPhotos(state, patient.id, medicationId),
  );
}
