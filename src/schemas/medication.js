import { z } from 'zod';
import { MEDICATION_ROUTES } from '../config/labels';
import { LIMITS } from '../config/limits';
import { formatClockTime, formatShortDate } from '../domain/format/dateFormats';
import { listRestartSchedules } from '../domain/medications/medicationEdits';
import { listCurrentSchedules } from '../domain/medications/medications';
import { findScheduleCollision } from '../domain/medications/scheduleCollisions';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';
import {
  createEmptyDraft,
  hasNoDoses,
  parseScheduleDraft,
  toScheduleDraft,
} from './schedule';

/**
 * @typedef {object} MedicationFormContext
 * @property {'create'|'edit'|'restart'|'details'} mode `details` edits a stopped or ended
 *   medication, without its schedules.
 * @property {string} today
 * @property {boolean} [uses24HourClock]
 */

/** Returns the first day that the form may change: any for a new medication, else today. */
export function getMinimumDate({ mode, today }) {
  return mode === 'create' ? undefined : today;
}

function describeCollision({ type, date, time }, context) {
  if (type === 'asNeededOverlap') {
    return ['frequency', 'Another as-needed schedule covers these days.'];
  }
  const day = formatShortDate(date, context.today);
  return [
    'times',
    type === 'sameTime'
      ? `Another schedule already has a dose on ${day} at ${formatClockTime(
          time,
          context,
        )}. Change the days, dates or times.`
      : `${day} would have more than ${LIMITS.dailyTimeCount} times.`,
  ];
}

function createSchedulesSchema(context) {
  const minimumDate = getMinimumDate(context);
  return z
    .array(z.looseObject({}))
    .min(context.mode === 'details' ? 0 : 1)
    .transform((drafts, { addIssue }) => {
      const addMessage = (index, [name, message]) =>
        addIssue({ code: 'custom', path: [index, name], message });

      const schedules = drafts.map((draft, index) => {
        const { schedule, messages } = parseScheduleDraft(draft, {
          minimumDate,
        });
        Object.entries(messages).forEach(entry => addMessage(index, entry));
        if (schedule && !draft.hasStarted && hasNoDoses(schedule)) {
          addMessage(index, ['endDate', 'No dose falls between these dates.']);
        }
        return schedule;
      });
      const collision =
        schedules.every(Boolean) &&
        findScheduleCollision(schedules, minimumDate);
      if (collision) {
        addMessage(collision.index, describeCollision(collision, context));
      }
      return schedules;
    });
}

/**
 * The medication form. `schedules` are those entered; a saved medication keeps its past as well.
 * `photos` are `{id}` for a stored photo and `{id, uri}` for a picked one.
 * @param {MedicationFormContext} context
 */
export function createMedicationFormSchema(context) {
  return z.object({
    name: createRequiredTextSchema('Enter the medication’s name.'),
    route: z.enum(Object.keys(MEDICATION_ROUTES), 'Choose a route.'),
    instructions: createOptionalTextSchema(),
    schedules: createSchedulesSchema(context),
    photos: z
      .array(z.object({ id: z.string(), uri: z.string().optional() }))
      .max(LIMITS.photoCount),
  });
}

function listDrafts(medication, { mode, today }) {
  const toDraft = schedule => toScheduleDraft(schedule, today);
  switch (mode) {
    case 'create':
      return [createEmptyDraft(today)];
    case 'edit':
      return listCurrentSchedules(medication, today).map(toDraft);
    case 'restart':
      return listRestartSchedules(medication, today).map(toDraft);
    default:
      return [];
  }
}

/** Returns the form's initial values. `context.photos` are the medication's photo records. */
export function toMedicationFormValues(medication, context) {
  return {
    name: medication?.name ?? '',
    route: medication?.route ?? 'oral',
    instructions: medication?.instructions ?? '',
    schedules: listDrafts(medication, context),
    photos: (context.photos ?? []).map(({ id }) => ({ id })),
  };
}
