import { createPlatformPhone, pullChanges, restartPhone } from './carePlans';
import { createTestFamily } from './createTestPhone';
import { parseLocalTime } from './doseFixtures';
import { flushPromises } from './promises';

/** Returns the test family with Dana's phone, and shortcuts for that phone's reminders. */
export async function createReminderScenario() {
  const family = createTestFamily();
  let phone = await createPlatformPhone(family);
  const { localNotifications } = phone.adapters;
  const pull = () => pullChanges(phone);

  return {
    ...family,
    localNotifications,
    pull,
    getPhone: () => phone,
    getScheduled: localNotifications.getScheduled,
    getDisplayed: localNotifications.getDisplayed,
    listScheduledTimes: () =>
      localNotifications.getScheduled().map(({ at }) => at),
    listDisplayedTitles: () =>
      localNotifications.getDisplayed().map(({ title }) => title),

    /** Stores a record on the server, and lets the phone pull it. */
    async addSyncedRecord(entityType, fields) {
      const record = family.addRecord(entityType, fields);
      await pull();
      return record;
    },

    /** Sets the clock to `YYYY-MM-DD HH:mm` in New York. */
    async setLocalTime(dateAndTime) {
      family.clock.setNow(parseLocalTime(dateAndTime));
      await flushPromises();
    },

    async restart() {
      phone = await restartPhone(family, phone);
    },

    /** Presses the first displayed notification, and resolves to what the app is told to open. */
    async pressDisplayed() {
      const listener = jest.fn();
      phone.services.notifications.subscribeToPresses(listener);
      const [{ id }] = localNotifications.getDisplayed();
      await localNotifications.pressNotification(id);
      return listener.mock.lastCall[0];
    },
  };
}
