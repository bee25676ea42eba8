import { addMinutes } from '../../src/domain/time.js';
import { HISTORY_DAY_COUNT } from './doseLogs.js';
import { createRecord } from './timeline.js';

const TONE_COUNT = 6;

/** Returns functions that build one patient's records from compact rows. `userIds[0]` is the owner. */
export function createRecordFactories({ getDate, getInstant }, userIds) {
  const setupTime = getInstant(-HISTORY_DAY_COUNT, '06:00');
  const createSetupRecord = (entityType, fields) =>
    createRecord(entityType, userIds[0], setupTime, fields);
  const getAuthor = dayOffset => userIds[Math.abs(dayOffset) % userIds.length];

  let medicationCount = 0;

  function createTimedRecord(entityType, dayOffset, time, fields) {
    const at = getInstant(dayOffset, time);
    return createRecord(entityType, getAuthor(dayOffset), at, {
      ...fields,
      at,
    });
  }

  return {
    createProvider: fields => createSetupRecord('provider', fields),

    createMedication: ({ schedules, ...fields }) =>
      createSetupRecord('medication', {
        route: 'oral',
        toneIndex: medicationCount++ % TONE_COUNT,
        ...fields,
        schedules: schedules.map(schedule => ({
          doseUnit: 'mg',
          times: [],
          startDate: getDate(-HISTORY_DAY_COUNT),
          ...schedule,
        })),
      }),

    createAppointment([dayOffset, time, minuteCount, fields]) {
      const start = getInstant(dayOffset, time);
      return createSetupRecord('appointment', {
        ...fields,
        start,
        end: addMinutes(start, minuteCount),
      });
    },

    createMood: ([dayOffset, score, note = null]) =>
      createTimedRecord('moodEntry', dayOffset, '18:40', { score, note }),

    createSideEffect: ([
      dayOffset,
      time,
      kind,
      severity,
      note = null,
      temperatureC = null,
    ]) =>
      createTimedRecord('sideEffect', dayOffset, time, {
        kind,
        severity,
        note,
        temperatureC,
      }),

    createBloodCount: ([
      dayOffset,
      wbc,
      neutrophilPct,
      hemoglobin,
      platelets,
    ]) =>
      createRecord('bloodCount', userIds[0], getInstant(dayOffset, '15:20'), {
        drawnAt: getDate(dayOffset),
        wbc,
        neutrophilPct,
        anc: Math.round(wbc * neutrophilPct) / 100,
        isAncCalculated: true,
        hemoglobin,
        platelets,
      }),
  };
}
