import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';

import { removeScheme } from '../utils/displayUrl';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';

/** The line under a short URL that shows where it leads. */
export function DestinationUrl({ longUrl, numberOfLines = 1 }) {
  return (
    <View style={styles.row}>
      <Icon icon={CornerDownRight} color="textSecondary" size={sizes.smallIcon} isDirectional />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  url: { flexShrink: 1 },
});
