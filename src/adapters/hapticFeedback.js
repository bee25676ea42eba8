import { trigger } from 'react-native-haptic-feedback';

/** Short haptics. By the library's defaults they follow the phone's own setting. */
export function createHapticFeedback() {
  return {
    notifySuccess: () => trigger('notificationSuccess'),
    notifyWarning: () => trigger('notificationWarning'),
    notifySelection: () => trigger('selection'),
  };
}
