import { expect, test } from './support/fixtures';

test('an imported link appears in My links and redirects', async ({
  app,
  page,
  member,
  server,
}) => {
  const slug = `menu-${member.user.id.slice(0, 8)}`;
  const text = `Link;Title;Destination URL\r\nbit.ly/${slug};Menú;https://example.org/menu\r\n`;
  await app.open({ member, route: ['ImportExport'] });
  const fileChooser = page.waitForEvent('filechooser');

  await app.getByRole('button', { name: 'Choose a file' }).click();
  const file = { name: 'bitly.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
  await (await fileChooser).setFiles(file);
  await app.getByRole('button', { name: 'Import links' }).click();
  await app.getByRole('button', { name: 'Show my links' }).click();

  await expect(app.getByText('Menú')).toBeVisible();
  const response = await page.request.get(`${server.url}/${slug}`, { maxRedirects: 0 });
  expect(response.headers().location).toBe('https://example.org/menu');
});

test('export passes the links to the share sheet as CSV', async ({ app, page, member }) => {
  const link = await member.createLink({ longUrl: 'https://example.org/menu', title: '=1+1' });
  await app.open({ member, route: ['ImportExport'] });

  await app.getByRole('button', { name: 'Export as CSV' }).click();

  await expect
    .poll(() => page.evaluate(() => window.atajoServices.sharing.sharedFiles[0]?.text ?? ''))
    .toContain(`${link.shortUrl},https://example.org/menu,'=1+1`);
});
