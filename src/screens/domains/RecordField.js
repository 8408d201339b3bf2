import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useUrlActions } from '../../components/useUrlActions';

/** One field of a DNS record. Pressing it copies `value`. */
export function RecordField({ label, value }) {
  const { t } = useTranslation();
  const { copyText } = useUrlActions();
  return (
    <FieldFrame
      aria-label={t('domains.record.copy', { label, value })}
      onPress={() => copyText(value)}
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
  value: { fontSize: 14 },
});
