import { openStorageFixture } from '../../../../dev/testing/openStorageFixture';
import { getWarningKey } from '../../../domain/doses/doseAlerts';
import { selectSessionStatus, selectSettings } from '../../../store/selectors';
import { FORMAT_VERSION } from '../storageMigrations';
// The storage of a phone that synced with the real server and then made two writes offline.
import initialEntries from './storageVersion1.json';

jest.useFakeTimers();

const EXPECTED_RECORD_COUNTS = {
  patient: 1,
  membership: 2,
  invitation: 2,
  provider: 1,
  appointment: 1,
  medication: 1,
  medicationHold: 1,
  medicationPhoto: 1,
  doseLog: 2,
  moodEntry: 2,
  sideEffect: 1,
  bloodCount: 1,
};

const openFixture = () => openStorageFixture(initialEntries);

test('opens signed in, with the current patient', async () => {
  const { phone, patient } = await openFixture();
  expect(phone.select(selectSessionStatus)).toBe('signedIn');
  expect(patient).toMatchObject({
    name: 'Sam',
    allergies: ['penicillin'],
    role: 'owner',
  });
});

test('opens every record of every entity type', async () => {
  const { countRecords } = await openFixture();
  expect(countRecords(Object.keys(EXPECTED_RECORD_COUNTS))).toEqual(
    EXPECTED_RECORD_COUNTS,
  );
});

test('opens the queue and applies it to the records', async () => {
  const { phone, getRecords } = await openFixture();
  expect(phone.getQueue()).toMatchObject([
    {
      operation: 'create',
      entityType: 'doseLog',
      fields: { givenAt: '2027-01-10T13:05:00.000Z' },
    },
    { operation: 'update', entityType: 'moodEntry', baseRevision: 14 },
  ]);
  expect(getRecords('moodEntry')).toContainEqual(
    expect.objectContaining({ score: 4, note: 'Played outside' }),
  );
});

test('opens the stored notice and adds no storage notice', async () => {
  const { phone } = await openFixture();
  expect(phone.getNotices()).toMatchObject([
    { type: 'conflict', conflicts: [{ lostValue: 'Ward 1' }] },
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

test('keeps a dismissed pair of close logs dismissed', async () => {
  const { phone } = await openStorageFixture({
    ...initialEntries,
    'core/settings': JSON.stringify({ dismissedLogPairKeys: ['a/b'] }),
  });
  const warning = { type: 'interval', doseLogs: [{ id: 'b' }, { id: 'a' }] };
  expect(phone.select(selectSettings).dismissedWarningKeys).toEqual([
    getWarningKey(warning),
  ]);
});

test('is migrated once and keeps its queue across a further restart', async () => {
  const { phone } = await openFixture();
  await phone.services.lifecycle.enterBackground();
  await phone.restart();
  expect(
    await phone.adapters.keyValueStorage.getItem('core/formatVersion'),
  ).toBe(String(FORMAT_VERSION));
  expect(phone.getQueue()).toHaveLength(2);
});
