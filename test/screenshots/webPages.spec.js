import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from '../e2e/support/apiServer';
import { test } from './support/fixtures';

/** Returns `{notices, mails}`, each of which maps a name to its HTML. */
async function renderSamples(locale) {
  const commandArguments = ['-m', 'dev.sample_pages', locale.split('-')[0]];
  const { stdout } = await promisify(execFile)('.venv/bin/python', commandArguments, {
    cwd: SERVER_DIRECTORY,
  });
  return JSON.parse(stdout);
}

for (const [group, prefix] of Object.entries({ notices: 'page', mails: 'mail' })) {
  test(`all ${group}`, async ({ page, locale, capture }) => {
    const samples = await renderSamples(locale);
    for (const [name, html] of Object.entries(samples[group])) {
      await page.setContent(html);
      await capture(`${prefix}-${name.replaceAll('_', '-')}`, { fullPage: true });
    }
  });
}

// The legal pages exist in two languages.
for (const locale of ['en', 'es']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('legal pages', async ({ page, server, capture }) => {
      for (const name of ['privacy', 'terms']) {
        await page.goto(`${server.url}/app/${name}`);
        await capture(`page-${name}-${locale}`, { fullPage: true });
      }
    });
  });
}

test('unknown link on a desktop', async ({ page, server, capture }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${server.url}/unknown`);
  await capture('page-not-found-desktop');
});

test('report page', async ({ page, server, capture }) => {
  await page.goto(`${server.url}/app/report?url=atajo.example/unknown`);
  await capture('page-report', { fullPage: true });

  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capture('page-report-error', { fullPage: true });
});

test('deletion page', async ({ page, server, member, capture }) => {
  await page.goto(`${server.url}/app/delete-account`);
  await capture('page-delete-account', { fullPage: true });

  await page.locator('#email').fill(member.email);
  await page.getByRole('button').click();
  await page.locator('#code').fill('48291');
  await capture('page-delete-account-code', { fullPage: true });

  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capture('page-delete-account-wrong-code', { fullPage: true });
});
