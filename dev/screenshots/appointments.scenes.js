import { createEmail, test } from '../playwright/fixtures.js';
import { capture } from './capture.js';

const VARIANTS = { hasVariants: true };

test('the appointment sheet and Repeat', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Schedule');
  await phone
    .getButton(/Vincristine and labs/)
    .first()
    .click();
  await capture(phone, 'appointment-sheet', VARIANTS);
  await phone.press('Repeat');
  await capture(phone, 'appointment-repeat', VARIANTS);
  await phone.fill('Every', '13');
  await phone.press('Add appointments');
  await capture(phone, 'appointment-repeat-invalid');
});

test('title suggestions', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Schedule');
  await phone.press('Add to the schedule');
  await phone.getButton(/^An appointment/).click();
  await capture(phone, 'appointment-suggestions', VARIANTS);
});

test('a pending appointment with long text, in another time zone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ timeZone: 'Europe/London' });
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient();
  await phone.openPatient('Sam');
  await phone.setOnline(false);
  await phone.createRecord('appointment', {
    title: 'Admission for high-dose methotrexate with leucovorin rescue',
    type: 'chemo',
    start: '2027-01-11T14:30:00.000Z',
    end: '2027-01-14T17:00:00.000Z',
    location: 'Children’s Hospital, north building, ninth floor, ward 9C',
    notes:
      'No food after midnight. Cream on the port at 8:30. Bring the blue folder, pajamas and the charger.',
  });
  await phone
    .getButton(/Admission for/)
    .first()
    .click();
  await capture(phone, 'appointment-sheet-long', VARIANTS);
});
