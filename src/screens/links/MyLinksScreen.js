import ChartLine from 'lucide-react-native/icons/chart-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LinkCard } from '../../components/LinkCard';
import { LinkCardSkeleton } from '../../components/LinkCardSkeleton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { spacing } from '../../components/theme/tokens';
import { useIsOnline } from '../../services/api/connectivity';
import { DEFAULT_LINK_FILTERS } from '../../services/queries/linkCache';
import { LinkFilterBar } from './LinkFilterBar';
import { NoLinksIllustration } from './NoLinksIllustration';
import { useFilteredLinks } from './useFilteredLinks';

function renderLink({ item }) {
  return <LinkCard link={item} />;
}

function NoLinks({ onShorten }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<NoLinksIllustration />}
      title={t('myLinks.empty.title')}
      message={t('myLinks.empty.message')}
      action={{ label: t('myLinks.empty.action'), onPress: onShorten }}
    />
  );
}

function NoResults({ onClear }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={SearchX}
      title={t('myLinks.noResults.title')}
      message={isOnline ? t('myLinks.noResults.message') : t('myLinks.noResults.offlineMessage')}
      action={{ label: t('myLinks.noResults.action'), variant: 'secondary', onPress: onClear }}
    />
  );
}

export function MyLinksScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_LINK_FILTERS);
  const { query, links, refresh, hasNoLinks } = useFilteredLinks(filters);
  const isRefreshing = Boolean(links) && query.isFetching && !query.isFetchingNextPage;
  const hasRefreshFailed = query.isRefetchError && !query.error.isOffline;

  const actions = (
    <>
      {isRefreshing && <Spinner label={t('myLinks.refreshing')} />}
      {!hasNoLinks && (
        <IconButton
          icon={ChartLine}
          label={t('myLinks.overview')}
          onPress={() => navigation.navigate('Overview')}
        />
      )}
    </>
  );
  const empty = hasNoLinks ? (
    <NoLinks onShorten={() => navigation.navigate('Shorten')} />
  ) : (
    <NoResults onClear={() => setFilters(DEFAULT_LINK_FILTERS)} />
  );

  return (
    <Screen variant="tab" title={t('common.tabs.myLinks')} actions={actions} isScrollable={false}>
      <View style={styles.controls}>
        {links && <OfflineBanner />}
        {hasRefreshFailed && (
          <Banner
            message={t('myLinks.refreshFailed')}
            action={{ label: t('common.retry'), onPress: refresh }}
          />
        )}
        {!hasNoLinks && <LinkFilterBar filters={filters} onChange={setFilters} />}
      </View>
      <PagedList
        query={query}
        items={links}
        scrollResetKey={filters}
        renderItem={renderLink}
        skeleton={<LinkCardSkeleton />}
        empty={empty}
        onRefresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
