import { createPlaywrightConfig } from './support/playwrightConfig.js';

export default createPlaywrightConfig({ testMatch: '*.spec.js' });
