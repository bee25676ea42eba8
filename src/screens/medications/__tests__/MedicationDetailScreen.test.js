import { screen, within } from '@testing-library/react-native';
import {
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  renderMedicationDetail,
  renderMedicationList,
} from '../../../../dev/testing/medicationScreens';
import {
  TEST_NOW,
  advanceTime,
  press,
} from '../../../../dev/testing/renderApp';

const SENNA = buildMedication('Senna', { times: ['08:00', '20:00'] });
const MORNING_DOSE_TIME = parseLocalTime('2027-01-10 08:00');
const OPEN_HOLD = {
  medicationId: SENNA.id,
  startsAt: parseLocalTime('2027-01-08 12:00'),
  endsAt: null,
};

test('the list marks held, stopped and ended medications', async () => {
  await renderMedicationList({
    medication: [
      SENNA,
      { ...buildMedication('Gabapentin'), active: false, stoppedAt: TEST_NOW },
      buildMedication('Cefalexin', { endDate: '2027-01-07' }),
    ],
    medicationHold: [OPEN_HOLD],
  });
  const getCard = name => within(screen.getByRole('button', { name }));
  expect(getCard('Senna').getByText('On hold')).toBeOnTheScreen();
  expect(getCard('Gabapentin').getByText('Stopped Jan 10')).toBeOnTheScreen();
  expect(getCard('Cefalexin').getByText('Ended Jan 7')).toBeOnTheScreen();
});

describe('holds', () => {
  test('a hold covers today’s earlier unlogged dose by default', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA);
    await press('Hold');
    await press('Save hold');
    expect(getRecords('medicationHold')).toMatchObject([
      { startsAt: MORNING_DOSE_TIME, endsAt: null },
    ]);
  });

  test('a hold starts now when earlier doses are excluded', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA);
    await press('Hold');
    await press('Include earlier today', 'switch');
    await press('Save hold');
    expect(getRecords('medicationHold')[0].startsAt).toBe(TEST_NOW);
  });

  test('Undo deletes a new hold', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA);
    await press('Hold');
    await press('Save hold');
    await advanceTime(1000);
    await press('Undo');
    expect(getRecords('medicationHold')).toEqual([]);
  });

  test('Resume ends the hold now', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA, {
      medicationHold: [OPEN_HOLD],
    });
    await press('Resume');
    await press('Resume now');
    expect(getRecords('medicationHold')[0].endsAt).toBe(TEST_NOW);
  });

  test('Skip a day holds that day from midnight to midnight', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA);
    await press('Skip a day');
    await press('Tomorrow');
    expect(getRecords('medicationHold')).toMatchObject([
      {
        startsAt: parseLocalTime('2027-01-11 00:00'),
        endsAt: parseLocalTime('2027-01-12 00:00'),
      },
    ]);
  });

  test('cancelling a planned hold deletes it', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA, {
      medicationHold: [
        { ...OPEN_HOLD, startsAt: parseLocalTime('2027-01-15 12:00') },
      ],
    });
    await press('Cancel this hold');
    await press('Cancel the hold');
    expect(getRecords('medicationHold')).toEqual([]);
  });
});

describe('stop, restart and delete', () => {
  async function stopMedication(optionName) {
    const context = await renderMedicationDetail(SENNA);
    await press('Stop or delete');
    await press(/^Stop, Ends/);
    await press(optionName);
    return context;
  }

  test.each([
    [/^Stop, including earlier today/, MORNING_DOSE_TIME],
    [/^Stop from now/, TEST_NOW],
  ])('the option %s sets stoppedAt to %s', async (optionName, stoppedAt) => {
    const { getRecords } = await stopMedication(optionName);
    expect(getRecords('medication')).toMatchObject([
      { active: false, stoppedAt },
    ]);
  });

  test('Undo reverts a stop', async () => {
    const { getRecords } = await stopMedication(/^Stop from now/);
    await advanceTime(1000);
    await press('Undo');
    expect(getRecords('medication')).toMatchObject([
      { active: true, stoppedAt: null },
    ]);
  });

  test('a restart excludes the stopped days from the schedules', async () => {
    const { getRecords } = await renderMedicationDetail({
      ...SENNA,
      active: false,
      stoppedAt: parseLocalTime('2027-01-05 21:00'),
    });
    await press('Restart');
    await press('Restart medication');
    expect(getRecords('medication')[0]).toMatchObject({
      active: true,
      stoppedAt: null,
      schedules: [{ endDate: '2027-01-05' }, { startDate: '2027-01-10' }],
    });
  });

  test('a deletion returns to the list', async () => {
    await renderMedicationDetail(SENNA);
    await press('Stop or delete');
    await press(/^Delete,/);
    await press('Delete medication');
    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  });

  test('a deletion on another device replaces the open detail', async () => {
    const { api, patientId } = await renderMedicationDetail(SENNA);
    api.deleteRecord({ patientId, entityType: 'medication', id: SENNA.id });
    await advanceTime(6000);
    expect(screen.getByText('This medication was deleted')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  async function addPhoto() {
    await press('Add a photo');
    await press('Take a photo');
  }

  test('a photo that is added offline has a pending badge', async () => {
    const { api } = await renderMedicationDetail(SENNA);
    api.setOnline(false);
    await addPhoto();
    expect(
      screen.getByRole('button', { name: 'Open photo 1, Waiting to send' }),
    ).toBeOnTheScreen();
  });

  test('a denied camera permission offers the system settings', async () => {
    const { adapters } = await renderMedicationDetail(SENNA);
    adapters.photoPicker.setNextOutcome('permission_denied');
    await addPhoto();
    await press('Open settings');
    expect(adapters.systemLinks.getCalls()).toMatchObject([
      { method: 'openSettings' },
    ]);
  });

  test('the add button is absent at five photos', async () => {
    await renderMedicationDetail(SENNA, {
      medicationPhoto: Array(5).fill({
        medicationId: SENNA.id,
        isUploaded: false,
      }),
    });
    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  test('deleting the only photo closes the viewer', async () => {
    const { getRecords } = await renderMedicationDetail(SENNA);
    await addPhoto();
    await press(/^Open photo 1/);
    await press('Delete this photo');
    await press('Delete photo');
    expect(getRecords('medicationPhoto')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});
