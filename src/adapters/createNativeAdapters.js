import { getApiBaseUrl } from './apiBaseUrl';
import { createBackgroundScheduler } from './backgroundScheduler';
import { createClock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceCalendar } from './deviceCalendar';
import { createFileSystem } from './fileSystem';
import { createHapticFeedback } from './hapticFeedback';
import { createHttpAdapter } from './httpAdapter';
import { createInAppBrowser } from './inAppBrowser';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocalNotifications } from './localNotifications';
import { createNetworkMonitor } from './networkMonitor';
import { createPasskeyAuthenticator } from './passkeyAuthenticator';
import { createPdfRenderer } from './pdfRenderer';
import { createPhotoPicker } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { createSecureStorage } from './secureStorage';
import { createShareSheet } from './shareSheet';
import { createStatusBar } from './statusBar';
import { createSystemLinks } from './systemLinks';

/** Builds the phone's adapters. Call it once: several of them register process-wide handlers. */
export function createNativeAdapters() {
  const apiBaseUrl = getApiBaseUrl();
  const keyValueStorage = createKeyValueStorage();
  const pushGateway = createPushGateway({ keyValueStorage });
  return {
    apiBaseUrl,
    backgroundScheduler: createBackgroundScheduler(),
    clock: createClock(),
    DateTimePicker,
    deviceCalendar: createDeviceCalendar(),
    fileSystem: createFileSystem(),
    hapticFeedback: createHapticFeedback(),
    httpAdapter: createHttpAdapter(),
    inAppBrowser: createInAppBrowser(),
    keyValueStorage,
    localNotifications: createLocalNotifications(),
    networkMonitor: createNetworkMonitor({ apiBaseUrl }),
    passkeyAuthenticator: createPasskeyAuthenticator(),
    pdfRenderer: createPdfRenderer(),
    photoPicker: createPhotoPicker(),
    pushGateway,
    secureStorage: createSecureStorage({
      getInstallationId: pushGateway.register,
    }),
    shareSheet: createShareSheet(),
    statusBar: createStatusBar(),
    systemLinks: createSystemLinks(),
  };
}
