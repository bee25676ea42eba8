import { createEmail, expect, test } from '../dev/playwright/fixtures.js';
import { openFromMore, pressRow } from '../dev/playwright/teamScreens.js';

const APPOINTMENT = {
  title: 'Clinic visit',
  type: 'clinic',
  start: '2027-01-12T15:00:00.000Z',
  end: '2027-01-12T16:00:00.000Z',
};

const getToggle = ({ page }) =>
  page.getByRole('switch', { name: 'Save to my calendar' });
const getEvents = phone => phone.call('adapters.deviceCalendar.getEvents');

async function openNewFamilyPhone(openPhone, deviceState) {
  const phone = await openPhone({ deviceState });
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient();
  await phone.openPatient('Sam');
  return phone;
}

async function turnSyncOn(phone) {
  await openFromMore(phone, 'Settings');
  await getToggle(phone).click();
  await pressRow(phone, 'Family');
  await expect(phone.getText(/^Last synced/).first()).toBeVisible();
}

for (const platform of ['ios', 'android']) {
  test.describe(`a saved appointment on ${platform}`, () => {
    let phone;

    test.beforeEach(async ({ openPhone }) => {
      phone = await openNewFamilyPhone(openPhone, { platform });
      await turnSyncOn(phone);
      await phone.press('Back');
      await phone.openTab('Schedule');
      await phone.press('Add an appointment');
      await phone.fill('Title', 'Clinic visit');
      await phone.press('Save appointment');
    });

    test('has an event in the chosen calendar', async () => {
      await expect
        .poll(() => getEvents(phone))
        .toMatchObject([{ calendarId: '2', title: 'Sam: Clinic visit' }]);
    });

    test('loses its event when sync is turned off', async () => {
      await openFromMore(phone, 'Settings');
      await phone.getText('1 appointment').first().waitFor();
      await getToggle(phone).click();
      await expect.poll(() => getEvents(phone)).toEqual([]);
    });
  });

  test(`on ${platform}, a denied permission returns the toggle to off with a note`, async ({
    openPhone,
  }) => {
    const phone = await openNewFamilyPhone(openPhone, {
      platform,
      calendar: { permissionAnswer: 'denied' },
    });
    await openFromMore(phone, 'Settings');
    await getToggle(phone).click();
    await expect(
      phone.getText('Goldcrest can’t use your calendar'),
    ).toBeVisible();
    await expect(phone.getButton('Open device settings')).toBeVisible();
    await expect(getToggle(phone)).not.toBeChecked();
  });
}

test("another caregiver's appointment reaches the calendar by polling", async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await turnSyncOn(dana);
  await luis.createRecord('appointment', { ...APPOINTMENT, title: 'Echo' });
  await expect
    .poll(() => getEvents(dana))
    .toContainEqual(
      expect.objectContaining({ title: 'Sam: Echo', start: APPOINTMENT.start }),
    );
});

test('a restart keeps the same events', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Dana');
  await turnSyncOn(phone);
  const eventsBefore = await getEvents(phone);
  await phone.restart();
  await phone.call('services.lifecycle.runBackgroundTask');
  expect(eventsBefore.length).toBeGreaterThan(0);
  expect(await getEvents(phone)).toEqual(eventsBefore);
});

test("another caregiver's appointment within the hour reminds at once, and the reminder opens it", async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  const now = await luis.call('adapters.clock.getNow');
  const [start, end] = [30, 60].map(minuteCount =>
    new Date(Date.parse(now) + minuteCount * 60000).toISOString(),
  );
  await luis.createRecord('appointment', {
    ...APPOINTMENT,
    title: 'Echo',
    start,
    end,
  });
  await luis.syncNow();
  await dana.syncNow();
  await dana.call('services.reminders.refreshReminders');
  const displayed = await dana.call('adapters.localNotifications.getDisplayed');
  const { id } = displayed.find(
    ({ title }) => title === 'Sam: appointment soon',
  );
  await dana.call('adapters.localNotifications.pressNotification', id);
  await expect(dana.page.getByRole('heading', { name: 'Echo' })).toBeVisible();
});
