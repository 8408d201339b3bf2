import QRCode from 'qrcode';

export const QR_COLORS = {
  green: '#0B3B2C',
  black: '#000000',
  blue: '#1D459B',
  purple: '#74278A',
  red: '#9C1F38',
  brown: '#8A3C08',
};
export const QR_BACKGROUND_COLOR = '#FFFFFF';
export const QUIET_ZONE_MODULES = 4;
export const LOGO_PADDING_MODULES = 0.5;

const MIN_EXPORT_PIXELS = 1024;
// The logo hides about 7% of the code; error correction level H restores up to 30%.
const LOGO_WIDTH_RATIO = 0.27;

/**
 * Describes the code of `shortUrl`. Lengths are in modules, and `totalModules` includes the quiet
 * zone. `logo` is a data URI or null.
 */
export function createQrCode({ shortUrl, color, logo }) {
  // The server counts a request with qr=1 as a scan.
  const value = `${shortUrl}?qr=1`;
  const errorCorrectionLevel = logo ? 'H' : 'M';
  const moduleCount = QRCode.create(value, { errorCorrectionLevel }).modules.size;
  const totalModules = moduleCount + 2 * QUIET_ZONE_MODULES;
  // A code has an odd number of modules, so only an odd width is centered on the grid.
  const logoModules = 2 * Math.round((moduleCount * LOGO_WIDTH_RATIO - 1) / 2) + 1;
  return {
    value,
    color,
    errorCorrectionLevel,
    moduleCount,
    totalModules,
    logo: logo && { uri: logo, size: logoModules, offset: (totalModules - logoModules) / 2 },
  };
}

/** The side of an exported image: a whole number of pixels per module keeps the edges sharp. */
export function getExportPixelSize({ totalModules }) {
  return totalModules * Math.ceil(MIN_EXPORT_PIXELS / totalModules);
}

function createLogoMarkup({ uri, size, offset }) {
  const formatSquare = (start, side) =>
    `x="${start}" y="${start}" width="${side}" height="${side}"`;
  const imageSquare = formatSquare(offset + LOGO_PADDING_MODULES, size - 2 * LOGO_PADDING_MODULES);
  // Older design tools read only xlink:href.
  return (
    `<rect ${formatSquare(offset, size)} fill="${QR_BACKGROUND_COLOR}"/>` +
    `<image ${imageSquare} xmlns:xlink="http://www.w3.org/1999/xlink" xlink:href="${uri}"/>`
  );
}

export async function createQrSvg(qrCode) {
  const svg = await QRCode.toString(qrCode.value, {
    type: 'svg',
    width: getExportPixelSize(qrCode),
    margin: QUIET_ZONE_MODULES,
    errorCorrectionLevel: qrCode.errorCorrectionLevel,
    color: { dark: qrCode.color, light: QR_BACKGROUND_COLOR },
  });
  return qrCode.logo ? svg.replace('</svg>', `${createLogoMarkup(qrCode.logo)}</svg>`) : svg;
}

export function createQrFileName(shortUrl, extension) {
  return `qr-${shortUrl.split('/').pop()}.${extension}`;
}
