import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';

import { removeScheme } from '../utils/displayUrl';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';

/** The destination, shown under its short URL. */
export function DestinationUrl({ longUrl, numberOfLines = 1 }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  // Aligns the icon with the first line.
  icon: { paddingTop: 2 },
  url: { flexShrink: 1 },
});
