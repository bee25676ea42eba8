import { z } from 'zod';
import { APPOINTMENT_TYPES } from '../config/labels';
import { LIMITS } from '../config/limits';
import { addMinutes } from '../domain/time/dates';
import { toInstant, toLocalDate, toLocalTime } from '../domain/time/timeZones';
import { createDecimalSchema } from './decimal';
import {
  createInstantSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './fields';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 60;
const MAXIMUM_REPEAT_WEEK_COUNT = 12;
const MAXIMUM_REPEAT_COUNT = 26;

/** Returns the schema of the appointment form. Its output is the appointment's fields. */
export function createAppointmentFormSchema() {
  return z
    .object({
      title: createRequiredTextSchema('Enter what the appointment is for.'),
      type: z.enum(Object.keys(APPOINTMENT_TYPES), 'Choose a type.'),
      start: createInstantSchema('Choose when it starts.'),
      end: createInstantSchema('Choose when it ends.'),
      location: createOptionalTextSchema(LIMITS.nameLength),
      providerId: z.uuid().nullable(),
      notes: createOptionalTextSchema(),
    })
    .refine(({ start, end }) => end > start, {
      path: ['end'],
      message: 'End must come after start.',
      // By default zod skips this check while another field is invalid.
      when: () => true,
    });
}

function createCountSchema(maximum, message) {
  return createDecimalSchema({
    isWholeNumber: true,
    minimum: 1,
    maximum,
    emptyMessage: message,
    rangeMessage: message,
  });
}

/** Returns the schema of the Repeat form. Its output is `{weekCount, repeatCount}`. */
export function createRepeatFormSchema() {
  return z.object({
    weekCount: createCountSchema(
      MAXIMUM_REPEAT_WEEK_COUNT,
      `Enter 1 to ${MAXIMUM_REPEAT_WEEK_COUNT} weeks.`,
    ),
    repeatCount: createCountSchema(
      MAXIMUM_REPEAT_COUNT,
      `Enter 1 to ${MAXIMUM_REPEAT_COUNT}.`,
    ),
  });
}

/** Returns the next whole hour if `date` is today or absent, else the morning of `date`. */
function getDefaultStart({ date, now, timeZone }) {
  if (date && date !== toLocalDate(now, timeZone)) {
    return toInstant(date, DEFAULT_START_TIME, timeZone);
  }
  const inOneHour = addMinutes(now, 60);
  const hour = toLocalTime(inOneHour, timeZone).slice(0, 2);
  return toInstant(toLocalDate(inOneHour, timeZone), `${hour}:00`, timeZone);
}

/** Returns the form's values for `appointment`, or for a new one on `context.date`. */
export function toAppointmentFormValues(appointment, context) {
  const start = appointment?.start ?? getDefaultStart(context);
  return {
    title: appointment?.title ?? '',
    type: appointment?.type ?? 'clinic',
    start,
    end: appointment?.end ?? addMinutes(start, DEFAULT_DURATION_MINUTES),
    location: appointment?.location ?? '',
    providerId: appointment?.providerId ?? null,
    notes: appointment?.notes ?? '',
  };
}
