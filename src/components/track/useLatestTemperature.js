import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectLatestTemperatures } from '../../store/selectors/trackingSelectors';

/** Returns the patient's newest side effect that has a temperature, or undefined. */
export function useLatestTemperature() {
  const patient = usePatient();
  return useSelector(
    state => selectLatestTemperatures(state, patient.id, 1)[0],
  );
}
