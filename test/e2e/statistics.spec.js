import { devices } from '@playwright/test';

import { test as baseTest, expect } from './support/fixtures';

const VISITOR_DEVICES = ['iPhone 15', 'Pixel 7', 'Desktop Firefox'];

const test = baseTest.extend({
  link: async ({ member }, provide) =>
    provide(await member.createLink({ longUrl: 'https://cafe.example/autumn-menu' })),

  /** Opens `link` in a separate browser context that identifies as `deviceName`. */
  visitLink: ({ browser, link }, provide) =>
    provide(async (deviceName) => {
      const visitorPage = await browser.newPage({ userAgent: devices[deviceName].userAgent });
      const destinationRequest = visitorPage.waitForRequest(link.longUrl);
      // The test browser resolves no host name, so it stops at the request for the destination.
      await expect(visitorPage.goto(link.shortUrl)).rejects.toThrow('ERR_NAME_NOT_RESOLVED');
      await destinationRequest;
      await visitorPage.close();
    }),
});

test('acceptance check 5: three visits appear in the total, the graph and the Country tab', async ({
  app,
  member,
  link,
  visitLink,
}) => {
  await app.open({ member, route: ['LinkDetail', { linkId: link.id }] });
  await expect(app.getByText('0 in total')).toBeVisible();

  for (const deviceName of VISITOR_DEVICES) {
    await visitLink(deviceName);
  }

  await expect(app.getByText('3 in total')).toBeVisible();
  await expect(app.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Today, 3 clicks');
  await app.getByRole('tab', { name: 'Country' }).click();
  await expect(app.getByRole('listitem', { name: 'Ecuador, 3 clicks, 100%' })).toBeVisible();
});

test('opening the short link in a browser increments the count on its card', async ({
  app,
  member,
  link,
  visitLink,
}) => {
  await app.open({ member, route: ['MyLinks'] });
  await expect(app.getByRole('button', { name: /0 clicks/ })).toBeVisible();
  await app.navigate('Settings');

  await visitLink(VISITOR_DEVICES[0]);
  await expect
    .poll(async () => (await member.api.get(`/api/links/${link.id}`)).json())
    .toMatchObject({ clicks: 1 });
  await app.navigate('MyLinks');

  await expect(app.getByRole('button', { name: /1 click,/ })).toBeVisible();
});

test('Overview ranks a visited link', async ({ app, member, link, visitLink }) => {
  await visitLink(VISITOR_DEVICES[0]);

  await app.open({ member, route: ['Overview'] });

  await expect(app.getByRole('button', { name: `${link.slug}, 1 click` })).toBeVisible();
});

test('a paused link stops redirecting', async ({ app, member, link, request }) => {
  await app.open({ member, route: ['LinkDetail', { linkId: link.id }] });
  await app.getByRole('button', { name: 'Link options' }).click();

  await app.getByRole('button', { name: 'Pause link' }).click();

  await expect(app.getByText('This link is paused.')).toBeVisible();
  const fetchPage = async () => (await request.get(link.shortUrl, { maxRedirects: 0 })).text();
  await expect.poll(fetchPage).toContain('paused');
});

test('a deleted link returns 410', async ({ app, member, link, request }) => {
  await app.open({ member, route: ['LinkDetail', { linkId: link.id }] });
  await app.getByRole('button', { name: 'Link options' }).click();
  await app.getByRole('button', { name: 'Delete link' }).click();

  await app.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(app.getByText('Link deleted')).toBeVisible();
  const fetchStatus = async () => (await request.get(link.shortUrl, { maxRedirects: 0 })).status();
  await expect.poll(fetchStatus).toBe(410);
});
