import { createPlaywrightConfig } from '../../e2e/support/playwrightConfig.js';

export default createPlaywrightConfig({
  testMatch: '*.scenes.js',
  timeout: 300000,
});
