import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { spacing } from '../../components/theme/tokens';
import { useIsOnline } from '../../services/api/connectivity';
import { OptionsMenu } from './OptionsMenu';
import { PostCard } from './PostCard';
import { PostCardSkeleton } from './PostCardSkeleton';

/** A `PagedList` of `posts`. The cards share one menu, because a block unmounts its card. */
export function PostList({ posts, ...listProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [menu, setMenu] = useState(null);
  const openMenu = useCallback((post) => setMenu({ post, isOpen: true }), []);
  const renderPost = useCallback(
    ({ item }) => <PostCard post={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  return (
    <>
      {!isOnline && posts?.length > 0 && (
        <View style={styles.banner}>
          <OfflineBanner message={t('posts.offline')} />
        </View>
      )}
      <PagedList
        items={posts}
        renderItem={renderPost}
        skeleton={<PostCardSkeleton />}
        {...listProps}
      />
      {menu && (
        <OptionsMenu
          username={menu.post.username}
          post={menu.post}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
