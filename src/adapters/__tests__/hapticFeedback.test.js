import { trigger } from 'react-native-haptic-feedback';
import { createHapticFeedback } from '../hapticFeedback';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['notifySuccess', 'notificationSuccess'],
  ['notifyWarning', 'notificationWarning'],
  ['notifySelection', 'selection'],
])('%s triggers the %s haptic', (methodName, hapticType) => {
  createHapticFeedback()[methodName]();
  expect(trigger).toHaveBeenLastCalledWith(hapticType);
});
