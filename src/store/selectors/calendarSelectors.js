import { selectCalendarState } from '../slices/calendarSlice';
import { selectPatientSyncState } from '.';

/** Selects the title of the calendar that holds the appointment's event, if that is up to date. */
export function selectAppointmentCalendarTitle(state, appointmentId) {
  const { summary, syncProblem } = selectCalendarState(state);
  return syncProblem
    ? undefined
    : summary?.calendarTitlesByAppointmentId[appointmentId];
}

/** Selects whether the last run failed to remove the events of a patient that has left the phone. */
export function selectHasLeftoverEvents(state) {
  const { linkedPatientIds, syncProblem } = selectCalendarState(state);
  return (
    syncProblem !== null &&
    linkedPatientIds.some(id => !selectPatientSyncState(state, id))
  );
}
