import fc from 'fast-check';
import {
  TIME_ZONE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  buildSchedule,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { listAsNeededDoses } from '../../doses/homeDoses';
import { addDays } from '../../time/dates';
import {
  findTransitionTarget,
  listRestartSchedules,
  planScheduleEdit,
} from '../medicationEdits';
import { findScheduleCollision } from '../scheduleCollisions';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const NOW = parseLocalTime(`${TUESDAY} 11:00`);

/** Edits `medication` on Tuesday at 11:00. `listDoses(date)` then gives lines such as "08:00 3 given". */
function editOnTuesday(medication, changes, doseLogs = [], fields = {}) {
  const plan = planScheduleEdit({
    medication,
    fields: {
      schedules: [changes]
        .flat()
        .map(change => ({ ...medication.schedules[0], ...change })),
      ...fields,
    },
    doseLogs,
    timeZone: TIME_ZONE,
    now: NOW,
  });
  const listDoses = date =>
    generateTestDoses({
      medications: [{ ...medication, stoppedAt: null, ...plan }],
      doseLogs,
      fromDate: date,
    }).map(dose => `${dose.scheduledTime} ${dose.doseAmount} ${dose.status}`);
  return { plan, listDoses };
}

/** Edits a daily medication with `times` on Tuesday, after its first dose was given. */
function editAfterFirstDose(times, changes) {
  const medication = buildMedication('Dexamethasone', { times });
  const log = buildDoseLog(medication, `${TUESDAY} ${times[0]}`);
  return editOnTuesday(medication, changes, [log]);
}

describe('planScheduleEdit', () => {
  test('keeps 50 mg on Monday when the amount changes to 25 mg on Tuesday', () => {
    const medication = buildMedication('Mercaptopurine', { doseAmount: 50 });
    const { listDoses } = editOnTuesday(medication, { doseAmount: 25 }, [
      buildDoseLog(medication, `${MONDAY} 08:00`),
    ]);
    expect([MONDAY, TUESDAY].map(listDoses)).toEqual([
      ['08:00 50 given'],
      ['08:00 25 due'],
    ]);
  });

  test('yields no second dose today when a given 08:00 changes to 10:00', () => {
    const { listDoses } = editAfterFirstDose(['08:00'], { times: ['10:00'] });
    expect([TUESDAY, WEDNESDAY].map(listDoses)).toEqual([
      ['08:00 3 given'],
      ['10:00 3 due'],
    ]);
  });

  test.each([
    [
      'during a hospital stay',
      {},
      [{ startsAt: parseLocalTime(`${MONDAY} 09:00`), endsAt: NOW }],
    ],
    [
      'before the medication was tracked',
      { trackedFrom: parseLocalTime(`${TUESDAY} 10:00`) },
      [],
    ],
  ])(
    'defers a new time after a dose that elapsed %s',
    (_, fields, hospitalStays) => {
      const plan = planScheduleEdit({
        medication: { ...buildMedication('Famotidine'), ...fields },
        fields: { schedules: [buildSchedule({ times: ['20:00'] })] },
        hospitalStays,
        doseLogs: [],
        timeZone: TIME_ZONE,
        now: NOW,
      });
      expect(plan.areNewTimesDeferred).toBe(true);
    },
  );

  test('applies new times today when no dose is logged today', () => {
    const { listDoses } = editOnTuesday(buildMedication('Famotidine'), {
      times: ['10:00'],
    });
    expect(listDoses(TUESDAY)).toEqual(['10:00 3 due']);
  });

  test('ignores another medication’s log when it decides to defer new times', () => {
    const log = buildDoseLog(buildMedication('Senna'), `${TUESDAY} 08:00`);
    const { plan } = editOnTuesday(
      buildMedication('Famotidine'),
      { times: ['10:00'] },
      [log],
    );
    expect(plan.areNewTimesDeferred).toBe(false);
  });

  test.each([
    [
      'a new amount covers the unlogged dose',
      { doseAmount: 2 },
      ['08:00 3 given', '20:00 2 due'],
    ],
    [
      'a new amount covers the unlogged dose at its old time',
      { doseAmount: 2, times: ['09:00', '21:00'] },
      ['08:00 3 given', '20:00 2 due'],
    ],
    [
      'an extra time is omitted',
      { times: ['08:00', '14:00', '20:00'] },
      ['08:00 3 given', '20:00 3 due'],
    ],
    ['a removed time is not due', { times: ['08:00'] }, ['08:00 3 given']],
    [
      'a change to one morning dose leaves no evening dose',
      { doseAmount: 6, times: ['10:00'] },
      ['08:00 3 given'],
    ],
    [
      'each moved dose takes the amount of its own schedule',
      [
        { doseAmount: 4, times: ['09:00'] },
        { doseAmount: 1, times: ['21:00'] },
      ],
      ['08:00 3 given', '20:00 1 due'],
    ],
  ])('after a logged dose, today %s', (_, changes, expectedDoses) => {
    const { listDoses } = editAfterFirstDose(['08:00', '20:00'], changes);
    expect(listDoses(TUESDAY)).toEqual(expectedDoses);
  });

  test('keeps an as-needed schedule today when times replace it after a log', () => {
    const medication = buildAsNeededMedication('Ondansetron');
    const { plan } = editOnTuesday(
      medication,
      { times: ['20:00'], recurrence: { type: 'daily' } },
      [buildDoseLog(medication, `${TUESDAY} 07:00`)],
    );
    expect(plan.schedules).toMatchObject([
      { recurrence: null, endDate: TUESDAY },
      { times: ['20:00'], startDate: WEDNESDAY },
    ]);
  });

  test('removes an as-needed schedule today when the time of a concurrent timed schedule changes', () => {
    const medication = buildMedication(
      'Morphine',
      { doseAmount: 1, times: [], recurrence: null },
      { doseAmount: 5 },
    );
    const { plan } = editOnTuesday(
      medication,
      { ...medication.schedules[1], times: ['09:00'] },
      [buildDoseLog(medication, `${TUESDAY} 08:00`)],
    );
    expect(listAsNeededDoses([{ ...medication, ...plan }], TUESDAY)).toEqual(
      [],
    );
  });

  test('yields no second dose when a time moves back to that of an unscheduled log', () => {
    const medication = buildMedication('Famotidine', { times: ['10:00'] });
    const { listDoses } = editOnTuesday(medication, { times: ['08:00'] }, [
      buildDoseLog(medication, `${TUESDAY} 08:00`),
    ]);
    expect(listDoses(TUESDAY)).toEqual(['08:00 3 given']);
  });

  test('keeps a cycle on its days when its amount changes', () => {
    const medication = buildMedication('Dexamethasone', {
      recurrence: {
        type: 'cycle',
        anchorDate: '2027-01-08',
        activeDayCount: 5,
        cycleDayCount: 28,
      },
    });
    const { listDoses } = editOnTuesday(medication, { doseAmount: 2 });
    expect([TUESDAY, WEDNESDAY, '2027-02-05'].map(listDoses)).toEqual([
      ['08:00 2 due'],
      [],
      ['08:00 2 due'],
    ]);
  });

  test('replaces a future schedule that the edit omits', () => {
    const medication = buildMedication(
      'Prednisone',
      { endDate: TUESDAY },
      { doseAmount: 1, startDate: WEDNESDAY },
    );
    expect(editOnTuesday(medication, {}).listDoses(WEDNESDAY)).toEqual([]);
  });

  test('returns null when only the order of times differs', () => {
    const { plan } = editAfterFirstDose(['08:00', '20:00'], {
      times: ['20:00', '08:00'],
    });
    expect(plan).toBeNull();
  });

  test('keeps one schedule when only its end date changes', () => {
    const { plan } = editOnTuesday(buildMedication('Famotidine'), {
      endDate: WEDNESDAY,
    });
    expect(plan.schedules).toEqual([buildSchedule({ endDate: WEDNESDAY })]);
  });

  test('generates no dose between a stop and the restart', () => {
    const medication = {
      ...buildMedication('Gabapentin', { times: ['08:00', '20:00'] }),
      stoppedAt: parseLocalTime('2027-01-10 12:00'),
    };
    const { listDoses } = editOnTuesday(medication, { startDate: TUESDAY });
    expect(['2027-01-10', MONDAY, TUESDAY].map(listDoses)).toEqual([
      ['08:00 3 due'],
      [],
      ['08:00 3 due', '20:00 3 due'],
    ]);
  });
});

describe('planScheduleEdit with startsWithNextDose', () => {
  const medication = buildMedication('Dexamethasone', {
    times: ['08:00', '20:00'],
  });
  const editFromNextDose = (record, changes) =>
    editOnTuesday(record, changes, [], { startsWithNextDose: true });

  test('keeps the amount of the unlogged 08:00 dose at 11:00', () => {
    const { listDoses } = editFromNextDose(medication, { doseAmount: 2 });
    expect([TUESDAY, WEDNESDAY].map(listDoses)).toEqual([
      ['08:00 3 due', '20:00 2 due'],
      ['08:00 2 due', '20:00 2 due'],
    ]);
  });

  test('yields no second dose when a kept 08:00 moves to 21:00', () => {
    const { listDoses } = editFromNextDose(buildMedication('Famotidine'), {
      times: ['21:00'],
    });
    expect(listDoses(TUESDAY)).toEqual(['08:00 3 due']);
  });

  test('does not restore a dose that a stop of today removed', () => {
    const stopped = {
      ...medication,
      stoppedAt: parseLocalTime(`${TUESDAY} 08:00`),
    };
    expect(editFromNextDose(stopped, {}).listDoses(TUESDAY)).toEqual([
      '20:00 3 due',
    ]);
  });

  test('keeps a dose that precedes a stop of today', () => {
    const stopped = {
      ...medication,
      stoppedAt: parseLocalTime(`${TUESDAY} 09:00`),
    };
    expect(editFromNextDose(stopped, {}).plan.schedules).toEqual(
      medication.schedules,
    );
  });
});

describe('planScheduleEdit with firstDate', () => {
  test.each(['2026-12-20', '2027-01-05', '2027-01-20'])(
    'moves the start to %s',
    firstDate => {
      const { plan } = editOnTuesday(buildMedication('Senna'), {}, [], {
        firstDate,
      });
      expect(plan.schedules).toEqual([buildSchedule({ startDate: firstDate })]);
    },
  );

  test('gives the added days the first amount, not a new one', () => {
    const { listDoses } = editOnTuesday(
      buildMedication('Senna'),
      { doseAmount: 1 },
      [],
      { firstDate: '2026-12-20' },
    );
    expect(listDoses('2026-12-20')).toEqual(['08:00 3 late']);
  });
});

describe('findTransitionTarget', () => {
  const medication = buildMedication('Dexamethasone', {
    times: ['08:00', '20:00'],
  });
  const doseLogs = [buildDoseLog(medication, `${TUESDAY} 08:00`)];
  const withPlan = ({ plan }) => ({
    ...medication,
    schedules: plan.schedules,
    replacedSchedules: [{ replacedAt: NOW, schedules: [] }],
  });
  const findTarget = record =>
    findTransitionTarget(record, { timeZone: TIME_ZONE, today: TUESDAY });
  const newTimes = { times: ['09:00', '21:00'] };

  test('returns one schedule after a time change that starts tomorrow', () => {
    expect(
      findTarget(withPlan(editOnTuesday(medication, newTimes, doseLogs))),
    ).toEqual([buildSchedule({ ...newTimes, startDate: TUESDAY })]);
  });

  test('returns one schedule after an amount change from the next dose', () => {
    const edit = editOnTuesday(medication, { doseAmount: 2 }, [], {
      startsWithNextDose: true,
    });
    expect(findTarget(withPlan(edit))).toMatchObject([
      { doseAmount: 2, times: ['08:00', '20:00'] },
    ]);
  });

  test('returns null for a taper whose step ends today', () => {
    const edit = editOnTuesday(medication, [
      { endDate: TUESDAY },
      { doseAmount: 2, startDate: WEDNESDAY },
    ]);
    expect(findTarget(withPlan(edit))).toBeNull();
  });

  test('lets a second edit change tonight’s amount at its old time', () => {
    const edited = withPlan(editOnTuesday(medication, newTimes, doseLogs));
    const changes = { ...findTarget(edited)[0], doseAmount: 1 };
    const { listDoses } = editOnTuesday(edited, changes, doseLogs, {
      startsWithNextDose: true,
    });
    expect([TUESDAY, WEDNESDAY].map(listDoses)).toEqual([
      ['08:00 3 given', '20:00 1 due'],
      ['09:00 1 due', '21:00 1 due'],
    ]);
  });

  test('makes an untouched second edit change nothing', () => {
    const edited = withPlan(editOnTuesday(medication, newTimes, doseLogs));
    expect(editOnTuesday(edited, findTarget(edited), doseLogs).plan).toBeNull();
  });
});

describe('planScheduleEdit with arbitrary schedules', () => {
  const timesArbitrary = fc.subarray(
    ['06:00', '08:00', '10:00', '14:00', '20:00', '23:00'],
    { minLength: 1, maxLength: 3 },
  );
  const recurrenceArbitrary = fc.oneof(
    fc.constant({ type: 'daily' }),
    fc.record({
      type: fc.constant('weekly'),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
    fc.record({
      type: fc.constant('cycle'),
      anchorDate: fc.constantFrom('2027-01-01', MONDAY, WEDNESDAY),
      activeDayCount: fc.integer({ min: 1, max: 3 }),
      cycleDayCount: fc.integer({ min: 3, max: 9 }),
    }),
  );
  const schedulesArbitrary = fc
    .array(
      fc.record({
        doseAmount: fc.integer({ min: 1, max: 3 }),
        times: timesArbitrary,
        recurrence: recurrenceArbitrary,
        startDate: fc.constantFrom('2027-01-01', TUESDAY, WEDNESDAY),
        endDate: fc.constantFrom(null, WEDNESDAY),
      }),
      { minLength: 1, maxLength: 2 },
    )
    .filter(schedules => !findScheduleCollision(schedules));

  /** Calls `assertEdit` with the doses before and after an edit that follows a logged dose. */
  function checkEdits(assertEdit) {
    const property = fc.property(
      schedulesArbitrary,
      schedulesArbitrary,
      fc.boolean(),
      (oldSchedules, newSchedules, startsWithNextDose) => {
        const medication = buildMedication('Dexamethasone', ...oldSchedules);
        const [firstDose] = generateTestDoses({
          medications: [medication],
          fromDate: TUESDAY,
        });
        fc.pre(firstDose !== undefined);
        const logs = [
          buildDoseLog(medication, `${TUESDAY} ${firstDose.scheduledTime}`),
        ];
        assertEdit({
          before: editOnTuesday(medication, oldSchedules, logs),
          after: editOnTuesday(medication, newSchedules, logs, {
            startsWithNextDose,
          }),
          entered: editOnTuesday(medication, newSchedules),
        });
      },
    );
    fc.assert(property, { numRuns: 150 });
  }
  const listDays = (edit, offsets) =>
    offsets.map(offset => edit.listDoses(addDays(TUESDAY, offset)));

  test('never changes a past day', () => {
    checkEdits(({ before, after }) => {
      const offsets = [-7, -3, -2, -1];
      expect(listDays(after, offsets)).toEqual(listDays(before, offsets));
    });
  });

  test('never adds a time to a day with a logged dose', () => {
    checkEdits(({ before, after }) => {
      const listTimes = edit =>
        edit.listDoses(TUESDAY).map(line => line.slice(0, 5));
      expect(listTimes(before)).toEqual(
        expect.arrayContaining(listTimes(after)),
      );
    });
  });

  test('follows the entered schedules from tomorrow', () => {
    checkEdits(({ after, entered }) => {
      const offsets = [1, 2, 3, 9];
      expect(listDays(after, offsets)).toEqual(listDays(entered, offsets));
    });
  });

  test('never produces colliding schedules', () => {
    checkEdits(({ after }) => {
      expect(findScheduleCollision(after.plan?.schedules ?? [])).toBeNull();
    });
  });
});

describe('listRestartSchedules', () => {
  test('starts a schedule that is still in force today', () => {
    expect(listRestartSchedules(buildMedication('Senna'), TUESDAY)).toEqual([
      buildSchedule({ startDate: TUESDAY }),
    ]);
  });

  test('keeps the length of a course that has ended', () => {
    const medication = buildMedication('Cefalexin', { endDate: '2027-01-07' });
    expect(listRestartSchedules(medication, TUESDAY)).toEqual([
      buildSchedule({ startDate: TUESDAY, endDate: '2027-01-18' }),
    ]);
  });
});
