import { expect, test } from './support/fixtures';

const NEW_URL = 'https://example.org/winter';

async function openEditLink(app, member) {
  const link = await member.createLink({ longUrl: 'https://example.org/autumn?lang=es' });
  await app.open({ member, route: ['EditLink', { linkId: link.id }] });
  return link;
}

async function saveAndVisit(app, page, link) {
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('Changes saved')).toBeVisible();
  return (await page.request.get(link.shortUrl, { maxRedirects: 0 })).headers().location;
}

test('a UTM field changes the redirect', async ({ app, page, member }) => {
  const link = await openEditLink(app, member);

  await app.getByRole('textbox', { name: 'Source' }).pressSequentially('shop window');

  expect(await saveAndVisit(app, page, link)).toBe(`${link.longUrl}&utm_source=shop+window`);
});

test('a paused link redirects to its fallback', async ({ app, page, member }) => {
  const link = await openEditLink(app, member);

  await app.getByRole('switch', { name: 'Pause link' }).click();
  await app.getByRole('textbox', { name: 'Fallback link' }).fill(NEW_URL);

  expect(await saveAndVisit(app, page, link)).toBe(NEW_URL);
});

test('a pasted short URL is replaced with its destination', async ({ app, page, member }) => {
  const { shortUrl } = await member.createLink({ longUrl: NEW_URL });
  const link = await openEditLink(app, member);

  await app.getByRole('textbox', { name: 'Destination' }).fill(shortUrl);

  await expect(app.getByRole('textbox', { name: 'Destination' })).toHaveValue(NEW_URL);
  expect(await saveAndVisit(app, page, link)).toBe(NEW_URL);
});
