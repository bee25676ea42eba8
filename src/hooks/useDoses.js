import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getDoseDate } from '../domain/doses/doseLogs';
import { getDoseKey } from '../domain/doses/doses';
import { selectNow } from '../store/selectors';
import { createDosesSelector } from '../store/selectors/doseSelectors';
import { usePatient } from './usePatient';
import { useRecord } from './useRecords';

/**
 * Returns the patient's doses from `fromDate` to `toDate`, inclusive, in time order; with
 * `medicationId`, only that medication's. It renders only when one of them changes.
 */
export function useDoses(fromDate, toDate, medicationId) {
  const patient = usePatient();
  const selectDoses = useMemo(
    () => createDosesSelector(medicationId),
    [medicationId],
  );
  return useSelector(state =>
    selectDoses(state, patient.id, fromDate, toDate, selectNow(state)),
  );
}

/** Returns the dose that a result of `getDoseReference` names, or undefined once it is gone. */
export function useDose(reference) {
  const { timeZone } = usePatient();
  const doseLog = useRecord('doseLog', reference.doseLogId);
  // A corrected time can move an as-needed dose to another day.
  const date = doseLog
    ? getDoseDate(doseLog, timeZone)
    : reference.scheduledDate;
  const key = getDoseKey({ ...reference, id: reference.doseLogId });
  return useDoses(date, date, reference.medicationId).find(
    dose => dose.key === key,
  );
}
