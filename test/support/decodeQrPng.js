import { Buffer } from 'node:buffer';

import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Reads a base64 PNG with jsQR, which shares no code with the app's encoder. */
export function decodeQrPng(base64) {
  const { data, width, height } = PNG.sync.read(Buffer.from(base64, 'base64'));
  const result = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  const getPixel = (x, y) => data.subarray((y * width + x) * 4, (y * width + x + 1) * 4);
  return {
    text: result?.data,
    moduleCount: result && 17 + 4 * result.version,
    width,
    height,
    isOpaque: data.every((value, index) => index % 4 !== 3 || value === 255),
    getColor: (x, y) => `#${getPixel(x, y).toString('hex', 0, 3).toUpperCase()}`,
  };
}
