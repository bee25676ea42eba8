import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  renderMedicationDetail,
  renderMedicationList,
} from '../../../../dev/testing/medicationScreens';
import {
  TEST_NOW,
  advanceTime,
  fill,
  pickValue,
  press,
} from '../../../../dev/testing/renderApp';

const TODAY = '2027-01-10';

async function openNewForm(records) {
  const context = await renderMedicationList(records);
  await press('Add a medication');
  return context;
}

/** Fills the form with 3 mg daily at 08:00. */
async function fillDailyMedication(name) {
  await fill('Name', name);
  await fill('Dose', '3');
  await press(/^Unit/);
  await press('mg, Milligrams');
  await press('Daily', 'radio');
  await pickValue('Add a time', '08:00');
}

describe('a new medication', () => {
  test('is saved with the entered schedule and the typed name, not a suggestion', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Decadron');
    await press('Save medication');
    expect(getRecords('medication')).toMatchObject([
      {
        name: 'Decadron',
        active: true,
        asNeeded: false,
        pubchemCid: null,
        schedules: [buildSchedule({ startDate: TODAY })],
      },
    ]);
  });

  test('uses a suggested name when it is pressed', async () => {
    await openNewForm();
    await fill('Name', 'zof');
    await press(/Ondansetron/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ondansetron');
  });

  test('is restated as a sentence with its next three dates', async () => {
    await openNewForm();
    await fillDailyMedication('Methotrexate');
    await press('Some days', 'radio');
    await press('Tuesday', 'checkbox');
    expect(
      screen.getByText('3 mg once a week, on Tuesdays at 8:00 AM.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Next: Jan 12, Jan 19, Jan 26')).toBeOnTheScreen();
  });

  test('states that an elapsed time of today will be due', async () => {
    await openNewForm();
    await fillDailyMedication('Senna');
    await pickValue('Add a time', '20:00');
    expect(
      screen.getByText(/^8:00 AM today will show as due/),
    ).toBeOnTheScreen();
  });

  test('is saved with the chosen reading of an ambiguous dose', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Senna');
    await fill('Dose', '1,200');
    await press('Save medication');
    await press('1.2');
    await press('Save medication');
    expect(getRecords('medication')[0].schedules[0].doseAmount).toBe(1.2);
  });

  test('is tracked from midnight, whatever its start date', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Senna');
    await pickValue(/^Starts/, '2026-12-29');
    await press('Save medication');
    expect(getRecords('medication')[0].trackedFrom).toBe(
      parseLocalTime(`${TODAY} 00:00`),
    );
  });

  test('is tracked from now with "Start with the next dose"', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Senna');
    await press(/^Start with the next dose/, 'switch');
    await press('Save medication');
    expect(getRecords('medication')[0].trackedFrom).toBe(TEST_NOW);
  });

  test('is saved with the label’s limits when it is as-needed', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Oxycodone');
    await press('As needed', 'radio');
    await fill('Time between doses', '6');
    await fill('Most in 24 hours', '4');
    await press('Save medication');
    expect(getRecords('medication')).toMatchObject([
      { minimumIntervalMinutes: 360, maximumDailyDoseCount: 4 },
    ]);
  });

  test.each([
    ['Use “Mercaptopurine”', 'Mercaptopurine'],
    ['Keep “mercaptopurinn”', 'mercaptopurinn'],
  ])(
    'with a near spelling and the answer %s is named %s',
    async (answer, expectedName) => {
      const { getRecords } = await openNewForm();
      await fillDailyMedication('mercaptopurinn');
      await press('Save medication');
      await advanceTime();
      await press(answer);
      expect(getRecords('medication')[0].name).toBe(expectedName);
    },
  );

  test('refuses a time that is already in the list', async () => {
    await openNewForm();
    await pickValue('Add a time', '08:00');
    await pickValue('Add a time', '08:00');
    expect(
      screen.getByText('8:00 AM is already in the list.'),
    ).toBeOnTheScreen();
  });

  test('gets a taper step from one option and one amount', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Prednisone');
    await pickValue(/^Last day/, '2027-01-12');
    await press('Add a different amount');
    await press(/^From a later date/);
    fireEvent.changeText(screen.getAllByLabelText('Dose')[1], '2');
    await press('Save medication');
    expect(getRecords('medication')[0].schedules).toEqual([
      buildSchedule({ startDate: TODAY, endDate: '2027-01-12' }),
      buildSchedule({
        doseAmount: 2,
        startDate: '2027-01-13',
        endDate: '2027-01-15',
      }),
    ]);
  });

  test('is saved with its picked photo', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('Senna');
    await press('Add a photo');
    await press('Take a photo');
    await press('Save medication');
    expect(getRecords('medicationPhoto')).toMatchObject([
      { medicationId: getRecords('medication')[0].id },
    ]);
  });

  test('is saved, with a message, when its photo cannot be stored', async () => {
    const { getRecords, adapters } = await openNewForm();
    await fillDailyMedication('Senna');
    await press('Add a photo');
    await press('Take a photo');
    adapters.fileSystem.failNextCall('importFile');
    await press('Save medication');
    expect(getRecords('medication')).toHaveLength(1);
    expect(screen.getByText(/but not all of its photos/)).toBeOnTheScreen();
  });

  test('stays in the form when storage is full', async () => {
    const { adapters } = await openNewForm();
    await fillDailyMedication('Senna');
    adapters.keyValueStorage.setFull(true);
    await press('Save medication');
    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Senna');
  });
});

describe('confirmations', () => {
  test('daily oral methotrexate requires confirmation', async () => {
    await openNewForm();
    await fillDailyMedication('MTX');
    await press('Save medication');
    expect(
      screen.getByText(
        /7 days in one week.*Check the label or ask your care team before saving\./,
      ),
    ).toBeOnTheScreen();
  });

  test('a kept misspelling of methotrexate requires the same confirmation', async () => {
    await openNewForm();
    await fillDailyMedication('metotrexate');
    await press('Save medication');
    await advanceTime();
    await press('Keep “metotrexate”');
    expect(screen.getByText(/7 days in one week/)).toBeOnTheScreen();
  });

  test('a declined confirmation saves nothing', async () => {
    const { getRecords } = await openNewForm();
    await fillDailyMedication('MTX');
    await press('Save medication');
    await press('Go back');
    expect(getRecords('medication')).toEqual([]);
  });

  test('an alias of an active medication is saved as intended together after a confirmation', async () => {
    const { getRecords } = await openNewForm({
      medication: [buildMedication('Ondansetron')],
    });
    await fillDailyMedication('Zofran');
    await press('Save medication');
    await advanceTime();
    await press('Both are intended, save');
    expect(getRecords('medication')[1].intendedWithMedicationIds).toEqual([
      getRecords('medication')[0].id,
    ]);
  });

  test('the confirming button is disabled when the dialog opens', async () => {
    await openNewForm({ medication: [buildMedication('Ondansetron')] });
    await fillDailyMedication('Zofran');
    await press('Save medication');
    expect(
      screen.getByRole('button', { name: 'Both are intended, save' }),
    ).toBeDisabled();
  });

  test('moving methotrexate to Monday after a Tuesday dose names both days', async () => {
    const medication = buildMedication('Methotrexate', {
      recurrence: { type: 'weekly', weekdays: [2] },
    });
    await renderMedicationDetail(medication, {
      doseLog: [buildDoseLog(medication, '2027-01-05 08:00')],
    });
    await press('Edit');
    await press('Tuesday', 'checkbox');
    await press('Monday', 'checkbox');
    await press('Save medication');
    expect(screen.getByText(/Jan 5 and Jan 11/)).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  const medication = buildMedication('Dexamethasone', {
    times: ['08:00', '20:00'],
  });

  test('of the amount states that it applies today', async () => {
    await renderMedicationDetail(medication);
    await press('Edit');
    await fill('Dose', '2');
    expect(screen.getByText(/^Applies from today/)).toBeOnTheScreen();
  });

  test('of a time after a logged dose lists today’s remaining doses', async () => {
    await renderMedicationDetail(medication, {
      doseLog: [buildDoseLog(medication, `${TODAY} 08:00`)],
    });
    await press('Edit');
    await fill('Dose', '2');
    await pickValue('Change 8:00 PM', '21:00');
    expect(
      screen.getByText(/start tomorrow\. Left today: 2 mg at 8:00 PM\./),
    ).toBeOnTheScreen();
  });

  describe('that makes two schedules collide', () => {
    const buildWeekly = weekday => ({
      recurrence: { type: 'weekly', weekdays: [weekday] },
    });
    const toggleTuesday = () =>
      fireEvent.press(screen.getAllByRole('checkbox', { name: 'Tuesday' })[0]);

    beforeEach(async () => {
      await renderMedicationDetail(
        buildMedication('Senna', buildWeekly(1), buildWeekly(2)),
      );
      await press('Edit');
      toggleTuesday();
      await press('Save medication');
    });

    test('names the first shared day', () => {
      expect(
        screen.getByText(/already has a dose on Jan 12/),
      ).toBeOnTheScreen();
    });

    test('clears the error when another field resolves it', async () => {
      toggleTuesday();
      await advanceTime();
      expect(screen.queryByText(/already has a dose/)).toBeNull();
    });
  });

  test('of the times requires confirmation when the amount was changed since the form opened', async () => {
    const { services, getRecords } = await renderMedicationDetail(medication);
    await press('Edit');
    await pickValue('Change 8:00 PM', '21:00');
    await act(() =>
      services.records.updateRecord({
        entityType: 'medication',
        record: getRecords('medication')[0],
        fields: { schedules: [buildSchedule({ doseAmount: 1 })] },
      }),
    );
    await press('Save medication');
    expect(
      screen.getByText(/It is now 1 mg every day at 8:00 AM\./),
    ).toBeOnTheScreen();
  });

  test('is saved after midnight although a schedule has ended meanwhile', async () => {
    const { clock, getRecords } = await renderMedicationDetail(
      buildMedication(
        'Prednisone',
        { endDate: TODAY },
        { times: ['10:00'], startDate: '2027-01-11' },
      ),
    );
    await press('Edit');
    fireEvent.changeText(screen.getAllByLabelText('Dose')[1], '2');
    act(() => clock.advanceMinutes(15 * 60));
    await press('Save medication');
    expect(getRecords('medication')[0].schedules).toMatchObject([
      { doseAmount: 3, endDate: TODAY },
      { doseAmount: 2, startDate: '2027-01-11' },
    ]);
  });

  test('of a stopped medication leaves it stopped', async () => {
    const stopFields = { active: false, stoppedAt: '2027-01-05T05:00:00.000Z' };
    const { getRecords } = await renderMedicationDetail({
      ...medication,
      ...stopFields,
    });
    await press('Edit');
    await fill('Instructions (optional)', 'With food');
    await press('Save medication');
    expect(getRecords('medication')).toMatchObject([
      {
        ...stopFields,
        instructions: 'With food',
        schedules: medication.schedules,
      },
    ]);
  });
});
