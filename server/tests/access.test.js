import { describe, expect, test } from 'vitest';
import { createOpenApiDocument } from '../src/routes/index.js';
import { getOutcome } from './support/apiClient.js';
import {
  createRouteSample,
  openApiDocument,
  ROUTE_NAMES,
} from './support/routeSamples.js';
import { setUpTestServer } from './support/testServer.js';

// With one connection, a query that omits its transaction waits forever and fails its route.
const server = setUpTestServer({ config: { databasePoolSize: 1 } });

const OK = 'success';
const NO_SESSION = 'unauthenticated';
const NO_MEMBER = 'not_a_member';

// The expected outcomes as anonymous, non-member, removed caregiver, caregiver and owner.
const PUBLIC = [OK, OK, OK, OK, OK];
const SIGNED_IN = [NO_SESSION, OK, OK, OK, OK];
const MEMBERS = [NO_SESSION, NO_MEMBER, NO_MEMBER, OK, OK];
const OWNER = [NO_SESSION, NO_MEMBER, NO_MEMBER, 'owner_only', OK];
const INVITEE = [
  NO_SESSION,
  'not_found',
  'not_found',
  'not_found',
  'not_found',
];

const ACCESS_TABLE = {
  'POST /auth/code': PUBLIC,
  'POST /auth/verify': PUBLIC,
  'POST /auth/sign-out': SIGNED_IN,
  'POST /auth/sign-out-others': SIGNED_IN,
  'POST /auth/passkey/registration-options': SIGNED_IN,
  // The challenge and the passkey of these two samples belong to the owner.
  'POST /auth/passkey/registration': [
    NO_SESSION,
    'passkey_rejected',
    'passkey_rejected',
    'passkey_rejected',
    OK,
  ],
  'DELETE /auth/passkey/credentials/{passkeyId}': [
    NO_SESSION,
    'not_found',
    'not_found',
    'not_found',
    OK,
  ],
  'POST /auth/passkey/authentication-options': PUBLIC,
  'POST /auth/passkey/authentication': PUBLIC,
  'GET /auth/passkey/credentials': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'DELETE /me': [NO_SESSION, OK, OK, OK, 'transfer_required'],
  'GET /patients': SIGNED_IN,
  'GET /epoch': SIGNED_IN,
  'POST /patients': SIGNED_IN,
  'POST /notifications/acknowledge': SIGNED_IN,
  'GET /patients/{patientId}/sync': MEMBERS,
  'POST /patients/{patientId}/entries': MEMBERS,
  'PUT /patients/{patientId}/photos/{photoId}': MEMBERS,
  'GET /patients/{patientId}/photos/{photoId}': MEMBERS,
  'DELETE /patients/{patientId}': OWNER,
  'DELETE /patients/{patientId}/members/{userId}': OWNER,
  'POST /patients/{patientId}/ownership': OWNER,
  'POST /patients/{patientId}/invitations': OWNER,
  'POST /patients/{patientId}/invitations/{invitationId}/resend': OWNER,
  'DELETE /patients/{patientId}/invitations/{invitationId}': OWNER,
  'POST /invitations/{invitationId}/accept': INVITEE,
  'POST /invitations/{invitationId}/decline': INVITEE,
  'GET /resources': SIGNED_IN,
  'GET /health': PUBLIC,
  'GET /health/reachability': PUBLIC,
  'GET /.well-known/apple-app-site-association': PUBLIC,
  'GET /.well-known/assetlinks.json': PUBLIC,
};

test('openapi.json matches the routes', () => {
  expect(openApiDocument).toEqual(
    JSON.parse(JSON.stringify(createOpenApiDocument())),
  );
});

describe.each(ROUTE_NAMES)('%s', routeName => {
  test('gives each role the outcome in the access table', async () => {
    const team = await server.createTeam();
    const { patientId, owner, caregiver } = team;
    const removed = await server.addCaregiver(
      owner,
      patientId,
      await server.createUser(),
    );
    await owner.request(
      'DELETE',
      `/patients/${patientId}/members/${removed.user.id}`,
    );

    const outcomes = [];
    for (const client of [
      server.anonymous,
      await server.createUser(),
      removed,
      caregiver,
      owner,
    ]) {
      const sample = await createRouteSample(routeName, server, team);
      const response = await sample.send({ client });
      outcomes.push(response.status < 300 ? OK : getOutcome(response));
    }

    expect(outcomes).toEqual(ACCESS_TABLE[routeName]);
  });

  test('succeeds for an authorized user with a pool of one connection', async () => {
    const sample = await createRouteSample(
      routeName,
      server,
      await server.createTeam(),
    );

    expect((await sample.send()).status).toBeLessThan(300);
  });
});

test.each(ROUTE_NAMES.filter(routeName => routeName.includes('{patientId}')))(
  '%s gives not_a_member for a patient that does not exist',
  async routeName => {
    const sample = await createRouteSample(
      routeName,
      server,
      await server.createTeam(),
    );

    const response = await sample.send({
      parameters: { patientId: crypto.randomUUID() },
    });

    expect(getOutcome(response)).toBe(NO_MEMBER);
  },
);

test.each(
  ROUTE_NAMES.filter(routeName => /{patientId}.*{\w+Id}/.test(routeName)),
)(
  '%s gives not_found for an id that belongs to another patient',
  async routeName => {
    const sample = await createRouteSample(
      routeName,
      server,
      await server.createTeam(),
    );
    const otherTeam = await server.createTeam();

    const response = await sample.send({
      client: otherTeam.owner,
      parameters: { patientId: otherTeam.patientId },
    });

    expect(getOutcome(response)).toBe('not_found');
  },
);
