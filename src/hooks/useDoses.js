import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getDoseDate } from '../domain/doses/doseLogs';
import { getDoseKey } from '../domain/doses/doses';
import { listHomeDoses } from '../domain/doses/homeDoses';
import { addDays } from '../domain/time/dates';
import { createDosesSelector } from '../store/selectors/doseSelectors';
import { useNow } from './useNow';
import { usePatient } from './usePatient';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

/** Returns the patient's doses from `fromDate` to `toDate`, inclusive, in time order. */
export function useDoses(fromDate, toDate) {
  const patient = usePatient();
  const now = useNow();
  const [selectDoses] = useState(() => createDosesSelector());
  return useSelector(state =>
    selectDoses(state, patient.id, fromDate, toDate, now),
  );
}

/** Returns today's timed doses, and yesterday's for 12 hours after their time. */
export function useHomeDoses() {
  const today = useToday();
  const now = useNow();
  return listHomeDoses(useDoses(addDays(today, -1), today), { today, now });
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
  return useDoses(date, date).find(dose => dose.key === key);
}
