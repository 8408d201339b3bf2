import { expect, test } from './support/fixtures';

/** Chooses a file as Excel saves it in Spanish: semicolons, CRLF and Windows-1252. */
async function chooseFile({ app, page }, shortUrl) {
  const text = `Link;Title;Destination URL\r\n${shortUrl};Menú;https://example.org/menu\r\n`;
  const file = { name: 'bitly.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(file);
}

test('an imported link appears in My links', async ({ app, page, member }) => {
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page }, `bit.ly/${member.user.username}`);

  await app.getByRole('button', { name: 'Import 1 link' }).click();
  await app.getByRole('button', { name: 'Show my links' }).click();

  await expect(app.getByRole('heading', { name: 'My links' })).toBeVisible();
  await expect(app.getByText('Menú')).toBeVisible();
});

test('a link keeps its address on a domain verified from the preview', async ({
  app,
  page,
  member,
}) => {
  const hostname = `go.${member.user.username.replace('_', '-')}.example`;
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page }, `${hostname}/menu`);
  await app.getByRole('button', { name: 'Verify domain' }).click();
  const token = await app.getByText(/^[\da-f]{24}$/).innerText();
  await member.api.put(`/app/dev/dns/${hostname}`, { data: { token } });
  await app.getByRole('button', { name: 'Verify', exact: true }).click();
  await app.getByText('Verified', { exact: true }).waitFor();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('group', { name: `${hostname}/menu` }).waitFor();

  await app.getByRole('button', { name: 'Import 1 link' }).click();
  await app.getByText('1 link imported').waitFor();

  const response = await member.api.get('/menu', { headers: { Host: hostname }, maxRedirects: 0 });
  expect(response.headers().location).toBe('https://example.org/menu');
});

test('export passes the links to the share sheet as CSV', async ({ app, page, member }) => {
  const link = await member.createLink({ longUrl: 'https://example.org/menu', title: '=1+1' });
  await app.open({ member, route: 'ImportExport' });

  await app.getByRole('button', { name: 'Export as CSV' }).click();

  await expect
    .poll(() => page.evaluate(() => window.atajoServices.sharing.sharedFiles[0]?.text ?? ''))
    .toContain(`${link.shortUrl},https://example.org/menu,'=1+1`);
});
