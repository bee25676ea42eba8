import { useStore } from 'react-redux';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectRecord } from '../../store/selectors';
import { useCountUnits } from '../track/useCountUnits';

/** @returns {import('../../domain/records/defineRecordType').DescriptionContext} */
export function useDescriptionContext() {
  const store = useStore();
  const patient = usePatient();
  const { today, timeZone, uses24HourClock } = useFormatters();
  return {
    today,
    timeZone,
    uses24HourClock,
    temperatureUnit: useTemperatureUnit(),
    countUnits: useCountUnits(),
    getCaregiverName: useCaregiverName(),
    findRecord: (entityType, id) =>
      selectRecord(store.getState(), patient.id, entityType, id),
  };
}
