import { Text as NativeText } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { MAX_FONT_SCALE } from './theme/tokens';
import { getTextStyle } from './theme/typography';

// React Native swaps 'left' and 'right' in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' };
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, subtitle: 1.6 };

/**
 * @param {object} props
 * @param {'display'|'title'|'subtitle'|'heading'|'body'|'caption'|'label'} [props.variant]
 * @param {string} [props.color] A palette key.
 * @param {400|500|600|700} [props.weight]
 * @param {'start'|'center'|'end'} [props.align]
 * @param {boolean} [props.isLtr] For URLs, addresses and codes: Latin font, left to right.
 */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  isLtr = false,
  style,
  ...props
}) {
  const { colors, script } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        getTextStyle(isLtr ? 'latin' : script, variant, weight),
        { color: colors[color], textAlign: TEXT_ALIGNMENTS[align] },
        isLtr && { writingDirection: 'ltr' },
        style,
      ]}
      {...props}
    />
  );
}
