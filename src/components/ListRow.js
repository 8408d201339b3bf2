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
        <Text color={isDestructive ? 'danger' : 'text'} weight={description ? 500 : 400}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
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
  value: { maxWidth: '45%' },
});
