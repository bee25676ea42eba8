import { useStore } from 'react-redux';
import { describeRecord } from '../domain/recordDescriptions';
import { selectRecord } from '../store/selectors';
import { useCountUnits } from './useCountUnits';
import { useFormatters } from './useFormatters';
import { usePatient } from './usePatient';
import { useRecord } from './useRecords';
import { useTemperatureUnit } from './useTemperatureUnit';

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
