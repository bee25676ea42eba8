import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../../dev/fakes/clock';
import {
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  fill,
  pickValue,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const POLL_MILLISECONDS = 5000;
const MORNING_GIVEN = 'Given: Dexamethasone 3 mg, 8:00 AM';

const toInstant = time => parseLocalTime(`2027-01-10 ${time}`);
const listLogs = family => family.api.getRecords(family.patientId, 'doseLog');

function buildSteroid(schedule) {
  return buildMedication('Dexamethasone', {
    startDate: '2027-01-10',
    ...schedule,
  });
}
const steroid = buildSteroid();

/** Renders Dana's Home at `time` on 10 January. Luis is the author of `records`. */
async function openHome(time, records) {
  const family = createTestFamily({ now: toInstant(time) });
  for (const [entityType, fields] of records) {
    family.addRecord(entityType, fields, family.luis);
  }
  await renderApp(family);
  await advanceTime(1000);
  return family;
}

/** Confirms the open warning once its double-tap guard has ended. */
async function confirmWarning() {
  await advanceTime(1000);
  await press('Log as given');
}

describe('a second dose', () => {
  test('of an as-needed drug inside its interval names the last dose and the label', async () => {
    const opioid = buildAsNeededMedication('Oxycodone');
    await openHome('13:00', [
      ['medication', { ...opioid, minimumIntervalMinutes: 360 }],
      ['doseLog', buildDoseLog(opioid, '2027-01-10 08:00')],
    ]);

    await press(/^Log a dose: Oxycodone/);

    expect(
      screen.getByText(
        /^Luis gave Oxycodone 4 mg at 8:00 AM\.\sThe label says 6 h apart\./,
      ),
    ).toBeOnTheScreen();
  });

  describe('of a once-daily drug that moved to the evening', () => {
    const openMovedDose = () =>
      openHome('21:00', [
        ['medication', buildSteroid({ times: ['21:00'] })],
        ['doseLog', buildDoseLog(steroid, '2027-01-10 08:00')],
      ]);

    test('is named on its row', async () => {
      await openMovedDose();

      expect(
        screen.getByText(/^Dexamethasone was already given today\. Luis gave/),
      ).toBeOnTheScreen();
    });

    test('is not logged when its confirmation is refused', async () => {
      const family = await openMovedDose();
      await press('Given: Dexamethasone 3 mg, 9:00 PM');

      await press('Don’t log it');

      expect(listLogs(family)).toHaveLength(1);
    });
  });

  test('requires confirmation when the first arrives while the form is open', async () => {
    const family = await openHome('09:41', [['medication', steroid]]);
    await press(/^Dexamethasone$/);
    await press(/^Given at another time/);
    const doseLog = buildDoseLog(steroid, '2027-01-10 08:00');
    family.addRecord('doseLog', doseLog, family.luis);
    await advanceTime(POLL_MILLISECONDS);

    await press('Log as given');

    expect(screen.getByText('This dose is already logged')).toBeOnTheScreen();
  });

  test("is not opened by the second tap of a double tap on another's Given", async () => {
    await openHome('08:00', [
      ['medication', steroid],
      [
        'medication',
        buildMedication('Famotidine', { startDate: '2027-01-10' }),
      ],
    ]);
    fireEvent.press(screen.getByRole('button', { name: MORNING_GIVEN }));
    await advanceTime(100);

    await press(/^Famotidine$/);

    expect(screen.queryByText('Given at another time')).not.toBeOnTheScreen();
  });
});

describe('Given on the 8 AM dose at 8 PM', () => {
  test.each([
    [/^It was given on time/, '08:00', '08:00'],
    [/^It was given just now/, '08:00', '20:00'],
    [/^I meant the dose of 8:00 PM/, '20:00', '20:00'],
  ])(
    'with the answer %s logs the %s dose at %s',
    async (answer, scheduledTime, time) => {
      const family = await openHome('20:00', [
        ['medication', buildSteroid({ times: ['08:00', '20:00'] })],
      ]);
      await press(MORNING_GIVEN);

      await press(answer);

      expect(listLogs(family)).toMatchObject([
        { scheduledTime, givenAt: toInstant(time) },
      ]);
    },
  );
});

test("last night's dose names an amount that was changed this morning", async () => {
  const schedule = { startDate: '2027-01-09', times: ['20:00'] };
  const medication = {
    ...buildMedication(
      'Dexamethasone',
      { ...schedule, endDate: '2027-01-09' },
      { ...schedule, startDate: '2027-01-10', doseAmount: 1.5 },
    ),
    replacedSchedules: [
      { replacedAt: toInstant('00:15'), schedules: steroid.schedules },
    ],
  };

  await openHome('00:30', [['medication', medication]]);

  expect(
    screen.getByText(
      'The amount was changed since this dose. It is 1.5 mg now.',
    ),
  ).toBeOnTheScreen();
});

describe('Log all', () => {
  const famotidine = buildMedication('Famotidine', { startDate: '2027-01-10' });
  const medications = [steroid, famotidine].map(item => ['medication', item]);

  test('logs every dose of the group', async () => {
    const family = await openHome('08:00', medications);

    await press(/^Log all 2/);

    expect(listLogs(family)).toHaveLength(2);
  });

  test('is reverted by one Undo', async () => {
    const family = await openHome('08:00', medications);
    await press(/^Log all 2/);

    await press('Undo');

    expect(listLogs(family)).toEqual([]);
  });

  test("names another caregiver's log that arrives during a question", async () => {
    const hold = { medicationId: steroid.id, startsAt: toInstant('08:30') };
    const family = await openHome('09:00', [
      ...medications,
      ['medicationHold', hold],
    ]);
    await press(/^Log all 2/);
    const doseLog = buildDoseLog(famotidine, '2027-01-10 08:00');
    family.addRecord('doseLog', doseLog, family.luis);
    await advanceTime(POLL_MILLISECONDS);

    await press('Don’t log it');

    expect(screen.getByText('This dose is already logged')).toBeOnTheScreen();
  });

  test('leaves out a dose whose confirmation is refused, and says so', async () => {
    const hold = { medicationId: steroid.id, startsAt: toInstant('08:30') };
    await openHome('09:00', [...medications, ['medicationHold', hold]]);
    await press(/^Log all 2/);

    await press('Don’t log it');

    expect(screen.getByText('Given 1 of 2: Famotidine 3 mg')).toBeOnTheScreen();
  });
});

describe('a hold', () => {
  const buildHold = time => [
    'medicationHold',
    { medicationId: steroid.id, startsAt: toInstant(time), note: 'Low counts' },
  ];

  test("that began this morning is named on last night's dose", async () => {
    await openHome('07:30', [
      [
        'medication',
        buildSteroid({ startDate: '2027-01-09', times: ['20:00'] }),
      ],
      buildHold('07:00'),
    ]);

    expect(
      screen.getByText(
        /^Dexamethasone is on hold\. Luis set a hold.*Low counts/,
      ),
    ).toBeOnTheScreen();
  });

  test('with an unconfirmed log inside it raises an alert', async () => {
    await openHome('09:00', [
      ['medication', steroid],
      buildHold('07:00'),
      ['doseLog', buildDoseLog(steroid, '2027-01-10 08:00')],
    ]);

    expect(
      screen.getByText('Dexamethasone was given during a hold'),
    ).toBeOnTheScreen();
  });

  test('lets its dose be logged after a confirmation, marked and without an alert', async () => {
    await openHome('09:00', [['medication', steroid], buildHold('07:00')]);
    await press(/^Dexamethasone$/);
    await press(/^It was given anyway/);
    await press('Log as given');

    await confirmWarning();

    expect(screen.getAllByText(/during a hold/)).toEqual([
      screen.getByText('Given during a hold'),
    ]);
  });
});

describe('the log form', () => {
  describe('after an edit at 11:00', () => {
    async function openFormAt(time) {
      const family = createTestFamily({ now: toInstant('07:00') });
      family.addRecord('medication', {
        ...buildSteroid({ doseAmount: 1.5 }),
        replacedSchedules: [
          { replacedAt: toInstant('11:00'), schedules: steroid.schedules },
        ],
      });
      family.clock.setNow(toInstant('12:00'));
      await renderApp(family);
      await press(/^Dexamethasone$/);
      await press(/^Given at another time/);
      await pickValue(/^Given at, time/, time);
    }

    test.each([
      ['08:00', '3'],
      ['11:30', '1.5'],
    ])('has for %s the amount %s', async (time, expectedAmount) => {
      await openFormAt(time);

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue(
        expectedAmount,
      );
    });

    test("says why its amount differs from the dose's", async () => {
      await openFormAt('08:00');

      expect(
        screen.getByText(
          'The amount was changed. It was 3 mg at 8:00 AM, and this dose was shown as 1.5 mg.',
        ),
      ).toBeOnTheScreen();
    });
  });

  describe('of a given dose', () => {
    async function openEditForm() {
      const medication = buildSteroid({ times: ['20:00'] });
      const family = await openHome('20:30', [
        ['medication', medication],
        ['doseLog', buildDoseLog(medication, '2027-01-10 20:00')],
      ]);
      await press(/^Dexamethasone$/);
      await press(/^Edit the details/);
      return family;
    }

    test('saves a corrected amount', async () => {
      const family = await openEditForm();

      await fill('Amount', '1,5');
      await press('Save changes');

      expect(listLogs(family)).toMatchObject([{ doseAmount: 1.5 }]);
    });

    test('requires confirmation of a time long before the dose', async () => {
      await openEditForm();

      await pickValue(/^Given at, time/, '00:30');
      await press('Save changes');

      expect(
        screen.getByText('This dose is 19 h 30 min early'),
      ).toBeOnTheScreen();
    });
  });

  test('saves a skip with its reason', async () => {
    const family = await openHome('09:00', [['medication', steroid]]);
    await press(/^Dexamethasone$/);
    await press(/^Skipped, with a reason/);

    await fill('Reason (optional)', 'Fasting');
    await press('Log as skipped');

    expect(listLogs(family)).toMatchObject([
      { status: 'skipped', note: 'Fasting' },
    ]);
  });

  test('logs a weekly drug on a day without a dose after a confirmation', async () => {
    const recurrence = { type: 'weekly', weekdays: [2] };
    const family = await openHome('09:00', [
      ['medication', buildSteroid({ recurrence })],
    ]);
    await press('Schedule', 'tab');
    await press('Medications', 'radio');
    await press(/^Dexamethasone/);
    await press('Log a dose');
    await press('Log as given');

    await confirmWarning();

    expect(listLogs(family)).toMatchObject([
      {
        scheduledTime: null,
        confirmedWarningKeys: ['plannedCount/2027-01-10'],
      },
    ]);
  });
});

describe('with the clock a day ahead', () => {
  async function openWrongClock() {
    const family = createTestFamily({ now: toInstant('08:00') });
    family.addRecord('medication', buildSteroid({ startDate: '2027-01-11' }));
    const clock = createFakeClock({ now: toInstant('08:00') });
    clock.setOffsetMinutes(1440);
    const { adapters } = await renderApp(family, { adapters: { clock } });
    await advanceTime(1000);
    return adapters;
  }

  test('Given is refused with the cause', async () => {
    await openWrongClock();

    await press(MORNING_GIVEN);

    expect(
      screen.getByText(/^This wasn’t saved.*clock is wrong/),
    ).toBeOnTheScreen();
  });

  test('Home opens the date settings', async () => {
    const { systemLinks } = await openWrongClock();
    const openDateSettings = jest.spyOn(systemLinks, 'openDateSettings');

    await press('Open settings');

    expect(openDateSettings).toHaveBeenCalledTimes(1);
  });

  test('Home drops its warning once the clock is corrected', async () => {
    const { clock } = await openWrongClock();

    act(() => clock.setOffsetMinutes(0));

    expect(screen.queryByText(/clock is wrong/)).not.toBeOnTheScreen();
  });
});
