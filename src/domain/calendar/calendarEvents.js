import { formatNameAndAmount } from '../doses/doseDescriptions';
import { listOpenDoseTimes } from '../doses/doseTimes';
import { formatList } from '../format/text';
import { getFirstName } from '../team/people';
import { MINUTES_PER_DAY, addMinutes } from '../time/dates';
import { formatMarker } from './calendarMarkers';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {import('./calendarMarkers').EventReference & {
 *   title: string, start: string, end: string, location: string, notes: string, timeZone: string,
 *   titles: string[], version: {revision: number, updatedAt: number},
 * }} DesiredEvent
 * `titles` has the title under each "Show medication names" setting, the one without names first.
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

/** Returns the sentence that the app puts in the notes of the event of `reference`. */
export function getEventNote(reference) {
  return isDoseReference(reference) ? DOSE_NOTE : APPOINTMENT_NOTE;
}

/** Returns the app's notes for the event of `reference`, without a stamp. */
export function formatNotes(reference) {
  return `${getEventNote(reference)}\n\n${formatMarker(reference)}`;
}

function buildEvent({ userId, patient, entityId, ...fields }) {
  const reference = { userId, patientId: patient.id, entityId };
  return {
    ...reference,
    ...fields,
    notes: formatNotes(reference),
    timeZone: patient.timeZone,
  };
}

const formatTitle = (patient, text) => `${getFirstName(patient.name)}: ${text}`;

/**
 * Builds an appointment's event. Its notes and provider are never included.
 * @param {{userId: string, patient: Schemas['Patient'], appointment: Schemas['Appointment']}} options
 * @returns {DesiredEvent}
 */
export function buildAppointmentEvent({ userId, patient, appointment }) {
  const title = formatTitle(patient, appointment.title);
  return buildEvent({
    userId,
    patient,
    entityId: appointment.id,
    title,
    titles: [title],
    start: appointment.start,
    end: appointment.end,
    location: appointment.location ?? '',
    // An unsent edit has the revision of its base and a later `updatedAt`.
    version: {
      revision: appointment.revision ?? 0,
      updatedAt: Date.parse(appointment.updatedAt),
    },
  });
}

/**
 * Builds one event for each time in the calendar window that has an open dose. Doses derive from
 * several records, so their version is the `revision` up to which the patient has been pulled.
 * @param {object} options
 * @param {Schemas['Patient']} options.patient
 * @param {import('../doses/doses').Dose[]} options.doses
 * @returns {DesiredEvent[]}
 */
export function buildDoseEvents({
  userId,
  patient,
  doses,
  revision,
  showMedicationNames,
  now,
}) {
  const { from, to } = getCalendarWindow(now);
  const titleWithoutNames = formatTitle(patient, 'medication time');
  return listOpenDoseTimes(doses)
    .filter(({ scheduledAt }) => scheduledAt > from && scheduledAt < to)
    .map(doseTime => {
      const names = formatList(doseTime.doses.map(formatNameAndAmount).sort());
      const titleWithNames = formatTitle(patient, names);
      return buildEvent({
        userId,
        patient,
        entityId:
          DOSE_ENTITY_PREFIX +
          doseTime.scheduledAt.slice(0, 16).replace(/\D/g, ''),
        title: showMedicationNames ? titleWithNames : titleWithoutNames,
        titles: [titleWithoutNames, titleWithNames],
        start: doseTime.scheduledAt,
        end: addMinutes(doseTime.scheduledAt, DOSE_EVENT_MINUTES),
        location: '',
        version: { revision, updatedAt: 0 },
      });
    });
}
