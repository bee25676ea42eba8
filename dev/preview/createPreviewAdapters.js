import { AxiosError, getAdapter } from 'axios';
import { BrowserDateTimePicker } from '../browserAdapters/DateTimePicker';
import { createBrowserFileSystem } from '../browserAdapters/fileSystem';
import { createBrowserKeyValueStorage } from '../browserAdapters/keyValueStorage';
import { createBrowserPasskeyAuthenticator } from '../browserAdapters/passkeyAuthenticator';
import { createBrowserPhotoPicker } from '../browserAdapters/photoPicker';
import { createBrowserSecureStorage } from '../browserAdapters/secureStorage';
import { createFakeClock } from '../fakes/clock';
import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';
import { createFakeDeviceCalendar } from '../fakes/deviceCalendar';
import { createFakeLocalNotifications } from '../fakes/localNotifications';
import { createFakeNetworkMonitor } from '../fakes/networkMonitor';
import { addFakePubchem } from '../fakes/pubchem';

/** Sends real requests to the API, except while the simulated phone is offline. */
function createSwitchableHttpAdapter(networkMonitor) {
  const sendRequest = addFakePubchem(getAdapter('xhr'));
  return async config => {
    if (!networkMonitor.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
}

/**
 * Returns the adapters of one simulated phone. The device state (clock, network, calendar,
 * notifications) starts from `initialDeviceState` and survives a reload.
 */
export function createPreviewAdapters({ deviceName, initialDeviceState }) {
  const storageKey = `goldcrest/${deviceName}/device`;
  const deviceState = {
    platform: 'ios',
    isOnline: true,
    clockOffset: 0,
    uses24HourClock: false,
    ...initialDeviceState,
    ...JSON.parse(localStorage.getItem(storageKey)),
  };
  const { platform } = deviceState;

  const clock = createFakeClock({
    now: new Date(Date.now() + deviceState.clockOffset).toISOString(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: deviceState.uses24HourClock,
    isTicking: true,
  });
  const networkMonitor = createFakeNetworkMonitor();
  networkMonitor.setOnline(deviceState.isOnline);
  const deviceCalendar = createFakeDeviceCalendar({
    platform,
    initialState: deviceState.calendar,
  });
  const localNotifications = createFakeLocalNotifications({
    platform,
    clock,
    initialState: deviceState.notifications,
  });

  window.addEventListener('pagehide', () => {
    const savedState = {
      isOnline: networkMonitor.isOnline(),
      clockOffset:
        Date.parse(clock.getNow()) -
        Date.now() -
        clock.getOffsetMinutes() * 60000,
      calendar: deviceCalendar.getState(),
      notifications: localNotifications.getState(),
    };
    localStorage.setItem(storageKey, JSON.stringify(savedState));
  });

  return createFakeServiceAdapters({
    apiBaseUrl: '/api',
    httpAdapter: createSwitchableHttpAdapter(networkMonitor),
    clock,
    networkMonitor,
    deviceCalendar,
    localNotifications,
    keyValueStorage: createBrowserKeyValueStorage({ deviceName }),
    secureStorage: createBrowserSecureStorage({ deviceName }),
    fileSystem: createBrowserFileSystem({ deviceName }),
    passkeyAuthenticator: createBrowserPasskeyAuthenticator(),
    photoPicker: createBrowserPhotoPicker(),
    DateTimePicker: BrowserDateTimePicker,
  });
}
