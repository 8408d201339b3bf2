import {
  createQrCode,
  createQrFileName,
  createQrSvg,
  getExportPixelSize,
  QR_COLORS,
} from '../../../src/screens/qr/qrCode';

const SHORT_URL = 'https://atajo.example/menu';
const LONG_SHORT_URL = `https://enlaces.cafeteria-andina-del-centro.example/${'a'.repeat(30)}`;
const LOGO = 'data:image/png;base64,AAAA';

function createCode(options) {
  return createQrCode({ shortUrl: SHORT_URL, color: QR_COLORS.green, logo: null, ...options });
}

test('the code marks its requests as scans', () => {
  expect(createCode().value).toBe('https://atajo.example/menu?qr=1');
});

test('a logo raises the error correction level', () => {
  expect(createCode({ logo: LOGO }).errorCorrectionLevel).toBe('H');
});

describe.each([SHORT_URL, LONG_SHORT_URL])('the code of %s', (shortUrl) => {
  const qrCode = createCode({ shortUrl, logo: LOGO });

  test('exports at 1,024 pixels or more', () => {
    expect(getExportPixelSize(qrCode)).toBeGreaterThanOrEqual(1024);
  });

  test('exports a whole number of pixels per module', () => {
    expect(getExportPixelSize(qrCode) % qrCode.totalModules).toBe(0);
  });

  test('aligns the logo with the module grid', () => {
    expect(Number.isInteger(qrCode.logo.offset)).toBe(true);
  });

  test('hides under a tenth of its modules behind the logo', () => {
    expect((qrCode.logo.size / qrCode.moduleCount) ** 2).toBeLessThan(0.1);
  });
});

test('the SVG embeds the logo', async () => {
  expect(await createQrSvg(createCode({ logo: LOGO }))).toContain(`xlink:href="${LOGO}"`);
});

test('the file is named after the slug', () => {
  expect(createQrFileName(SHORT_URL, 'png')).toBe('qr-menu.png');
});
