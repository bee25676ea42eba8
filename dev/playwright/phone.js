import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 28 };

// Playwright normalizes white space for a string, but not for a pattern.
function allowNoBreakSpaces(text) {
  return text instanceof RegExp
    ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags)
    : text;
}

/**
 * Opens the preview as one simulated phone with storage of its own. `deviceState` may hold
 * `platform`, `isOnline`, `uses24HourClock`, and the initial `calendar` and `notifications` states.
 */
export async function createPhone({
  browser,
  server,
  timeZone = 'America/New_York',
  locale = 'en-US',
  deviceState,
}) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    timezoneId: timeZone,
    locale,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const uncaughtErrors = [];
  page.on('pageerror', error => uncaughtErrors.push(error.stack));
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });

  const clockOffset = Date.parse(server.clock.getNow()) - Date.now();
  const query = new URLSearchParams({
    state: JSON.stringify({ clockOffset, ...deviceState }),
  });
  const waitForLaunch = () => page.waitForFunction(() => window.goldcrest);
  await page.goto(`${server.previewUrl}/phone.html?${query}`);
  await waitForLaunch();

  /** Calls a method of `window.goldcrest`, such as `adapters.deviceCalendar.getEvents`. */
  function call(methodPath, ...args) {
    return page.evaluate(
      ([keys, values]) =>
        keys.reduce((object, key) => object[key], window.goldcrest)(...values),
      [methodPath.split('.'), args],
    );
  }

  /** Runs a selector of `src/store/selectors/index.js` on the phone's state. */
  function select(selectorName, ...args) {
    return page.evaluate(
      ([name, values]) =>
        window.goldcrest.selectors[name](
          window.goldcrest.store.getState(),
          ...values,
        ),
      [selectorName, args],
    );
  }

  /** Runs `requestCode` and returns the code that it causes to be mailed to `email`. */
  async function receiveCode(email, requestCode) {
    const listMessages = () =>
      server.mailCatcher.getMessages().filter(({ to }) => to === email);
    const earlierCount = listMessages().length;
    await requestCode();
    const findCode = () =>
      listMessages()
        .slice(earlierCount)
        .map(({ text }) => text.match(/\b\d{6}\b/)?.[0])
        .find(Boolean);
    await expect.poll(findCode, { intervals: [50] }).toBeDefined();
    return findCode();
  }

  const getButton = name => page.getByRole('button', { name, exact: true });

  async function pickValue(fieldName, inputType, value) {
    await page.getByRole('button', { name: fieldName }).click();
    await page.locator(`input[type="${inputType}"]`).fill(value);
    await getButton('Done').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  return {
    page,
    devTools,
    uncaughtErrors,
    call,
    select,
    receiveCode,
    getButton,
    getText: text =>
      page.getByText(allowNoBreakSpaces(text)).filter({ visible: true }),
    press: name => getButton(name).click(),
    fill: (name, text) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),
    choose: name => page.getByRole('radio', { name, exact: true }).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    pickDate: (fieldName, date) => pickValue(fieldName, 'date', date),
    pickTime: (fieldName, time) => pickValue(fieldName, 'time', time),
    setOnline: isOnline => call('adapters.networkMonitor.setOnline', isOnline),
    advanceMinutes: minuteCount =>
      call('adapters.clock.advanceMinutes', minuteCount),
    syncNow: () => call('services.sync.syncNow'),

    /** Signs in with a mailed code, without the screens. A new user needs `displayName`. */
    async signIn(email, displayName) {
      await call('services.lifecycle.launch');
      const code = await receiveCode(email, () =>
        call('services.session.requestCode', email),
      );
      await call('services.session.verifyCode', { email, code });
      await call('services.settings.updateSettings', {
        hasOfferedPasskey: true,
      });
      if (displayName) {
        await call('services.session.updateDisplayName', displayName);
      }
      await call('services.sync.syncNow');
    },

    /** Creates a patient without the screens and returns its id. */
    async createPatient(fields) {
      const id = randomUUID();
      await call('services.patients.createPatient', {
        id,
        name: 'Sam',
        dateOfBirth: '2016-03-02',
        allergies: [],
        timeZone: 'America/New_York',
        ...fields,
      });
      return id;
    },

    /** Creates a record of the open patient without the screens and returns its id. */
    async createRecord(entityType, fields) {
      const { id: patientId } = await select('selectCurrentPatient');
      return call('services.records.createRecord', {
        patientId,
        entityType,
        fields,
      });
    },

    /** Opens a child from Patients. */
    async openPatient(name) {
      await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    },

    async restart() {
      await page.reload();
      await waitForLaunch();
    },
  };
}
