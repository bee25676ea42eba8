import { START_TIME, test } from '../playwright/fixtures.js';
import { openFromMore, pressRow } from '../playwright/teamScreens.js';
import { capture } from './capture.js';

const VARIANTS = { hasVariants: true };
const POLL_URL = /\/patients$/;

const pressFirstGiven = ({ page }) =>
  page
    .getByRole('button', { name: /^Given: / })
    .first()
    .click();

async function getPatientId(phone) {
  return (await phone.select('selectCurrentPatient')).id;
}

/** Runs `statement`, which removes recent rows, and makes the server detect a restore. */
async function simulateRestore({ database: { sequelize } }, statement, bind) {
  await sequelize.transaction(async transaction => {
    await sequelize.query(statement, { bind, transaction });
    await sequelize.query(
      'UPDATE database_epoch SET database_identity = NULL',
      { transaction },
    );
  });
}

test('a failing server', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Dana', { timeZone: 'Europe/London' });
  await phone.page.route(/\/sync\?/, route => route.fulfill({ status: 503 }));
  await phone.createRecord('moodEntry', { score: 4, at: START_TIME });
  await phone.syncNow();
  await capture(phone, 'sync-behind-home', VARIANTS);
  await phone.press('Sync status: Missing updates');
  await capture(phone, 'sync-behind');
  await phone.page.route(/\/patients(\/.*entries)?$/, route =>
    route.fulfill({ status: 503 }),
  );
  await phone.createRecord('moodEntry', { score: 2, at: START_TIME });
  await phone.syncNow();
  await capture(phone, 'sync-failing');
});

test('a restore that lost a dose', async ({ server, openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await pressFirstGiven(luis);
  await luis.getButton('Undo').waitFor();
  await luis.syncNow();
  await luis.setOnline(false);
  await dana.syncNow();
  await simulateRestore(
    server,
    'DELETE FROM dose_logs WHERE patient_id = $1 AND revision = (SELECT max(revision) FROM dose_logs WHERE patient_id = $1)',
    [await getPatientId(dana)],
  );
  await dana.syncNow();
  await dana.getText('still missing').waitFor();
  await capture(dana, 'restore-home', { ...VARIANTS, height: 1300 });
  await pressFirstGiven(dana);
  await dana.getButton('Don’t log it').waitFor();
  await capture(dana, 'restore-confirmation');
  await dana.press('Don’t log it');
  await dana.press('See what’s missing');
  await capture(dana, 'restore-list', { ...VARIANTS, height: 1300 });
});

test('a restore that lost the child', async ({ server, openDemoPhone }) => {
  const phone = await openDemoPhone();
  const patientId = await phone.createPatient({ name: 'Noor' });
  await phone.call('services.patients.openPatient', patientId);
  await simulateRestore(server, 'DELETE FROM patients WHERE id = $1', [
    patientId,
  ]);
  await phone.syncNow();
  await phone.getButton('Add Noor again').waitFor();
  await capture(phone, 'restore-missing-child', VARIANTS);
});

test('an outdated app', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.page.route(POLL_URL, async route => {
    const result = await (await route.fetch()).json();
    await route.fulfill({ json: { ...result, minimumAppVersion: 1000 } });
  });
  await phone.syncNow();
  await phone.createRecord('moodEntry', { score: 4, at: START_TIME });
  await capture(phone, 'update-required', VARIANTS);
});

test('signing out the other phones', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  const lostPhone = await openDemoPhone();
  await lostPhone.setOnline(false);
  await pressFirstGiven(lostPhone);
  await openFromMore(phone, 'Settings');
  await pressRow(phone, 'Sign out my other phones');
  await capture(phone, 'sign-out-others');
  await phone.press('Sign them out');
  await phone.getText(/^Signed out/).waitFor();
  await lostPhone.setOnline(true);
  await lostPhone.getText('This phone was signed out').waitFor();
  await capture(lostPhone, 'sign-in-revoked', VARIANTS);
});
