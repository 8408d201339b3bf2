import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';

export function AccountCard({ user, onPress }) {
  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.row}>
        <Avatar username={user.username} size={sizes.thumbnail} />
        <View style={styles.names}>
          <Text variant="heading" isLtr numberOfLines={1}>
            @{user.username}
          </Text>
          {user.email && (
            <Text variant="caption" color="textSecondary" isLtr numberOfLines={1}>
              {user.email}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} isDirectional />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: spacing.lg,
  },
  names: { flex: 1 },
});
