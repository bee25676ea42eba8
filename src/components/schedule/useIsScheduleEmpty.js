import { useLatestRecords, useRecords } from '../../hooks/useRecords';

/** Returns whether the patient has no medication, appointment or dose log. */
export function useIsScheduleEmpty() {
  const recordLists = [
    useRecords('medication'),
    useLatestRecords('appointment', 1),
    useLatestRecords('doseLog', 1),
  ];
  return recordLists.every(records => records.length === 0);
}
