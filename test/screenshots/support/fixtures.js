import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { authenticateMember, test as baseTest, expect } from '../../e2e/support/fixtures';
import { createTranslator } from './translations';

export { expect };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const DEMO_CREDENTIALS = { email: 'hello@cafeandino.example', password: 'atajo-demo' };
const SERIOUS_IMPACTS = ['serious', 'critical'];
// A phone scrolls by touch, and its app has no document title.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'document-title'];

// Messages from the browser and from libraries, which our code cannot prevent.
const IGNORED_MESSAGE_PATTERNS = [
  /^Failed to load resource/,
  // The development bundle looks for Metro.
  /^WebSocket connection to '.*\/(hot|message)' failed/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(BROWSER_ONLY_RULES)
    // React Navigation marks covered screens as hidden, and a phone keeps focus out of them.
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Waits until fonts and images have loaded and two consecutive frames are the same. */
async function waitUntilStable(page) {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image on a covered screen would never load.
    images.forEach((image) => image.setAttribute('loading', 'eager'));
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
  let previousFrame = Buffer.alloc(0);
  await expect
    .poll(async () => {
      const frame = await page.screenshot({ animations: 'disabled', scale: 'css' });
      const isStable = frame.equals(previousFrame);
      previousFrame = frame;
      return isStable;
    })
    .toBe(true);
}

/** Runs in the page. Returns how much taller than its scroll view the visible content is. */
function measureScrollOverflow() {
  const overflows = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

export const test = baseTest.extend({
  // Thumbnails have the address of the short link host, which does not exist.
  page: async ({ page, server }, provide) => {
    await page.route(`${process.env.SHORT_BASE_URL}/app/thumbnails/*`, async (route) => {
      const { pathname } = new URL(route.request().url());
      await route.fulfill({ response: await route.fetch({ url: server.url + pathname }) });
    });
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  /** The seeded account. Tests share it, so a test that changes data uses `member`. */
  demoMember: [
    async ({ playwright }, provide) =>
      provide(await authenticateMember(playwright, '/api/auth/login', DEMO_CREDENTIALS)),
    { scope: 'worker' },
  ],

  /** Translates in the language of the running variant. */
  t: async ({ locale }, provide) => provide(await createTranslator(locale.split('-')[0])),

  /** `capture(name, {fullPage})` saves screenshots/<variant>/<name>.png and checks it with axe. */
  capture: async ({ page }, provide, testInfo) => {
    const warnings = [];
    page.on('console', (message) => {
      const isIgnored = IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
      if (['warning', 'error'].includes(message.type()) && !isIgnored) {
        warnings.push(message.text().slice(0, 500));
      }
    });

    await provide(async (name, { fullPage = false } = {}) => {
      const viewport = page.viewportSize();
      await waitUntilStable(page);
      // The app scrolls inside a view, which Playwright's `fullPage` does not expand.
      const overflow = fullPage ? await page.evaluate(measureScrollOverflow) : 0;
      if (overflow > 0) {
        await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
        await waitUntilStable(page);
      }
      const filePath = path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`);
      await page.screenshot({ path: filePath, animations: 'disabled', fullPage });
      expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
      await page.setViewportSize(viewport);
    });
    expect(warnings, 'console warnings').toEqual([]);
  },
});
