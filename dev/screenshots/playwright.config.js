import { createPlaywrightConfig } from '../playwright/playwrightConfig.js';

export default createPlaywrightConfig({
  testMatch: '*.scenes.js',
  timeout: 300000,
});
