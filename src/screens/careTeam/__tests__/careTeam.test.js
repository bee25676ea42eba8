import { screen } from '@testing-library/react-native';
import {
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

let family;

beforeEach(() => {
  family = createTestFamily();
});

async function openCareTeam(options) {
  const phone = await renderApp(family, options);
  await press('More', 'tab');
  await press(/^Care Team/);
  return phone;
}

const getRecords = entityType =>
  family.api.getRecords(family.patientId, entityType);
const getMembership = ({ id }) =>
  getRecords('membership').find(({ userId }) => userId === id);

describe('invitations', () => {
  async function inviteCaregiver(email) {
    await openCareTeam();
    await press('Invite a caregiver');
    await fill('E-mail address', email);
    await press('Send invitation');
  }

  async function openExpiredInvitationMenu() {
    family.addRecord('invitation', {
      email: 'rose@example.com',
      inviterId: family.dana.id,
      status: 'expired',
      expiresAt: '2027-01-01T00:00:00.000Z',
    });
    await openCareTeam();
    await press('Options for rose@example.com');
  }

  describe('a declined invitation', () => {
    beforeEach(async () => {
      family.addRecord('invitation', {
        email: 'rose@example.com',
        inviterId: family.dana.id,
        status: 'declined',
        expiresAt: '2027-01-20T00:00:00.000Z',
      });
      await openCareTeam();
    });

    test('is listed as declined', () => {
      expect(screen.getByText('Declined the invitation')).toBeOnTheScreen();
    });

    test('can be sent again', async () => {
      await press('Options for rose@example.com');
      await press('Send again');
      expect(
        screen.getByText('Invited · expires in 14 days'),
      ).toBeOnTheScreen();
    });
  });

  test('a sent invitation is listed with its expiry', async () => {
    await inviteCaregiver(' Rose@Example.com ');
    expect(screen.getByText('rose@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Invited · expires in 14 days')).toBeOnTheScreen();
  });

  test('inviting a member shows already_member', async () => {
    await inviteCaregiver('luis@example.com');
    expect(screen.getByText('Already on the team.')).toBeOnTheScreen();
  });

  test('resending renews an expired invitation', async () => {
    await openExpiredInvitationMenu();
    await press('Send again');
    expect(screen.getByText('Invited · expires in 14 days')).toBeOnTheScreen();
  });

  test('revoking removes the invitation', async () => {
    await openExpiredInvitationMenu();
    await press('Withdraw invitation');
    await press('Withdraw');
    expect(screen.queryByText('rose@example.com')).toBeNull();
  });
});

describe('memberships', () => {
  test('a caregiver has no owner actions', async () => {
    await openCareTeam({ user: family.luis });
    expect(screen.getByText('Luis (you)')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Invite|Options for|Delete)/ }),
    ).toBeNull();
  });

  test('the owner removes a caregiver', async () => {
    await openCareTeam();
    await press('Options for Luis');
    await press('Remove from the team');
    await press('Remove');
    expect(screen.queryByText('luis@example.com')).toBeNull();
  });

  test('a cancelled removal changes nothing', async () => {
    await openCareTeam();
    await press('Options for Luis');
    await press('Remove from the team');
    await press('Cancel');
    expect(getMembership(family.luis).removedAt).toBeNull();
  });

  test('an ownership transfer removes the owner actions', async () => {
    await openCareTeam();
    await press('Options for Luis');
    await press('Make owner');
    await press('Make owner');
    expect(
      screen.getByText('To add or remove someone, ask Luis.'),
    ).toBeOnTheScreen();
  });

  test('a caregiver who leaves returns to Patients without a removal notice', async () => {
    await openCareTeam({ user: family.luis });
    await press('Leave this team');
    await press('Leave');
    expect(
      screen.getByText('Add your child or accept an invitation.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('You’re no longer on a child’s team')).toBeNull();
  });

  test('the owner transfers ownership before leaving', async () => {
    await openCareTeam();
    await press('Leave this team');
    await press('Luis, luis@example.com');
    await press('Make owner');
    await press('Leave');
    expect(getMembership(family.luis).role).toBe('owner');
    expect(getMembership(family.dana).removedAt).not.toBeNull();
  });

  test.each([
    ['sam', 0],
    ['', 1],
  ])(
    'deleting the patient with typed name %j leaves %i records',
    async (typedName, expectedCount) => {
      await openCareTeam();
      await press('Delete Sam’s information');
      await fill('Type Sam to confirm', typedName);
      await press('Delete for everyone');
      expect(getRecords('patient')).toHaveLength(expectedCount);
    },
  );
});

describe('providers', () => {
  beforeEach(() => {
    family.addRecord('provider', {
      name: 'Night line',
      phone: '212 555 0100',
      isOnCall: true,
    });
  });

  test('the call button dials the number', async () => {
    const { adapters } = await openCareTeam();
    await press('Call Night line');
    expect(adapters.systemLinks.getCalls()).toMatchObject([
      { phoneNumber: '212 555 0100' },
    ]);
  });

  test('a new on-call provider replaces the previous one', async () => {
    await openCareTeam();
    await press('Add a provider');
    await fill('Name', 'Ward 4');
    await fill('Phone', '212 555 0199');
    await press('On-call number', 'switch');
    await press('Save provider');
    expect(
      getRecords('provider').filter(({ isOnCall }) => isOnCall),
    ).toMatchObject([{ name: 'Ward 4' }]);
  });

  test('an offline edit shows as pending', async () => {
    await openCareTeam();
    family.api.setOnline(false);
    await press(/^Night line/);
    await fill('Notes (optional)', 'Ask for the fellow');
    await press('Save provider');
    expect(
      screen.getByRole('button', {
        name: /^Night line/,
      }),
    ).toHaveTextContent(/Ask for the fellow.*Waiting to send/);
  });

  test('deleting from a changed form closes it without a discard prompt', async () => {
    await openCareTeam();
    await press(/^Night line/);
    await fill('Name', 'Night');
    await press('Delete provider');
    await press('Delete');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByText('Add the on-call number')).toBeOnTheScreen();
  });
});
