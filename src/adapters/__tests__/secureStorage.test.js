import { createSecureStorage } from '../secureStorage';
import {
  credentialsByService,
  getGenericPassword,
  setGenericPassword,
} from './support/keychainMock';

jest.mock('react-native-keychain', () => require('./support/keychainMock'));

function createStorage(installationId = 'installation-1') {
  return createSecureStorage({ getInstallationId: async () => installationId });
}

beforeEach(() => credentialsByService.clear());

test('getToken resolves null for an empty keychain', async () => {
  expect(await createStorage().getToken()).toBeNull();
});

test('a token survives a restart', async () => {
  await createStorage().setToken('token');
  expect(await createStorage().getToken()).toBe('token');
});

test('clearToken removes the token', async () => {
  const storage = createStorage();
  await storage.setToken('token');
  await storage.clearToken();
  expect(await storage.getToken()).toBeNull();
});

test('the token is readable after the first unlock, on this device only', async () => {
  await createStorage().setToken('token');
  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: expect.any(String),
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test("a reinstall discards the previous installation's token", async () => {
  await createStorage().setToken('token');
  expect(await createStorage('installation-2').getToken()).toBeNull();
  expect(credentialsByService.size).toBe(0);
});

test('a locked keychain rejects and keeps the token', async () => {
  const storage = createStorage();
  await storage.setToken('token');
  const error = { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' };
  getGenericPassword.mockRejectedValueOnce(error);
  await expect(storage.getToken()).rejects.toBe(error);
  expect(await storage.getToken()).toBe('token');
});

test('an unreadable installation id rejects and keeps the token', async () => {
  await createStorage().setToken('token');
  const storage = createSecureStorage({
    getInstallationId: () => Promise.reject(new Error('locked')),
  });
  await expect(storage.getToken()).rejects.toThrow('locked');
  expect(credentialsByService.size).toBe(1);
});

test('an invalidated key reads as no token', async () => {
  getGenericPassword.mockRejectedValueOnce({ code: 'E_AUTH_INVALIDATED' });
  expect(await createStorage().getToken()).toBeNull();
});

test('setToken rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(createStorage().setToken('token')).rejects.toMatchObject({
    code: 'failed',
  });
});
