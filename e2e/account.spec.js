import { expect, test } from '../dev/playwright/fixtures.js';
import { openFromMore } from '../dev/playwright/teamScreens.js';

async function countDeviceItems(phone) {
  const events = await phone.call('adapters.deviceCalendar.getEvents');
  const reminders = await phone.call(
    'adapters.localNotifications.getScheduled',
  );
  return { eventCount: events.length, reminderCount: reminders.length };
}

/** Opens Luis's phone and waits until it has calendar events and reminders. */
async function openPhoneWithDeviceItems(openDemoPhone) {
  const phone = await openDemoPhone('Luis', {
    deviceState: { notifications: { permission: 'granted' } },
  });
  await phone.call('services.calendar.requestAccess');
  await phone.call('services.calendar.enableSync', '1');
  await expect
    .poll(async () => Math.min(...Object.values(await countDeviceItems(phone))))
    .toBeGreaterThan(0);
  return phone;
}

test('deleting the account clears its other phone, which says why', async ({
  openDemoPhone,
}) => {
  const otherPhone = await openPhoneWithDeviceItems(openDemoPhone);
  const phone = await openDemoPhone('Luis');

  await openFromMore(phone, 'Settings');
  await phone.press('Delete account');
  await phone.press('Delete my account');

  await expect(otherPhone.getText('Your account was deleted')).toBeVisible();
  await expect
    .poll(() => countDeviceItems(otherPhone))
    .toEqual({ eventCount: 0, reminderCount: 0 });
});
