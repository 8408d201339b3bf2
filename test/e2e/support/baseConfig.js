import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell starts faster, because it has no browser interface.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) => directories.map((item) => path.join(item, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new Error(`Set CHROMIUM_PATH, or put one of ${CHROMIUM_NAMES.join(', ')} on PATH.`);
  }
  return executablePath;
}

/** The Playwright settings that the end-to-end tests and the screenshots share. */
export const baseConfig = {
  testMatch: '*.spec.js',
  globalSetup: path.join(__dirname, 'startServers.js'),
  outputDir: path.join(__dirname, '../../../test-results'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // Emulating a GPU is slower than drawing without one. No host name resolves.
      args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Guayaquil',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
