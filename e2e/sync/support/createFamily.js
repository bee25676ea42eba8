import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createSimulatedPhone } from '../../../dev/testing/createSimulatedPhone';
import { startDevelopmentServer } from '../../../server/dev/startDevelopmentServer.js';
import validRecords from '../../../rule-cases/validRecords.json';
import { createSession } from '../../../server/src/services/sessions.js';
import { selectInvitations, selectUser } from '../../../src/store/selectors';

const sendHttpRequest = axios.getAdapter('http');

/** Runs the real server on a temporary database for the tests of one file. */
export function setUpServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startDevelopmentServer({ isTemporary: true }));
  });
  afterAll(() => server.stop?.());
  return server;
}

/** Signs `phone` in with the code that the server mails to `email`. */
export async function signIn(server, phone, email) {
  const listMessages = () =>
    server.mailCatcher.getMessages().filter(({ to }) => to.includes(email));
  const earlierCount = listMessages().length;
  const findCode = () =>
    listMessages()
      .slice(earlierCount)
      .filter(({ subject }) => subject.includes('code'))
      .map(({ text }) => /\b\d{6}\b/.exec(text)[0])[0];
  await phone.services.session.requestCode(email);
  await expect.poll(findCode).toBeTruthy();
  await phone.services.session.verifyCode({ email, code: findCode() });
  await phone.syncNow();
}

/** Returns a new simulated phone on which `user` is signed in, with `user` added to it. */
export async function openPhone(server, user) {
  const phone = createSimulatedPhone({
    apiBaseUrl: server.url,
    httpAdapter: config => sendHttpRequest({ ...config, proxy: false }),
    clock: createFakeClock({ now: server.clock.getNow(), isTicking: true }),
  });
  onTestFinished(phone.terminate);
  await phone.services.lifecycle.launch();
  // A direct session is much faster than the round trip through e-mail.
  const deviceToken = await phone.adapters.pushGateway.register();
  await phone.services.session.completeSignIn(
    await createSession(server.dependencies, { user, deviceToken }),
  );
  await phone.syncNow();
  return Object.assign(phone, { user: phone.select(selectUser) });
}

/** Returns the result of `openPhone` for a new user. */
export async function createSignedInPhone(
  server,
  displayName,
  email = `${randomUUID()}@example.com`,
) {
  const createdAt = server.clock.getNow();
  const user = await server.database.models.user.create({
    email,
    displayName,
    createdAt,
  });
  return openPhone(server, user);
}

/** Syncs each phone in turn, twice, so that every phone has every other's writes. */
export async function syncAll(phones) {
  for (const phone of [...phones, ...phones]) {
    await phone.syncNow();
  }
}

/** Returns the signed-in phones of a new patient's team, the owner's first, and shortcuts. */
export async function createFamily(server, displayNames = ['Dana', 'Luis']) {
  const phones = await Promise.all(
    displayNames.map(name => createSignedInPhone(server, name)),
  );
  const [owner, ...caregivers] = phones;
  const patientId = randomUUID();

  async function addCaregiver(phone, email = phone.user.email) {
    await owner.services.team.inviteCaregiver({ patientId, email });
    await phone.syncNow();
    const [invitation] = phone.select(selectInvitations);
    await phone.services.team.acceptInvitation(invitation.id);
  }

  /** Sends a request with the phone's token, bypassing the app. Resolves for any status. */
  async function requestDirectly(phone, path) {
    const token = await phone.adapters.secureStorage.getToken();
    return fetch(`${server.url}${path}`, {
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  /** Reads the live records of a type from the server's feed. */
  async function readServerRecords(entityType) {
    const response = await requestDirectly(
      owner,
      `/patients/${patientId}/sync?since=0`,
    );
    const { changes, hasMore } = await response.json();
    expect(hasMore).toBe(false);
    return changes
      .filter(
        change => change.entityType === entityType && !change.record.deletedAt,
      )
      .map(({ record }) => record);
  }

  const { name, dateOfBirth, allergies, timeZone } = validRecords.patient;
  await owner.services.patients.createPatient({
    id: patientId,
    name,
    dateOfBirth,
    allergies,
    timeZone,
  });
  for (const phone of caregivers) {
    await addCaregiver(phone);
  }
  await syncAll(phones);

  /** Creates a valid record, with `fields` overriding the defaults. Resolves to its id. */
  function createRecord(phone, entityType, fields, id) {
    return phone.services.records.createRecord({
      patientId,
      entityType,
      id,
      fields: { ...validRecords[entityType], ...fields },
    });
  }

  return {
    phones,
    patientId,
    addCaregiver,
    requestDirectly,
    readServerRecords,
    createRecord,
    /** Creates a record that every phone has pulled. Resolves to its id. */
    async createSharedRecord(entityType, fields) {
      const id = await createRecord(owner, entityType, fields);
      await syncAll(phones);
      return id;
    },
    editRecord: (phone, entityType, id, fields) =>
      phone.services.records.updateRecord({
        entityType,
        record: phone.getRecord(patientId, entityType, id),
        fields,
      }),
    deleteRecord: (phone, entityType, id) =>
      phone.services.records.deleteRecord({
        entityType,
        record: phone.getRecord(patientId, entityType, id),
      }),
  };
}
