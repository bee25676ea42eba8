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

test('keeps the highest reading in view after a later, lower fever', async () => {
  const family = createFamilyWithFever();
  family.addRecord('sideEffect', { ...FEVER, temperatureC: 38, at: TEST_NOW });
  await renderTrackTab(family, 'Mood');
  expect(screen.getByText(/^38.0 °C.*Highest: 38.4 °C/)).toBeOnTheScreen();
});

test("another patient's fever shows an alert that switches to that patient", async () => {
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
  expect(screen.queryByText(FEVER_MESSAGE)).toBeNull();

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

test('tells the author that the alert was sent', async () => {
  const family = createFamilyWithFever();
  await renderTrackTab(family, 'Mood', { user: family.luis });
  expect(screen.getByText(/^Alert sent/)).toBeOnTheScreen();
});

test('shows no alert status to another caregiver', async () => {
  await renderTrackTab(createFamilyWithFever(), 'Mood');
  expect(screen.queryByText(/^Alert sent/)).toBeNull();
});

test('disappears 24 hours after feverReportedAt', async () => {
  const family = createFamilyWithFever();
  await renderTrackTab(family, 'Mood');
  act(() => family.clock.advanceMinutes(24 * 60 - 1));
  await advanceTime();
  expect(screen.getByText(FEVER_MESSAGE)).toBeOnTheScreen();
  act(() => family.clock.advanceMinutes(1));
  await advanceTime();
  expect(screen.queryByText(FEVER_MESSAGE)).toBeNull();
});
