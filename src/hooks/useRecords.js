import { useSelector } from 'react-redux';
import {
  selectLatestRecords,
  selectRecord,
  selectRecords,
  selectRecordsInRange,
} from '../store/selectors';
import { usePatient } from './usePatient';

/** Returns the patient's loaded records of `entityType`, unordered. */
export function useRecords(entityType) {
  const patient = usePatient();
  return useSelector(state => selectRecords(state, patient.id, entityType));
}

/** Returns one record, or undefined if `id` is absent or the record is deleted. */
export function useRecord(entityType, id) {
  const patient = usePatient();
  return useSelector(
    state =>
      (id && selectRecord(state, patient.id, entityType, id)) ?? undefined,
  );
}

/** Returns dated records in ascending order, with a margin of one day at each end of the range. */
export function useRecordsInRange(entityType, fromDate, toDate) {
  const patient = usePatient();
  return useSelector(state =>
    selectRecordsInRange(state, patient.id, entityType, fromDate, toDate),
  );
}

/** Returns the newest `count` dated records, newest first. */
export function useLatestRecords(entityType, count) {
  const patient = usePatient();
  return useSelector(state =>
    selectLatestRecords(state, patient.id, entityType, count),
  );
}
