import { defineConfig } from '@playwright/test';

import { baseConfig } from '../e2e/support/baseConfig';

// Read by the dev server, so that the pictures show this host instead of a loopback address.
process.env.SHORT_BASE_URL = 'https://atajo.example';

export default defineConfig(baseConfig, {
  // One test takes and checks several pictures.
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'german', use: { locale: 'de-DE', viewport: { width: 320, height: 640 } } },
    { name: 'persian', use: { locale: 'fa-IR', direction: 'rtl' } },
  ],
});
