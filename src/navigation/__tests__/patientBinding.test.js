import { act, screen, within } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/testing/carePlans';
import { buildMedication } from '../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { DialogModal } from '../../components/dialogs/DialogModal';
import { selectCurrentPatient } from '../../store/selectors';

const POLL_MILLISECONDS = 5000;

let family;
let phone;

const getCurrentName = () => selectCurrentPatient(phone.store.getState()).name;

/** Opens Sam's Home for a user who also cares for Mateo. */
async function renderWithSibling() {
  const siblingId = family.api.addPatient({
    ownerId: family.dana.id,
    name: 'Mateo',
    dateOfBirth: '2019-05-01',
    allergies: [],
    timeZone: 'America/New_York',
  });
  phone = await renderApp(family);
  return siblingId;
}

async function pressNotificationOf(patientId, target) {
  const { localNotifications } = phone.adapters;
  const notification = { id: 'alert', channel: 'alerts', title: 'Fever' };
  await localNotifications.displayNotification({
    ...notification,
    patientId,
    target,
  });
  await act(() => localNotifications.pressNotification(notification.id));
  await advanceTime();
}

async function openAppointmentForm() {
  await press('Schedule', 'tab');
  await press('Add an appointment');
}

beforeEach(() => {
  family = createTestFamily();
});

describe('a press on another child’s notification', () => {
  async function pressOverChangedForm() {
    const siblingId = await renderWithSibling();
    await openAppointmentForm();
    await fill('Title', 'MRI');
    await pressNotificationOf(siblingId);
  }

  test('closes a dose confirmation', async () => {
    const medication = buildMedication('Senna', {
      times: ['20:00'],
      startDate: '2027-01-10',
    });
    family.addRecord('medication', medication);
    const siblingId = await renderWithSibling();
    await press(/^Given/);
    const { type: dialogType } = screen.UNSAFE_getByType(DialogModal);

    await pressNotificationOf(siblingId);

    expect(screen.UNSAFE_queryByType(dialogType)).toBeNull();
  });

  test('does not switch the child while a changed form asks', async () => {
    await pressOverChangedForm();

    expect(getCurrentName()).toBe('Sam');
  });

  test('switches the child after the changes are discarded', async () => {
    await pressOverChangedForm();

    await press('Discard');

    expect(getCurrentName()).toBe('Mateo');
  });

  test('asks about each of two changed forms before it switches', async () => {
    const siblingId = await renderWithSibling();
    await openAppointmentForm();
    await fill('Title', 'MRI');
    await press('Add a provider');
    await fill('Name', 'Dr. Okafor');
    await pressNotificationOf(siblingId);
    await press('Discard');
    const nameAfterFirstAnswer = getCurrentName();

    await press('Discard');

    expect([nameAfterFirstAnswer, getCurrentName()]).toEqual(['Sam', 'Mateo']);
  });

  test('replaces a changed form’s picker with the question', async () => {
    const siblingId = await renderWithSibling();
    await openAppointmentForm();
    await fill('Title', 'MRI');
    await press(/^Starts, time/);

    await pressNotificationOf(siblingId);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('opens that child’s appointment after the changes are discarded', async () => {
    const siblingId = await renderWithSibling();
    const { id: appointmentId } = family.api.addRecord({
      patientId: siblingId,
      entityType: 'appointment',
      fields: buildAppointment({ notes: 'No food from midnight' }),
      userId: family.dana.id,
    });
    await openAppointmentForm();
    await fill('Title', 'MRI');
    await pressNotificationOf(siblingId, {
      route: { name: 'AppointmentDetail', params: { appointmentId } },
    });

    await press('Discard');

    expect(screen.getByText('No food from midnight')).toBeOnTheScreen();
  });

  test('leaves a kept form’s next form with the same child', async () => {
    await pressOverChangedForm();
    await press('Keep editing');

    await press('Add a provider');
    await fill('Name', 'Dr. Okafor');
    await fill('Phone', '555 0100');
    await press('Save provider');

    expect(family.api.getRecords(family.patientId, 'provider')).toHaveLength(1);
  });
});

describe('the child’s name', () => {
  test('is on a form of a user with two children', async () => {
    await renderWithSibling();

    await openAppointmentForm();

    expect(screen.getByText('For Sam')).toBeOnTheScreen();
  });

  test('is on a dialog of a user with two children', async () => {
    await renderWithSibling();
    await openAppointmentForm();

    await press(/^Starts, time/);

    expect(
      within(screen.UNSAFE_getByType(DialogModal)).getByText('For Sam'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a dialog', 'Log'],
    ['a screen', /^Activity/],
  ])('is not repeated on %s whose title has it', async (_, buttonName) => {
    await renderWithSibling();

    await press(buttonName);

    expect(screen.queryByText('For Sam')).toBeNull();
  });

  test('is not on a form of a user with one child', async () => {
    await renderApp(family);

    await openAppointmentForm();

    expect(screen.queryByText('For Sam')).toBeNull();
  });
});

test('a dialog closes when its child leaves the phone', async () => {
  const { api, patientId, luis } = family;
  await renderApp(family, { user: luis });
  await press('Log');

  api.removeMember({ patientId, userId: luis.id });
  await advanceTime(POLL_MILLISECONDS);

  expect(screen.queryByText('Log for Sam')).toBeNull();
});
