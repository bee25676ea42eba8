import { openEveningPhone } from '../dev/playwright/eveningPhone.js';
import { expect, test } from '../dev/playwright/fixtures.js';

// The demo family has eight medications, and three doses are due at 8:00 PM.

test('the due doses and tomorrow’s appointment are on the first screen', async ({
  server,
  openPhone,
}) => {
  // Luis has no unseen change, which would come first.
  const phone = await openEveningPhone(
    { server, openPhone },
    'luis@example.com',
  );

  const givenButtons = phone.getButton(/^Given: .*8:00 PM$/);
  await expect(givenButtons).toHaveCount(3);
  await expect(givenButtons.last()).toBeInViewport({ ratio: 1 });
  await expect(phone.getText('Numbing cream on the port')).toBeInViewport();
});

test('Log all 3 reaches a second caregiver as one folded row', async ({
  server,
  openPhone,
}) => {
  const dana = await openEveningPhone({ server, openPhone });
  const luis = await openPhone();
  await luis.signIn('luis@example.com');
  await luis.openPatient('Sam');

  await dana.press(/^Log all 3/);

  await expect(luis.getText('8:00 PM · 3 given')).toBeVisible();
});
