import { createCallRecorder } from './createCallRecorder';

/** Records each opened address. */
export function createFakeInAppBrowser(options) {
  return createCallRecorder({ openUrl: url => ({ url }) }, options);
}
