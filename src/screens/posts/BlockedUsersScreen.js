import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../components/theme/tokens';
import { useBlocks } from '../../services/queries/moderation';
import { AuthorLink } from './AuthorLink';
import { AuthorSkeleton } from './PostCardSkeleton';
import { UnblockButton } from './UnblockButton';

function renderBlock({ item: { username } }) {
  return (
    <Card style={styles.row}>
      <AuthorLink username={username} />
      {/* The key keeps a recycled row from inheriting another user's pending request. */}
      <UnblockButton key={username} username={username} variant="text" />
    </Card>
  );
}

function BlocksSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index}>
          <AuthorSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const blocks = useBlocks();
  return (
    <Screen title={t('posts.blockedUsers.title')} isScrollable={false}>
      <PagedList
        query={blocks}
        renderItem={renderBlock}
        bottomInset={insets.bottom}
        skeleton={<BlocksSkeleton />}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t('posts.blockedUsers.emptyTitle')}
            message={t('posts.blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingVertical: spacing.sm,
  },
});
