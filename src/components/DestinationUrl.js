import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';

import { removeScheme } from '../utils/displayUrl';
import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';
import { getTextStyle } from './theme/typography';

/** The destination, shown under its short URL. */
export function DestinationUrl({ longUrl, numberOfLines = 1, trailing }) {
  const firstLineHeight = getTextStyle('latin', 'caption').lineHeight * useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon icon={CornerDownRight} color="textSecondary" size={sizes.smallIcon} isDirectional />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        isLtr
        numberOfLines={numberOfLines}
        style={styles.url}
      >
        {removeScheme(longUrl)}
      </Text>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
  url: { flexShrink: 1, minWidth: 0 },
  trailing: { alignSelf: 'center', paddingStart: spacing.xs },
});
