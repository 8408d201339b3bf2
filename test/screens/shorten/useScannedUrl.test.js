import { screen } from '@testing-library/react-native';

import { NO_REPLY, OFFLINE } from '../../support/apiStub';
import { buildLink } from '../../support/factories';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { fillField, getUrlField, NEW_URL_LOOKUP, renderShorten } from './renderShorten';

const SCANNED_URL = 'https://example.com/menu';

function scanUrl(scannedUrl = SCANNED_URL) {
  return navigateTo(['Shorten', { scannedUrl }]);
}

test('a scanned URL ignores the slug and the public toggle', async () => {
  const { user, getCreatedFields } = await renderShorten();
  await fillField('Custom name', 'promo2025');
  await user.press(screen.getByRole('switch', { name: 'Public post' }));

  await scanUrl();

  expect(getCreatedFields()).toMatchObject([{ longUrl: SCANNED_URL, slug: null, isPublic: false }]);
});

test('a second scan of the same code is shortened too', async () => {
  const { getCreatedFields } = await renderShorten();
  await scanUrl();

  await scanUrl();

  expect(getCreatedFields()).toHaveLength(2);
});

test("the member's own code opens its Link detail", async () => {
  const link = buildLink({ id: 7 });
  await renderShorten({
    api: {
      'POST /links/lookup': { ...NEW_URL_LOOKUP, isShortUrl: true, link },
      'GET /links/:id': link,
      'GET /links/:id/stats': NO_REPLY,
    },
  });

  await scanUrl(`${link.shortUrl}?qr=1`);

  expect(getCurrentRoute()).toEqual({ name: 'LinkDetail', params: { linkId: 7 } });
});

test('a URL scanned offline fills the field', async () => {
  await renderShorten({ api: { 'POST /links/lookup': OFFLINE } });

  await scanUrl();

  expect(getUrlField()).toHaveDisplayValue(SCANNED_URL);
});
