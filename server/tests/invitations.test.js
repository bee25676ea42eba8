import { beforeEach, describe, expect, test } from 'vitest';
import { getOutcome } from './support/apiClient.js';
import { listTablesContaining } from './support/databaseSearch.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let patientId;
let invitee;
let invitation;

beforeEach(async () => {
  owner = await server.createUser('Dana');
  patientId = await owner.createPatient({ name: 'Sam Rivera' });
  invitee = await server.createUser();
  invitation = await owner.invite(patientId, invitee.user.email);
});

const accept = () =>
  invitee.request('POST', `/invitations/${invitation.id}/accept`);
const decline = () =>
  invitee.request('POST', `/invitations/${invitation.id}/decline`);
const resend = () =>
  owner.request(
    'POST',
    `/patients/${patientId}/invitations/${invitation.id}/resend`,
  );
const revoke = () =>
  owner.request(
    'DELETE',
    `/patients/${patientId}/invitations/${invitation.id}`,
  );

describe('inviting', () => {
  test('lists the invitation in the invitee’s poll, with the patient’s first name only', async () => {
    expect((await invitee.poll()).invitations).toEqual([
      {
        id: invitation.id,
        patientName: 'Sam',
        inviterName: 'Dana',
        expiresAt: invitation.expiresAt,
      },
    ]);
  });

  test('notifies an invitee who has an account', async () => {
    expect(await invitee.listNotifications('invitation')).toMatchObject([
      { title: 'You are invited to help care for Sam' },
    ]);
  });

  test('sends an e-mail without the patient’s surname or diagnosis', async () => {
    await server.dependencies.emailOutbox.deliverDueEmails();

    const emails = server.listEmails(invitee.user.email);
    expect(emails).toMatchObject([
      {
        subject: `Dana (${owner.user.email}) invited you to help care for Sam`,
      },
    ]);
    expect(JSON.stringify(emails)).not.toMatch(/Rivera|Leukemia/);
  });

  test('" Name@Example.com " reaches the account name@example.com, created later', async () => {
    const { id } = await owner.invite(patientId, ' Name@Example.com ');

    const client = await server.createUser('Name', 'name@example.com');

    expect((await client.poll()).invitations).toMatchObject([{ id }]);
  });

  test('a member gives "Already on the team."', async () => {
    const { body } = await owner.request(
      'POST',
      `/patients/${patientId}/invitations`,
      { email: owner.user.email.toUpperCase() },
    );

    expect(body.error).toEqual({
      code: 'already_member',
      message: 'Already on the team.',
      fields: { email: 'Already on the team.' },
    });
  });

  test('an address twice keeps one invitation', async () => {
    await owner.invite(patientId, invitee.user.email);

    expect(await owner.listRecords(patientId, 'invitation')).toMatchObject([
      { id: invitation.id },
    ]);
  });
});

describe('accepting', () => {
  test('adds the patient in the caregiver role and keeps the invitee’s other patients', async () => {
    const ownPatientId = await invitee.createPatient();

    const { body } = await accept();

    expect(await invitee.poll()).toMatchObject({
      patients: [
        { id: ownPatientId, role: 'owner' },
        { id: patientId, role: 'caregiver', headRevision: body.headRevision },
      ],
      invitations: [],
    });
  });

  test('twice concurrently creates one membership', async () => {
    const responses = await Promise.all([accept(), accept()]);

    expect(responses.map(getOutcome)).toEqual([200, 200]);
    expect(await owner.listRecords(patientId, 'membership')).toHaveLength(2);
  });

  test.each([
    [13.99, 200],
    [14, 'invitation_expired'],
  ])('after %d days gives %s', async (dayCount, expected) => {
    server.advanceDays(dayCount);

    expect(getOutcome(await accept())).toBe(expected);
  });

  test('does not readmit a removed caregiver', async () => {
    await accept();
    await owner.request(
      'DELETE',
      `/patients/${patientId}/members/${invitee.user.id}`,
    );

    expect(getOutcome(await accept())).toBe('invitation_not_pending');
  });

  test('gives not_found after the patient is deleted', async () => {
    await owner.request('DELETE', `/patients/${patientId}`);

    expect(getOutcome(await accept())).toBe('not_found');
  });

  test(
    'concurrently with a revocation lets exactly one succeed',
    { repeats: 4 },
    async () => {
      const responses = await Promise.all([accept(), revoke()]);

      expect(responses.map(getOutcome)).toBeOneOf([
        [200, 'invitation_not_pending'],
        ['invitation_not_pending', 204],
      ]);
    },
  );
});

describe.each([
  ['declined', decline],
  ['revoked', revoke],
])('a %s invitation', (status, close) => {
  beforeEach(async () => {
    await close();
  });

  test('shows its status to the team', async () => {
    expect(await owner.listRecords(patientId, 'invitation')).toMatchObject([
      { status },
    ]);
  });

  test('leaves the invitee’s poll', async () => {
    expect(await invitee.poll()).toMatchObject({
      invitations: [],
      notifications: [],
    });
  });

  test('cannot be accepted', async () => {
    expect(getOutcome(await accept())).toBe('invitation_not_pending');
  });

  test('cannot be resent', async () => {
    expect(getOutcome(await resend())).toBe('invitation_not_pending');
  });

  test('accepts a repeat of the request', async () => {
    expect(getOutcome(await close())).toBe(204);
  });
});

test('a declined invitation notifies the owner once', async () => {
  await decline();
  await decline();

  expect((await owner.poll()).notifications).toMatchObject([
    { type: 'invitationDeclined', title: 'An invitation was declined for Sam' },
  ]);
});

describe('after the inviter deletes the account', () => {
  beforeEach(async () => {
    const { user } = await server.addCaregiver(
      owner,
      patientId,
      await server.createUser('Luis'),
    );
    await server.mailCatcher.stop();
    await owner.invite(patientId, 'rose@example.com');
    await owner.request('POST', `/patients/${patientId}/ownership`, {
      userId: user.id,
    });
    await owner.request('DELETE', '/me');
    return server.mailCatcher.start;
  });

  test('the invitation names no inviter', async () => {
    expect((await invitee.poll()).invitations).toMatchObject([
      { id: invitation.id, inviterName: null },
    ]);
  });

  test('the invitation can be accepted', async () => {
    expect(getOutcome(await accept())).toBe(200);
  });

  test('no unsent e-mail holds the inviter’s address', async () => {
    expect(
      await listTablesContaining(server.database, [owner.user.email]),
    ).toEqual([]);
  });
});

describe('an expired invitation', () => {
  beforeEach(() => {
    server.advanceDays(15);
  });

  test('leaves the invitee’s poll', async () => {
    expect((await invitee.poll()).invitations).toEqual([]);
  });

  test('can be accepted after a resend', async () => {
    await resend();

    expect(getOutcome(await accept())).toBe(200);
  });

  test('is e-mailed again by a resend', async () => {
    await resend();

    await expect
      .poll(() => server.listEmails(invitee.user.email))
      .toHaveLength(2);
  });
});
