import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectNow, selectRecordsByMonth } from '.';

// A long appointment may have begun in any month, so no range applies. The scan runs once for each date.
const listEndingFrom = weakMapMemoize((appointmentsByMonth, utcDate) =>
  appointmentsByMonth.flatMap(appointments =>
    appointments.filter(({ end }) => end >= utcDate),
  ),
);

/** Selects the appointments that end on or after `utcDate`, by start. */
export function selectAppointmentsEndingFrom(state, patientId, utcDate) {
  return listEndingFrom(
    selectRecordsByMonth(state, patientId, 'appointment'),
    utcDate,
  );
}

/** Selects the appointments that have not ended, by start. The list is new on each call. */
export function selectUpcomingAppointments(state, patientId) {
  const now = selectNow(state);
  return selectAppointmentsEndingFrom(
    state,
    patientId,
    now.slice(0, 10),
  ).filter(({ end }) => end > now);
}
