import { createCallRecorder } from './createCallRecorder';

/** Records each haptic. */
export function createFakeHapticFeedback(options) {
  return createCallRecorder(
    {
      notifySuccess: () => ({}),
      notifyWarning: () => ({}),
      notifySelection: () => ({}),
    },
    options,
  );
}
