import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

/** `message` is a translation key, as in a validation schema, or text that is already translated. */
export function FieldError({ message }) {
  const { t, i18n } = useTranslation();
  const text = message && i18n.exists(message) ? t(message) : message;
  useAnnouncement(text);

  if (!text) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={sizes.smallIcon} />
      <Text variant="caption" color="danger" weight={500} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
