import { useStore } from 'react-redux';
import { describeRecord } from '../../domain/records/recordDescriptions';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectRecord } from '../../store/selectors';
import { useCountUnits } from '../track/useCountUnits';

/**
 * Returns `{title, icon}` for the record of a notice or a mutation, with the `record` and `context`
 * that the functions of `domain/fieldDescriptions` take.
 */
export function useRecordDescription({ entityType, entityId, fields }) {
  const store = useStore();
  const patient = usePatient();
  const { today, timeZone, uses24HourClock } = useFormatters();
  const record = { ...fields, ...useRecord(entityType, entityId) };
  const context = {
    today,
    timeZone,
    uses24HourClock,
    temperatureUnit: useTemperatureUnit(),
    countUnits: useCountUnits(),
    findRecord: (otherEntityType, id) =>
      selectRecord(store.getState(), patient.id, otherEntityType, id),
  };
  return { ...describeRecord(entityType, record, context), record, context };
}
