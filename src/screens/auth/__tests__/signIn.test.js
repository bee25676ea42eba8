import { screen } from '@testing-library/react-native';
import { createFakePasskeyAuthenticator } from '../../../../dev/fakes/passkeyAuthenticator';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
  TEST_NOW,
} from '../../../../dev/testing/renderApp';
import { API_ERRORS } from '../../../../server/src/errors.js';
import { selectPendingMutations } from '../../../store/selectors';

let family;

beforeEach(() => {
  family = createTestFamily();
});

async function requestCode(email) {
  await renderApp(family, { user: null });
  await fill('E-mail address', email);
  await press('E-mail me a code');
}

async function enterCode(code) {
  await fill('6-digit code', code);
  await advanceTime();
}

async function expireSessionWithUnsentEntry(services) {
  family.api.expireSessions();
  services.records.createRecord({
    patientId: family.patientId,
    entityType: 'moodEntry',
    fields: { score: 4, at: TEST_NOW },
  });
  await advanceTime(6000);
}

test('a pasted code with spaces signs in without a button press', async () => {
  await requestCode(' Dana@Example.com ');
  const code = family.api.getLastCode('dana@example.com');
  await enterCode(`${code.slice(0, 3)} ${code.slice(3)} `);
  expect(screen.getByRole('button', { name: /^Sam/ })).toBeOnTheScreen();
});

test('an invalid address shows a field error and sends no request', async () => {
  await requestCode('dana@');
  expect(
    screen.getByText('Enter an address like name@example.com.'),
  ).toBeOnTheScreen();
  expect(family.api.getRequests()).toEqual([]);
});

test('a network failure shows an error and keeps the address', async () => {
  family.api.setOnline(false);
  await requestCode('dana@example.com');
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'dana@example.com',
  );
});

test('a wrong code shows the server error', async () => {
  await requestCode('dana@example.com');
  await enterCode('000000');
  expect(screen.getByText(API_ERRORS.invalid_code.message)).toBeOnTheScreen();
});

test('the correct code signs in after a wrong one', async () => {
  await requestCode('dana@example.com');
  await enterCode('000000');
  await enterCode(family.api.getLastCode('dana@example.com'));
  expect(screen.getByRole('heading', { name: 'Patients' })).toBeOnTheScreen();
});

test('resending requests a second code', async () => {
  await requestCode('dana@example.com');
  await press('Send a new code');
  expect(family.api.getRequests()).toEqual([
    'POST /auth/code',
    'POST /auth/code',
  ]);
  expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
});

test('an earlier code signs in after a refused request for another', async () => {
  await requestCode('dana@example.com');
  await press('Back');
  family.api.failRoute('POST /auth/code', { code: 'rate_limited' });
  await press('E-mail me a code');
  await press('I already have a code');
  await enterCode(family.api.getLastCode('dana@example.com'));
  expect(screen.getByRole('heading', { name: 'Patients' })).toBeOnTheScreen();
});

test('the address can be corrected after going back', async () => {
  await requestCode('dana@example.org');
  await fill('6-digit code', '12');
  await press('Back');
  await fill('E-mail address', 'dana@example.com');
  await press('E-mail me a code');
  expect(
    screen.getByText('We sent a code to dana@example.com.'),
  ).toBeOnTheScreen();
});

test('a new user enters a display name and reaches the empty state', async () => {
  await requestCode('rose@example.com');
  await enterCode(family.api.getLastCode('rose@example.com'));
  await fill('Your name', 'Rose');
  await press('Continue');
  expect(
    screen.getByText('Add your child or accept an invitation.'),
  ).toBeOnTheScreen();
});

test('an expired session shows a note and prefills the address', async () => {
  await renderApp(family);
  family.api.expireSessions();
  await advanceTime(6000);
  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'dana@example.com',
  );
});

test('an expired session can clear the phone', async () => {
  const { services, adapters } = await renderApp(family);
  await expireSessionWithUnsentEntry(services);
  await press('Clear this phone instead');
  await press('Clear');
  expect(JSON.stringify(adapters.keyValueStorage.getEntries())).not.toContain(
    family.patientId,
  );
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
});

test('a phone that another one signed out says why', async () => {
  await renderApp(family);
  const { token } = family.api.createSession(family.dana.id);
  await family.api.httpAdapter({
    method: 'post',
    url: '/auth/sign-out-others',
    headers: { Authorization: `Bearer ${token}` },
  });
  await advanceTime(6000);
  expect(screen.getByText('This phone was signed out')).toBeOnTheScreen();
});

describe('another address while an expired session has queued mutations', () => {
  async function submitOtherAddress() {
    const { services } = await renderApp(family);
    await expireSessionWithUnsentEntry(services);
    await fill('E-mail address', 'luis@example.com');
    await press('E-mail me a code');
  }

  test('requires confirmation', async () => {
    await submitOtherAddress();
    expect(screen.getByText(/^1 entry has not reached/)).toBeOnTheScreen();
  });

  test('requests no code after a cancellation', async () => {
    await submitOtherAddress();
    await press('Cancel');
    expect(family.api.getRequests()).not.toContain('POST /auth/code');
  });
});

test("another account's passkey requires confirmation while an expired session has queued mutations", async () => {
  family.api.setRoute('POST /auth/passkey/authentication-options', () => ({
    challengeId: 'challenge-1',
    options: { challenge: 'abc' },
  }));
  family.api.setRoute('POST /auth/passkey/authentication', () =>
    family.api.createSession(family.luis.id),
  );
  const passkeyAuthenticator = createFakePasskeyAuthenticator({
    credentialIds: ['credential-1'],
  });
  const { services, store } = await renderApp(family, {
    adapters: { passkeyAuthenticator },
  });
  await expireSessionWithUnsentEntry(services);
  await press('Sign in with a passkey');
  await press('Cancel');
  expect(selectPendingMutations(store.getState())).toHaveLength(1);
});

test('a phone without passkey support has no passkey button', async () => {
  const passkeyAuthenticator = createFakePasskeyAuthenticator({
    isSupported: false,
  });
  await renderApp(family, { user: null, adapters: { passkeyAuthenticator } });
  expect(screen.queryByText('Sign in with a passkey')).toBeNull();
});

test('declining the passkey offer removes it', async () => {
  await requestCode('dana@example.com');
  await enterCode(family.api.getLastCode('dana@example.com'));
  await press('Not now');
  expect(screen.queryByText('Skip the code next time')).toBeNull();
});
