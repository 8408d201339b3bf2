import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from './theme/tokens';

const MIN_MESSAGE_WIDTH = 130;

/** A message and its `action`, which moves below it if that leaves the message too narrow. */
export function MessageRow({ action, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
