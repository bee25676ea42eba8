import { screen } from '@testing-library/react-native';
import { buildMedication } from '../../../../dev/testing/doseFixtures';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { addTwoVersionMedication } from '../../../../dev/testing/scheduleVersions';

const BANNER = /Methotrexate has two versions/;
const MINUTE_MILLISECONDS = 60000;
const SUNDAYS = { recurrence: { type: 'weekly', weekdays: [7] } };
const AS_NEEDED = { times: [], recurrence: null };

async function renderVersions(changes, storedChanges) {
  const family = createTestFamily();
  addTwoVersionMedication(family, changes, storedChanges);
  const phone = await renderApp(family);
  const getRecords = entityType =>
    family.api.getRecords(family.patientId, entityType);
  return { ...family, ...phone, getRecords };
}

async function openList() {
  await press('Schedule', 'tab');
  await press('Medications', 'radio');
}

async function keepDanasVersion() {
  await press(BANNER);
  await press(/Dana changed/, 'radio');
  await press('Keep this version');
}

describe.each([
  ['a timed medication', {}],
  ['an as-needed medication', AS_NEEDED],
])('with two versions of %s', (_, changes) => {
  test.each([
    ['Home', () => {}],
    ['the medication list', openList],
    [
      'the medication screen',
      async () => {
        await openList();
        await press(/Methotrexate/);
      },
    ],
  ])(
    '%s states the stored amount only beside the other',
    async (_name, openScreen) => {
      await renderVersions(changes);
      await openScreen();
      expect(screen.getAllByText(/7\.5 mg/)).toHaveLength(
        screen.getAllByText(/\b5 mg.* or 7\.5 mg/).length,
      );
    },
  );
});

test('the agenda states both amounts', async () => {
  await renderVersions();
  await press('Schedule', 'tab');
  expect(screen.getAllByText(/7\.5 mg/)).toHaveLength(
    screen.getAllByText(/\b5 mg or 7\.5 mg/).length,
  );
});

test('the Summary lists both versions', async () => {
  await renderVersions();
  await press('More', 'tab');
  await press(/Summary/);
  expect(
    screen.getByText(/Either 5 mg every day at 8:00 PM/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/or 7.5 mg every day at 7:00 PM/)).toBeOnTheScreen();
});

test('the sheet names who changed what', async () => {
  await renderVersions();
  await press(BANNER);
  expect(
    screen.getByText('Dana changed the amount yesterday'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Luis changed the time yesterday')).toBeOnTheScreen();
});

test('the sheet preselects no version', async () => {
  await renderVersions();
  await press(BANNER);
  expect(
    screen.getByRole('button', { name: 'Keep this version' }),
  ).toBeDisabled();
});

test('keeping a version offline shows its amount on Home at once', async () => {
  const { api } = await renderVersions(SUNDAYS);
  api.setOnline(false);
  await keepDanasVersion();
  await press('Done');
  expect(
    screen.getByRole('button', { name: 'Given: Methotrexate 5 mg, 8:00 PM' }),
  ).toBeOnTheScreen();
});

test('keeping a version raises the warnings of a save', async () => {
  await renderVersions();
  await keepDanasVersion();
  expect(
    screen.getByText('Methotrexate on more than one day a week?'),
  ).toBeOnTheScreen();
});

test('Enter it again opens the form without an amount', async () => {
  await renderVersions();
  await press(BANNER);
  await press('Enter it again');
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
});

test('entering the stored version again resolves the versions', async () => {
  const { getRecords } = await renderVersions({
    recurrence: { type: 'weekly', weekdays: [2] },
  });
  await press(BANNER);
  await press('Enter it again');
  await fill('Dose', '7.5');
  await press('Save medication');
  await advanceTime();
  expect(getRecords('medication')[0].scheduleVersions).toBeNull();
});

test('after a version is kept, the log form of an elapsed dose has its amount', async () => {
  const { clock } = await renderVersions({ ...SUNDAYS, times: ['20:00'] });
  clock.advanceMinutes(11 * 60);
  await advanceTime(MINUTE_MILLISECONDS);
  await keepDanasVersion();
  await press('Done');
  await advanceTime(1000);
  await press(/^Methotrexate$/);
  await press(/^Given at another time/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

describe('with versions that differ only in time', () => {
  const renderTimeVersions = () => renderVersions({ doseAmount: 5 });

  test('the row states both times', async () => {
    await renderTimeVersions();
    expect(
      screen.getByText('Its versions differ in time: 8:00 PM or 7:00 PM.'),
    ).toBeOnTheScreen();
  });

  test('Given states both times', async () => {
    await renderTimeVersions();
    await press(/^Given: Methotrexate/);
    expect(
      screen.getByText(
        /Dana entered 5 mg at 8:00 PM\. Luis entered 5 mg at 7:00 PM\./,
      ),
    ).toBeOnTheScreen();
  });
});

test('Home says that it lists only one version when the other has a dose today', async () => {
  await renderVersions(SUNDAYS, {
    recurrence: { type: 'weekly', weekdays: [2] },
  });
  expect(screen.getByText(/only one of them is listed/)).toBeOnTheScreen();
});

describe('a Given log', () => {
  const MORNING = { times: ['09:00'], startDate: '2027-01-10' };

  async function chooseDanasAmount() {
    await advanceTime(1000);
    await press(/^5 mg, As Dana entered it/);
  }

  test.each([
    ['a timed dose', MORNING, /^Given: Methotrexate/],
    ['an as-needed dose', AS_NEEDED, /^Log a dose: Methotrexate/],
  ])('of %s has the chosen amount', async (_, changes, buttonName) => {
    const { getRecords } = await renderVersions(changes);
    await press(buttonName);
    await chooseDanasAmount();
    expect(getRecords('doseLog')).toMatchObject([{ doseAmount: 5 }]);
  });

  test('through Log all has the chosen amount', async () => {
    const family = createTestFamily();
    addTwoVersionMedication(family, MORNING);
    family.addRecord('medication', buildMedication('Famotidine', MORNING));
    await renderApp(family);
    await press(/^Log all 2/);
    await chooseDanasAmount();
    expect(
      screen.getByText('Given: Famotidine 3 mg, Methotrexate 5 mg'),
    ).toBeOnTheScreen();
  });

  test('through the form starts without an amount', async () => {
    await renderVersions(MORNING);
    await press(/^Methotrexate$/);
    await press(/^Given at another time/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});

test('Resume states both versions', async () => {
  const { addRecord, getRecords } = await renderVersions();
  const [{ id: medicationId }] = getRecords('medication');
  addRecord('medicationHold', { medicationId, startsAt: TEST_NOW });
  await advanceTime(MINUTE_MILLISECONDS);
  await openList();
  await press(/Methotrexate/);
  await press('Resume');
  expect(
    screen.getByRole('button', { name: /^Resume now, 5 mg.*, or 7\.5 mg/ }),
  ).toBeOnTheScreen();
});
