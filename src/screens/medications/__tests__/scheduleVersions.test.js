import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { addTwoVersionMedication } from '../../../../dev/testing/scheduleVersions';

const BANNER = /Methotrexate has two versions/;
const SUNDAYS = { recurrence: { type: 'weekly', weekdays: [7] } };
const AS_NEEDED = { times: [], recurrence: null };

async function renderVersions(changes) {
  const family = createTestFamily();
  addTwoVersionMedication(family, changes);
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
