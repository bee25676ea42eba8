import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../dev/testing/carePlans';
import {
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { APP_VERSION } from '../../../config/appVersion';

const POLL_MILLISECONDS = 6000;
const MEDICATION = buildMedication('Mercaptopurine', { times: ['09:00'] });
const DOSE_LOG = buildDoseLog(MEDICATION, '2027-01-10 09:00');
const UNAVAILABLE = { code: 'service_unavailable' };

let family;

beforeEach(() => {
  family = createTestFamily();
  family.addRecord('medication', MEDICATION);
});

async function logDoseOffline({ services }) {
  family.api.setOnline(false);
  const { id, ...fields } = DOSE_LOG;
  const { patientId } = family;
  services.records.createRecord({
    patientId,
    entityType: 'doseLog',
    id,
    fields,
  });
  await advanceTime();
}

describe('a failed pull after a successful poll', () => {
  beforeEach(async () => {
    await renderApp(family);
    family.api.failRoute('GET /patients/:patientId/sync', UNAVAILABLE);
    family.addRecord('doseLog', DOSE_LOG, family.luis);
    await advanceTime(POLL_MILLISECONDS);
  });

  test('shows on the dose row', () => {
    expect(
      screen.getByText(/doesn’t have yet\. Someone else may have given/),
    ).toBeOnTheScreen();
  });

  test('is not reported as a success by a retry', async () => {
    await press('Sync status: Missing updates');
    await press('Try again');
    expect(
      screen.getByRole('heading', { name: 'Missing updates' }),
    ).toBeOnTheScreen();
  });
});

test('a 503 is not called offline', async () => {
  await renderApp(family);
  family.api.failRoute('GET /patients', UNAVAILABLE);
  await advanceTime(POLL_MILLISECONDS);
  await press('Sync status: Not syncing');
  expect(screen.getByText('Goldcrest isn’t responding')).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('Sync status names both time zones on a phone in another one', async () => {
  family = createTestFamily({ phoneTimeZone: 'Europe/London' });
  await logDoseOffline(await renderApp(family));
  await press(/^Sync status/);
  expect(
    screen.getByText('Last synced: Today, 2:41 PM · London time'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Times are in New York time/)).toBeOnTheScreen();
});

describe("another caregiver's dose log that a restore lost", () => {
  beforeEach(async () => {
    const restoreBackup = family.api.createBackup();
    family.addRecord('doseLog', DOSE_LOG, family.luis);
    const { services } = await renderApp(family);
    restoreBackup();
    // The backup lacks this phone's session too.
    services.session.completeSignIn(family.api.createSession(family.dana.id));
    await advanceTime(POLL_MILLISECONDS);
  });

  test('shows on the dose row', () => {
    expect(
      screen.getByText(/^Luis gave 3 mg at 9:00 AM\. That was lost/),
    ).toBeOnTheScreen();
  });

  test('makes Given require confirmation', async () => {
    await press(/^Given: Mercaptopurine/);
    await press('Don’t log it');
    expect(family.api.getRecords(family.patientId, 'doseLog')).toEqual([]);
  });

  test('is listed on Sync status', async () => {
    await press('See what’s missing');
    expect(screen.getByText(/^Added by Luis/)).toBeOnTheScreen();
  });
});

describe('an edit that a delete discarded', () => {
  let record;

  beforeEach(async () => {
    record = family.addRecord('appointment', buildAppointment());
    const { services } = await renderApp(family);
    family.api.deleteRecord({ ...record, deletedBy: family.luis.id });
    services.records.updateRecord({
      entityType: 'appointment',
      record,
      fields: { notes: 'Fasting' },
    });
    await advanceTime(POLL_MILLISECONDS);
  });

  test('names who deleted the record', () => {
    expect(screen.getByText(/^Luis deleted it/)).toBeOnTheScreen();
  });

  test('can be added again', async () => {
    await press('Add it again');
    expect(
      family.api.getRecords(family.patientId, 'appointment'),
    ).toMatchObject([
      { title: record.title, start: record.start, notes: 'Fasting' },
    ]);
  });
});

test("a removal notice on a sibling's Home says that it is about another child and a dose", async () => {
  const { api, dana, luis, patientId } = family;
  const siblingId = api.addPatient({ ownerId: dana.id, name: 'Mateo' });
  api.addMember({ patientId: siblingId, userId: luis.id });
  const phone = await renderApp(family, { user: luis });
  await logDoseOffline(phone);
  phone.services.patients.openPatient(siblingId);
  api.removeMember({ patientId, userId: luis.id });
  api.setOnline(true);
  await advanceTime(POLL_MILLISECONDS);
  expect(
    screen.getByText(
      /^Nothing has changed for Mateo\..*That includes 1 dose\./,
    ),
  ).toBeOnTheScreen();
});

test('an outdated app asks for an update and counts its unsent records', async () => {
  await logDoseOffline(await renderApp(family));
  family.api.setMinimumAppVersion(APP_VERSION + 1);
  family.api.setOnline(true);
  await advanceTime(POLL_MILLISECONDS);
  expect(screen.getByText('Please update Goldcrest')).toBeOnTheScreen();
  expect(screen.getByText(/1 unsent entry is safe/)).toBeOnTheScreen();
});

test('a medication with an unknown recurrence type is named on Home', async () => {
  const httpAdapter = async config => {
    const response = await family.api.httpAdapter(config);
    return {
      ...response,
      data: response.data.replaceAll('"daily"', '"lunar"'),
    };
  };
  await renderApp(family, { adapters: { httpAdapter } });
  expect(
    screen.getByText('Doses of Mercaptopurine aren’t shown'),
  ).toBeOnTheScreen();
});

test("a removal hides the snackbar about that child's dose", async () => {
  await renderApp(family, { user: family.luis });
  await press(/^Given: Mercaptopurine/);
  const undoButton = screen.getByText('Undo');
  family.api.removeMember({
    patientId: family.patientId,
    userId: family.luis.id,
  });
  await advanceTime(5000);
  expect(undoButton).not.toBeOnTheScreen();
});
