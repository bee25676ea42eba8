import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';
import { flushPromises } from '../../../../dev/testing/promises';
import { ENTRIES_REQUEST } from '../../../../dev/testing/requestPatterns';
import { StorageError } from '../../storage/StorageError';

jest.useFakeTimers();

test('a created record is visible as pending while offline', async () => {
  const { phone, saveMood, getMoods, luis } = await createSyncScenario();
  await phone.setOnline(false);
  await saveMood({ score: 4 });
  expect(getMoods()).toMatchObject([
    { score: 4, by: luis.id, isPending: true },
  ]);
});

test('the mutation is in storage when createRecord resolves', async () => {
  const { phone, saveMood, getMoods } = await createSyncScenario();
  await phone.setOnline(false);
  const id = await saveMood();
  await phone.restart();
  expect(getMoods()).toMatchObject([{ id }]);
});

test('a write is sent without waiting for a poll', async () => {
  const { saveMood, getServerMoods } = await createSyncScenario();
  await saveMood();
  await flushPromises();
  expect(getServerMoods()).toHaveLength(1);
});

test('concurrent creates with one id queue one mutation', async () => {
  const { phone, saveMood } = await createSyncScenario();
  await phone.setOnline(false);
  await Promise.all([saveMood({}, 'mood'), saveMood({}, 'mood')]);
  expect(phone.getQueue()).toHaveLength(1);
});

test('a create with the id of a synced record queues nothing', async () => {
  const { phone, saveMood } = await createSyncScenario();
  await saveMood({}, 'mood');
  await flushPromises();
  await phone.setOnline(false);
  await saveMood({}, 'mood');
  expect(phone.getQueue()).toEqual([]);
});

test('an update without a difference queues nothing', async () => {
  const { phone, saveMood, editMood } = await createSyncScenario();
  await phone.setOnline(false);
  await editMood(await saveMood({ score: 2 }), { score: 2 });
  expect(phone.getQueue()).toHaveLength(1);
});

test('an update carries the revision that the user began to edit', async () => {
  const { phone, api, patientId, addRecord } = await createSyncScenario();
  const record = addRecord('provider', { name: 'Dr. Osei' });
  api.updateRecord({ patientId, id: record.id, fields: { notes: 'Ward 5' } });
  await phone.syncNow();
  const bodies = [];
  phone.intercept(ENTRIES_REQUEST, ({ config, forward }) => {
    bodies.push(JSON.parse(config.data));
    return forward();
  });
  await phone.services.records.updateRecord({
    entityType: 'provider',
    record,
    fields: { name: 'Dr. A. Osei' },
  });
  await flushPromises();
  expect(bodies).toMatchObject([
    { baseRevision: record.revision, fields: { name: 'Dr. A. Osei' } },
  ]);
});

test('a failed write rejects with StorageError and shows no record', async () => {
  const { storage, saveMood, getMoods } = await createSyncScenario();
  storage.setFull(true);
  await expect(saveMood()).rejects.toBeInstanceOf(StorageError);
  expect(getMoods()).toEqual([]);
});

test('a write for a removed patient rejects', async () => {
  const { phone, api, patientId, luis, saveMood } = await createSyncScenario();
  api.removeMember({ patientId, userId: luis.id });
  await phone.syncNow();
  await expect(saveMood()).rejects.toMatchObject({ code: 'not_a_member' });
});
