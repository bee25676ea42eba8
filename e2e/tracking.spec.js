import { START_TIME, expect, test } from '../dev/playwright/fixtures.js';

const FEVER_TITLE = "Fever: follow your care team's instructions";

async function openSegment(phone, name) {
  await phone.openTab('Track');
  await phone.choose(name);
}

async function logSideEffect(phone, { kind, temperature = '', note = '' }) {
  await openSegment(phone, 'Side effects');
  await phone.press('Add side effect');
  await phone.choose(kind);
  await phone.choose('Moderate');
  await phone.fill('Temperature (optional)', temperature);
  await phone.fill('Note (optional)', note);
  await phone.press('Save side effect');
}

async function listRecords(phone, entityType) {
  const { id } = await phone.select('selectCurrentPatient');
  return phone.select('selectRecords', id, entityType);
}

async function waitUntilSynced(phone) {
  await expect.poll(() => phone.select('selectPendingMutations')).toEqual([]);
}

async function countFeverNotifications(phone) {
  const displayed = await phone.call(
    'adapters.localNotifications.getDisplayed',
  );
  return displayed.filter(({ title }) => /fever/i.test(title)).length;
}

/** Returns a function that lists the recipients of the fever e-mails sent from now on. */
function watchFeverEmails({ mailCatcher }) {
  const earlierMessages = new Set(mailCatcher.getMessages());
  return () =>
    mailCatcher
      .getMessages()
      .filter(message => !earlierMessages.has(message))
      .filter(({ subject }) => /fever/i.test(subject))
      .flatMap(({ to }) => to);
}

test('a side effect reaches the other phone within 10 s, with its author', async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await openSegment(luis, 'Side effects');

  await logSideEffect(dana, { kind: 'Nausea', note: 'During breakfast' });

  await expect(
    luis.page.getByRole('button', { name: /During breakfast/ }),
  ).toHaveText(/Nausea · Moderate.*Dana/, { timeout: 10000 });
});

test('38.4 °C shows the banner and alerts the other caregiver once', async ({
  openDemoPhone,
  server,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  const listEmailRecipients = watchFeverEmails(server);

  await logSideEffect(dana, { kind: 'Fever', temperature: '38.4' });

  await expect(dana.getText(FEVER_TITLE).last()).toBeInViewport();
  await expect(dana.getText(/^Alert sent/).last()).toBeVisible();
  await expect(luis.getText(FEVER_TITLE)).toBeVisible();
  await expect.poll(() => countFeverNotifications(luis)).toBe(1);
  await expect.poll(listEmailRecipients).toEqual(['luis@example.com']);
});

test('WBC 1.2 and 30% neutrophils store an ANC of 0.36, which is low', async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  await openSegment(dana, 'Blood counts');
  await dana.press('Add counts');
  await dana.fill('WBC', '1.2');
  await dana.fill('Neutrophils as a percentage', '30');
  await dana.press('Save counts');

  await expect(
    dana.page.getByRole('button', { name: /^Today Added by Dana/ }),
  ).toContainText('Low ANC');
  await waitUntilSynced(dana);
  const luis = await openDemoPhone('Luis');
  expect(await listRecords(luis, 'bloodCount')).toContainEqual(
    expect.objectContaining({
      drawnAt: '2027-01-10',
      anc: 0.36,
      isAncCalculated: true,
    }),
  );
});

test('a mood logged offline survives a restart and syncs once', async ({
  openDemoPhone,
}) => {
  const note = 'Logged in airplane mode';
  const dana = await openDemoPhone('Dana');
  await dana.setOnline(false);
  await openSegment(dana, 'Mood');
  await dana.press('Add mood');
  await dana.choose('Good');
  await dana.fill('Note (optional)', note);
  await dana.press('Save mood');
  await dana.getText('Waiting to send').last().waitFor();

  await dana.restart();
  await dana.setOnline(true);
  await dana.syncNow();
  await waitUntilSynced(dana);

  for (const phone of [dana, await openDemoPhone('Luis')]) {
    const moods = await listRecords(phone, 'moodEntry');
    expect(moods.filter(mood => mood.note === note)).toMatchObject([
      { score: 4 },
    ]);
  }
});

test('the alert status of a fever logged offline changes to sent after the sync', async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  await dana.setOnline(false);
  await logSideEffect(dana, { kind: 'Fever', temperature: '101' });
  await dana
    .getText(/has not left this phone/)
    .last()
    .waitFor();

  await dana.setOnline(true);
  await expect(dana.getText(/^Alert sent/).last()).toBeVisible();
});

for (const [tabName, firstHeading] of [
  ['Home', 'Today’s doses'],
  ['Track', /^Yesterday$/],
]) {
  test(`a new fever scrolls ${tabName} back to the banner`, async ({
    openDemoPhone,
  }) => {
    const dana = await openDemoPhone('Dana');
    await dana.openTab(tabName);
    await dana.page.mouse.move(195, 500);
    await dana.page.mouse.wheel(0, 1500);
    // `wheel` resolves before the page has scrolled.
    await expect(dana.getText(firstHeading).last()).not.toBeInViewport();
    await dana.createRecord('sideEffect', {
      kind: 'fever',
      severity: 2,
      at: START_TIME,
    });
    await expect(dana.getText(FEVER_TITLE).last()).toBeInViewport();
  });
}

test('Undo replaces the other caregiver’s alert with a withdrawal', async ({
  openDemoPhone,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await dana.press('Log');
  await dana.page
    .getByRole('button', { name: /^Temperature, A reading/ })
    .click();
  await dana.fill('Temperature', '101.3');
  await dana.press('Save temperature');
  await waitUntilSynced(dana);
  await luis.syncNow();
  await luis.getText(FEVER_TITLE).waitFor();

  await dana.press('Undo');

  await expect(luis.getText(FEVER_TITLE)).toBeHidden();
  await expect
    .poll(() => luis.call('adapters.localNotifications.getDisplayed'))
    .toMatchObject([{ title: 'Fever entry withdrawn for Sam' }]);
});

test('a fever saved during a mail server outage is e-mailed once afterwards', async ({
  openDemoPhone,
  server,
}) => {
  const dana = await openDemoPhone('Dana');
  const listEmailRecipients = watchFeverEmails(server);
  await server.mailCatcher.stop();
  try {
    await logSideEffect(dana, { kind: 'Fever', temperature: '38.4' });
    await waitUntilSynced(dana);
  } finally {
    await server.mailCatcher.start();
  }

  await expect
    .poll(listEmailRecipients, { timeout: 60000 })
    .toEqual(['luis@example.com']);
});
