import { formatNameAndAmount } from '../doses/doseDescriptions';
import { listOpenDoseTimes } from '../doses/doseTimes';
import { formatList } from '../format/text';
import { getFirstName } from '../team/people';
import { MINUTES_PER_DAY, addMinutes } from '../time/dates';
import { formatMarker } from './calendarMarkers';

/**
 * @typedef {import('./calendarMarkers').EventReference & {
 *   title: string, start: string, end: string, location: string, notes: string, timeZone: string,
 * }} DesiredEvent
 */

const DOSE_EVENT_MINUTES = 15;
const DOSE_ENTITY_PREFIX = 'dose-';

const APPOINTMENT_NOTE =
  'Open Goldcrest for the details. Changes made here are not shared with the other caregivers.';
const DOSE_NOTE =
  'Open Goldcrest to see what is due and whether someone has already given it.';

/** Returns the instants between which dose times have events: one day back, seven days ahead. */
export function getCalendarWindow(now) {
  return {
    from: addMinutes(now, -MINUTES_PER_DAY),
    to: addMinutes(now, 7 * MINUTES_PER_DAY),
  };
}

/** Returns whether `reference` identifies a dose time rather than an appointment. */
export function isDoseReference(reference) {
  return reference.entityId.startsWith(DOSE_ENTITY_PREFIX);
}

function buildEvent({ userId, patient, entityId, title, note, ...fields }) {
  const reference = { userId, patientId: patient.id, entityId };
  return {
    ...reference,
    ...fields,
    title: `${getFirstName(patient.name)}: ${title}`,
    notes: `${note}\n\n${formatMarker(reference)}`,
    timeZone: patient.timeZone,
  };
}

/**
 * Builds an appointment's event. Its notes and provider are never included.
 * @returns {DesiredEvent}
 */
export function buildAppointmentEvent({ userId, patient, appointment }) {
  return buildEvent({
    userId,
    patient,
    entityId: appointment.id,
    title: appointment.title,
    note: APPOINTMENT_NOTE,
    start: appointment.start,
    end: appointment.end,
    location: appointment.location ?? '',
  });
}

/**
 * Builds one event for each time in the calendar window that has an open dose.
 * @returns {DesiredEvent[]}
 */
export function buildDoseEvents({
  userId,
  patient,
  doses,
  showMedicationNames,
  now,
}) {
  const { from, to } = getCalendarWindow(now);
  return listOpenDoseTimes(doses)
    .filter(({ scheduledAt }) => scheduledAt > from && scheduledAt < to)
    .map(doseTime =>
      buildEvent({
        userId,
        patient,
        entityId:
          DOSE_ENTITY_PREFIX +
          doseTime.scheduledAt.slice(0, 16).replace(/\D/g, ''),
        title: showMedicationNames
          ? formatList(doseTime.doses.map(formatNameAndAmount).sort())
          : 'medication time',
        note: DOSE_NOTE,
        start: doseTime.scheduledAt,
        end: addMinutes(doseTime.scheduledAt, DOSE_EVENT_MINUTES),
        location: '',
      }),
    );
}
