import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

/**
 * A row of a `ListGroup` or a `Card`; a button if it has `onPress`.
 * `leading` replaces the icon. `trailing` replaces the chevron, and null removes it.
 */
export function ListRow({
  icon,
  leading,
  label,
  description,
  value,
  trailing,
  isDestructive = false,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  return (
    <Container style={[styles.row, props.disabled && styles.disabled]} {...props}>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.labels}>
        <View style={styles.firstLine}>
          <Text
            color={isDestructive ? 'danger' : 'text'}
            weight={description ? 500 : 400}
            style={styles.label}
          >
            {label}
          </Text>
          {Boolean(value) && <Text color="textSecondary">{value}</Text>}
        </View>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} isDirectional />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
  labels: { flex: 1 },
  // With large text, the value moves below the label.
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
