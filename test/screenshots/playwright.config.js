import { defineConfig } from '@playwright/test';

import { baseConfig } from '../e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'german', use: { locale: 'de-DE', viewport: { width: 320, height: 640 } } },
    { name: 'persian', use: { locale: 'fa-IR', direction: 'rtl' } },
  ],
});
