import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeBackgroundScheduler } from './backgroundScheduler';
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
import { createFakeSystemLinks } from './systemLinks';

/** Returns the adapters of one simulated phone. `clock` and `httpAdapter` are required. */
export function createFakeAdapters({
  clock,
  platform = 'ios',
  keyValueStorage = createFakeKeyValueStorage(),
  ...overrides
}) {
  return {
    apiBaseUrl: 'https://api.goldcrest.test',
    clock,
    keyValueStorage,
    secureStorage: createFakeSecureStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    deviceCalendar: createFakeDeviceCalendar({ platform }),
    localNotifications: createFakeLocalNotifications({ platform, clock }),
    pushGateway: createFakePushGateway({ keyValueStorage }),
    passkeyAuthenticator: createFakePasskeyAuthenticator(),
    photoPicker: createFakePhotoPicker(),
    fileSystem: createFakeFileSystem(),
    pdfRenderer: createFakePdfRenderer(),
    shareSheet: createFakeShareSheet(),
    inAppBrowser: createFakeInAppBrowser(),
    systemLinks: createFakeSystemLinks(),
    hapticFeedback: createFakeHapticFeedback(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
