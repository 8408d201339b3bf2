import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../services/providers/SessionProvider';
import { getLinkTitle } from '../../utils/displayUrl';
import { AuthorLink } from './AuthorLink';
import { formatHandle } from './formatHandle';
import { PostPreview } from './PostPreview';
import { useAgeFormatter } from './useAgeFormatter';

/** Its empty area opens Link detail for the post's owner, and the Post screen for anyone else. */
export const PostCard = memo(function PostCard({ post, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const formatAge = useAgeFormatter();
  const title = getLinkTitle(post);
  const age = formatAge(post.publishedAt);

  function openDetails() {
    if (post.username === user?.username) {
      navigation.navigate('LinkDetail', { linkId: post.id });
    } else {
      navigation.navigate('Post', { postId: post.id });
    }
  }

  // An accessible card would hide its buttons from screen readers, so they open the details with
  // the empty button in the header, which also announces the age.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={openDetails}>
      <Card isPadded={false} style={styles.card}>
        <View style={styles.header}>
          <AuthorLink
            username={post.username}
            caption={age}
            aria-label={formatHandle(post.username)}
          />
          <Touchable
            aria-label={`${t('posts.card.details', { title })}, ${age}`}
            onPress={openDetails}
            style={styles.detailsButton}
          />
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={t('posts.card.options', { title })}
            onPress={() => onOpenMenu(post)}
            style={styles.menuButton}
          />
        </View>
        <PostPreview post={post} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  detailsButton: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  menuButton: { marginEnd: -spacing.md },
});
