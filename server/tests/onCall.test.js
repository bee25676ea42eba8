import { beforeEach, expect, test } from 'vitest';
import { buildUpdate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let patientId;
let clinic;

beforeEach(async () => {
  let caregiver;
  ({ owner, caregiver, patientId } = await server.createTeam());
  clinic = await owner.createRecord(patientId, 'provider', {
    name: 'Clinic',
    isOnCall: true,
  });
  await caregiver.createRecord(patientId, 'provider', {
    name: 'Night line',
    isOnCall: true,
  });
});

async function listOnCallNames() {
  const providers = await owner.listRecords(patientId, 'provider');
  return providers.filter(({ isOnCall }) => isOnCall).map(({ name }) => name);
}

test('of two providers added as on call, the second stays on call', async () => {
  expect(await listOnCallNames()).toEqual(['Night line']);
});

test('an edit of the former on-call provider’s notes changes no number', async () => {
  await owner.send(
    patientId,
    buildUpdate('provider', clinic, { notes: 'Weekdays' }),
  );

  expect(await listOnCallNames()).toEqual(['Night line']);
});

test('choosing another provider replaces the on-call one', async () => {
  await owner.send(
    patientId,
    buildUpdate('provider', clinic, { isOnCall: true }),
  );

  expect(await listOnCallNames()).toEqual(['Clinic']);
});
