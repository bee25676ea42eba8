import { createFakeBackgroundScheduler } from './backgroundScheduler';
import { createFakeClock } from './clock';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeFileSystem } from './fileSystem';
import { createFakeHapticFeedback } from './hapticFeedback';
import { createFakeInAppBrowser } from './inAppBrowser';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeNetworkMonitor } from './networkMonitor';
import { createFakePasskeyAuthenticator } from './passkeyAuthenticator';
import { createFakePdfRenderer } from './pdfRenderer';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePushGateway } from './pushGateway';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeShareSheet } from './shareSheet';
import { createFakeStatusBar } from './statusBar';
import { createFakeSystemLinks } from './systemLinks';

/**
 * Returns a fake for each adapter except `httpAdapter` and the `DateTimePicker` component, so it
 * also runs in plain Node. Any other option replaces the adapter of its name.
 */
export function createFakeServiceAdapters({
  platform = 'ios',
  clock = createFakeClock(),
  keyValueStorage = createFakeKeyValueStorage(),
  ...overrides
} = {}) {
  return {
    apiBaseUrl: 'http://localhost',
    clock,
    keyValueStorage,
    backgroundScheduler: createFakeBackgroundScheduler(),
    deviceCalendar: createFakeDeviceCalendar({ platform, clock }),
    fileSystem: createFakeFileSystem(),
    hapticFeedback: createFakeHapticFeedback(),
    inAppBrowser: createFakeInAppBrowser(),
    localNotifications: createFakeLocalNotifications({ platform, clock }),
    networkMonitor: createFakeNetworkMonitor(),
    passkeyAuthenticator: createFakePasskeyAuthenticator(),
    pdfRenderer: createFakePdfRenderer(),
    photoPicker: createFakePhotoPicker(),
    pushGateway: createFakePushGateway({ keyValueStorage }),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
    statusBar: createFakeStatusBar(),
    systemLinks: createFakeSystemLinks(),
    ...overrides,
  };
}
