import { weakMapMemoize } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import { RECENT_HISTORY_DAY_COUNT } from '../../config/history';
import {
  buildAppointmentEvent,
  buildDoseEvents,
} from '../../domain/calendar/calendarEvents';
import { getItemKey } from '../../domain/calendar/calendarMarkers';
import { addDays } from '../../domain/time/dates';
import {
  selectIsHistoryLoaded,
  selectPatientSyncState,
  selectRecord,
  selectSettings,
  selectUser,
} from '../../store/selectors';
import {
  selectCarePlans,
  selectLoadingPatientIds,
} from '../../store/selectors/carePlanSelectors';

const getAppointmentEvent = weakMapMemoize((userId, patient, appointment) =>
  buildAppointmentEvent({ userId, patient, appointment }),
);

/**
 * Selects what the calendar should hold at `now`.
 *
 * - `upcomingEvents` are created if they are missing.
 * - `findEvent(reference)` also returns past events, which are kept up to date but never added.
 * - `getRevision(patientId)` is the revision pulled so far, or null for a patient that is not synced.
 * - `isUndecided(link)` is true while the record that decides may still be loading.
 */
export function selectDesiredCalendar(state, now) {
  const { calendarSync, calendarId, showMedicationNames } =
    selectSettings(state);
  const userId = selectUser(state)?.id ?? null;
  const isEnabled = calendarSync && userId !== null;
  const carePlans = isEnabled ? selectCarePlans(state, now) : [];
  const loadingPatientIds = selectLoadingPatientIds(state);

  const patientsById = keyBy(
    carePlans.map(({ patient }) => patient),
    'id',
  );

  function getRevision(patientId) {
    return patientId in patientsById
      ? selectPatientSyncState(state, patientId).cursor
      : null;
  }

  const events = carePlans.flatMap(({ patient, doses, appointments }) => [
    ...appointments.map(appointment =>
      getAppointmentEvent(userId, patient, appointment),
    ),
    ...buildDoseEvents({
      userId,
      patient,
      doses,
      revision: getRevision(patient.id),
      showMedicationNames,
      now,
    }),
  ]);
  const eventsByKey = keyBy(events, getItemKey);

  function findPastAppointmentEvent({ patientId, entityId }) {
    const patient = patientsById[patientId];
    const appointment =
      patient && selectRecord(state, patientId, 'appointment', entityId);
    return appointment && getAppointmentEvent(userId, patient, appointment);
  }

  function findEvent(reference) {
    return (
      eventsByKey[getItemKey(reference)] ?? findPastAppointmentEvent(reference)
    );
  }

  function isUndecided(link) {
    if (!isEnabled || findEvent(link)) {
      return false;
    }
    const { patientId } = link;
    const isAwaitingHistory =
      link.start < addDays(now.slice(0, 10), -RECENT_HISTORY_DAY_COUNT) &&
      patientId in patientsById &&
      !selectIsHistoryLoaded(state, patientId);
    return isAwaitingHistory || loadingPatientIds.includes(patientId);
  }

  return {
    isEnabled,
    userId,
    calendarId,
    upcomingEvents: events.filter(event => event.end > now),
    findEvent,
    getRevision,
    isUndecided,
  };
}
