import { createPlaywrightConfig } from '../dev/playwright/playwrightConfig.js';

export default createPlaywrightConfig({ testMatch: '*.spec.js' });
