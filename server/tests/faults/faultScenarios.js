import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { buildCreate, createApiClient } from '../support/apiClient.js';
import {
  createProcessEnvironment,
  startServerProcess,
} from '../support/serverProcess.js';
import { buildFeverFields } from '../support/validationCases.js';

const FEVER_WRITE_COUNT = 40;

const SENDER_COUNT = 8;
const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 45000;

/** Starts a production process on the database of `server`, for the duration of the test. */
export async function startProcess(server, extraEnvironment) {
  const serverProcess = await startServerProcess({
    ...createProcessEnvironment(server.dependencies.config),
    ...extraEnvironment,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

/** Sends as a phone does: it retries after a network error or a 5xx, and never after a 200. */
async function sendUntilAcknowledged(getUrl, { owner, patientId }, mutation) {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await createApiClient(getUrl(), owner)
      .send(patientId, mutation)
      .catch(() => null);
    if (response && response.status < 500) {
      expect(response.status).toBe(200);
      return response.body.record;
    }
    await delay(RETRY_DELAY_MS);
  }
  throw new Error(
    `The mutation was not acknowledged within ${RETRY_TIMEOUT_MS} ms.`,
  );
}

/**
 * Writes fevers concurrently to `getUrl()`, and calls `injectFault` after a quarter of them, while
 * others are in progress. Returns the acknowledged records.
 */
export async function writeFeversDuringFault(team, { getUrl, injectFault }) {
  const mutations = Array.from({ length: FEVER_WRITE_COUNT }, () =>
    buildCreate('sideEffect', buildFeverFields()),
  );
  const records = [];
  async function sendMutations() {
    while (mutations.length > 0) {
      records.push(await sendUntilAcknowledged(getUrl, team, mutations.pop()));
      if (records.length === FEVER_WRITE_COUNT / 4) {
        await injectFault();
      }
    }
  }
  await Promise.all(Array.from({ length: SENDER_COUNT }, sendMutations));
  return records;
}

/** Expects that exactly `records` are stored, each with one fever alert. */
export async function expectStoredOnce({ caregiver, patientId }, records) {
  const sortedRecords = records.toSorted(
    (record, otherRecord) => record.revision - otherRecord.revision,
  );
  const alerts = await caregiver.listNotifications('fever');

  expect(await caregiver.listRecords(patientId, 'sideEffect')).toEqual(
    sortedRecords,
  );
  expect(alerts.map(alert => alert.data.entityId)).toEqual(
    sortedRecords.map(record => record.id),
  );
}
