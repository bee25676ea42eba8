import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';
import { createFakeServiceAdapters } from '../../dev/fakes/createFakeServiceAdapters';
import { installXmlHttpRequestMock } from '../adapters/__tests__/support/installXmlHttpRequestMock';
import { credentialsByService } from '../adapters/__tests__/support/keychainMock';
import { resetFileSystem } from '../adapters/__tests__/support/reactNativeFsMock';

// Only libraries are mocked. index.js, the adapters, the services and the screens are the phone's.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../adapters/__tests__/support/reactNativeFsMock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: () => jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-calendar-events', () => ({
  checkPermissions: async () => 'undetermined',
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-inappbrowser-reborn', () => ({}));
jest.mock('react-native-keychain', () =>
  require('../adapters/__tests__/support/keychainMock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => true },
}));
jest.mock('react-native-share', () => ({}));
jest.mock('../config/buildSettings', () => ({
  CONFIGURED_API_URL: 'https://goldcrest.invalid',
}));

const USER = {
  id: 'user-1',
  email: 'user@goldcrest.invalid',
  displayName: 'Ana',
};
const RESPONSE_BODIES = {
  'https://goldcrest.invalid/auth/verify': {
    token: 'session-token',
    user: USER,
  },
  'https://goldcrest.invalid/patients': {
    patients: [],
    invitations: [],
    notifications: [],
    databaseEpoch: 'epoch-1',
  },
};

let requests;
let componentName;
let Root;
let services;
let adapters;

function runBackgroundEvent(taskId) {
  if (Platform.OS === 'android') {
    const [runHeadlessTask] =
      BackgroundFetch.registerHeadlessTask.mock.lastCall;
    return runHeadlessTask({ taskId, timeout: false });
  }
  const [, emitFetch] = BackgroundFetch.configure.mock.lastCall;
  return emitFetch(taskId);
}

async function signIn() {
  await services.lifecycle.launch();
  await services.session.verifyCode({ email: USER.email, code: '123456' });
  await services.sync.syncNow();
}

beforeAll(() => {
  jest.useFakeTimers();
  resetFileSystem();
  // The library's mock resolves a bare notification; the library resolves `{notification}` or null.
  notifee.getInitialNotification.mockResolvedValue(null);
  requests = installXmlHttpRequestMock(({ url }) => RESPONSE_BODIES[url] ?? {});
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getComponent] = registerComponent.mock.lastCall;
  componentName = name;
  Root = getComponent();
  ({ services, adapters } = Root().props);
});

afterAll(() => services.lifecycle.dispose());

test('the root component has the name that the native projects start', () => {
  expect(componentName).toBe('Goldcrest');
});

test('the native and the fake adapters have the same names', () => {
  const expectedNames = [
    ...Object.keys(createFakeServiceAdapters()),
    'httpAdapter',
    'DateTimePicker',
  ];
  expect(Object.keys(adapters).sort()).toEqual(expectedNames.sort());
});

test('a first launch renders the sign-in screen', async () => {
  render(<Root />);
  expect(
    await screen.findByText('E-mail me a code', {}, { timeout: 30000 }),
  ).toBeOnTheScreen();
});

describe('signed in', () => {
  beforeEach(signIn);
  afterEach(() => services.session.signOut());

  test('the session token is in the keychain', () => {
    expect([...credentialsByService.values()]).toMatchObject([
      { password: 'session-token' },
    ]);
  });

  test('a background event polls the configured server without a mounted App', async () => {
    requests.length = 0;
    await runBackgroundEvent('task-1');
    expect(requests).toContainEqual(
      expect.objectContaining({
        url: 'https://goldcrest.invalid/patients',
        headers: expect.objectContaining({
          Authorization: 'Bearer session-token',
        }),
      }),
    );
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });
});
