import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { useIsTextLarge } from '../../components/fontScale';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { formatHandle } from './formatHandle';

/** An avatar and username that open the user's profile. `caption` goes below the username. */
export function AuthorLink({ username, caption, ...props }) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const handle = formatHandle(username);
  return (
    <Touchable
      role="link"
      aria-label={[handle, caption].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Profile', { username })}
      style={styles.author}
      {...props}
    >
      <Avatar username={username} />
      <View style={styles.labels}>
        <Text variant="heading" isLtr numberOfLines={isTextLarge ? 2 : 1}>
          {handle}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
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
  labels: { flexShrink: 1 },
});
