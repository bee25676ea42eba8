import { weakMapMemoize } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import { RECENT_HISTORY_DAY_COUNT } from '../../config/history';
import {
  buildAppointmentEvent,
  buildDoseEvents,
} from '../../domain/calendar/calendarEvents';
import { formatMarker } from '../../domain/calendar/calendarMarkers';
import { addDays } from '../../domain/time/dates';
import {
  selectIsHistoryLoaded,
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

  const events = carePlans.flatMap(({ patient, doses, appointments }) => [
    ...appointments.map(appointment =>
      getAppointmentEvent(userId, patient, appointment),
    ),
    ...buildDoseEvents({
      userId,
      patient,
      doses,
      showMedicationNames,
      now,
    }),
  ]);
  const eventsByMarker = keyBy(events, formatMarker);

  function findPastAppointmentEvent({ patientId, entityId }) {
    const patient = patientsById[patientId];
    const appointment =
      patient && selectRecord(state, patientId, 'appointment', entityId);
    return appointment && getAppointmentEvent(userId, patient, appointment);
  }

  function findEvent(reference) {
    return reference.userId === userId
      ? (eventsByMarker[formatMarker(reference)] ??
          findPastAppointmentEvent(reference))
      : undefined;
  }

  function isUndecided(link) {
    if (!isEnabled || link.userId !== userId || findEvent(link)) {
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
    isUndecided,
  };
}
