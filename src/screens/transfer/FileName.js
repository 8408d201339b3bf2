import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';

export function FileName({ name }) {
  return (
    <View style={styles.row}>
      <Icon icon={FileText} color="textSecondary" size={sizes.smallIcon} />
      <Text
        variant="caption"
        weight={500}
        color="textSecondary"
        isLtr
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
