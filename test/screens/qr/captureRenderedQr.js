import { Buffer } from 'node:buffer';

import { screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import Svg, { Path } from 'react-native-svg';

import { QrImage } from '../../../src/screens/qr/QrImage';

const STROKE_PATTERN = /M(\S+) (\S+) L(\S+)/g;
// Decoding a full-size image is slow in Jest's sandbox; the end-to-end tests do that.
const PIXELS_PER_MODULE = 3;

/** A fake of the native capture. Rasterizes the horizontal strokes that `viewRef` renders. */
export async function captureRenderedQr(viewRef) {
  const image = screen.UNSAFE_getAllByType(QrImage).find(({ props }) => props.ref === viewRef);
  const svg = image.findByType(Svg).props;
  const { d, stroke, strokeWidth } = image.findByType(Path).props;
  const [origin, , viewBoxSize] = svg.viewBox.split(' ').map(Number);
  const pixelSize = Math.round(viewBoxSize / strokeWidth) * PIXELS_PER_MODULE;
  const toPixels = (value) => Math.round(((value - origin) * pixelSize) / viewBoxSize);

  const png = new PNG({ width: pixelSize, height: pixelSize });
  png.data.fill(255);
  const color = Buffer.from(`${stroke.slice(1)}ff`, 'hex');
  for (const match of d.matchAll(STROKE_PATTERN)) {
    const [startX, centerY, endX] = match.slice(1).map(Number);
    const endRow = toPixels(centerY + strokeWidth / 2);
    for (let row = toPixels(centerY - strokeWidth / 2); row < endRow; row += 1) {
      const rowOffset = row * pixelSize;
      png.data.fill(color, (rowOffset + toPixels(startX)) * 4, (rowOffset + toPixels(endX)) * 4);
    }
  }
  return PNG.sync.write(png).toString('base64');
}
