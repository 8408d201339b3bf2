import { PNG } from 'pngjs';

import { decodeQrPng } from '../support/decodeQrPng';
import { expect, test } from './support/fixtures';

const COLORS = {
  Green: '#0B3B2C',
  Black: '#000000',
  Blue: '#1D459B',
  Purple: '#74278A',
  Red: '#9C1F38',
  Brown: '#8A3C08',
};
const SHORT_URLS = {
  short: 'https://atajo.example/menu',
  long: 'https://enlaces.cafeteria-andina.example/Menu_de_otono-2027-con-precios',
};
const QUIET_ZONE_MODULES = 4;

/** A black and white checkerboard, which a decoder can mistake for modules. */
function createLogoFile() {
  const png = new PNG({ width: 800, height: 800 });
  for (let index = 0; index < png.width * png.height; index += 1) {
    const [column, row] = [index % png.width, index / png.width].map((n) => Math.floor(n / 100));
    png.data.writeUInt32BE((column + row) % 2 ? 0xffffffff : 0x000000ff, index * 4);
  }
  return { name: 'logo.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

async function addLogo({ app, page }) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Add a logo' }).click();
  await (await fileChooser).setFiles(createLogoFile());
  await expect(app.getByRole('button', { name: 'Remove the logo' })).toBeVisible();
}

async function takeSharedFile(page) {
  const file = await page.waitForFunction(() => window.atajoServices.sharing.sharedFiles.pop());
  return file.jsonValue();
}

async function exportPng({ app, page }) {
  await app.getByRole('button', { name: 'Share', exact: true }).click();
  return decodeQrPng((await takeSharedFile(page)).base64);
}

async function exportSvg({ app, page }) {
  await app.getByRole('button', { name: /Share as SVG/ }).click();
  const base64 = await page.evaluate(
    async ({ text, mimeType }) => {
      const image = new Image();
      image.src = `data:${mimeType},${encodeURIComponent(text)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: image.width, height: image.height });
      canvas.getContext('2d').drawImage(image, 0, 0);
      return canvas.toDataURL().split(',')[1];
    },
    await takeSharedFile(page),
  );
  return decodeQrPng(base64);
}

/** Samples the diagonal on both sides of the quiet zone's edge, where a finder pattern starts. */
function describeImage(image) {
  const moduleSize = image.width / (image.moduleCount + 2 * QUIET_ZONE_MODULES);
  const edge = Math.round(QUIET_ZONE_MODULES * moduleSize);
  return {
    text: image.text,
    isLargeEnough: image.width >= 1024 && image.height === image.width,
    isOpaque: image.isOpaque,
    quietZoneColor: image.getColor(edge - 2, edge - 2),
    moduleColor: image.getColor(edge + 2, edge + 2),
  };
}

test('acceptance check 6: the shared PNG redirects to the destination', async ({
  app,
  page,
  member,
  request,
}) => {
  const link = await member.createLink({ longUrl: 'https://example.com/menu' });
  await app.open({ member, route: ['LinkDetail', { linkId: link.id }] });
  await app.getByRole('button', { name: 'QR', exact: true }).click();

  const { text } = await exportPng({ app, page });

  const response = await request.get(text, { maxRedirects: 0 });
  expect(response.headers().location).toBe('https://example.com/menu');
});

test('an exported code redirects to a destination that is changed later', async ({
  app,
  page,
  member,
  request,
}) => {
  await app.open({ member });
  await app.getByRole('textbox', { name: 'Long link' }).fill('example.com/autumn');
  await app.getByRole('button', { name: 'Shorten', exact: true }).click();
  await app.getByRole('button', { name: 'QR', exact: true }).click();
  const { text } = await exportPng({ app, page });
  const [link] = (await (await member.api.get('/api/links')).json()).items;
  await app.navigate('EditLink', { linkId: link.id });

  await app.getByRole('textbox', { name: 'Destination' }).fill('example.com/winter');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await request.get(text, { maxRedirects: 0 })).headers().location)
    .toBe('https://example.com/winter');
});

const EXPORT_CASES = [
  { colorScheme: 'light', urlLength: 'short', hasLogo: false },
  { colorScheme: 'dark', urlLength: 'long', hasLogo: false },
  { colorScheme: 'dark', urlLength: 'short', hasLogo: true },
  { colorScheme: 'light', urlLength: 'long', hasLogo: true },
];

for (const [format, exportImage] of Object.entries({ PNG: exportPng, SVG: exportSvg })) {
  for (const { colorScheme, urlLength, hasLogo } of EXPORT_CASES) {
    const description = `${urlLength} URL, ${hasLogo ? 'logo' : 'no logo'}, ${colorScheme} theme`;

    test(`the ${format} decodes in every color: ${description}`, async ({ app, page }) => {
      const shortUrl = SHORT_URLS[urlLength];
      await page.emulateMedia({ colorScheme });
      await app.open({ route: ['Qr', { shortUrl }] });
      if (hasLogo) {
        await addLogo({ app, page });
      }

      for (const [name, moduleColor] of Object.entries(COLORS)) {
        await app.getByRole('radio', { name }).click();

        expect(describeImage(await exportImage({ app, page }))).toEqual({
          text: `${shortUrl}?qr=1`,
          isLargeEnough: true,
          isOpaque: true,
          quietZoneColor: '#FFFFFF',
          moduleColor,
        });
      }
    });
  }
}
