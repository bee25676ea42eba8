import min from 'lodash/min';
import omit from 'lodash/omit';
import round from 'lodash/round';
import { z } from 'zod';
import { MEDICATION_ROUTES } from '../config/labels';
import { LIMITS } from '../config/limits';
import { formatClockTime, formatShortDate } from '../domain/format/dateFormats';
import { formatNumberInput } from '../domain/format/numbers';
import { getScheduleVersions } from '../domain/medications/scheduleVersions';
import { toLocalDate } from '../domain/time/timeZones';
import { validateDecimal } from './decimal';
import {
  findTransitionTarget,
  getFirstDate,
  listRestartSchedules,
} from '../domain/medications/medicationEdits';
import { listCurrentSchedules } from '../domain/medications/medications';
import { findScheduleCollision } from '../domain/medications/scheduleCollisions';
import {
  createDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './fields';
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
 * @property {object} [medication] The record being edited.
 * @property {string} today
 * @property {string} timeZone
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

const LABEL_LIMIT_OPTIONS = {
  minimumIntervalHours: {
    minimum: 1 / 60,
    maximum: LIMITS.minimumIntervalMinutes / 60,
    rangeMessage: `Enter hours above 0, up to ${LIMITS.minimumIntervalMinutes / 60}.`,
  },
  maximumDailyDoseCount: {
    isWholeNumber: true,
    minimum: 1,
    maximum: LIMITS.maximumDailyDoseCount,
    rangeMessage: `Enter 1 to ${LIMITS.maximumDailyDoseCount} doses.`,
  },
};

/** Returns the label's limits, which are null unless a schedule is as-needed. */
function readLabelLimits(values, addIssue) {
  const isAsNeeded = values.schedules.some(schedule => !schedule.recurrence);
  function readLimit(name) {
    const { value, message } = validateDecimal(
      isAsNeeded ? values[name] : '',
      LABEL_LIMIT_OPTIONS[name],
    );
    if (message) {
      addIssue({ code: 'custom', path: [name], message });
    }
    return value;
  }
  const hourCount = readLimit('minimumIntervalHours');
  return {
    minimumIntervalMinutes: hourCount && Math.round(hourCount * 60),
    maximumDailyDoseCount: readLimit('maximumDailyDoseCount'),
  };
}

/** Refuses a corrected `firstDate` that lies after the end of the first or of an entered schedule. */
function checkFirstDate(
  { firstDate, schedules },
  { medication, today },
  addIssue,
) {
  if (!firstDate || firstDate === getFirstDate(medication)) {
    return;
  }
  const firstSchedules = medication.schedules.filter(
    ({ startDate, endDate }) =>
      startDate === getFirstDate(medication) && endDate && endDate < today,
  );
  const lastDate = min(
    [...firstSchedules, ...schedules].map(({ endDate }) => endDate),
  );
  if (lastDate && firstDate > lastDate) {
    addIssue({
      code: 'custom',
      path: ['firstDate'],
      message: `Its first schedule ends on ${formatShortDate(lastDate, today)}. Choose that day or an earlier one.`,
    });
  }
}

/**
 * The medication form. `schedules` are those entered; a saved medication keeps its past as well.
 * `photos` are `{id}` for a stored photo and `{id, uri}` for a picked one.
 * @param {MedicationFormContext} context
 */
export function createMedicationFormSchema(context) {
  return z
    .object({
      name: createRequiredTextSchema('Enter the medication’s name.'),
      route: z.enum(Object.keys(MEDICATION_ROUTES), 'Choose a route.'),
      instructions: createOptionalTextSchema(),
      schedules: createSchedulesSchema(context),
      firstDate: createDateSchema('Choose the first day.').nullable(),
      startsWithNextDose: z.boolean(),
      minimumIntervalHours: z.string(),
      maximumDailyDoseCount: z.string(),
      photos: z
        .array(z.object({ id: z.string(), uri: z.string().optional() }))
        .max(LIMITS.photoCount),
    })
    .transform((values, { addIssue }) => {
      checkFirstDate(values, context, addIssue);
      return {
        ...omit(values, Object.keys(LABEL_LIMIT_OPTIONS)),
        ...(context.mode !== 'details' && readLabelLimits(values, addIssue)),
      };
    });
}

function listDrafts(medication, context) {
  const { mode, today } = context;
  if (mode === 'create') {
    return [createEmptyDraft(today)];
  }
  if (mode === 'details') {
    return [];
  }
  const schedules =
    mode === 'restart'
      ? listRestartSchedules(medication, today)
      : (findTransitionTarget(medication, context) ??
        listCurrentSchedules(medication, today));
  return schedules.map(schedule => ({
    ...toScheduleDraft(schedule, today),
    hasStarted: mode === 'edit' && schedule.startDate <= today,
    // Neither of two versions is offered as the amount.
    ...(getScheduleVersions(medication, today) && { doseAmount: '' }),
  }));
}

/** Returns whether today's elapsed doses were already settled, by a stop or by an edit's transition. */
function isTodaySettled(medication, context) {
  const { stoppedAt } = medication;
  return stoppedAt
    ? toLocalDate(stoppedAt, context.timeZone) === context.today
    : findTransitionTarget(medication, context) !== null;
}

/** Returns the form's initial values. `context.photos` are the medication's photo records. */
export function toMedicationFormValues(medication, context) {
  const intervalMinutes = medication?.minimumIntervalMinutes;
  const schedules = listDrafts(medication, context);
  return {
    name: medication?.name ?? '',
    route: medication?.route ?? 'oral',
    instructions: medication?.instructions ?? '',
    schedules,
    firstDate: schedules.some(draft => draft.hasStarted)
      ? getFirstDate(medication)
      : null,
    startsWithNextDose:
      Boolean(medication) && isTodaySettled(medication, context),
    minimumIntervalHours: formatNumberInput(
      intervalMinutes && round(intervalMinutes / 60, 2),
    ),
    maximumDailyDoseCount: formatNumberInput(medication?.maximumDailyDoseCount),
    photos: (context.photos ?? []).map(({ id }) => ({ id })),
  };
}
