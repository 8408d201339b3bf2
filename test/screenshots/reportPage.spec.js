import { test } from './support/fixtures';

test('the report page for visitors', async ({ page, server, demoMember, capture }) => {
  const [link] = (await (await demoMember.api.get('/api/links')).json()).items;
  await page.goto(`${server.url}/app/report?url=atajo.example/unknown`);
  await capture('page-report', { fullPage: true });
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capture('page-report-error', { fullPage: true });
  await page.locator('#url').fill(link.shortUrl);
  await page.getByRole('button').click();
  await page.locator('form').waitFor({ state: 'detached' });
  await capture('page-report-sent');
});
