import {
  MAINTENANCE_CYCLE,
  TIME_ZONE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { addMinutes } from '../../time/dates';
import { listDoseAlerts } from '../doseAlerts';
import { getPlannedIntervals } from '../doseIntervals';
import { isAwaitingLog } from '../doses';
import { findTimeWarning } from '../doseTiming';
import {
  listConfirmationKeys,
  listDoseWarnings,
  listLogWarnings,
} from '../doseWarnings';

const steroid = buildMedication('Dexamethasone', { times: ['08:00', '20:00'] });
const opioid = buildAsNeededMedication('Oxycodone');

const toSundayInstant = time => parseLocalTime(`2027-01-10 ${time}`);

/** Returns a log of Sunday's dose at `time`, given at `givenTime`. */
function buildSundayLog(medication, time, givenTime = time) {
  return buildDoseLog(medication, `2027-01-10 ${time}`, {
    givenAt: toSundayInstant(givenTime),
  });
}

/** Lists the warnings that saving the last of `doseLogs` raises. */
function listWarnings(medications, doseLogs, medicationHolds = []) {
  return listLogWarnings({
    doseLog: doseLogs.at(-1),
    doseLogs,
    medications,
    medicationHolds,
    timeZone: TIME_ZONE,
  });
}

const listTypes = (...args) => listWarnings(...args).map(({ type }) => type);

function listAlerts(medications, doseLogs, medicationHolds = []) {
  return listDoseAlerts(
    listDoseWarnings({
      doseLogs,
      medications,
      medicationHolds,
      timeZone: TIME_ZONE,
      from: '2027-01-01',
    }),
  );
}

test.each([[[0]], [[0, 60, -60]]])(
  'the 84-day cycle, logged with the offsets %j, raises no warning',
  offsets => {
    const { medications, medicationHolds } = MAINTENANCE_CYCLE;
    const doses = generateTestDoses(MAINTENANCE_CYCLE);
    const doseLogs = doses.filter(isAwaitingLog).map((dose, index) => ({
      ...dose,
      id: dose.key,
      status: 'given',
      givenAt: addMinutes(dose.scheduledAt, offsets[index % offsets.length]),
    }));

    const warnings = doseLogs.flatMap((doseLog, index) => [
      ...listWarnings(
        medications,
        doseLogs.slice(0, index + 1),
        medicationHolds,
      ),
      findTimeWarning({
        doseLog,
        doses: doses.filter(dose => dose.medicationId === doseLog.medicationId),
        timeZone: TIME_ZONE,
      }),
    ]);

    expect(warnings).toEqual(Array(173).fill(null));
  },
);

test.each([
  ['Mercaptopurine', '2027-01-09', '20:00', 24, 24],
  ['Methotrexate', '2027-01-12', '20:00', 7 * 24, 7 * 24],
  ['Methotrexate', '2027-01-14', '09:00', 7 * 24, 7 * 24],
  ['Dexamethasone', '2027-01-04', '08:00', 23.5 * 24, 12],
  ['Cotrimoxazole', '2027-01-10', '20:00', 12, 5.5 * 24],
])(
  'the planned intervals of %s around %s %s are %d and %d hours',
  (name, date, time, hoursBefore, hoursAfter) => {
    const { schedules } = MAINTENANCE_CYCLE.medications.find(
      medication => medication.name === name,
    );

    expect(getPlannedIntervals(schedules, date, time)).toEqual({
      before: hoursBefore * 60,
      after: hoursAfter * 60,
    });
  },
);

describe('as-needed logs', () => {
  test.each([
    [null, '11:59', ['interval']],
    [null, '12:00', []],
    [360, '13:59', ['interval']],
    [360, '14:00', []],
    [60, '09:00', []],
  ])(
    'with minimumIntervalMinutes %s, 08:00 and %s raise %j',
    (minimumIntervalMinutes, time, expectedTypes) => {
      const doseLogs = ['08:00', time].map(at => buildSundayLog(opioid, at));

      expect(
        listTypes([{ ...opioid, minimumIntervalMinutes }], doseLogs),
      ).toEqual(expectedTypes);
    },
  );

  test.each([
    ['19:59', ['dailyMaximum']],
    ['20:00', []],
  ])(
    'with a maximum of 2, a third dose at %s after one at 20:00 the day before raises %j',
    (time, expectedTypes) => {
      const doseLogs = [
        buildDoseLog(opioid, '2027-01-09 20:00'),
        buildSundayLog(opioid, '08:00'),
        buildSundayLog(opioid, time),
      ];

      expect(
        listTypes([{ ...opioid, maximumDailyDoseCount: 2 }], doseLogs),
      ).toEqual(expectedTypes);
    },
  );

  test('a backdated log is checked against the logs after it', () => {
    const medication = { ...opioid, maximumDailyDoseCount: 1 };
    const doseLogs = ['09:00', '08:00'].map(at => buildSundayLog(opioid, at));

    expect(listTypes([medication], doseLogs)).toEqual([
      'interval',
      'dailyMaximum',
    ]);
  });

  test('the interval covers a scheduled record of the same drug', () => {
    const medications = [
      buildMedication('Zofran'),
      buildAsNeededMedication('Ondansetron'),
    ];
    const doseLogs = [
      buildSundayLog(medications[0], '08:00'),
      buildSundayLog(medications[1], '11:00'),
    ];

    expect(listTypes(medications, doseLogs)).toEqual(['interval']);
  });
});

describe('interval is raised by', () => {
  test('a late dose just before the next', () => {
    const doseLogs = [
      buildSundayLog(steroid, '08:00', '18:30'),
      buildSundayLog(steroid, '20:00'),
    ];

    expect(listTypes([steroid], doseLogs)).toEqual(['interval']);
  });

  test('a drug that was entered again under an alias', () => {
    const medications = [steroid, buildMedication('Decadron')];
    const doseLogs = medications.map(item => buildSundayLog(item, '08:00'));

    expect(listTypes(medications, doseLogs)).toEqual(['interval']);
  });

  test.each([
    ['its former weekday', {}],
    ['an extra dose', { scheduledDate: null, scheduledTime: null }],
  ])('a weekly dose two days after %s', (title, overrides) => {
    const medication = buildMedication('Methotrexate', {
      recurrence: { type: 'weekly', weekdays: [4] },
    });
    const doseLogs = [
      buildDoseLog(medication, '2027-01-12 08:00', overrides),
      buildDoseLog(medication, '2027-01-14 08:00'),
    ];

    expect(listTypes([medication], doseLogs)).toEqual(['interval']);
  });

  test('the first dose of a pulse that was moved to nine days after the last', () => {
    const getCycle = anchorDate => ({
      type: 'cycle',
      anchorDate,
      activeDayCount: 5,
      cycleDayCount: 28,
    });
    const medication = buildMedication(
      'Dexamethasone',
      { recurrence: getCycle('2027-02-08'), endDate: '2027-02-13' },
      { recurrence: getCycle('2027-02-21'), startDate: '2027-02-14' },
    );
    const doseLogs = ['2027-02-12 08:00', '2027-02-21 08:00'].map(time =>
      buildDoseLog(medication, time),
    );

    expect(listTypes([medication], doseLogs)).toEqual(['interval']);
  });
});

describe('no warning is raised by', () => {
  test('another drug at the same time', () => {
    const medications = [steroid, buildMedication('Famotidine')];
    const doseLogs = medications.map(item => buildSundayLog(item, '08:00'));

    expect(listTypes(medications, doseLogs)).toEqual([]);
  });

  test('two planned times 30 minutes apart', () => {
    const times = ['08:00', '08:30'];
    const medication = buildMedication('Nystatin', { times });
    const doseLogs = times.map(time => buildSundayLog(medication, time));

    expect(listTypes([medication], doseLogs)).toEqual([]);
  });

  test('the first dose after a step from twice to once daily', () => {
    const taper = buildMedication(
      'Dexamethasone',
      { times: ['08:00', '20:00'], endDate: '2027-01-09' },
      { startDate: '2027-01-10' },
    );
    const givenAt = parseLocalTime('2027-01-09 20:30');
    const doseLogs = [
      buildDoseLog(taper, '2027-01-09 20:00', { givenAt }),
      buildSundayLog(taper, '08:00', '07:45'),
    ];

    expect(listTypes([taper], doseLogs)).toEqual([]);
  });

  test('doses that followed the plan before an edit on the same day', () => {
    const { schedules } = steroid;
    const medication = {
      ...buildMedication('Dexamethasone'),
      replacedSchedules: [{ replacedAt: toSundayInstant('21:00'), schedules }],
    };
    const doseLogs = ['08:00', '20:00'].map(at => buildSundayLog(steroid, at));

    expect(listTypes([medication], doseLogs)).toEqual([]);
  });

  test('the logs of a deleted medication', () => {
    const doseLogs = ['08:00', '10:00'].map(at => buildSundayLog(steroid, at));

    expect(listTypes([], doseLogs)).toEqual([]);
  });

  test('a Skipped log', () => {
    const doseLogs = [
      { ...buildSundayLog(steroid, '08:00', '19:00'), status: 'skipped' },
      buildSundayLog(steroid, '20:00'),
    ];

    expect(listTypes([steroid], doseLogs)).toEqual([]);
  });

  test('the evening dose after a repeat of the morning dose', () => {
    const doseLogs = [
      buildSundayLog(steroid, '08:00'),
      { ...buildSundayLog(steroid, '08:00', '08:30'), id: 'repeat' },
      buildSundayLog(steroid, '20:00'),
    ];

    expect(listTypes([steroid], doseLogs)).toEqual([]);
  });
});

describe('two records that are intended together', () => {
  const largeCapsule = buildMedication('Temozolomide 100', {
    times: ['20:00'],
  });
  const smallCapsule = {
    ...buildMedication('Temozolomide 20', { times: ['20:00'] }),
    intendedWithMedicationIds: [largeCapsule.id],
  };
  const medications = [largeCapsule, smallCapsule];

  test.each([
    [largeCapsule, smallCapsule],
    [smallCapsule, largeCapsule],
  ])('raise nothing at their planned time, in order %#', (first, second) => {
    const doseLogs = [
      buildSundayLog(first, '20:00'),
      buildSundayLog(second, '20:00', '20:02'),
    ];

    expect(listTypes(medications, doseLogs)).toEqual([]);
  });

  test("raise interval when yesterday's dose of the other was given this afternoon", () => {
    const givenAt = toSundayInstant('15:00');
    const doseLogs = [
      buildDoseLog(largeCapsule, '2027-01-09 20:00', { givenAt }),
      buildSundayLog(smallCapsule, '20:00'),
    ];

    expect(listTypes(medications, doseLogs)).toEqual(['interval']);
  });
});

describe('plannedCount is raised by', () => {
  const eveningDrug = buildMedication('Famotidine', { times: ['21:00'] });

  test('a once-daily dose that moved from 08:00 to 21:00 after it was given', () => {
    const doseLogs = ['08:00', '21:00'].map(time =>
      buildSundayLog(eveningDrug, time),
    );

    expect(listTypes([eveningDrug], doseLogs)).toEqual(['plannedCount']);
  });

  test('a drug that was deleted after its dose and entered again', () => {
    const deletedDrug = { ...eveningDrug, id: 'deleted' };
    const doseLogs = [
      buildSundayLog(deletedDrug, '08:00'),
      buildSundayLog(eveningDrug, '21:00'),
    ];

    expect(listTypes([eveningDrug], doseLogs)).toEqual(['plannedCount']);
  });

  test('a log on a day without a dose', () => {
    const medication = buildMedication('Methotrexate', {
      recurrence: { type: 'weekly', weekdays: [2] },
    });
    const doseLog = buildSundayLog({ ...medication, asNeeded: true }, '09:00');

    expect(listWarnings([medication], [doseLog])).toMatchObject([
      { type: 'plannedCount', limit: 0 },
    ]);
  });
});

describe('holds and stops', () => {
  const noon = toSundayInstant('12:00');
  const lateLog = buildSundayLog(steroid, '08:00', '13:00');
  const buildHold = fields => ({ medicationId: steroid.id, ...fields });

  test('a late dose given after a hold began raises held', () => {
    const holds = [buildHold({ startsAt: noon })];

    expect(listTypes([steroid], [lateLog], holds)).toEqual(['held']);
  });

  test('a late dose given after the stop raises stopped', () => {
    const medication = { ...steroid, stoppedAt: noon };

    expect(listTypes([medication], [lateLog])).toEqual(['stopped']);
  });

  test.each([
    ['12:00', ['heldDose']],
    ['19:45', []],
  ])(
    'the 20:00 dose given at 19:30, with a hold from 19:45 entered at %s, raises %j',
    (time, expectedTypes) => {
      const hold = buildHold({
        startsAt: toSundayInstant('19:45'),
        createdAt: toSundayInstant(time),
      });
      const doseLog = buildSundayLog(steroid, '20:00', '19:30');

      expect(listTypes([steroid], [doseLog], [hold])).toEqual(expectedTypes);
    },
  );
});

describe('alerts', () => {
  /** Returns the last of `doseLogs` as its author saves it after confirming its warnings. */
  function confirmLastLog(doseLogs) {
    const doseLog = doseLogs.at(-1);
    const confirmedWarningKeys = listWarnings([opioid], doseLogs).flatMap(
      warning => listConfirmationKeys(warning, doseLog),
    );
    return { ...doseLog, confirmedWarningKeys };
  }
  const [firstLog, secondLog, thirdLog] = ['20:00', '20:40', '21:50'].map(
    time => buildSundayLog(opioid, time),
  );

  test('three unconfirmed logs inside the interval form one alert', () => {
    expect(listAlerts([opioid], [firstLog, secondLog, thirdLog])).toMatchObject(
      [{ warnings: { length: 3 } }],
    );
  });

  test.each([
    ['later', [firstLog, secondLog]],
    ['earlier', [secondLog, firstLog]],
  ])("a warning that the %s log's author confirmed is no alert", (_, logs) => {
    expect(listAlerts([opioid], [logs[0], confirmLastLog(logs)])).toEqual([]);
  });

  test('a confirmation does not cover a log that its author had not received', () => {
    const confirmedLog = confirmLastLog([firstLog, thirdLog]);

    const [{ warnings }] = listAlerts(
      [opioid],
      [firstLog, secondLog, confirmedLog],
    );

    expect(warnings.map(({ doseLogs }) => doseLogs)).toEqual([
      [firstLog, secondLog],
      [secondLog, confirmedLog],
    ]);
  });

  test('two logs of one dose are left to the duplicate alert', () => {
    const doseLog = buildSundayLog(steroid, '08:00');

    expect(listAlerts([steroid], [doseLog, { ...doseLog, id: 'b' }])).toEqual(
      [],
    );
  });
});

describe('logs of the first release, which stored no confirmations,', () => {
  const buildFormerLog = (medication, time, loggedBy) => ({
    ...buildSundayLog(medication, time),
    loggedBy,
    confirmedWarningKeys: null,
  });

  test('raise no alert for two strengths that one caregiver gave together', () => {
    const medications = ['Temozolomide 100', 'Temozolomide 20'].map(name =>
      buildMedication(name),
    );
    const doseLogs = medications.map(medication =>
      buildFormerLog(medication, '08:00', 'dana'),
    );

    expect(listAlerts(medications, doseLogs)).toEqual([]);
  });

  test('raise no alert for a dose whose weekday changed after it was given', () => {
    const medication = buildMedication('Methotrexate', {
      recurrence: { type: 'weekly', weekdays: [2] },
    });
    const doseLog = buildFormerLog(medication, '08:00', 'dana');

    expect(listAlerts([medication], [doseLog])).toEqual([]);
  });

  test('raise an alert for close logs of two caregivers', () => {
    const doseLogs = [
      buildFormerLog(opioid, '08:00', 'dana'),
      buildFormerLog(opioid, '08:40', 'luis'),
    ];

    expect(listAlerts([opioid], doseLogs)).toHaveLength(1);
  });

  test('raise an alert beside an unconfirmed log of this release', () => {
    const doseLogs = [
      buildFormerLog(opioid, '08:00', 'dana'),
      { ...buildSundayLog(opioid, '08:40'), loggedBy: 'dana' },
    ];

    expect(listAlerts([opioid], doseLogs)).toHaveLength(1);
  });

  test.each([
    ['dana', 0],
    ['luis', 1],
  ])('by Dana inside a hold by %s raise %i alerts', (by, expectedCount) => {
    const startsAt = toSundayInstant('07:00');
    const hold = { id: 'hold', medicationId: steroid.id, startsAt, by };
    const doseLog = buildFormerLog(steroid, '08:00', 'dana');

    expect(listAlerts([steroid], [doseLog], [hold])).toHaveLength(
      expectedCount,
    );
  });

  test('raise an alert after a stop, whose author is unknown', () => {
    const medication = { ...steroid, stoppedAt: toSundayInstant('07:00') };
    const doseLog = buildFormerLog(steroid, '08:00', 'dana');

    expect(listAlerts([medication], [doseLog])).toHaveLength(1);
  });
});
