import { LIMITS } from '../config/limits.js';
import { findScheduleCollision } from '../domain/scheduleCollisions.js';
import { addDays } from '../domain/time.js';
import { ENTITY_TYPES } from './entityTypes.js';
import { convertZodError, createFieldError } from './inputErrors.js';

const COLLISION_MESSAGES = {
  sameTime: 'Two schedules have a dose at the same time on the same day.',
  tooManyTimes: `A day can have at most ${LIMITS.dailyTimeCount} times.`,
  asNeededOverlap: 'Two as-needed schedules cover the same day.',
};

function requireCondition(isSatisfied, field, message) {
  if (!isSatisfied) {
    throw createFieldError(field, message);
  }
}

/** Rules that involve several fields or the current time. They apply to the merged record. */
const RECORD_RULES = {
  patient({ dateOfBirth }, now) {
    // The family's date can be one day ahead of UTC.
    const latestDate = addDays(now, 1).slice(0, 10);
    requireCondition(
      dateOfBirth <= latestDate,
      'dateOfBirth',
      'This cannot be in the future.',
    );
  },
  appointment({ start, end }) {
    requireCondition(end > start, 'end', 'The end must come after the start.');
  },
  medication({ schedules }) {
    const collision = findScheduleCollision(schedules);
    requireCondition(
      !collision,
      'schedules',
      COLLISION_MESSAGES[collision?.type],
    );
  },
  medicationHold({ startsAt, endsAt }) {
    requireCondition(
      endsAt === null || endsAt >= startsAt,
      'endsAt',
      'The end cannot come before the start.',
    );
  },
  doseLog({ status, givenAt, scheduledDate, scheduledTime }) {
    requireCondition(
      status !== 'given' || givenAt !== null,
      'givenAt',
      'Enter when the dose was given.',
    );
    requireCondition(
      (scheduledDate === null) === (scheduledTime === null),
      'scheduledTime',
      'A scheduled dose needs both a date and a time.',
    );
  },
  bloodCount({ wbc, anc, neutrophilPct, hemoglobin, platelets }) {
    const hasValue = [wbc, anc, neutrophilPct, hemoglobin, platelets].some(
      value => value !== null,
    );
    requireCondition(hasValue, 'wbc', 'Enter at least one count.');
  },
};

/** Returns the writable fields of a whole record, with defaults. Throws `invalid_input`. */
export function validateRecord(entityType, fields, now) {
  const { fieldsSchema, defaults } = ENTITY_TYPES[entityType];
  const { data, error } = fieldsSchema.safeParse({ ...defaults, ...fields });
  if (error) {
    throw convertZodError(error);
  }
  RECORD_RULES[entityType]?.(data, now);
  return data;
}
