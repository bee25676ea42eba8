import { act, screen } from '@testing-library/react-native';
import {
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { renderMedicationDetail } from '../../../../dev/testing/medicationScreens';
import {
  TEST_NOW,
  advanceTime,
  fill,
  pickValue,
  press,
} from '../../../../dev/testing/renderApp';
import { selectDoses } from '../../../store/selectors/doseSelectors';

const TODAY = '2027-01-10';
const SENNA = buildMedication('Senna', { times: ['08:00', '20:00'] });
const OPEN_HOLD = {
  medicationId: SENNA.id,
  startsAt: parseLocalTime('2027-01-09 12:00'),
  endsAt: null,
};

/** Opens the medication's screen. `listDoses(date)` gives lines such as "08:00 3 late". */
async function openMedication(medication, records) {
  const context = await renderMedicationDetail(medication, records);
  const listDoses = (date = TODAY) =>
    selectDoses(
      context.store.getState(),
      context.patientId,
      date,
      date,
      TEST_NOW,
    ).map(dose => `${dose.scheduledTime} ${dose.doseAmount} ${dose.status}`);
  return { ...context, listDoses };
}

describe('a new amount after the unlogged 08:00 dose', () => {
  test.each([
    [/^With the next dose, 8:00\sAM stays 3 mg/, '08:00 3 late'],
    [/^Including earlier today, 8:00\sAM becomes 2 mg/, '08:00 2 late'],
  ])('with the answer %s yields %s', async (answer, expectedDose) => {
    const { listDoses } = await openMedication(SENNA);
    await press('Edit');
    await fill('Dose', '2');
    await press('Save medication');
    await advanceTime();
    await press(answer);
    expect(listDoses()).toEqual([expectedDose, '20:00 2 due']);
  });
});

test('a second edit after a deferred time change shows one schedule', async () => {
  await openMedication(SENNA, {
    doseLog: [buildDoseLog(SENNA, `${TODAY} 08:00`)],
  });
  await press('Edit');
  await pickValue('Change 8:00 PM', '21:00');
  await press('Save medication');
  await press('Edit');
  expect(screen.getAllByLabelText('Dose')).toHaveLength(1);
  expect(
    screen.getByRole('button', { name: 'Change 9:00 PM' }),
  ).toBeOnTheScreen();
});

test('an earlier start date adds days without missed doses', async () => {
  const { listDoses } = await openMedication(SENNA);
  await press('Edit');
  await pickValue(/^Started/, '2026-12-20');
  await press('Save medication');
  expect(listDoses('2026-12-20')).toEqual([
    '08:00 3 untracked',
    '20:00 3 untracked',
  ]);
});

test('a restart does not restore the dose that today’s stop removed', async () => {
  const { listDoses } = await openMedication({
    ...SENNA,
    active: false,
    stoppedAt: parseLocalTime(`${TODAY} 08:00`),
  });
  await press('Restart');
  await press('Restart medication');
  expect(listDoses()).toEqual(['20:00 3 due']);
});

test('moving Day 1 to just after a pulse names that pulse', async () => {
  const recurrence = {
    type: 'cycle',
    anchorDate: '2027-01-04',
    activeDayCount: 5,
    cycleDayCount: 28,
  };
  await openMedication(buildMedication('Dexamethasone', { recurrence }));
  await press('Edit');
  await pickValue(/^Day 1 of the cycle/, '2027-01-11');
  await press('Save medication');
  expect(
    screen.getByText(/Jan 4 to Jan 8\. This adds doses from Jan 11/),
  ).toBeOnTheScreen();
});

describe('during an open hold', () => {
  const openHeldMedication = () =>
    openMedication(SENNA, { medicationHold: [OPEN_HOLD] });

  test('the edit form names the hold instead of a next date', async () => {
    await openHeldMedication();
    await press('Edit');
    expect(
      screen.getByText('On hold until someone resumes it.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Next:/)).toBeNull();
  });

  test('Resume shows the amount', async () => {
    await openHeldMedication();
    await press('Resume');
    expect(
      screen.getByRole('button', { name: /^Resume now, 3 mg every day/ }),
    ).toBeOnTheScreen();
  });

  test('Resume with a different amount makes only that amount due', async () => {
    const { listDoses } = await openHeldMedication();
    await press('Resume');
    await press(/^Resume with a different amount/);
    await fill('Dose', '1.5');
    await press('Save and resume');
    expect(listDoses()).toEqual(['08:00 1.5 held', '20:00 1.5 due']);
  });

  test('leaving the resume form keeps the hold', async () => {
    const { getRecords } = await openHeldMedication();
    await press('Resume');
    await press(/^Resume with a different amount/);
    await press('Close');
    expect(getRecords('medicationHold')[0].endsAt).toBeNull();
  });

  test('a medication that is deleted under its open form returns on hold', async () => {
    const { listDoses, services, getRecords } = await openHeldMedication();
    await press('Edit');
    await act(() =>
      services.medications.deleteMedication(getRecords('medication')[0]),
    );
    await press('Save medication');
    expect(listDoses()).toEqual(['08:00 3 held', '20:00 3 held']);
  });

  test('cancelling names the doses that become late', async () => {
    await openHeldMedication();
    await press('Cancel this hold');
    expect(
      screen.getByText(
        /2 held doses will show as late.*due again from now on: 3 mg/,
      ),
    ).toBeOnTheScreen();
  });

  test('a confirmed cancel deletes the hold', async () => {
    const { getRecords } = await openHeldMedication();
    await press('Cancel this hold');
    await press('Cancel the hold');
    expect(getRecords('medicationHold')).toEqual([]);
  });

  test('a confirmed edit moves its start', async () => {
    const { getRecords } = await openHeldMedication();
    await press('Edit hold');
    await pickValue(/^From, time/, '21:00');
    await press('Save hold');
    await press('Change the hold');
    expect(getRecords('medicationHold')).toMatchObject([
      { startsAt: parseLocalTime('2027-01-09 21:00') },
    ]);
  });
});

test('moving From past Until keeps the hold’s length', async () => {
  const { getRecords } = await openMedication(SENNA);
  await press('Hold');
  await press(/^Set an end/, 'switch');
  await pickValue(/^From, date/, '2027-01-20');
  await press('Save hold');
  expect(getRecords('medicationHold')[0].endsAt).toBe(
    parseLocalTime('2027-01-21 09:41'),
  );
});

test('skipping today starts after today’s given dose', async () => {
  const { getRecords } = await openMedication(SENNA, {
    doseLog: [buildDoseLog(SENNA, `${TODAY} 08:00`)],
  });
  await press('Skip a day');
  await press('Today');
  await advanceTime();
  expect(getRecords('medicationHold')[0].startsAt).toBe(
    parseLocalTime(`${TODAY} 08:01`),
  );
});
