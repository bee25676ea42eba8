import { createEmail, expect, test } from '../dev/playwright/fixtures.js';

const MORNING_GIVEN = 'Given: Dexamethasone 3 mg, 8:00 AM';
const DUPLICATE_TITLE = 'This dose was logged twice';
const SYNC_TIMEOUT = { timeout: 10000 };

/** Locates the header of the group of doses at `time`, which states their status. */
const getGroupHeader = (phone, time) =>
  phone.page.getByRole('heading', { name: time }).locator('..');

/** Opens a new family's Home at 8:00 AM, with one medication at 08:00 and 20:00 daily. */
async function openTwiceDailyPhone({ server, openPhone }) {
  server.clock.setNow('2027-01-10T13:00:00.000Z');
  const phone = await openPhone();
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient();
  await phone.openPatient('Sam');
  await phone.createRecord('medication', {
    name: 'Dexamethasone',
    route: 'oral',
    asNeeded: false,
    active: true,
    schedules: [
      {
        doseAmount: 3,
        doseUnit: 'mg',
        times: ['08:00', '20:00'],
        startDate: '2027-01-10',
        recurrence: { type: 'daily' },
      },
    ],
  });
  return phone;
}

test("Given on the 08:00 dose stores a log with the user's name and leaves 20:00 due", async ({
  server,
  openPhone,
}) => {
  const phone = await openTwiceDailyPhone({ server, openPhone });

  await phone.press(MORNING_GIVEN);

  await expect(phone.getText(/^Given 8:0\d AM by Dana$/)).toBeVisible();
  await expect(getGroupHeader(phone, '8:00 PM')).toContainText('Due');
  const { id: patientId } = await phone.select('selectCurrentPatient');
  const { id: userId } = await phone.select('selectUser');
  await expect.poll(() => phone.select('selectPendingMutations')).toEqual([]);
  expect(
    await phone.select('selectRecords', patientId, 'doseLog'),
  ).toMatchObject([
    { status: 'given', scheduledTime: '08:00', loggedBy: userId },
  ]);
});

test('a due dose reads late after the clock advances 61 minutes', async ({
  server,
  openPhone,
}) => {
  const phone = await openTwiceDailyPhone({ server, openPhone });
  await expect(getGroupHeader(phone, '8:00 AM')).toContainText('Due');

  await phone.advanceMinutes(61);

  await expect(getGroupHeader(phone, '8:00 AM')).toContainText('Late');
});

test('a double click on Given logs one dose and opens no sheet', async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');

  await dana.getButton(MORNING_GIVEN).dblclick({ delay: 120 });

  await expect(dana.getText('2 of 6 given')).toBeVisible();
  // The trial click waits until Home takes touches again, which a sheet would prevent.
  await dana
    .getButton(/^Log a dose/)
    .first()
    .click({ trial: true });
});

test('a dose given offline during a hold is reported on both phones', async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  const { id: patientId } = await dana.select('selectCurrentPatient');
  const medications = await dana.select(
    'selectRecords',
    patientId,
    'medication',
  );
  await luis.setOnline(false);
  await dana.createRecord('medicationHold', {
    medicationId: medications.find(({ name }) => name === 'Dexamethasone').id,
    startsAt: '2027-01-10T12:00:00.000Z',
  });

  await luis.press(MORNING_GIVEN);
  await luis.setOnline(true);

  for (const phone of [dana, luis]) {
    await expect(
      phone.getText('Dexamethasone was given during a hold').first(),
    ).toBeVisible(SYNC_TIMEOUT);
  }
});

test.describe('one online and one offline Given log of the same dose', () => {
  async function logOnBothPhones({ server, openDemoPhone }) {
    server.clock.setNow('2027-01-10T13:02:00.000Z');
    const dana = await openDemoPhone('Dana');
    const luis = await openDemoPhone('Luis');
    await luis.setOnline(false);
    await dana.press(MORNING_GIVEN);
    await luis.advanceMinutes(8);
    await luis.press(MORNING_GIVEN);
    await expect(luis.getText('Waiting to send')).toBeVisible();
    await luis.setOnline(true);
    return { dana, luis };
  }

  test('are both kept and raise the alert on both phones', async ({
    server,
    openDemoPhone,
  }) => {
    const { dana, luis } = await logOnBothPhones({ server, openDemoPhone });

    for (const phone of [dana, luis]) {
      await expect(phone.getText(DUPLICATE_TITLE)).toBeVisible(SYNC_TIMEOUT);
      await expect(phone.getText(/^Given at 8:0\d AM/)).toBeVisible();
      await expect(phone.getText(/^Given at 8:1\d AM/)).toBeVisible();
    }
  });

  test("are resolved on both phones by one phone's answer", async ({
    server,
    openDemoPhone,
  }) => {
    const { dana, luis } = await logOnBothPhones({ server, openDemoPhone });
    await expect(dana.getText(DUPLICATE_TITLE)).toBeVisible(SYNC_TIMEOUT);

    await luis.press('It was given once');

    await expect(dana.getText('This dose was given once')).toBeVisible(
      SYNC_TIMEOUT,
    );
  });
});

test.describe('week strip', () => {
  const getSelectedDay = phone => phone.getButton(/, selected$/);

  test('a press on a day starts the agenda there', async ({
    openDemoPhone,
  }) => {
    const dana = await openDemoPhone('Dana');
    await dana.openTab('Schedule');

    await dana.press(/^Tue 12 January/);

    await expect(
      dana.page.getByRole('heading', { name: 'Tuesday' }).first(),
    ).toBeInViewport();
  });

  test('follows the agenda as it scrolls', async ({ openDemoPhone }) => {
    const dana = await openDemoPhone('Dana');
    await dana.openTab('Schedule');

    await dana.page
      .getByRole('heading', { name: 'Tomorrow' })
      .evaluate(heading => heading.scrollIntoView());

    await expect(getSelectedDay(dana)).toHaveAccessibleName(/11 January/);
  });

  test('shows the week of a date more than a year away', async ({
    openDemoPhone,
  }) => {
    const dana = await openDemoPhone('Dana');
    await dana.openTab('Schedule');

    await dana.pickDate('Go to a date', '2028-06-15');

    await expect(getSelectedDay(dana)).toHaveAccessibleName(/15 June/);
    await expect(getSelectedDay(dana)).toBeInViewport();
  });
});
