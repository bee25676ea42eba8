import { z } from 'zod';
import { DOSE_UNITS } from '../config/labels';
import { LIMITS } from '../config/limits';
import { formatNumber, formatNumberInput } from '../domain/format/numbers';
import {
  listNextDates,
  normalizeSchedule,
} from '../domain/medications/schedules';
import { validateDecimal } from './decimal';
import { createDateSchema } from './fields';

const timesSchema = z
  .array(z.iso.time({ precision: -1, error: 'Choose a time.' }))
  .min(1, 'Add at least one time.')
  .max(LIMITS.dailyTimeCount, `Use ${LIMITS.dailyTimeCount} times or fewer.`)
  .refine(
    times => new Set(times).size === times.length,
    'Each time can be used only once.',
  );
const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1, 'Choose at least one day.')
  .refine(weekdays => new Set(weekdays).size === weekdays.length);
const unitSchema = z.enum(Object.keys(DOSE_UNITS), 'Choose a unit.');
const frequencySchema = z.enum(
  ['daily', 'weekly', 'cycle', 'asNeeded'],
  'Choose how often it is given.',
);
const startDateSchema = createDateSchema('Choose the first day.');
const endDateSchema = createDateSchema('Choose the last day.').nullable();
const anchorDateSchema = createDateSchema('Choose day 1 of the cycle.');

/** Returns the `parseDecimal` options of a dose: "1.200 units" is ambiguous with 1,200. */
export function getDoseParseOptions(doseUnit) {
  return { isDotGroupingLikely: doseUnit === 'units' };
}

/** Returns the `validateDecimal` options of a dose's amount. */
export function getDoseAmountOptions(doseUnit) {
  return {
    ...getDoseParseOptions(doseUnit),
    minimum: Number.MIN_VALUE,
    maximum: LIMITS.doseAmount,
    emptyMessage: 'Enter the dose.',
    rangeMessage: `Enter a dose above 0, up to ${formatNumber(LIMITS.doseAmount)}.`,
  };
}

/** Reads the fields of `draft`. An invalid field yields undefined and a key in `messages`. */
function createDraftReader(draft) {
  const messages = {};
  const recordMessage = (name, message) => {
    if (message) {
      messages[name] = message;
    }
  };
  return {
    messages,
    readField(name, schema) {
      const { data, error } = schema.safeParse(draft[name]);
      recordMessage(name, error?.issues[0].message);
      return data;
    },
    readNumber(name, options) {
      const { value, message } = validateDecimal(draft[name], options);
      recordMessage(name, message);
      return value;
    },
  };
}

function readCycle({ readField, readNumber }) {
  const cycleDayCount = readNumber('cycleDayCount', {
    isWholeNumber: true,
    minimum: 2,
    maximum: LIMITS.cycleDayCount,
    emptyMessage: 'Enter the length of the cycle.',
    rangeMessage: `Enter 2 to ${LIMITS.cycleDayCount} days.`,
  });
  const maximum = cycleDayCount ?? LIMITS.cycleDayCount;
  return {
    type: 'cycle',
    anchorDate: readField('anchorDate', anchorDateSchema),
    activeDayCount: readNumber('activeDayCount', {
      isWholeNumber: true,
      minimum: 1,
      maximum,
      emptyMessage: 'Enter the days with doses.',
      rangeMessage: `Enter 1 to ${maximum} days.`,
    }),
    cycleDayCount,
  };
}

function readRecurrence(frequency, reader) {
  switch (frequency) {
    case 'daily':
      return { type: 'daily' };
    case 'weekly':
      return {
        type: 'weekly',
        weekdays: reader.readField('weekdays', weekdaysSchema),
      };
    case 'cycle':
      return readCycle(reader);
    default:
      return null;
  }
}

/**
 * Validates one schedule of the medication form. Only the fields of the chosen frequency count.
 * `minimumDate` is the first day that an edit may change.
 *
 * @returns {{schedule?: object, messages: Record<string, string>}}
 */
export function parseScheduleDraft(draft, { minimumDate } = {}) {
  const reader = createDraftReader(draft);
  const { readField, readNumber, messages } = reader;
  const recurrence = readRecurrence(
    readField('frequency', frequencySchema),
    reader,
  );
  const schedule = {
    doseAmount: readNumber('doseAmount', getDoseAmountOptions(draft.doseUnit)),
    doseUnit: readField('doseUnit', unitSchema),
    times: recurrence ? readField('times', timesSchema) : [],
    startDate: readField('startDate', startDateSchema),
    endDate: readField('endDate', endDateSchema),
    recurrence,
  };

  if (!draft.hasStarted && schedule.startDate < minimumDate) {
    messages.startDate = 'Past days can’t be changed. Choose today or later.';
  }
  if (schedule.endDate && schedule.endDate < schedule.startDate) {
    messages.endDate = 'The last day can’t be before the first.';
  } else if (schedule.endDate && schedule.endDate < minimumDate) {
    messages.endDate = 'Past days can’t be changed. Choose today or later.';
  }
  return Object.keys(messages).length > 0
    ? { messages }
    : { schedule: normalizeSchedule(schedule), messages };
}

/** Returns whether a timed schedule's dates leave it without any dose. */
export function hasNoDoses(schedule) {
  return (
    schedule.recurrence !== null &&
    listNextDates([schedule], schedule.startDate, 1).length === 0
  );
}

/** Returns the form's draft of `schedule`. `hasStarted` fixes a start date that lies before `today`. */
export function toScheduleDraft(schedule, today) {
  const { doseAmount, doseUnit, times, startDate, endDate, recurrence } =
    schedule;
  return {
    doseAmount: formatNumberInput(doseAmount, getDoseParseOptions(doseUnit)),
    doseUnit,
    frequency: recurrence?.type ?? 'asNeeded',
    weekdays: recurrence?.weekdays ?? [],
    activeDayCount: formatNumberInput(recurrence?.activeDayCount),
    cycleDayCount: formatNumberInput(recurrence?.cycleDayCount),
    anchorDate: recurrence?.anchorDate ?? null,
    times,
    startDate,
    endDate: endDate ?? null,
    hasStarted: startDate < today,
  };
}

/** Returns the draft of a new medication. Its unit and frequency have no default. */
export function createEmptyDraft(today) {
  const schedule = { doseUnit: null, times: [], startDate: today };
  return { ...toScheduleDraft(schedule, today), frequency: null };
}
