// Without this mock, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and react-native-modal use InteractionManager, whose first access logs a
// deprecation warning. Accessing it here keeps that warning out of each test file's output.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
Reflect.get(require('react-native'), 'InteractionManager');
consoleWarn.mockRestore();

// The app's own iOS module, ios/Goldcrest/StatusBarStyle.m.
require('react-native').NativeModules.StatusBarStyle = {
  setLightContent: jest.fn(),
};
