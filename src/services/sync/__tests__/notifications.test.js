import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';

jest.useFakeTimers();

const ACKNOWLEDGE_REQUEST = /acknowledge$/;

async function createScenario(type, data = {}) {
  const scenario = await createSyncScenario();
  const { api, luis, patientId } = scenario;
  api.addNotification({
    userId: luis.id,
    patientId,
    type,
    title: 'Sam',
    body: 'Update',
    data,
  });
  return {
    ...scenario,
    listener: scenario.listenTo('notificationsReceived'),
    countAcknowledgements: () =>
      api.getRequests().filter(line => ACKNOWLEDGE_REQUEST.test(line)).length,
  };
}

const createConflictScenario = () =>
  createScenario('editConflict', {
    entityType: 'moodEntry',
    entityId: 'mood',
    conflicts: [
      { field: 'score', lostValue: 1, storedValue: 2, updatedBy: 'dana' },
    ],
  });

afterEach(() => jest.restoreAllMocks());

test('a notification is emitted and then acknowledged', async () => {
  const { phone, listener, countAcknowledgements } =
    await createScenario('fever');
  await phone.syncNow();
  expect(listener.mock.calls).toMatchObject([
    [{ notifications: [{ type: 'fever' }] }],
  ]);
  expect(countAcknowledgements()).toBe(1);
});

test('a notification whose acknowledgement fails is emitted once', async () => {
  const { phone, listener } = await createScenario('fever');
  phone.replaceResponses(ACKNOWLEDGE_REQUEST, { status: 500, data: '' });
  await phone.syncNow();
  await phone.syncNow();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification is emitted again after a listener failed', async () => {
  const { phone, listener } = await createScenario('fever');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  listener.mockRejectedValueOnce(new Error('Not displayed.'));
  await phone.syncNow();
  await phone.syncNow();
  expect(listener).toHaveBeenCalledTimes(2);
});

test('an editConflict becomes a notice and is not emitted', async () => {
  const { phone, listener } = await createConflictScenario();
  await phone.syncNow();
  expect(phone.getNotices()).toMatchObject([
    { type: 'conflict', entityId: 'mood' },
  ]);
  expect(listener).not.toHaveBeenCalled();
});

test('an editConflict is not acknowledged until its notice is in storage', async () => {
  const { phone, storage, countAcknowledgements } =
    await createConflictScenario();
  storage.setFull(true);
  await phone.syncNow();
  expect(countAcknowledgements()).toBe(0);
});
