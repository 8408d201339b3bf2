import { StyleSheet, View } from 'react-native';

import { splitShortUrl } from '../utils/displayUrl';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

/** A short URL with its slug emphasized. The host is truncated before the slug is. */
export function ShortUrl({
  shortUrl,
  variant = 'caption',
  slugColor = 'text',
  isCentered = false,
}) {
  const { isRtl } = useTheme();
  const { host, slug } = splitShortUrl(shortUrl);
  const textProps = { variant, isLtr: true, numberOfLines: 1 };
  return (
    <View
      accessible
      role="group"
      aria-label={`${host}/${slug}`}
      style={[styles.row, isRtl && styles.rtlRow, isCentered && styles.centered]}
    >
      <Text {...textProps} color="textSecondary" style={styles.host}>
        {host}
      </Text>
      <Text variant={variant} isLtr color="textSecondary" style={styles.separator}>
        /
      </Text>
      <Text
        {...textProps}
        color={slugColor}
        weight={variant === 'subtitle' ? 700 : 600}
        style={styles.slug}
      >
        {slug}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  rtlRow: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  host: { flexShrink: 1 },
  separator: { flexShrink: 0 },
  slug: { flexShrink: 0, maxWidth: '82%' },
});
