import sortBy from 'lodash/sortBy';
import {
  OLD_INSTANT,
  createSyncScenario,
} from '../../../../dev/testing/createSyncScenario';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';
import { selectPatients, selectSessionStatus } from '../../../store/selectors';

jest.useFakeTimers();

/**
 * Runs `act` on a new scenario for each step (the start or end of a write or request), kills the
 * app at that step, restarts it, and calls `verify`. Resolves to the number of steps.
 */
async function terminateAtEachStep({ act, verify }) {
  for (let stepCount = 0; ; stepCount += 1) {
    const scenario = await createSyncScenario(({ addRecord }) => {
      addRecord('moodEntry', { id: 'first', score: 1, at: OLD_INSTANT });
    });
    let isTerminated = false;
    scenario.phone.terminateAfterSteps(stepCount).then(() => {
      isTerminated = true;
    });
    const progress = {};
    act(scenario, progress);
    await flushPromises();
    if (!isTerminated) {
      return stepCount;
    }
    await scenario.phone.restart();
    await verify(scenario, progress);
    scenario.phone.terminate();
  }
}

async function expectConvergence(scenario) {
  await scenario.phone.syncNow();
  await scenario.loadHistory();
  expect(scenario.phone.getQueue()).toEqual([]);
  expect(sortBy(scenario.getMoods(), 'id')).toEqual(
    sortBy(scenario.getServerMoods(), 'id'),
  );
}

test('a saved record stays visible and syncs once after a termination at any step', async () => {
  const stepCount = await terminateAtEachStep({
    async act({ phone, saveMood }, progress) {
      await saveMood({}, 'second');
      progress.isSaved = true;
      await phone.syncNow();
    },
    async verify(scenario, { isSaved }) {
      const isVisible = scenario.getMoods().some(({ id }) => id === 'second');
      expect(isVisible || !isSaved).toBe(true);
      await expectConvergence(scenario);
      expect(scenario.getServerMoods()).toHaveLength(isVisible ? 2 : 1);
    },
  });
  expect(stepCount).toBeGreaterThanOrEqual(10);
});

test('a pull of a moved record converges after a termination at any step', async () => {
  const stepCount = await terminateAtEachStep({
    act({ phone, api, patientId }) {
      api.updateRecord({ patientId, id: 'first', fields: { at: TEST_NOW } });
      return phone.syncNow();
    },
    verify: expectConvergence,
  });
  expect(stepCount).toBeGreaterThanOrEqual(6);
});

test('a resync for a new epoch converges after a termination at any step', async () => {
  const stepCount = await terminateAtEachStep({
    act({ phone, api }) {
      api.changeDatabaseEpoch();
      return phone.syncNow();
    },
    verify: expectConvergence,
  });
  expect(stepCount).toBeGreaterThanOrEqual(10);
});

test('a removal leaves nothing of the patient after a termination at any step', async () => {
  const stepCount = await terminateAtEachStep({
    act({ phone, api, patientId, luis }) {
      api.removeMember({ patientId, userId: luis.id });
      return phone.syncNow();
    },
    async verify({ phone, patientId }) {
      await phone.syncNow();
      expect(phone.dumpStorage()).not.toContain(patientId);
    },
  });
  expect(stepCount).toBeGreaterThanOrEqual(8);
});

test('a sign-out is atomic after a termination at any step', async () => {
  const stepCount = await terminateAtEachStep({
    act: ({ phone }) => phone.services.session.signOut(),
    async verify({ phone, patientId }) {
      await phone.services.lifecycle.runBackgroundTask();
      const isSignedIn = phone.select(selectSessionStatus) === 'signedIn';
      expect({
        hasPatient: phone.select(selectPatients).length > 0,
        hasStoredRecords: phone.dumpStorage().includes(patientId),
        hasToken: Boolean(await phone.adapters.secureStorage.getToken()),
      }).toEqual({
        hasPatient: isSignedIn,
        hasStoredRecords: isSignedIn,
        hasToken: isSignedIn,
      });
    },
  });
  expect(stepCount).toBeGreaterThanOrEqual(8);
});

test("another user's sign-in never sends the queue after a termination at any step", async () => {
  const stepCount = await terminateAtEachStep({
    async act({ api, dana, saveMood, signIn }) {
      api.expireSessions();
      await saveMood();
      await signIn(dana);
    },
    async verify({ phone, getServerMoods }) {
      await phone.syncNow();
      expect(getServerMoods()).toHaveLength(1);
    },
  });
  expect(stepCount).toBeGreaterThanOrEqual(12);
});
