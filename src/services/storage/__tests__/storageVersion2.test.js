import { openStorageFixture } from '../../../../dev/testing/openStorageFixture';
import { selectSettings } from '../../../store/selectors';
import { selectMissingWrites } from '../../../store/selectors/syncSelectors';
// The storage of a phone that recovered from a restore of the real server, then wrote offline.
import initialEntries from './storageVersion2.json';

jest.useFakeTimers();

const EXPECTED_RECORD_COUNTS = {
  patient: 1,
  membership: 2,
  invitation: 1,
  activityEvent: 9,
  medication: 1,
  provider: 0,
  appointment: 1,
  medicationHold: 1,
  hospitalStay: 1,
  handover: 1,
  medicationPhoto: 1,
  doseLog: 2,
  moodEntry: 1,
  sideEffect: 1,
  bloodCount: 1,
};

const openFixture = () => openStorageFixture(initialEntries);

test('opens every record, with the queue applied', async () => {
  const { countRecords } = await openFixture();
  expect(countRecords(Object.keys(EXPECTED_RECORD_COUNTS))).toEqual(
    EXPECTED_RECORD_COUNTS,
  );
});

test('opens the queue', async () => {
  const { phone } = await openFixture();
  expect(phone.getQueue()).toMatchObject([
    { operation: 'create', entityType: 'doseLog' },
    { operation: 'update', fields: { note: 'Played outside' } },
    { operation: 'delete', entityType: 'provider' },
  ]);
});

test('opens the stored notices and adds no storage notice', async () => {
  const { phone } = await openFixture();
  expect(phone.getNotices()).toMatchObject([
    { type: 'deletedEdit', fields: { notes: 'Fasting' } },
    { type: 'serverRestored' },
  ]);
});

test('opens the writes that are missing since the restore', async () => {
  const { phone, patient } = await openFixture();
  expect(phone.select(selectMissingWrites, patient.id)).toMatchObject([
    { userName: 'Luis', fields: { note: 'Lost in a restore' } },
  ]);
});

test('opens the settings', async () => {
  const { phone } = await openFixture();
  expect(phone.select(selectSettings)).toMatchObject({
    calendarSync: true,
    temperatureUnit: 'F',
    updatesOn: false,
  });
});
