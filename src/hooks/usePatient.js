import { useContext } from 'react';
import { PatientContext } from '../context/contexts';

/** Returns the patient of this screen, with the user's `role`. Never null in a patient's screens. */
export function usePatient() {
  return useContext(PatientContext);
}
