import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useUrlActions } from '../../components/useUrlActions';

/** One field of a DNS record. Pressing it copies `value`. */
export function RecordField({ label, value }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText } = useUrlActions();
  return (
    <Touchable
      aria-label={t('domains.record.copy', { label, value })}
      onPress={() => copyText(value)}
      style={styles.field}
    >
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text weight={500} isLtr style={styles.value}>
          {value}
        </Text>
      </View>
      <Icon icon={Copy} size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  labels: { flex: 1 },
  value: { fontSize: 14 },
}));
