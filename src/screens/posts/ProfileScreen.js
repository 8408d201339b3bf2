import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSession } from '../../services/providers/SessionProvider';
import { useProfile } from '../../services/queries/posts';
import { formatHandle } from './formatHandle';
import { OptionsMenu } from './OptionsMenu';
import { PostList } from './PostList';
import { ProfileHeader } from './ProfileHeader';
import { SignInPrompt } from './SignInPrompt';

function NoPosts({ handle, isOwn, isBlocked }) {
  const { t } = useTranslation();
  if (isBlocked) {
    return (
      <EmptyState
        icon={Ban}
        title={t('posts.profile.blockedTitle')}
        message={t('posts.profile.blockedMessage')}
      />
    );
  }
  const message = isOwn
    ? t('posts.profile.ownEmptyMessage')
    : t('posts.profile.emptyMessage', { handle });
  return <EmptyState icon={Globe} title={t('posts.empty.title')} message={message} />;
}

export function ProfileScreen({ navigation, route }) {
  const { username } = route.params;
  const { t } = useTranslation();
  const { user } = useSession();
  const insets = useSafeAreaInsets();
  const query = useProfile(username);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { posts, isBlocked = false } = query.data ?? {};
  const handle = formatHandle(username);
  const isOwn = username === user?.username;
  const screenProps = { title: t('posts.profile.title'), footer: !user && <SignInPrompt /> };

  if (query.error?.code === 'user_not_found') {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={UserX}
          title={t('posts.profile.missingTitle')}
          message={t('posts.profile.missingMessage', { handle })}
          action={{ label: t('posts.goBack'), variant: 'secondary', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const menuButton = user && !isOwn && (
    <IconButton
      icon={Ellipsis}
      label={t('posts.card.options', { title: handle })}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <Screen {...screenProps} isScrollable={false} actions={menuButton}>
      <PostList
        query={query}
        posts={posts}
        bottomInset={user ? insets.bottom : 0}
        header={<ProfileHeader username={username} isBlocked={isBlocked} />}
        empty={<NoPosts handle={handle} isOwn={isOwn} isBlocked={isBlocked} />}
      />
      <OptionsMenu
        username={username}
        isBlocked={isBlocked}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
