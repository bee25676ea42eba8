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
  expect(
    screen.getByText('38.4 °C (101.1 °F) · Today, 2:10 AM Logged by Luis'),
  ).toBeOnTheScreen();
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
  expect(screen.getByText(/^38.0 °C.*Highest: 38.4 °C/)).toBeOnTheScreen();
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
