import { Appearance, Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { DARK_COLORS, LIGHT_COLORS } from '../config/colors';
import { AdapterError } from './AdapterError';

function getBrowserOptions() {
  const { header, onHeader } =
    Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return {
    // iOS
    animated: true,
    dismissButtonStyle: 'done',
    modalEnabled: true,
    preferredBarTintColor: header,
    preferredControlTintColor: onHeader,
    // Android
    showInRecents: true,
    showTitle: true,
    toolbarColor: header,
  };
}

async function openInApp(url) {
  try {
    if (!(await InAppBrowser.isAvailable())) {
      return false;
    }
    await InAppBrowser.open(url, getBrowserOptions());
    return true;
  } catch (error) {
    console.warn('InAppBrowser.open failed; using the default browser', error);
    return false;
  }
}

/** Opens an HTTPS address in the app, or else in the default browser. Resolves once it is closed. */
export function createInAppBrowser() {
  let isOpen = false;
  return {
    async openUrl(url) {
      if (!/^https:\/\//i.test(url)) {
        throw new AdapterError('failed', `url must use HTTPS: ${url}`);
      }
      // A second native `open` rejects on iOS and never settles on Android.
      if (isOpen) {
        return;
      }
      isOpen = true;
      try {
        if (!(await openInApp(url))) {
          await Linking.openURL(url);
        }
      } finally {
        isOpen = false;
      }
    },
  };
}
