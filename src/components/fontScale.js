import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MAX_FONT_SCALE } from './theme/tokens';

/** Returns the factor by which the system's text size scales body text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns whether the system's text size is too large for two texts to share a row. */
export function useIsTextLarge() {
  return useFontScale() > COMPACT_FONT_SCALE_LIMIT;
}
