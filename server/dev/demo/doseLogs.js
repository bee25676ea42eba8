import { compileSchedule, toDayIndex } from '../../src/domain/schedules.js';
import { addMinutes } from '../../src/domain/time.js';
import { createRecord, listRange } from './timeline.js';

export const HISTORY_DAY_COUNT = 90;

const MINUTES_AFTER_SCHEDULE = [4, 2, 11, 6, 0, 17, 8];

/** Returns the Given log of an as-needed medication. */
export function createAsNeededLog(medication, userId, givenAt) {
  const [{ doseAmount, doseUnit }] = medication.fields.schedules;
  return createRecord('doseLog', userId, givenAt, {
    medicationId: medication.id,
    medicationName: medication.fields.name,
    status: 'given',
    givenAt,
    doseAmount,
    doseUnit,
  });
}

function isPaused(medication, pauses, scheduledAt) {
  const { stoppedAt } = medication.fields;
  const isCovered = pauses.some(
    ({ fields }) =>
      (fields.medicationId ?? medication.id) === medication.id &&
      scheduledAt >= fields.startsAt &&
      (!fields.endsAt || scheduledAt < fields.endsAt),
  );
  return isCovered || (stoppedAt !== undefined && scheduledAt >= stoppedAt);
}

/**
 * Returns a Given log for each scheduled dose of `medication`, with `userIds` taking turns.
 * `pauses` are holds and hospital stays, during which nothing is logged.
 * `exceptions` maps "<dayOffset> <time>" to other fields, or to null for a dose without a log.
 */
export function createScheduledLogs({
  timeline,
  medication,
  userIds,
  pauses = [],
  exceptions = {},
}) {
  return medication.fields.schedules.flatMap(schedule => {
    const { hasDosesOn } = compileSchedule(schedule);
    const dayOffsets = listRange(-HISTORY_DAY_COUNT, 0).filter(dayOffset =>
      hasDosesOn(toDayIndex(timeline.getDate(dayOffset))),
    );
    return dayOffsets.flatMap(dayOffset =>
      schedule.times.flatMap((time, timeIndex) => {
        const scheduledAt = timeline.getInstant(dayOffset, time);
        const exception = exceptions[`${dayOffset} ${time}`];
        if (exception === null || isPaused(medication, pauses, scheduledAt)) {
          return [];
        }
        const turn = timeIndex - dayOffset;
        const givenAt = addMinutes(
          scheduledAt,
          MINUTES_AFTER_SCHEDULE[turn % MINUTES_AFTER_SCHEDULE.length],
        );
        return createRecord(
          'doseLog',
          userIds[turn % userIds.length],
          givenAt,
          {
            medicationId: medication.id,
            medicationName: medication.fields.name,
            status: 'given',
            scheduledDate: timeline.getDate(dayOffset),
            scheduledTime: time,
            scheduledAt,
            givenAt,
            doseAmount: schedule.doseAmount,
            doseUnit: schedule.doseUnit,
            ...exception,
          },
        );
      }),
    );
  });
}
