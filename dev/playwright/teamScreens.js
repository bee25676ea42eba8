/** Presses the button or row whose accessible name starts with `prefix`. */
export function pressRow({ page }, prefix) {
  return page.getByRole('button', { name: new RegExp(`^${prefix}`) }).click();
}

/** Opens a row of the More tab. */
export async function openFromMore(phone, title) {
  await phone.openTab('More');
  await pressRow(phone, title);
}

/** Goes from the dashboard to Patients. */
export async function openPatients(phone) {
  await phone.openTab('More');
  await phone.page.getByRole('button', { name: /switch child$/ }).click();
  await pressRow(phone, 'All patients');
}

/** Signs in through the screens with a mailed code. A new user needs `displayName`. */
export async function signInByCode(phone, email, displayName) {
  await phone.fill('E-mail address', email);
  const code = await phone.receiveCode(email, () =>
    phone.press('E-mail me a code'),
  );
  await phone.fill('6-digit code', code);
  if (displayName) {
    await phone.fill('Your name', displayName);
    await phone.press('Continue');
  }
  await phone.page.getByRole('heading', { name: 'Patients' }).waitFor();
}

/** Invites `email` to the open patient, and ends on Care Team. */
export async function inviteCaregiver(phone, email) {
  await openFromMore(phone, 'Care Team');
  await phone.press('Invite a caregiver');
  await phone.fill('E-mail address', email);
  await phone.press('Send invitation');
  await phone.getText(/^Invitation sent/).waitFor();
}

/** Gives the phone Chromium's virtual authenticator, and returns `listCredentials()`. */
export async function addVirtualAuthenticator({ devTools }) {
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    },
  );
  return async () =>
    (await devTools.send('WebAuthn.getCredentials', { authenticatorId }))
      .credentials;
}
