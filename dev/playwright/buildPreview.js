import path from 'node:path';
import { build } from 'vite';

export const PREVIEW_CONFIG_FILE = path.join(
  import.meta.dirname,
  '../preview/vite.config.js',
);

/** Playwright's global setup: builds the preview once for all workers. */
export default async function buildPreview() {
  await build({ configFile: PREVIEW_CONFIG_FILE, logLevel: 'error' });
}
