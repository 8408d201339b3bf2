import { palettes, TILE_COLORS, TONES } from '../../src/components/theme/palettes';

const MIN_CONTRAST_RATIO = 4.5;

/** The relative luminance that WCAG defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const COLOR_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger', 'warning'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ text, background })),
  ),
  ...Object.values(TONES),
  { text: 'onPrimary', background: 'primary' },
  { text: 'onDanger', background: 'danger' },
];

describe.each(['light', 'dark'])('the %s palette', (name) => {
  test.each(COLOR_PAIRS)('has enough contrast for $text on $background', ({ text, background }) => {
    const ratio = getContrastRatio(palettes[name][text], palettes[name][background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(TILE_COLORS)('the tile $background has enough contrast', ({ text, background }) => {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
