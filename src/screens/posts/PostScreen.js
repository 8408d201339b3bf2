import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSession } from '../../services/providers/SessionProvider';
import { usePost } from '../../services/queries/posts';
import { getLinkTitle } from '../../utils/displayUrl';
import { OptionsMenu } from './OptionsMenu';
import { PostCardSkeleton } from './PostCardSkeleton';
import { PostDetails } from './PostDetails';
import { SignInPrompt } from './SignInPrompt';

export function PostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { data: post, error, refetch } = usePost(route.params.postId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const screenProps = { title: t('posts.post.title'), footer: !user && <SignInPrompt /> };

  if (error?.code === 'post_not_found') {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={Unlink}
          title={t('posts.post.missingTitle')}
          message={t('posts.post.missingMessage')}
          action={{ label: t('posts.goBack'), variant: 'secondary', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!post) {
    return (
      <Screen {...screenProps}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <PostCardSkeleton cardCount={1} />
        )}
      </Screen>
    );
  }

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('posts.card.options', { title: getLinkTitle(post) })}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <Screen {...screenProps} actions={menuButton}>
      <PostDetails post={post} />
      <OptionsMenu
        username={post.username}
        post={post}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onBlocked={navigation.goBack}
      />
    </Screen>
  );
}
