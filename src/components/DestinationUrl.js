import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';

import { removeScheme } from '../utils/displayUrl';
import { FirstLineIcon } from './FirstLineIcon';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';

/** The destination, shown under its short URL. */
export function DestinationUrl({ longUrl, numberOfLines = 1, trailing }) {
  return (
    <View style={styles.row}>
      <FirstLineIcon
        script="latin"
        textVariant="caption"
        icon={CornerDownRight}
        color="textSecondary"
        size={sizes.smallIcon}
        isDirectional
      />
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
  url: { flexShrink: 1, minWidth: 0 },
  trailing: { alignSelf: 'center', paddingStart: spacing.xs },
});
