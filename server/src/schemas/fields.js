import { z } from '@hono/zod-openapi';
import { LIMITS } from '../config/limits.js';

const MAXIMUM_POSTGRES_INTEGER = 2 ** 31 - 1;
const DATE_RANGE_MESSAGE = 'Use a date from 1900 to 2200.';

function isInDateRange(dateOrInstant) {
  const date = dateOrInstant.slice(0, 10);
  return date >= LIMITS.minimumDate && date <= LIMITS.maximumDate;
}

/** PostgreSQL rejects or alters NUL and lone surrogates. */
function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

function isTimeZone(name) {
  try {
    return (
      /^[A-Za-z]/.test(name) &&
      Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }))
    );
  } catch {
    return false;
  }
}

/** Returns the schema of trimmed user text of at most `maximumLength` characters. */
export function createTextSchema(maximumLength) {
  return z
    .string()
    .trim()
    .max(maximumLength)
    .refine(isStorableText, 'Remove the unsupported character.');
}

// PostgreSQL returns ids in lower case, and the services compare them as strings.
export const idSchema = z.guid().toLowerCase();
export const shortTextSchema = createTextSchema(LIMITS.nameLength);
export const nameSchema = shortTextSchema.min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const displayNameSchema = createTextSchema(LIMITS.displayNameLength).min(
  1,
);
export const naturalNumberSchema = z.int().min(0).max(MAXIMUM_POSTGRES_INTEGER);
export const revisionParameterSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(MAXIMUM_POSTGRES_INTEGER);
export const roleSchema = z.enum(['owner', 'caregiver']);
export const doseAmountSchema = z.number().positive().max(LIMITS.doseAmount);
export const doseUnitSchema = z.enum([
  'mg',
  'mcg',
  'g',
  'mL',
  'units',
  'tablet',
  'capsule',
  'packet',
  'drop',
  'puff',
  'patch',
  'application',
]);
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const dateSchema = z.iso
  .date({ abort: true })
  .refine(isInDateRange, DATE_RANGE_MESSAGE);

/** An instant, normalized to the `toISOString()` format so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ abort: true })
  .refine(isInDateRange, DATE_RANGE_MESSAGE)
  .overwrite(instant => new Date(instant).toISOString());

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { abort: true })
  .check(z.email());

export const timeZoneSchema = z
  .string()
  .max(LIMITS.nameLength, { abort: true })
  .refine(isTimeZone, 'Choose a time zone from the list.');
