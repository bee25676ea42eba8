import { Passkey } from 'react-native-passkey';
import { createPasskeyAuthenticator } from '../passkeyAuthenticator';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };
const authenticator = createPasskeyAuthenticator();

describe.each([
  ['createCredential', Passkey.create],
  ['getCredential', Passkey.get],
])('%s', (methodName, libraryMethod) => {
  const runCeremony = () => authenticator[methodName](OPTIONS);

  test('adds clientExtensionResults when the library omits them', async () => {
    libraryMethod.mockResolvedValue({ id: 'a' });
    expect(await runCeremony()).toEqual({
      id: 'a',
      clientExtensionResults: {},
    });
  });

  test('resolves null when the user cancels', async () => {
    libraryMethod.mockRejectedValue({ error: 'UserCancelled' });
    expect(await runCeremony()).toBeNull();
  });

  test.each([
    ['NoCredentials', 'no_credentials'],
    ['CredentialAlreadyExists', 'already_registered'],
    ['NotSupported', 'not_supported'],
    ['NoCreateOption', 'not_supported'],
    ['BadConfiguration', 'failed'],
  ])('maps the rejection %s to the code %s', async (error, code) => {
    libraryMethod.mockRejectedValue({ error, message: 'Details' });
    await expect(runCeremony()).rejects.toMatchObject({
      name: 'AdapterError',
      code,
    });
  });
});
