import times from 'lodash/times';
import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';
import { flushPromises } from '../../../../dev/testing/promises';
import { POLL_REQUEST } from '../../../../dev/testing/requestPatterns';
import {
  selectLoadingPatients,
  selectPatients,
} from '../../../store/selectors';

jest.useFakeTimers();

test('a removal reports how many unsent mutations it discarded', async () => {
  const { phone, api, patientId, luis, saveMood } = await createSyncScenario();
  await phone.setOnline(false);
  await saveMood();
  await saveMood();
  api.removeMember({ patientId, userId: luis.id });
  await phone.setOnline(true);
  expect(phone.getNotices()).toMatchObject([
    { type: 'patientRemoved', unsentCount: 2 },
  ]);
});

test("a removal keeps another patient's records and queue", async () => {
  const { phone, api, dana, luis, saveMood, getServerMoods } =
    await createSyncScenario();
  const patientId = api.addPatient({ ownerId: dana.id, name: 'Mateo' });
  api.addMember({ patientId, userId: luis.id });
  await phone.syncNow();
  await phone.setOnline(false);
  await saveMood();
  api.removeMember({ patientId, userId: luis.id });
  await phone.setOnline(true);
  await phone.restart();
  expect(phone.select(selectPatients)).toMatchObject([{ name: 'Sam' }]);
  expect(getServerMoods()).toHaveLength(1);
});

test('a patient missing from the poll stays if its pull succeeds', async () => {
  const { phone } = await createSyncScenario();
  phone.intercept(POLL_REQUEST, async ({ forward }) => {
    const response = await forward();
    return {
      ...response,
      data: { ...JSON.parse(response.data), patients: [] },
    };
  });
  await phone.syncNow();
  expect(phone.select(selectPatients)).toHaveLength(1);
});

test('a poll that started before the removal does not add the patient again', async () => {
  const { phone, api, patientId, luis, saveMood, listenTo } =
    await createSyncScenario();
  const listener = listenTo('patientRemoved');
  const heldResponse = phone.holdNextResponse(POLL_REQUEST);
  const sync = phone.syncNow();
  const releaseResponse = await heldResponse;
  api.removeMember({ patientId, userId: luis.id });
  await saveMood();
  await flushPromises();
  releaseResponse();
  await sync;
  expect(phone.select(selectLoadingPatients)).toEqual([]);
  expect(listener.mock.calls).toEqual([[{ patientId }]]);
});

test('patientRemoved is emitted again when the app stopped during its listeners', async () => {
  const { phone, api, patientId, luis, listenTo } = await createSyncScenario();
  listenTo('patientRemoved').mockReturnValue(new Promise(() => {}));
  api.removeMember({ patientId, userId: luis.id });
  phone.syncNow();
  await flushPromises();
  phone.replaceProcess();
  const listener = listenTo('patientRemoved');
  await phone.services.lifecycle.launch();
  expect(listener).toHaveBeenCalledWith({ patientId });
});

test.each([
  [0, []],
  [1, [{ type: 'unsentLost', unsentCount: 1 }]],
])(
  'rejoining after a removal with %i queued mutations withdraws the removal notice',
  async (mutationCount, expectedNotices) => {
    const { phone, api, patientId, luis, saveMood } =
      await createSyncScenario();
    await phone.setOnline(false);
    await Promise.all(times(mutationCount, () => saveMood()));
    api.removeMember({ patientId, userId: luis.id });
    await phone.setOnline(true);
    api.addMember({ patientId, userId: luis.id });
    await phone.syncNow();
    expect(phone.getNotices()).toMatchObject(expectedNotices);
  },
);
