import { screen } from '@testing-library/react-native';
import { parseLocalTime } from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const POLL_MILLISECONDS = 5000;

let family;

const listAppointments = () =>
  family.api.getRecords(family.patientId, 'appointment');

async function openSchedule() {
  await renderApp(family);
  await press('Schedule', 'tab');
}

async function openSheet() {
  await openSchedule();
  await press(/Lumbar puncture/);
}

beforeEach(() => {
  family = createTestFamily();
  family.addRecord('provider', { name: 'Dr. Okafor', phone: '555 0142' });
  family.addRecord('appointment', {
    title: 'Lumbar puncture',
    type: 'chemo',
    start: parseLocalTime('2027-01-11 09:30'),
    end: parseLocalTime('2027-01-11 11:00'),
    location: 'Day hospital',
    providerId: family.api.getRecords(family.patientId, 'provider')[0].id,
    notes: 'No food after midnight.',
  });
});

describe('the appointment sheet', () => {
  test.each([
    'No food after midnight.',
    'Tomorrow, 9:30 AM to 11:00 AM',
    'Day hospital',
    'Dr. Okafor',
  ])('shows "%s"', async text => {
    await openSheet();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('reports a deletion by another caregiver', async () => {
    await openSheet();

    family.api.deleteRecord({
      patientId: family.patientId,
      entityType: 'appointment',
      id: listAppointments()[0].id,
    });
    await advanceTime(POLL_MILLISECONDS);

    expect(screen.getByText('This appointment was deleted')).toBeOnTheScreen();
  });
});

describe('Repeat', () => {
  async function repeatAppointment(values = {}) {
    await openSheet();
    await press('Repeat');
    for (const [label, text] of Object.entries(values)) {
      await fill(label, text);
    }
    await press('Add appointments');
  }

  test('adds the entered number of appointments at the entered interval', async () => {
    await repeatAppointment({ Every: ' 2', 'How many more': '2' });

    expect(listAppointments().map(({ start }) => start)).toEqual(
      ['2027-01-11', '2027-01-25', '2027-02-08'].map(date =>
        parseLocalTime(`${date} 09:30`),
      ),
    );
  });

  test('one Undo removes all of the copies', async () => {
    await repeatAppointment();

    await press('Undo');

    expect(listAppointments()).toHaveLength(1);
  });

  test.each([
    ['Every', '13', 'Enter 1 to 12 weeks.'],
    ['How many more', '27', 'Enter 1 to 26.'],
  ])('refuses "%s" of %s', async (label, text, message) => {
    await repeatAppointment({ [label]: text });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('a suggested title brings its type, place and provider, but not its note', async () => {
  const [{ providerId }] = listAppointments();
  await openSchedule();
  await press('Add to the schedule');
  await press(/^(An )?appointment/i);

  await press(/Lumbar puncture/);
  await press('Save appointment');

  expect(listAppointments()[1]).toMatchObject({
    title: 'Lumbar puncture',
    type: 'chemo',
    location: 'Day hospital',
    providerId,
    notes: null,
  });
});
