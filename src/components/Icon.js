import { View } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { sizes } from './theme/tokens';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Lucide icon. `isDirectional` mirrors it in a right-to-left layout. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon, isDirectional = false }) {
  const { colors, isRtl } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRtl && MIRRORED_STYLE}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
