import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { RATE_LIMITS } from '../src/config/rateLimits.js';
import { consumeWriteLimit } from '../src/services/rateLimits.js';
import { buildCreate, buildDelete, getOutcome } from './support/apiClient.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';
import { validRecords } from './support/validationCases.js';

const quotas = {
  ownedPatientCount: 2,
  caregiverCount: 3,
  recordCounts: { medication: 1, medicationPhoto: 1, provider: 1 },
};

const server = setUpTestServer({ config: { quotas, rateLimits: RATE_LIMITS } });
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

const createPatient = (id = randomUUID()) =>
  owner.request('POST', '/patients', { id, ...validRecords.patient });
const invite = email =>
  owner.request('POST', `/patients/${patientId}/invitations`, { email });

async function countWrites(client, writeCount) {
  for (let index = 0; index < writeCount; index += 1) {
    await consumeWriteLimit(server.dependencies, client.user.id);
  }
}

test.each([
  ['medication', 'medications'],
  ['medicationPhoto', 'photos'],
  ['provider', 'providers'],
])(
  'a %s past the quota is refused with the number',
  async (entityType, noun) => {
    await owner.createRecord(patientId, entityType);

    const { body } = await caregiver.send(patientId, buildCreate(entityType));

    expect(body.error).toEqual({
      code: 'quota_exceeded',
      message: expect.stringContaining(`up to 1 ${noun}`),
    });
  },
);

test('a deleted record does not count', async () => {
  const medication = await owner.createRecord(patientId, 'medication');
  await owner.send(patientId, buildDelete('medication', medication));

  expect(
    getOutcome(await owner.send(patientId, buildCreate('medication'))),
  ).toBe(200);
});

test('concurrent requests create no patient past the quota', async () => {
  const responses = await Promise.all([createPatient(), createPatient()]);

  expect(responses.map(getOutcome).sort()).toEqual([200, 'quota_exceeded']);
});

test('a repeated create of the last allowed patient succeeds', async () => {
  const id = await owner.createPatient();

  expect(getOutcome(await createPatient(id))).toBe(200);
});

test('an invitation past the caregiver quota is refused', async () => {
  await invite(createEmailAddress());

  expect(getOutcome(await invite(createEmailAddress()))).toBe('quota_exceeded');
});

test('the last allowed invitation can be sent again', async () => {
  const email = createEmailAddress();
  await invite(email);

  expect(getOutcome(await invite(email))).toBe(200);
});

test('a write succeeds after a backlog of 2,000', async () => {
  await countWrites(caregiver, 2000);

  expect(
    getOutcome(await caregiver.send(patientId, buildCreate('doseLog'))),
  ).toBe(200);
});

test('a write past the user’s rate limit gives rate_limited', async () => {
  await countWrites(caregiver, RATE_LIMITS.writesPerUser.points);

  expect(
    getOutcome(await caregiver.send(patientId, buildCreate('doseLog'))),
  ).toBe('rate_limited');
});

test('one member’s writes do not limit another’s', async () => {
  await countWrites(caregiver, RATE_LIMITS.writesPerUser.points);

  expect(getOutcome(await owner.send(patientId, buildCreate('doseLog')))).toBe(
    200,
  );
});
