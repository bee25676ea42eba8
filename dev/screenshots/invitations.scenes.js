import { createEmail, test } from '../playwright/fixtures.js';
import { openFromMore, pressRow } from '../playwright/teamScreens.js';
import { capture } from './capture.js';

test('a declined invitation', async ({ openDemoPhone, openPhone }) => {
  const dana = await openDemoPhone();
  const { id: patientId } = await dana.select('selectCurrentPatient');
  const email = createEmail('amina');
  await dana.call('services.team.inviteCaregiver', { patientId, email });
  const invitee = await openPhone();
  await invitee.signIn(email, 'Amina');
  await pressRow(invitee, 'Decline');
  await invitee.press('Decline invitation');
  await invitee.getText('Add your child or accept an invitation.').waitFor();
  await dana.syncNow();
  await openFromMore(dana, 'Care Team');
  await dana.getText('Declined the invitation').waitFor();
  await capture(dana, 'care-team-declined');
});

test('a refused request for a code', async ({ openPhone }) => {
  const phone = await openPhone();
  const error = {
    code: 'rate_limited',
    message:
      'Several codes were just sent to this address. Use one of them. You can try again in 14 minutes.',
  };
  await phone.page.route('**/auth/code', route =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await phone.fill('E-mail address', 'dana@example.com');
  await phone.press('E-mail me a code');
  await phone.getButton('I already have a code').waitFor();
  await capture(phone, 'sign-in-rate-limited');
});
