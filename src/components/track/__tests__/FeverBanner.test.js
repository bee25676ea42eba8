import { act, screen } from '@testing-library/react-native';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  press,
} from '../../../../dev/testing/renderApp';
import { renderTrackTab } from '../../../../dev/testing/trackTab';
import { FEVER_MESSAGE } from '../../../domain/tracking/fever';

const FEVER = {
  kind: 'fever',
  severity: 2,
  temperatureC: 38.4,
  at: '2027-01-10T07:10:00.000Z',
  feverReportedAt: TEST_NOW,
};

function createFamilyWithFever(patientFields) {
  const family = createTestFamily({ patientFields });
  family.addRecord('sideEffect', FEVER, family.luis);
  return family;
}

test('shows the reading, its time and its author', async () => {
  await renderTrackTab(createFamilyWithFever(), 'Mood');
  expect(screen.getByText('101.1 °F · 2:10 AM · Luis')).toBeOnTheScreen();
});

test("shows the family's fever instructions", async () => {
  const feverInstructions = 'Call first, then go to the emergency room.';
  await renderTrackTab(createFamilyWithFever({ feverInstructions }), 'Mood');
  expect(screen.getByText(feverInstructions)).toBeOnTheScreen();
});

test('shows the highest reading after a later, lower fever', async () => {
  const family = createFamilyWithFever();
  family.addRecord('sideEffect', { ...FEVER, temperatureC: 38, at: TEST_NOW });
  await renderTrackTab(family, 'Mood');
  expect(screen.getByText('Highest: 38.4 °C · 2:10 AM')).toBeOnTheScreen();
});

async function renderWithFeverOfOtherPatient() {
  const family = createTestFamily();
  const patientId = family.api.addPatient({
    ownerId: family.dana.id,
    name: 'Mateo',
    dateOfBirth: '2022-05-01',
    allergies: [],
    timeZone: 'America/New_York',
  });
  family.api.addRecord({
    patientId,
    entityType: 'sideEffect',
    fields: FEVER,
    userId: family.dana.id,
  });
  await renderTrackTab(family, 'Mood');
}

test("another patient's fever does not show the current patient's banner", async () => {
  await renderWithFeverOfOtherPatient();
  expect(screen.getByText('Fever alert for Mateo')).toBeOnTheScreen();
  expect(screen.queryByText(FEVER_MESSAGE)).toBeNull();
});

test("the alert for another patient's fever switches to that patient", async () => {
  await renderWithFeverOfOtherPatient();

  await press('Switch to Mateo');

  expect(screen.getByText(FEVER_MESSAGE)).toBeOnTheScreen();
});

test('calls the on-call provider', async () => {
  const family = createFamilyWithFever();
  family.addRecord('provider', {
    name: 'On-call line',
    phone: '555-0100',
    isOnCall: true,
  });
  const { adapters } = await renderTrackTab(family, 'Mood');
  await press('Call the care team');
  expect(JSON.stringify(adapters.systemLinks.getCalls())).toContain('555-0100');
});

test('shows the sent status to the author', async () => {
  const family = createFamilyWithFever();
  await renderTrackTab(family, 'Mood', { user: family.luis });
  expect(screen.getByText(/^Alert sent/)).toBeOnTheScreen();
});

test('shows no alert status to another caregiver', async () => {
  await renderTrackTab(createFamilyWithFever(), 'Mood');
  expect(screen.queryByText(/^Alert sent/)).toBeNull();
});

test.each([
  [24 * 60 - 1, 1],
  [24 * 60, 0],
])(
  '%s minutes after feverReportedAt, %s banners are shown',
  async (minutes, bannerCount) => {
    const family = createFamilyWithFever();
    await renderTrackTab(family, 'Mood');
    act(() => family.clock.advanceMinutes(minutes));
    await advanceTime();
    expect(screen.queryAllByText(FEVER_MESSAGE)).toHaveLength(bannerCount);
  },
);

describe('after a recheck below the threshold', () => {
  beforeEach(async () => {
    const family = createFamilyWithFever();
    const reading = { kind: 'fever', severity: null };
    family.addRecord('sideEffect', {
      ...reading,
      temperatureC: 37.7,
      at: TEST_NOW,
    });
    family.addRecord('sideEffect', {
      ...reading,
      temperatureC: 36.9,
      at: '2027-01-10T02:00:00.000Z',
    });
    await renderTrackTab(family, 'Mood');
  });

  test('shows the later reading', () => {
    expect(screen.getByText('Since then: 37.7 °C · 9:41 AM')).toBeOnTheScreen();
  });

  test('charts only the last 12 hours', () => {
    expect(
      screen.getByLabelText('Readings: 38.4 °C at 2:10 AM, 37.7 °C at 9:41 AM'),
    ).toBeOnTheScreen();
  });
});

test("shows the on-call provider's notes", async () => {
  const family = createFamilyWithFever();
  family.addRecord('provider', {
    name: 'On-call line',
    phone: '555-0100',
    notes: 'Press 2.',
    isOnCall: true,
  });
  await renderTrackTab(family, 'Mood');
  expect(screen.getByText('On-call line: Press 2.')).toBeOnTheScreen();
});

test("names the patient's time zone on a phone in another zone", async () => {
  const family = createTestFamily({ phoneTimeZone: 'Europe/Madrid' });
  family.addRecord('sideEffect', FEVER);
  await renderTrackTab(family, 'Mood');
  expect(screen.getByText(/2:10 AM New York time/)).toBeOnTheScreen();
});

test('New reading opens the temperature form', async () => {
  await renderTrackTab(createFamilyWithFever(), 'Mood');
  await press('New reading');
  expect(screen.getByText('Log a temperature')).toBeOnTheScreen();
});

test.each(['Schedule', 'Reports', 'More'])(
  'a fever is visible on the %s tab',
  async tabName => {
    await renderTrackTab(createFamilyWithFever(), 'Mood');
    await press(tabName, 'tab');
    expect(
      screen.getByText('Fever: Sam · 38.4 °C · 2:10 AM'),
    ).toBeOnTheScreen();
  },
);
