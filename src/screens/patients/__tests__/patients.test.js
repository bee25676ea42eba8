import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { buildAppointment } from '../../../../dev/testing/carePlans';
import {
  TWICE_DAILY,
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
  TEST_NOW,
} from '../../../../dev/testing/renderApp';

let family;

beforeEach(() => {
  family = createTestFamily();
});

async function openPatients(options) {
  const phone = await renderApp(family, options);
  await press('More', 'tab');
  await press('Sam, switch child');
  await press(/^All patients/);
  return phone;
}

function inviteDanaToNoor() {
  const priya = family.api.addUser({
    email: 'priya@example.com',
    displayName: 'Priya',
  });
  const patientId = family.api.addPatient({
    ownerId: priya.id,
    name: 'Noor Shah',
  });
  family.api.addRecord({
    patientId,
    entityType: 'invitation',
    fields: {
      email: 'dana@example.com',
      inviterId: priya.id,
      status: 'pending',
      expiresAt: '2027-01-22T14:41:00.000Z',
    },
  });
}

const getSamCard = () => screen.getByRole('button', { name: /^Sam/ });

describe('a patient card', () => {
  test('shows the age, the role and the next dose', async () => {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', { times: ['20:00'] }),
    );
    family.addRecord('appointment', buildAppointment());
    await openPatients();
    expect(getSamCard()).toHaveAccessibleName(
      'Sam, 10 years · Owner, Next: Mercaptopurine · Today, 8:00 PM',
    );
  });

  test('shows an appointment that precedes the next dose', async () => {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', { times: ['20:00'] }),
    );
    family.addRecord('appointment', buildAppointment({ date: '2027-01-10' }));
    await openPatients();
    expect(getSamCard()).toHaveAccessibleName(
      /Next: Clinic visit · Today, 10:00 AM$/,
    );
  });

  test('names the patient time zone on a phone in another one', async () => {
    family = createTestFamily({ phoneTimeZone: 'Europe/London' });
    family.addRecord('appointment', buildAppointment());
    await openPatients();
    expect(getSamCard()).toHaveAccessibleName(/10:00 AM · New York time$/);
  });

  test('marks a late dose', async () => {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', TWICE_DAILY),
    );
    await openPatients();
    expect(getSamCard()).toHaveAccessibleName(/, 1 late dose,/);
  });

  test('marks a fever', async () => {
    family.addRecord('sideEffect', {
      kind: 'fever',
      severity: 2,
      temperatureC: 38.4,
      at: TEST_NOW,
    });
    await openPatients();
    expect(getSamCard()).toHaveAccessibleName(/, Fever,/);
  });

  test('marks a duplicate dose', async () => {
    const medication = family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', TWICE_DAILY),
    );
    const doseLog = buildDoseLog(medication, '2027-01-10 08:00');
    const phone = await openPatients();
    family.addRecord('doseLog', doseLog);
    family.addRecord('doseLog', { ...doseLog, id: createUuid() }, family.luis);
    phone.services.sync.syncNow();
    await advanceTime();
    expect(getSamCard()).toHaveAccessibleName(/, 1 dose logged twice,/);
  });
});

describe('an invitation', () => {
  beforeEach(inviteDanaToNoor);

  test('adds the patient in the caregiver role when accepted', async () => {
    await openPatients();
    await press('Accept the invitation for Noor');
    expect(
      screen.getByRole('button', { name: /^Noor Shah, .*Caregiver/ }),
    ).toBeOnTheScreen();
    expect(getSamCard()).toBeOnTheScreen();
  });

  test('disappears when declined', async () => {
    await openPatients();
    await press('Decline the invitation for Noor');
    await press('Decline invitation');
    expect(screen.queryByText(/Noor/)).toBeNull();
  });

  async function acceptOffline() {
    await openPatients();
    family.api.setOnline(false);
    await press('Accept the invitation for Noor');
  }

  test('shows an error when accepted offline', async () => {
    await acceptOffline();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('stays after a failed acceptance', async () => {
    await acceptOffline();
    await press('OK');
    expect(
      screen.getByText('Priya invited you to help care for Noor'),
    ).toBeOnTheScreen();
  });
});

describe('a failed first load', () => {
  async function signInOffline() {
    const { services } = await renderApp(family, { user: null });
    family.api.setOnline(false);
    services.session.completeSignIn(family.api.createSession(family.dana.id));
    await advanceTime();
  }

  test('does not show the empty state', async () => {
    await signInOffline();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(
      screen.queryByText('Add your child or accept an invitation.'),
    ).toBeNull();
  });

  test('can be retried', async () => {
    await signInOffline();
    family.api.setOnline(true);
    await press('Try again');
    expect(getSamCard()).toBeOnTheScreen();
  });
});
