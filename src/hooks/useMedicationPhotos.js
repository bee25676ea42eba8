import { useSelector } from 'react-redux';
import { selectMedicationPhotos } from '../store/photoSelectors';
import { usePatient } from './usePatient';

/** Returns a medication's photo records, oldest first. */
export function useMedicationPhotos(medicationId) {
  const patient = usePatient();
  return useSelector(state =>
    selectMedicationPhotos(state, patient.id, medicationId),
  );
}
