import { Image } from 'expo-image';
import { useState } from 'react';

import { getDisplayHost, getLinkTitle } from '../utils/displayUrl';
import { LetterTile } from './LetterTile';
import { useTheme } from './theme/ThemeProvider';
import { radius, sizes } from './theme/tokens';

/** The preview image of a link or post, or its letter tile if there is none or it fails to load. */
export function Thumbnail({ link, size = sizes.thumbnail }) {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const { previewImageUrl, longUrl } = link;

  if (!previewImageUrl || previewImageUrl === failedUrl) {
    return (
      <LetterTile
        text={getLinkTitle(link)}
        seed={getDisplayHost(longUrl)}
        size={size}
        borderRadius={radius.control}
      />
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={previewImageUrl}
      recyclingKey={previewImageUrl}
      onError={() => setFailedUrl(previewImageUrl)}
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}
