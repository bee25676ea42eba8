import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Returns the Playwright settings that the end-to-end tests, screenshots and benchmarks share. */
export function createPlaywrightConfig(overrides) {
  return {
    globalSetup: path.join(import.meta.dirname, 'buildPreview.js'),
    outputDir: path.join(import.meta.dirname, '../../output/playwright'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 120000,
    expect: { timeout: 15000 },
    reporter: 'list',
    use: {
      actionTimeout: 15000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        // No test reaches a host other than this machine.
        args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
      },
    },
    ...overrides,
  };
}
