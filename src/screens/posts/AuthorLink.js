import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { formatHandle } from './formatHandle';

/** An avatar and username that open the user's profile. */
export function AuthorLink({ username }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      aria-label={formatHandle(username)}
      onPress={() => navigation.navigate('Profile', { username })}
      style={styles.author}
    >
      <Avatar username={username} />
      <Text variant="heading" isLtr numberOfLines={1} style={styles.handle}>
        {formatHandle(username)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  author: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  handle: { flexShrink: 1 },
});
