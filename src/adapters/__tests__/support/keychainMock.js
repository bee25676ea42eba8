// An in-memory react-native-keychain.

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const ERROR_CODE = { AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' };

export const credentialsByService = new Map();

export const getGenericPassword = jest.fn(
  async ({ service }) => credentialsByService.get(service) ?? false,
);

export const setGenericPassword = jest.fn(
  async (username, password, { service }) => {
    credentialsByService.set(service, { username, password });
    return { service };
  },
);

export const resetGenericPassword = async ({ service }) =>
  credentialsByService.delete(service);
