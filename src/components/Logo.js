import Svg, { Path, Rect } from 'react-native-svg';

import { palettes } from './theme/palettes';

export function Logo({ size = 44 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={palettes.light.accent} />
      <Path
        d="M17 48V38a12 12 0 0 1 12-12h18M37 15l11 11-11 11"
        fill="none"
        stroke={palettes.light.hero}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
