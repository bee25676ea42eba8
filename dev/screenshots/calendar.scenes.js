import { test } from '../playwright/fixtures.js';
import { openFromMore } from '../playwright/teamScreens.js';
import { capture } from './capture.js';

async function openSyncedPhone(openDemoPhone) {
  const phone = await openDemoPhone();
  await phone.call('services.calendar.requestAccess');
  await phone.call('services.calendar.enableSync', '2');
  await phone.call('services.calendar.syncCalendar');
  return phone;
}

test("an appointment's calendar and reminders", async ({ openDemoPhone }) => {
  const phone = await openSyncedPhone(openDemoPhone);
  await phone.openTab('Schedule');
  await phone
    .getButton(/Vincristine and labs/)
    .first()
    .click();
  await phone.getText(/^In your calendar/).waitFor();
  await capture(phone, 'appointment-sheet-alerts', { hasVariants: true });
});

test('signing out without calendar access', async ({ openDemoPhone }) => {
  const phone = await openSyncedPhone(openDemoPhone);
  await phone.call('adapters.deviceCalendar.setPermissionAnswer', 'denied');
  await openFromMore(phone, 'Settings');
  await phone.press('Sign out');
  await phone.getText(/Its events stay/).waitFor();
  await capture(phone, 'sign-out-calendar-blocked');
});
