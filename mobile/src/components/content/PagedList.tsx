import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, QueryContent, useListContentStyle } from '@/components/common';
import type { QueryState } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/theme';

interface PagedQueryState<Item> extends QueryState<Item[]> {
  refetch: () => Promise<unknown>;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualised list of cards with pull to refresh, paging and every loading state. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  footer,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const canLoadMore = useIsOnline() && query.hasNextPage;
  const isIdle = query.fetchStatus === 'idle';

  return (
    <FlatList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() => {
        if (canLoadMore && isIdle && !query.error) query.fetchNextPage();
      }}
      onEndReachedThreshold={0.5}
      // Each mounted row downloads its thumbnail.
      initialNumToRender={6}
      windowSize={3}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {canLoadMore && (
            <Button
              label={t('actions.showMore')}
              variant="tonal"
              onPress={query.fetchNextPage}
              isLoading={!isIdle}
              isCompact
            />
          )}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
