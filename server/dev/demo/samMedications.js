import { addEdit } from './activity.js';
import { createAsNeededLog, createScheduledLogs } from './doseLogs.js';
import { createRecordFactories } from './recordFactories.js';
import { createRecord } from './timeline.js';

// The regimen is invented to exercise each kind of schedule. It is not a treatment protocol.

const DAILY = { type: 'daily' };
const WEEKDAYS = { type: 'weekly', weekdays: [1, 2, 3, 4, 5] };
const WEEKENDS = { type: 'weekly', weekdays: [6, 7] };
const TUESDAYS = { type: 'weekly', weekdays: [2] };

const HOLD_NOTE = 'Dr. Okafor said to hold until the next counts.';

const ONDANSETRON_DOSES = [
  [-81, '07:50'],
  [-67, '08:20'],
  [-53, '07:45'],
  [-39, '09:10'],
  [-25, '08:05'],
  [-11, '07:55'],
  [-4, '08:15'],
  [-1, '16:20'],
];

/** Returns Sam's medications, holds, hospital stay and dose logs. Today's 08:00 steroid dose has no log. */
export function createSamMedicationRecords(timeline, userIds) {
  const { getDate, getInstant } = timeline;
  const { createMedication } = createRecordFactories(timeline, userIds);

  const mercaptopurine = createMedication({
    name: 'Mercaptopurine',
    instructions: '50 mg tablets. Wear gloves to split them.',
    schedules: [
      {
        doseAmount: 100,
        times: ['20:00'],
        recurrence: DAILY,
        endDate: getDate(-10),
      },
      {
        doseAmount: 50,
        times: ['20:00'],
        recurrence: WEEKDAYS,
        startDate: getDate(-9),
      },
      {
        doseAmount: 75,
        times: ['20:00'],
        recurrence: WEEKENDS,
        startDate: getDate(-9),
      },
    ],
  });
  const methotrexate = createMedication({
    name: 'Methotrexate',
    instructions: 'Six 2.5 mg tablets. Tuesdays only.',
    schedules: [{ doseAmount: 15, times: ['20:00'], recurrence: TUESDAYS }],
  });
  const dexamethasone = createMedication({
    name: 'Dexamethasone',
    instructions: 'With food. Chocolate pudding hides the taste.',
    schedules: [
      {
        doseAmount: 3,
        times: ['08:00', '20:00'],
        recurrence: {
          type: 'cycle',
          anchorDate: getDate(-85),
          activeDayCount: 5,
          cycleDayCount: 28,
        },
      },
    ],
  });
  const famotidine = createMedication({
    name: 'Famotidine',
    schedules: [{ doseAmount: 10, times: ['07:30'], recurrence: DAILY }],
  });
  const antibiotic = createMedication({
    name: 'Sulfamethoxazole-trimethoprim',
    instructions: 'Shake the bottle well.',
    schedules: [
      {
        doseAmount: 10,
        doseUnit: 'mL',
        times: ['10:00', '20:00'],
        recurrence: WEEKENDS,
      },
    ],
  });
  const gabapentin = createMedication({
    name: 'Gabapentin',
    active: false,
    stoppedAt: getInstant(-58, '11:00'),
    schedules: [{ doseAmount: 100, times: ['19:00'], recurrence: DAILY }],
  });
  const ondansetron = createMedication({
    name: 'Ondansetron',
    asNeeded: true,
    instructions: 'Melts on the tongue.',
    minimumIntervalMinutes: 8 * 60,
    maximumDailyDoseCount: 3,
    schedules: [{ doseAmount: 4 }],
  });
  const lidocaine = createMedication({
    name: 'Lidocaine cream',
    route: 'topical',
    asNeeded: true,
    schedules: [{ doseAmount: 1, doseUnit: 'application' }],
  });

  function createPause(entityType, [firstDayOffset, lastDayOffset], fields) {
    const startsAt = getInstant(firstDayOffset, '12:00');
    const endsAt = lastDayOffset ? getInstant(lastDayOffset, '12:00') : null;
    const record = createRecord(entityType, userIds[0], startsAt, {
      ...fields,
      startsAt,
      endsAt,
    });
    return endsAt
      ? addEdit(record, {
          userId: userIds[1],
          at: endsAt,
          formerFields: { endsAt: null },
        })
      : record;
  }
  const createHold = (medication, dayOffsets, note) =>
    createPause('medicationHold', dayOffsets, {
      medicationId: medication.id,
      note,
    });
  const pauses = [
    createPause('hospitalStay', [-45, -42], { note: 'Fever' }),
    createHold(mercaptopurine, [-44, -37], HOLD_NOTE),
    createHold(methotrexate, [-44, -37], HOLD_NOTE),
    createHold(mercaptopurine, [-14, -9], 'Mouth sores'),
    createHold(methotrexate, [-2], 'Low counts'),
  ];
  const createLogs = (medication, exceptions) =>
    createScheduledLogs({ timeline, medication, userIds, pauses, exceptions });

  return [
    addEdit(mercaptopurine, {
      userId: userIds[1],
      at: getInstant(-9, '12:05'),
      formerFields: {
        schedules: [{ ...mercaptopurine.fields.schedules[0], endDate: null }],
      },
    }),
    methotrexate,
    dexamethasone,
    famotidine,
    antibiotic,
    gabapentin,
    ondansetron,
    lidocaine,
    ...pauses,
    ...createLogs(mercaptopurine, {
      '-19 20:00': {
        administrationOutcome: 'vomited',
        note: 'Came back up after 40 minutes. Called the nurse.',
      },
      '-17 20:00': {
        status: 'skipped',
        givenAt: null,
        note: 'Asleep before dinner.',
      },
      '-5 20:00': { administrationOutcome: 'partial' },
      '-2 20:00': null,
    }),
    ...createLogs(methotrexate),
    ...createLogs(dexamethasone, { '0 08:00': null }),
    ...createLogs(famotidine, {
      '-45 07:30': {
        status: 'skipped',
        givenAt: null,
        note: 'In the emergency room.',
      },
      '-23 07:30': null,
      '-9 07:30': { status: 'skipped', givenAt: null },
    }),
    ...createLogs(antibiotic),
    ...createLogs(gabapentin),
    ...ONDANSETRON_DOSES.map(([dayOffset, time]) =>
      createAsNeededLog(ondansetron, userIds[0], getInstant(dayOffset, time)),
    ),
  ];
}
