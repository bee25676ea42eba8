import {
  chooseFromLogMenu,
  editSchedules,
  findMedication,
} from '../dev/playwright/activitySteps.js';
import { createEmail, expect, test } from '../dev/playwright/fixtures.js';
import { openFromMore, pressRow } from '../dev/playwright/teamScreens.js';

/** Returns the instant of a day in January 2027 and a clock time in New York. */
const getInstant = (day, time) =>
  new Date(`2027-01-${day}T${time}:00-05:00`).toISOString();

function buildMedication(name, doseAmount, times) {
  const schedule = {
    doseAmount,
    doseUnit: 'mg',
    times,
    startDate: '2027-01-08',
    recurrence: { type: 'daily' },
  };
  return {
    name,
    route: 'oral',
    asNeeded: false,
    active: true,
    schedules: [schedule],
  };
}

/** Returns the phones of Dana, Luis and Rose on Sam's Home, with two medications that all know. */
async function createFamily(openPhone) {
  const dana = await openPhone();
  await dana.signIn(createEmail('dana'), 'Dana');
  const patientId = await dana.createPatient();
  await dana.openPatient('Sam');
  await dana.createRecord(
    'medication',
    buildMedication('Dexamethasone', 10, ['20:00']),
  );
  await dana.createRecord(
    'medication',
    buildMedication('Famotidine', 5, ['08:00']),
  );
  await dana.syncNow();
  const others = [];
  for (const name of ['Luis', 'Rose']) {
    const email = createEmail(name.toLowerCase());
    await dana.call('services.team.inviteCaregiver', { patientId, email });
    const phone = await openPhone();
    await phone.signIn(email, name);
    await phone.press('Accept the invitation for Sam');
    await phone.openPatient('Sam');
    others.push(phone);
  }
  return [dana, ...others];
}

/** Closes the app, and returns a function that launches it again at the server's time. */
async function closeApp({ page }, server) {
  const url = new URL(page.url());
  await page.goto('about:blank');
  // The saved device state holds the clock of the moment of closing.
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith('/device'))
      .forEach(key => localStorage.removeItem(key)),
  );
  return () => {
    const clockOffset = Date.parse(server.clock.getNow()) - Date.now();
    url.searchParams.set('state', JSON.stringify({ clockOffset }));
    return page.goto(url.href);
  };
}

async function logGiven(phone, name) {
  await phone.page
    .getByRole('button', { name: new RegExp(`^Given.*${name}`) })
    .last()
    .click();
  await phone.getButton('Undo').waitFor();
}

async function reconnect(phone) {
  await phone.setOnline(true);
  await phone.syncNow();
}

test('a phone that was closed through a handover and an admission shows what changed, by whom, and what was given', async ({
  server,
  openPhone,
}) => {
  test.slow();
  server.clock.setNow(getInstant('08', '17:00'));
  const [dana, luis, rose] = await createFamily(openPhone);
  const launchRose = await closeApp(rose, server);
  async function setTime(day, time) {
    const now = getInstant(day, time);
    server.clock.setNow(now);
    await Promise.all(
      [dana, luis].map(phone => phone.call('adapters.clock.setNow', now)),
    );
  }

  await test.step('Dana hands over to Luis for the weekend', async () => {
    await chooseFromLogMenu(dana, 'Handover');
    await dana.choose('Luis');
    await dana.pickDate('Until, date', '2027-01-10');
    await dana.pickTime('Until, time', '18:00');
    await dana.fill('Note (optional)', 'Pudding is in the fridge.');
    await dana.press('Save handover');
    await luis
      .getButton('With Luis until Sunday 6:00 PM. Open the handover')
      .waitFor();
  });

  await test.step('Luis gives Saturday evening’s dose offline', async () => {
    await luis.setOnline(false);
    await setTime('09', '20:05');
    await logGiven(luis, 'Dexamethasone');
    await setTime('10', '18:05');
    await reconnect(luis);
    await dana.getText(/^With Luis/).waitFor({ state: 'hidden' });
  });

  await test.step('both record Monday’s admission, Luis offline', async () => {
    await luis.setOnline(false);
    for (const [phone, time] of [
      [dana, '03:00'],
      [luis, '03:30'],
    ]) {
      await setTime('11', time);
      await chooseFromLogMenu(phone, 'Hospital stay');
      await phone.press('Save stay');
      await phone.getButton('In hospital. Open the stay').waitFor();
    }
  });

  await test.step('Dana takes Sam home on Friday with a new plan', async () => {
    await setTime('15', '11:20');
    await editSchedules(dana, 'Dexamethasone', { doseAmount: 15 });
    await dana.call('services.medications.stopMedication', {
      medication: await findMedication(dana, 'Famotidine'),
    });
    await dana.press('In hospital. Open the stay');
    await dana.press('Back home');
    await dana.getButton('Undo').waitFor();
    await dana.syncNow();
    await reconnect(luis);
  });

  await setTime('15', '19:50');
  await launchRose();

  await test.step('Rose’s first screen shows the changed dose, due at home', async () => {
    await expect(rose.getText('Was 10 mg · Dana, today')).toBeVisible();
    await expect(rose.getButton('In hospital. Open the stay')).toBeHidden();
  });

  await test.step('one press lists each change and dose with its author', async () => {
    await pressRow(rose, '\\d+ changes since you last looked');
    for (const name of [
      /^Dexamethasone\sNow\s15\smg\s?, was 10\smg.*Dana$/,
      /^Famotidine\sStopped\s11:20\sAM.*Dana$/,
      /^Dexamethasone 10\smg\sGiven, due 8:00\sPM.*Luis$/,
    ]) {
      await expect(rose.getButton(name)).toBeVisible();
    }
    for (const text of [
      'Back home',
      /^With Luis until Sun, Jan 10, 6:00 PM/,
      '“Pudding is in the fridge.”',
    ]) {
      await expect(rose.getText(text)).toBeVisible();
    }
  });
});

test('Activity pages back to the start of the history while offline', async ({
  openDemoPhone,
}) => {
  const phone = await openDemoPhone();
  await phone.setOnline(false);
  await openFromMore(phone, 'Activity');
  await phone.choose('Health');
  await phone.page.mouse.move(200, 500);

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getText('“Legs ache after the stairs.”')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
