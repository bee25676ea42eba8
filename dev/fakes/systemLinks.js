import { createCallRecorder } from './createCallRecorder';

/** Records each link. `failNextCall('callPhoneNumber')` simulates a device without a dialer. */
export function createFakeSystemLinks(options) {
  return createCallRecorder(
    {
      callPhoneNumber: phoneNumber => ({ phoneNumber }),
      openSettings: () => ({}),
      openDateSettings: () => ({}),
    },
    options,
  );
}
