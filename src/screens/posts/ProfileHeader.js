import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { formatHandle } from './formatHandle';
import { UnblockButton } from './UnblockButton';

export function ProfileHeader({ username, isBlocked }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Avatar username={username} size={80} />
      <Text
        role="heading"
        variant="subtitle"
        align="center"
        isLtr
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.handle}
      >
        {formatHandle(username)}
      </Text>
      {isBlocked ? (
        <UnblockButton username={username} style={styles.unblockButton} />
      ) : (
        <Text color="textSecondary">{t('posts.profile.subtitle')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xl },
  handle: { maxWidth: '100%', marginTop: spacing.md },
  unblockButton: { marginTop: spacing.md },
});
