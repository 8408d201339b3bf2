import { StyleSheet, View } from 'react-native';

import { splitShortUrl } from '../utils/displayUrl';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

// A longer slug does not fit on one line of a 320-point screen at the subtitle size.
const MAX_SUBTITLE_SLUG_LENGTH = 18;

/**
 * A short URL with its slug emphasized. The 'subtitle' `variant` wraps to show the whole slug. The
 * others keep to one line, and truncate the host before the slug.
 */
export function ShortUrl({
  shortUrl,
  variant = 'caption',
  slugColor = 'text',
  isCentered = false,
}) {
  const { isRtl } = useTheme();
  const { host, slug } = splitShortUrl(shortUrl);
  const isSubtitle = variant === 'subtitle';
  const textProps = {
    variant: isSubtitle && slug.length > MAX_SUBTITLE_SLUG_LENGTH ? 'heading' : variant,
    weight: isSubtitle ? 700 : undefined,
    isLtr: true,
  };
  const slugProps = isSubtitle
    ? { style: styles.wrappingSlug, align: isCentered ? 'center' : 'start' }
    : { style: styles.singleLineSlug, weight: 600, numberOfLines: 1 };

  return (
    <View
      accessible
      role="group"
      aria-label={`${host}/${slug}`}
      style={[
        styles.row,
        isSubtitle && styles.wrappingRow,
        isRtl && styles.rtlRow,
        isCentered && styles.centered,
      ]}
    >
      <Text {...textProps} color="textSecondary" numberOfLines={1} style={styles.host}>
        {host}
      </Text>
      <Text {...textProps} color="textSecondary" style={styles.separator}>
        /
      </Text>
      <Text {...textProps} {...slugProps} color={slugColor}>
        {slug}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrappingRow: { flexWrap: 'wrap' },
  rtlRow: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  // Leaves room for the separator on the host's line.
  host: { flexShrink: 1, maxWidth: '92%' },
  separator: { flexShrink: 0 },
  singleLineSlug: { flexShrink: 0, maxWidth: '82%' },
  wrappingSlug: { maxWidth: '100%' },
});
