import { createEmail, test } from '../playwright/fixtures.js';
import {
  chooseFromLogMenu,
  editSchedules,
} from '../playwright/activitySteps.js';
import { openFromMore, pressRow } from '../playwright/teamScreens.js';
import { capture } from './capture.js';

test('activity', async ({ openDemoPhone }) => {
  const luis = await openDemoPhone('Luis');
  await editSchedules(luis, 'Dexamethasone', { doseAmount: 1.5 });
  await luis.syncNow();
  const phone = await openDemoPhone();
  await capture(phone, 'activity-home', { hasVariants: true });

  await pressRow(phone, '\\d+ changes? since');
  await capture(phone, 'activity', { hasVariants: true });

  await phone.press('Mark as seen');
  await phone.choose('Plan changes');
  await capture(phone, 'activity-plan', { height: 1800 });

  await phone.setOnline(false);
  await editSchedules(phone, 'Famotidine', { times: ['09:00'] });
  await phone.choose('All');
  await capture(phone, 'activity-offline');
});

test('activity of a new patient', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient({ name: 'Maximiliana Featherstonehaugh' });
  await phone.openPatient('Maximiliana');
  await openFromMore(phone, 'Activity');
  await capture(phone, 'activity-empty', { hasVariants: true });
});

test('handover', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await chooseFromLogMenu(phone, 'Handover');
  await phone.pickTime('Until, time', '08:00');
  await phone.press('Save handover');
  await capture(phone, 'handover-invalid');

  await phone.choose('Luis');
  await phone.pickDate('Until, date', '2027-01-13');
  await phone.fill(
    'Note (optional)',
    'Ate half his breakfast. The pudding is in the fridge.',
  );
  await capture(phone, 'handover-form', { hasVariants: true });

  await phone.press('Save handover');
  await phone.press('With Luis until Wednesday 8:00 AM. Open the handover');
  await capture(phone, 'handover', { hasVariants: true });
});

test('hospital stay', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await chooseFromLogMenu(phone, 'Hospital stay');
  await phone.fill('Note (optional)', 'Ward 7, room 12. Fever and low counts.');
  await capture(phone, 'hospital-form', { hasVariants: true });

  await phone.press('Save stay');
  await capture(phone, 'hospital-home', { hasVariants: true });

  await phone.press('In hospital. Open the stay');
  await capture(phone, 'going-home', { hasVariants: true });
  await capture(phone, 'going-home-whole', { height: 1400 });

  await phone.press('Back home');
  await openFromMore(phone, 'Activity');
  await pressRow(phone, 'Back home');
  await capture(phone, 'hospital-ended', { hasVariants: true });
});
