import {
  buildHandover,
  createPlatformPhone,
  pullChanges,
  restartPhone,
} from '../../../../dev/testing/carePlans';
import {
  TEST_NOW,
  createTestFamily,
} from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';
import { addMinutes } from '../../../domain/time/dates';

let family;
let phone;
let localNotifications;

const listDisplayedIds = () =>
  localNotifications.getDisplayed().map(({ id }) => id);

async function receiveNotification(fields) {
  family.api.addNotification({
    id: 'fever-1',
    userId: family.dana.id,
    type: 'fever',
    patientId: family.patientId,
    title: 'Sam has a fever',
    body: 'Open Goldcrest for the details.',
    ...fields,
  });
  await pullChanges(phone);
}

beforeEach(async () => {
  family = createTestFamily();
  phone = await createPlatformPhone(family);
  ({ localNotifications } = phone.adapters);
});

describe('display', () => {
  test("a fever alert is displayed with the server's text", async () => {
    await receiveNotification();
    expect(localNotifications.getDisplayed()).toMatchObject([
      {
        channel: 'alerts',
        title: 'Sam has a fever',
        body: 'Open Goldcrest for the details.',
      },
    ]);
  });

  test('a withdrawal replaces the alert for the same fever', async () => {
    const data = { entityType: 'sideEffect', entityId: family.patientId };
    await receiveNotification({ data });
    await receiveNotification({ id: 'fever-2', title: 'Withdrawn', data });
    expect(localNotifications.getDisplayed()).toMatchObject([
      { title: 'Withdrawn' },
    ]);
  });

  test('a redelivery after a restart is not displayed again', async () => {
    const displaySpy = jest.spyOn(localNotifications, 'displayNotification');
    family.api.failRoute('POST /notifications/acknowledge', {
      code: 'service_unavailable',
    });
    await receiveNotification();
    phone = await restartPhone(family, phone);
    await pullChanges(phone);
    expect(displaySpy).toHaveBeenCalledTimes(1);
  });

  test('a failed display is retried at the next poll', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(localNotifications, 'displayNotification')
      .mockRejectedValueOnce(new Error('Display failed'));
    await receiveNotification();
    await pullChanges(phone);
    expect(listDisplayedIds()).toEqual(['fever-1']);
  });

  test('unreadable storage does not block an alert', async () => {
    phone.adapters.keyValueStorage.setFailure(
      ({ operation }) => operation === 'read',
    );
    await receiveNotification();
    expect(listDisplayedIds()).toEqual(['fever-1']);
  });

  test('a corrupt list of handled ids does not block an alert', async () => {
    await phone.adapters.keyValueStorage.setItem(
      'notifications/handledIds',
      '[',
    );
    await receiveNotification();
    expect(listDisplayedIds()).toEqual(['fever-1']);
  });

  test.each([
    ['caregiverUpdate', 0],
    ['fever', 1],
    ['duplicateDose', 1],
    ['invitation', 1],
  ])('with updatesOn false, a %s shows %i times', async (type, count) => {
    await phone.services.settings.updateSettings({ updatesOn: false });
    await receiveNotification({ type });
    expect(listDisplayedIds()).toHaveLength(count);
  });

  test('with updatesOn true, a caregiverUpdate is displayed', async () => {
    await receiveNotification({ type: 'caregiverUpdate' });
    expect(localNotifications.getDisplayed()).toMatchObject([
      { channel: 'updates' },
    ]);
  });

  test('a reminder run leaves it displayed', async () => {
    await receiveNotification();
    await phone.services.reminders.refreshReminders();
    expect(listDisplayedIds()).toEqual(['fever-1']);
  });
});

describe('an invitation', () => {
  let invitation;

  beforeEach(async () => {
    const patientId = family.api.addPatient({ ownerId: family.luis.id });
    invitation = family.api.addRecord({
      patientId,
      entityType: 'invitation',
      fields: {
        email: family.dana.email,
        inviterId: family.luis.id,
        status: 'pending',
        expiresAt: '2027-01-20T00:00:00.000Z',
      },
    });
    await receiveNotification({
      type: 'invitation',
      patientId,
      data: { entityId: invitation.id },
    });
  });

  test('stays displayed while it is open', async () => {
    await phone.services.sync.syncNow();
    expect(listDisplayedIds()).toHaveLength(1);
  });

  test.each(['acceptInvitation', 'declineInvitation'])(
    'is cancelled after %s',
    async action => {
      await phone.services.team[action](invitation.id);
      await phone.services.sync.syncNow();
      expect(listDisplayedIds()).toEqual([]);
    },
  );
});

describe('caregiver updates', () => {
  const receiveUpdate = id =>
    receiveNotification({ id, type: 'caregiverUpdate' });

  async function addHandover(caregiver) {
    family.addRecord('handover', buildHandover(caregiver));
    await pullChanges(phone);
  }

  test("a child's second update replaces the first", async () => {
    await receiveUpdate('update-1');
    await receiveUpdate('update-2');
    expect(listDisplayedIds()).toHaveLength(1);
  });

  test('a press opens Activity', async () => {
    const listener = jest.fn();
    phone.services.notifications.subscribeToPresses(listener);
    await receiveUpdate('update-1');
    await localNotifications.pressNotification(listDisplayedIds()[0]);
    expect(listener.mock.lastCall[0].route).toEqual({ name: 'Activity' });
  });

  test('the update that hands the child from Luis to Dana shows for Dana, however slow the pull', async () => {
    async function httpAdapter(config) {
      if (config.url.endsWith('/sync')) {
        await flushPromises();
      }
      return family.api.httpAdapter(config);
    }
    await phone.services.lifecycle.dispose();
    phone = await createPlatformPhone(family, { adapters: { httpAdapter } });
    await addHandover(family.luis);
    family.addRecord('handover', {
      ...buildHandover(family.dana),
      startsAt: addMinutes(TEST_NOW, 1),
    });

    await receiveUpdate('update-1');

    expect(phone.adapters.localNotifications.getDisplayed()).toHaveLength(1);
  });

  test.each([
    ['caregiverUpdate', 'dana', 1],
    ['caregiverUpdate', 'luis', 0],
    ['fever', 'luis', 1],
  ])(
    'a %s during a handover to %s shows %i times for Dana',
    async (type, name, count) => {
      await addHandover(family[name]);
      await receiveNotification({ type });
      expect(listDisplayedIds()).toHaveLength(count);
    },
  );
});

describe('showAlert', () => {
  const showAlert = () =>
    phone.services.notifications.showAlert({
      id: 'close-1',
      patientId: family.patientId,
      title: 'Sam: doses close together',
      body: 'Open Goldcrest.',
    });

  test('it displays on the alerts channel', async () => {
    await showAlert();
    expect(localNotifications.getDisplayed()).toMatchObject([
      { id: 'close-1', channel: 'alerts' },
    ]);
  });

  test('an id is not displayed again after a restart', async () => {
    await showAlert();
    await localNotifications.pressNotification('close-1');
    phone = await restartPhone(family, phone);
    await showAlert();
    expect(listDisplayedIds()).toEqual([]);
  });
});

describe('cleanup', () => {
  test('signing out clears the displayed notifications', async () => {
    await receiveNotification();
    await phone.services.session.signOut();
    expect(listDisplayedIds()).toEqual([]);
  });

  test("losing a patient clears only that patient's notifications", async () => {
    const { api, dana, patientId } = family;
    const mateoId = api.addPatient({ ownerId: dana.id, name: 'Mateo' });
    await receiveNotification();
    await receiveNotification({ id: 'fever-2', patientId: mateoId });
    api.removeMember({ patientId, userId: dana.id });
    await pullChanges(phone);
    expect(listDisplayedIds()).toEqual(['fever-2']);
  });
});

describe('presses', () => {
  const listener = jest.fn();
  const subscribe = () =>
    phone.services.notifications.subscribeToPresses(listener);

  beforeEach(() => listener.mockClear());

  test('a press reports the patient', async () => {
    subscribe();
    await receiveNotification();
    await localNotifications.pressNotification('fever-1');
    expect(listener.mock.calls).toEqual([[{ patientId: family.patientId }]]);
  });

  test('a press starts a sync', async () => {
    await receiveNotification();
    const requestCount = family.api.getRequests().length;
    await localNotifications.pressNotification('fever-1');
    expect(family.api.getRequests().slice(requestCount)).toEqual([
      'GET /patients',
    ]);
  });

  test('a press on an invitation reports no patient', async () => {
    subscribe();
    await receiveNotification({ type: 'invitation' });
    await localNotifications.pressNotification(listDisplayedIds()[0]);
    expect(listener.mock.calls).toEqual([[{ patientId: null }]]);
  });

  test('a press on a declined invitation opens Care Team', async () => {
    subscribe();
    await receiveNotification({ type: 'invitationDeclined' });
    await localNotifications.pressNotification('fever-1');
    expect(listener.mock.calls).toEqual([
      [{ patientId: family.patientId, route: { name: 'CareTeam' } }],
    ]);
  });

  test('a press before the first subscription is replayed once', async () => {
    await receiveNotification();
    await localNotifications.pressNotification('fever-1');
    subscribe()();
    subscribe();
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
