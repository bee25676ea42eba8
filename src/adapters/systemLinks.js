import { Linking, Platform } from 'react-native';
import { toDialString } from '../domain/format/phoneNumbers';
import { AdapterError } from './AdapterError';

/** Opens the dialer and the device settings. A call rejects on a device without a dialer. */
export function createSystemLinks() {
  return {
    async callPhoneNumber(phoneNumber) {
      const dialString = toDialString(phoneNumber);
      if (!dialString) {
        throw new AdapterError('failed', 'phoneNumber holds no number to dial');
      }
      await Linking.openURL(`tel:${dialString}`);
    },
    openSettings: () => Linking.openSettings(),
    // iOS has no public link to Date & Time.
    openDateSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.DATE_SETTINGS')
        : Linking.openSettings(),
  };
}
