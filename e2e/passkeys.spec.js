import { createEmail, expect, test } from '../dev/playwright/fixtures.js';
import {
  addVirtualAuthenticator,
  pressRow,
  signInByCode,
} from '../dev/playwright/teamScreens.js';

async function openNewUserPhone(openPhone) {
  const phone = await openPhone();
  const listCredentials = await addVirtualAuthenticator(phone);
  const email = createEmail('dana');
  await signInByCode(phone, email, 'Dana');
  return { phone, email, listCredentials };
}

async function registerFromOffer(phone) {
  await phone.press('Add a passkey');
  await phone.getText('Passkey added').waitFor();
}

async function openPasskeys(phone) {
  await phone.press('Settings');
  await pressRow(phone, 'Passkeys');
}

async function signOutFromSettings(phone) {
  await phone.press('Sign out');
  await phone.press('Sign out of this phone');
}

test('a passkey from the first sign-in offer signs the same user in', async ({
  openPhone,
}) => {
  const { phone, email } = await openNewUserPhone(openPhone);
  await registerFromOffer(phone);
  await phone.press('Settings');
  await signOutFromSettings(phone);

  await phone.press('Sign in with a passkey');

  await phone.press('Settings');
  await expect(phone.getText(email)).toBeVisible();
});

test('a declined offer does not return after a restart', async ({
  openPhone,
}) => {
  const { phone } = await openNewUserPhone(openPhone);
  await phone.press('Not now');
  await phone.getButton('Not now').waitFor({ state: 'hidden' });

  await phone.restart();

  await expect(phone.getButton('Add a child')).toBeVisible();
  await expect(phone.getButton('Add a passkey')).toBeHidden();
});

test('a passkey registered in Settings is listed', async ({ openPhone }) => {
  const { phone } = await openNewUserPhone(openPhone);
  await openPasskeys(phone);

  await phone.press('Add a passkey');

  await expect(phone.getText('Added Jan 10 · Not used yet')).toBeVisible();
});

test('a registered passkey is a discoverable credential', async ({
  openPhone,
}) => {
  const { phone, listCredentials } = await openNewUserPhone(openPhone);

  await registerFromOffer(phone);

  expect(await listCredentials()).toMatchObject([
    { isResidentCredential: true },
  ]);
});

test('a second registration on one authenticator is refused', async ({
  openPhone,
}) => {
  const { phone } = await openNewUserPhone(openPhone);
  await registerFromOffer(phone);
  await openPasskeys(phone);

  await phone.press('Add a passkey');

  await expect(phone.getText('already has a passkey')).toBeVisible();
});

test('a removed passkey is rejected at sign-in', async ({ openPhone }) => {
  const { phone } = await openNewUserPhone(openPhone);
  await registerFromOffer(phone);
  await openPasskeys(phone);
  await pressRow(phone, 'Remove the passkey');
  await phone.press('Remove');
  await phone.getText('No passkeys yet').waitFor();
  await phone.press('Back');
  await signOutFromSettings(phone);

  await phone.press('Sign in with a passkey');

  await expect(phone.getText('That passkey did not work')).toBeVisible();
});
