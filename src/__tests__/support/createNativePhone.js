import { Platform } from 'react-native';
import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import { installXmlHttpRequestMock } from '../../adapters/__tests__/support/installXmlHttpRequestMock';
import * as keychain from '../../adapters/__tests__/support/keychainMock';
import * as fileSystem from '../../adapters/__tests__/support/reactNativeFsMock';
import { createNotifeeNativeMock } from './createNotifeeNativeMock';

export const API_URL = 'https://goldcrest.invalid';

const SETTLE_MILLISECONDS = 1000;
const NOTIFEE_EVENT_NAME = 'app.notifee.notification-event';

jest.useFakeTimers();
// The whole app is first loaded inside a test, which is slow on a cold transform cache.
jest.setTimeout(180000);

let runningApp = null;
afterEach(terminateApp);

async function terminateApp() {
  runningApp?.testingLibrary.cleanup();
  await runningApp?.services.lifecycle.dispose();
  runningApp = null;
}

/** Returns a mock of each native library, by module name. Their state outlives a process. */
function createLibraryMocks() {
  const storage = createFakeKeyValueStorage();
  keychain.credentialsByService.clear();
  fileSystem.resetFileSystem();
  return {
    '@bam.tech/react-native-image-resizer': {},
    '@dr.pogodin/react-native-fs': fileSystem,
    '@react-native-async-storage/async-storage': {
      createAsyncStorage: () => storage,
    },
    '@react-native-community/datetimepicker': {},
    '@react-native-community/netinfo': {
      configure: jest.fn(),
      addEventListener: () => jest.fn(),
    },
    'react-native-background-fetch': {
      configure: jest.fn(),
      finish: jest.fn(),
      registerHeadlessTask: jest.fn(),
    },
    'react-native-calendar-events': {},
    'react-native-get-random-values': {},
    'react-native-haptic-feedback': { trigger: jest.fn() },
    'react-native-html-to-pdf': {
      async generatePDF({ html, fileName }) {
        const filePath = fileSystem.getTemporaryPath(`${fileName}.pdf`);
        fileSystem.files.set(filePath, html);
        return { filePath };
      },
    },
    'react-native-image-picker': {},
    'react-native-inappbrowser-reborn': {},
    'react-native-keychain': keychain,
    'react-native-localize': {
      getLocales: () => [{ languageTag: 'en-US', countryCode: 'US' }],
      getTemperatureUnit: () => 'fahrenheit',
      getTimeZone: jest.fn(() => 'America/New_York'),
      uses24HourClock: () => false,
    },
    'react-native-passkey': { Passkey: { isSupported: () => true } },
    'react-native-share': { open: jest.fn() },
  };
}

function forwardRequest(api, { method, url, headers, body }) {
  const { pathname, searchParams } = new URL(url);
  const params = Object.fromEntries(searchParams);
  return api.httpAdapter({
    method,
    url: pathname,
    params,
    headers,
    data: body,
  });
}

/** Evaluates index.js in an empty module registry, as a new process does. */
function evaluateEntryPoint({ libraries, notifications }) {
  jest.resetModules();
  // Importing Testing Library reinstalls the fake timers, which resets the system time.
  const now = Date.now();
  const testingLibrary = require('@testing-library/react-native/pure');
  jest.setSystemTime(now);
  for (const [name, library] of Object.entries(libraries)) {
    jest.doMock(name, () => library);
  }
  jest.doMock('../../config/buildSettings', () => ({
    CONFIGURED_API_URL: API_URL,
  }));
  require('../../../jest.setup');
  const reactNative = require('react-native');
  const { AppRegistry, NativeModules } = reactNative;
  NativeModules.NotifeeApiModule = notifications.nativeModule;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../../index');
  const [componentName, getComponent] = registerComponent.mock.lastCall;
  const root = getComponent()();
  return {
    ...root.props,
    componentName,
    root,
    reactNative,
    headlessTasks: Object.fromEntries(registerHeadlessTask.mock.calls),
    testingLibrary,
  };
}

/**
 * Returns a phone on which only the libraries are mocked: index.js, the adapters, the services and
 * the screens are the shipped ones. Its requests go to the in-memory API of `family`.
 */
export function createNativePhone({ api, clock, dana, patientId }) {
  jest.setSystemTime(Date.parse(clock.getNow()));
  const libraries = createLibraryMocks();
  const notifications = createNotifeeNativeMock();
  const requests = installXmlHttpRequestMock(request => {
    clock.setNow(new Date().toISOString());
    return forwardRequest(api, request);
  });

  const settle = () =>
    runningApp.testingLibrary.act(() =>
      jest.advanceTimersByTimeAsync(SETTLE_MILLISECONDS),
    );

  /** Ends the running process and starts another, without mounting the app. */
  async function startProcess() {
    await terminateApp();
    runningApp = evaluateEntryPoint({ libraries, notifications });
    return runningApp;
  }

  return {
    libraries,
    notifications,
    requests,
    startProcess,

    /** Starts a process in which Dana signs in, opens Sam and syncs. */
    async signIn() {
      const { services } = await startProcess();
      await services.lifecycle.launch();
      await services.session.completeSignIn(api.createSession(dana.id));
      await services.settings.updateSettings({ hasOfferedPasskey: true });
      await services.sync.syncNow();
      await services.patients.openPatient(patientId);
      await services.lifecycle.runBackgroundTask();
      return runningApp;
    },

    /** Mounts the root component, and resolves to the screen's queries. */
    async mountApp() {
      const screen = runningApp.testingLibrary.render(runningApp.root);
      await settle();
      await settle();
      return screen;
    },

    async press(name, role = 'button') {
      const { fireEvent, screen } = runningApp.testingLibrary;
      fireEvent.press(screen.getByRole(role, { name }));
      await settle();
    },

    /** Sends a notification event as the library does while the app is not in the foreground. */
    async emitNotificationEvent(event) {
      const { headlessTasks, reactNative } = runningApp;
      if (Platform.OS === 'android') {
        await headlessTasks[NOTIFEE_EVENT_NAME]()(event);
      } else {
        const eventName = `${NOTIFEE_EVENT_NAME}-background`;
        reactNative.DeviceEventEmitter.emit(eventName, event);
        await settle();
      }
    },

    runBackgroundFetch(taskId) {
      const { configure, registerHeadlessTask } =
        libraries['react-native-background-fetch'];
      return Platform.OS === 'android'
        ? registerHeadlessTask.mock.lastCall[0]({ taskId, timeout: false })
        : configure.mock.lastCall[1](taskId);
    },
  };
}
