// Without this mock, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls `onDismiss`, which iOS does once the modal is off screen.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: Modal } = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  );
  class DismissingModal extends Modal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: DismissingModal };
});

// The stack navigator and react-native-modal use InteractionManager, whose first access logs a
// deprecation warning. Accessing it here keeps that warning out of each test file's output.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
Reflect.get(require('react-native'), 'InteractionManager');
consoleWarn.mockRestore();
