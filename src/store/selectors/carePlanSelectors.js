import { addDays } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/timeZones';
import {
  selectIsHistoryLoaded,
  selectLoadingPatients,
  selectPatients,
  selectRecords,
  selectRecordsInRange,
  selectSessionStatus,
  selectUser,
} from '.';
import { selectOpenStay } from './careSelectors';
import { selectDoses } from './doseSelectors';

const FUTURE_DAY_COUNT = 7;

/** Selects whether the stored state has been read, so that an absent record does not exist. */
export function selectIsStateLoaded(state) {
  return ['signedIn', 'signedOut'].includes(selectSessionStatus(state));
}

/** Selects the ids of the patients whose records are still being pulled. */
export function selectLoadingPatientIds(state) {
  return selectLoadingPatients(state).map(patient => patient.id);
}

/**
 * Selects the inputs of the calendar and the reminders, for each patient. `doses` runs from
 * yesterday through `lastDate`, seven days ahead; `appointments` are those that have not ended.
 */
export function selectCarePlans(state, now) {
  return selectPatients(state).map(patient => {
    const today = toLocalDate(now, patient.timeZone);
    const lastDate = addDays(today, FUTURE_DAY_COUNT);
    return {
      patient,
      lastDate,
      doses: selectDoses(state, patient.id, addDays(today, -1), lastDate, now),
      medications: selectRecords(state, patient.id, 'medication'),
      openStay: selectOpenStay(state, patient.id),
      handovers: selectRecords(state, patient.id, 'handover'),
      memberships: selectRecords(state, patient.id, 'membership'),
      appointments: selectRecords(state, patient.id, 'appointment').filter(
        ({ end }) => end > now,
      ),
    };
  });
}

/**
 * Selects the memoized values on which `selectCarePlans` depends. It generates no doses, so it is
 * cheap enough to compare after every action.
 */
export function selectCarePlanInputs(state, now) {
  // The selector's margin covers the difference between this UTC date and the patient's.
  const fromDate = addDays(now.slice(0, 10), -1);
  return [
    selectIsStateLoaded(state),
    selectUser(state)?.id,
    selectLoadingPatientIds(state),
    selectPatients(state).map(patient => [
      patient,
      selectRecords(state, patient.id, 'medication'),
      selectRecords(state, patient.id, 'medicationHold'),
      selectRecords(state, patient.id, 'hospitalStay'),
      selectRecords(state, patient.id, 'handover'),
      selectRecords(state, patient.id, 'membership'),
      selectRecordsInRange(state, patient.id, 'doseLog', fromDate),
      selectRecordsInRange(state, patient.id, 'appointment', fromDate),
      // The history loads in steps, and counts as one change when it is complete.
      selectIsHistoryLoaded(state, patient.id) &&
        selectRecords(state, patient.id, 'appointment'),
    ]),
  ];
}
