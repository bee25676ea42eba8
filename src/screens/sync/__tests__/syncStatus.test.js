import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../dev/testing/carePlans';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
  TEST_NOW,
} from '../../../../dev/testing/renderApp';

const POLL_MILLISECONDS = 6000;

let family;

beforeEach(() => {
  family = createTestFamily();
});

async function createMoodEntry({ services }) {
  services.records.createRecord({
    patientId: family.patientId,
    entityType: 'moodEntry',
    fields: { score: 4, note: 'Built a fort', at: TEST_NOW },
  });
  await advanceTime(POLL_MILLISECONDS);
}

/** Tells Dana that Luis overwrote her `lostValue` with the value in `record`. */
function addConflict(entityType, record, field, lostValue) {
  const conflict = {
    field,
    lostValue,
    storedValue: record[field],
    updatedBy: family.luis.id,
  };
  family.api.addNotification({
    userId: family.dana.id,
    type: 'editConflict',
    patientId: family.patientId,
    data: { entityType, entityId: record.id, conflicts: [conflict] },
  });
}

function addLocationConflict() {
  const appointment = family.addRecord(
    'appointment',
    buildAppointment({ location: 'Room 2' }),
  );
  addConflict('appointment', appointment, 'location', 'Room 1');
}

describe('the sync status screen', () => {
  async function openWithUnsentEntry() {
    const phone = await renderApp(family);
    family.api.setOnline(false);
    await createMoodEntry(phone);
    await press('Sync status: 1 waiting');
  }

  test('shows the last sync and the queued mutation while offline', async () => {
    await openWithUnsentEntry();
    expect(screen.getByText('Last synced: Today, 9:41 AM')).toBeOnTheScreen();
    expect(screen.getByText('Mood · Today, 9:41 AM')).toBeOnTheScreen();
  });

  test('a retry sends the queue', async () => {
    await openWithUnsentEntry();
    family.api.setOnline(true);
    await press('Try again');
    expect(
      screen.getByRole('heading', { name: 'Up to date' }),
    ).toBeOnTheScreen();
    expect(family.api.getRecords(family.patientId, 'moodEntry')).toHaveLength(
      1,
    );
  });
});

describe('notices', () => {
  test('a conflict shows both values and the other caregiver', async () => {
    addLocationConflict();
    await renderApp(family);
    expect(screen.getByText('Updated by another caregiver.')).toBeOnTheScreen();
    expect(screen.getByText('Kept, from Luis')).toBeOnTheScreen();
    expect(screen.getByText('Room 2')).toBeOnTheScreen();
    expect(screen.getByText('Room 1')).toBeOnTheScreen();
  });

  test('a dismissed conflict does not return', async () => {
    addLocationConflict();
    await renderApp(family);
    await press(/^Dismiss/);
    await advanceTime(POLL_MILLISECONDS);
    expect(screen.queryByText('Updated by another caregiver.')).toBeNull();
  });

  test('a refusal shows the reason and the entered values', async () => {
    const phone = await renderApp(family);
    family.api.failRoute('POST /patients/:patientId/entries', {
      code: 'invalid_input',
      message: 'Check the time.',
    });
    await createMoodEntry(phone);
    expect(screen.getByText('Check the time.')).toBeOnTheScreen();
    expect(screen.getByText('Built a fort')).toBeOnTheScreen();
  });

  test('a removal counts the discarded mutations and does not name the patient', async () => {
    const phone = await renderApp(family, { user: family.luis });
    family.api.removeMember({
      patientId: family.patientId,
      userId: family.luis.id,
    });
    await createMoodEntry(phone);
    expect(
      screen.getByText(/1 unsent entry could not be delivered/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Sam/)).toBeNull();
  });

  test('a storage failure during a pull is shown', async () => {
    const { adapters } = await renderApp(family);
    adapters.keyValueStorage.setFull(true);
    family.addRecord('appointment', buildAppointment());
    await advanceTime(POLL_MILLISECONDS);
    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  });
});
