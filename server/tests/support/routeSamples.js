import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildCreate, requireSuccess } from './apiClient.js';
import {
  buildAuthentication,
  buildRegistration,
  createSoftwareAuthenticator,
} from './softwareAuthenticator.js';
import { createEmailAddress } from './scenarios.js';
import { JPEG_BYTES, validRecords } from './validationCases.js';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Each route of openapi.json, as "METHOD /path". */
export const ROUTE_NAMES = Object.entries(openApiDocument.paths).flatMap(
  ([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
);

async function registerPasskey(
  client,
  authenticator = createSoftwareAuthenticator(),
) {
  const body = await buildRegistration(client, authenticator);
  return requireSuccess(
    await client.request('POST', '/auth/passkey/registration', body),
  );
}

async function createSentInvitation({ owner, patientId }) {
  return {
    parameters: {
      invitationId: (await owner.invite(patientId, createEmailAddress())).id,
    },
  };
}

async function createReceivedInvitation({ server, owner, patientId }) {
  const invitee = await server.createUser();
  return {
    client: invitee,
    parameters: {
      invitationId: (await owner.invite(patientId, invitee.user.email)).id,
    },
  };
}

async function createPhoto({ owner, patientId }) {
  return { photoId: (await owner.createPhoto(patientId)).id };
}

async function addMember({ server, owner, patientId }) {
  return {
    userId: (
      await server.addCaregiver(owner, patientId, await server.createUser())
    ).user.id,
  };
}

// Each function prepares the `parameters` and `body` that its route needs, and the `client` that
// may call it if that is not the owner.
const SAMPLE_BUILDERS = {
  'POST /auth/code': () => ({ body: { email: createEmailAddress() } }),
  'POST /auth/verify': async ({ server }) => {
    const email = createEmailAddress();
    return {
      body: {
        email,
        code: await server.requestCode(email),
        deviceToken: randomUUID(),
      },
    };
  },
  'POST /auth/sign-out': async ({ server, owner }) => ({
    client: await server.addDevice(owner.user),
  }),
  'POST /auth/sign-out-others': async ({ server }) => ({
    client: await server.createUser(),
  }),
  'POST /auth/passkey/registration': async ({ owner }) => ({
    body: await buildRegistration(owner, createSoftwareAuthenticator()),
  }),
  'POST /auth/passkey/authentication': async ({ owner }) => {
    const authenticator = createSoftwareAuthenticator();
    await registerPasskey(owner, authenticator);
    return { body: await buildAuthentication(owner, authenticator) };
  },
  'DELETE /auth/passkey/credentials/{passkeyId}': async ({ owner }) => ({
    parameters: { passkeyId: (await registerPasskey(owner)).id },
  }),
  'PATCH /me': () => ({ body: { displayName: randomUUID() } }),
  'DELETE /me': async ({ server, owner, patientId }) => ({
    client: await server.addCaregiver(
      owner,
      patientId,
      await server.createUser(),
    ),
  }),
  'POST /notifications/acknowledge': () => ({ body: { ids: [randomUUID()] } }),
  'POST /patients': () => ({
    body: { id: randomUUID(), ...validRecords.patient },
  }),
  'POST /patients/{patientId}/entries': () => ({
    body: buildCreate('moodEntry'),
  }),
  'DELETE /patients/{patientId}/members/{userId}': async team => ({
    parameters: await addMember(team),
  }),
  'POST /patients/{patientId}/ownership': async team => ({
    body: await addMember(team),
  }),
  'POST /patients/{patientId}/invitations': () => ({
    body: { email: createEmailAddress() },
  }),
  'POST /patients/{patientId}/invitations/{invitationId}/resend':
    createSentInvitation,
  'DELETE /patients/{patientId}/invitations/{invitationId}':
    createSentInvitation,
  'POST /invitations/{invitationId}/accept': createReceivedInvitation,
  'POST /invitations/{invitationId}/decline': createReceivedInvitation,
  'PUT /patients/{patientId}/photos/{photoId}': async team => ({
    parameters: await createPhoto(team),
    body: JPEG_BYTES,
  }),
  'GET /patients/{patientId}/photos/{photoId}': async team => {
    const parameters = await createPhoto(team);
    await team.owner.request(
      'PUT',
      `/patients/${team.patientId}/photos/${parameters.photoId}`,
      JPEG_BYTES,
    );
    return { parameters };
  },
};

/**
 * Prepares a request that succeeds for `routeName`, and returns its `body` and
 * `send(overrides)`, which can replace the `client`, `parameters`, `query`, `body` or `headers`.
 */
export async function createRouteSample(
  routeName,
  server,
  { owner, patientId },
) {
  const [method, pathTemplate] = routeName.split(' ');
  const sample =
    (await SAMPLE_BUILDERS[routeName]?.({ server, owner, patientId })) ?? {};
  const parameters = { patientId, ...sample.parameters };
  return {
    body: sample.body,
    send({
      client = sample.client ?? owner,
      body = sample.body,
      query = '',
      headers,
      ...overrides
    } = {}) {
      const values = { ...parameters, ...overrides.parameters };
      const path = pathTemplate.replace(
        /{(\w+)}/g,
        (placeholder, name) => values[name],
      );
      return client.request(method, path + query, body, headers);
    },
  };
}
