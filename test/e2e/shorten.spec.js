import { expect, test } from './support/fixtures';

const COPIED_URL = 'https://example.com/a';

async function listLinks(member) {
  return (await (await member.api.get('/api/links')).json()).items;
}

function readClipboard(page) {
  return page.evaluate(() => window.atajoServices.clipboard.readText());
}

async function submitLink(app, url, slug = '') {
  await app.getByRole('textbox', { name: 'Long link' }).fill(url);
  await app.getByRole('textbox', { name: 'Custom name' }).fill(slug);
  await app.getByRole('button', { name: 'Shorten', exact: true }).click();
}

test('acceptance check 1: a new link is copied and listed', async ({ app, page, member }) => {
  await app.open({ member });

  await submitLink(app, 'example.org/page');

  await expect(app.getByText('Copied')).toBeVisible();
  const shortUrl = await readClipboard(page);
  expect(await listLinks(member)).toMatchObject([
    { longUrl: 'https://example.org/page', shortUrl },
  ]);
  await app.getByRole('tab', { name: 'My links' }).click();
  await expect(app.getByRole('button', { name: /0 clicks/ })).toHaveCount(1);
});

test('acceptance check 2: Undo deletes a link from the clipboard', async ({
  app,
  page,
  member,
}) => {
  await app.open({ member, fakeOptions: { clipboardText: COPIED_URL } });
  await expect(app.getByText('Shortened from clipboard')).toBeVisible();
  expect(await listLinks(member)).toMatchObject([{ longUrl: COPIED_URL, isPublic: false }]);

  await app.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => readClipboard(page)).toBe(COPIED_URL);
  expect(await listLinks(member)).toEqual([]);
});

test('acceptance check 3: a duplicate slug is refused', async ({ app, member }) => {
  // A slug is never reused, so a repeated run needs its own.
  const slug = `promo2025-${member.user.id.slice(0, 8)}`;
  await app.open({ member });
  await submitLink(app, 'example.org/first', slug);
  await expect(app.getByText('Copied')).toBeVisible();

  await submitLink(app, 'example.org/second', slug);

  await expect(app.getByText('That name is taken')).toBeVisible();
});

test('acceptance check 4: an FTP URL is refused', async ({ app, member }) => {
  await app.open({ member });

  await submitLink(app, 'ftp://x.y');

  await expect(app.getByText('Enter a valid web address')).toBeVisible();
  expect(await listLinks(member)).toEqual([]);
});

test('acceptance check 8: a shared URL only fills the field', async ({ app, page, member }) => {
  await app.open({ member, route: 'MyLinks' });

  await page.evaluate((url) => {
    window.atajoServices.shareIntake.receiveText(`Look at this: ${url}.`);
  }, COPIED_URL);

  await expect(app.getByRole('textbox', { name: 'Long link' })).toHaveValue(COPIED_URL);
  expect(await listLinks(member)).toEqual([]);
});

test('a URL shared before sign-in fills the field after it', async ({ app, member }) => {
  await app.open({ fakeOptions: { sharedText: COPIED_URL } });

  await app.getByRole('textbox', { name: 'E-mail' }).fill(member.email);
  await app.getByLabel('Password', { exact: true }).fill(member.password);
  await app.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(app.getByRole('textbox', { name: 'Long link' })).toHaveValue(COPIED_URL);
});
