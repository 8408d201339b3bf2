import { StyleSheet, View } from 'react-native';

import { useFontScale } from './fontScale';
import { sizes, spacing } from './theme/tokens';

const MIN_TEXT_WIDTH = 130;
const ICON_COLUMN_WIDTH = sizes.icon + spacing.sm;

/** A message and its `action`, which moves below it if that leaves the message too narrow. */
export function MessageRow({ icon, action, style, children }) {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale() + (icon ? ICON_COLUMN_WIDTH : 0);
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.message, { flexBasis }]}>
        {icon}
        <View style={styles.text}>{children}</View>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  // The action's touch target extends into the row's padding.
  action: { maxWidth: '100%', marginVertical: -spacing.sm },
});
