import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useUrlActions } from '../../components/useUrlActions';
import { useServices } from '../../services/providers/ServicesProvider';
import { useSession } from '../../services/providers/SessionProvider';
import { BlockSheet } from './BlockSheet';
import { formatHandle } from './formatHandle';

/** The actions on a `post` of `username`. Without `post`, a member's actions on another user. */
export function OptionsMenu({ username, post, isBlocked = false, isOpen, onClose, onBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useServices();
  const { user } = useSession();
  const { shareUrl, openUrl } = useUrlActions();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const handle = formatHandle(username);
  const isOwn = username === user?.username;
  const isBlockOffered = user !== null && !isOwn && !isBlocked;

  function openReport() {
    if (user) {
      navigation.navigate('Report', { username, postId: post?.id });
    } else {
      openUrl(`${config.apiBaseUrl}/app/report?url=${encodeURIComponent(post.shortUrl)}`);
    }
  }

  const actions = [
    post && { icon: Share, label: t('posts.menu.share'), onSelect: () => shareUrl(post.shortUrl) },
    isOwn && {
      icon: Pencil,
      label: t('posts.menu.manage'),
      onSelect: () => navigation.navigate('LinkDetail', { linkId: post.id }),
    },
    !isOwn && {
      icon: Flag,
      label: post ? t('posts.report.post') : t('posts.report.user'),
      onSelect: openReport,
    },
    isBlockOffered && {
      icon: Ban,
      label: t('posts.block.action', { handle }),
      isDestructive: true,
      onSelect: () => setIsConfirmingBlock(true),
    },
  ];

  function selectAction(onSelect) {
    onClose();
    onSelect();
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('posts.menu.title')}>
        <ListGroup>
          {actions.filter(Boolean).map(({ onSelect, ...row }) => (
            <ListRow
              key={row.label}
              {...row}
              trailing={null}
              onPress={() => selectAction(onSelect)}
            />
          ))}
        </ListGroup>
      </Sheet>
      <BlockSheet
        username={username}
        isOpen={isConfirmingBlock}
        onClose={() => setIsConfirmingBlock(false)}
        onBlocked={onBlocked}
      />
    </>
  );
}
