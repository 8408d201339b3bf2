import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { PullToRefresh } from './PullToRefresh';
import { Spinner } from './Spinner';
import { spacing } from './theme/tokens';

function Separator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <Spinner style={styles.nextPage} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Button variant="text" label={t('common.loadMore')} onPress={() => query.fetchNextPage()} />
    );
  }
  return null;
}

/**
 * Returns the list's `onEndReached`. The list reports its end once, possibly during a refresh, so
 * the next page is requested as soon as the query is idle.
 */
function useNextPageLoader(query, itemCount) {
  const [itemCountAtEnd, setItemCountAtEnd] = useState(null);
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const shouldLoad =
    itemCountAtEnd === itemCount && hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (shouldLoad) {
      fetchNextPage();
    }
  }, [shouldLoad, itemCountAtEnd, fetchNextPage]);

  return () => setItemCountAtEnd(itemCount);
}

function getItemKey(item) {
  return String(item.id);
}

/**
 * The cards of an infinite `query` whose `data` is a flat list, with pull-to-refresh, infinite
 * scroll, and the `skeleton`, `empty` and error states. `items` replaces `query.data`, and the
 * list returns to its top when `scrollResetKey` changes.
 */
export function PagedList({
  query,
  items = query.data,
  renderItem,
  header,
  skeleton,
  empty,
  onRefresh = query.refetch,
  scrollResetKey,
  bottomInset = 0,
}) {
  const handleEndReached = useNextPageLoader(query, items?.length);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: <PullToRefresh onRefresh={onRefresh} />,
  };
  const padding = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg + bottomInset };

  if (!items?.length) {
    return (
      <ScrollView contentContainerStyle={[styles.placeholder, padding]} {...scrollProps}>
        {header}
        {items && empty}
        {!items && query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
        {!items && !query.isError && skeleton}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      // The default would keep a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  separator: { height: spacing.md },
  nextPage: { padding: spacing.lg },
});
