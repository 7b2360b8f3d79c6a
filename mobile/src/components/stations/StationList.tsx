import { useCallback, useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/common';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { GUTTER, spacing } from '@/theme';
import type { StationResult } from '@/utils/stations/stationResults';

import { StationRow } from './StationRow';

interface StationListProps {
  results: StationResult[];
  /** The list scrolls to this row whenever it changes. -1 selects none. */
  selectedIndex: number;
  notice: ReactNode;
  emptyState: ReactElement;
  onOpen: (result: StationResult) => void;
  onRefresh: () => Promise<unknown>;
  /** Must be stable: FlatList does not accept a new viewability callback. */
  onFirstVisibleIndexChange: (index: number) => void;
}

const SCROLL_DELAY_MS = 100;

export function StationList({
  results,
  selectedIndex,
  notice,
  emptyState,
  onOpen,
  onRefresh,
  onFirstVisibleIndexChange,
}: StationListProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList<StationResult>>(null);
  const scrollTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToSelection = useCallback(() => {
    if (selectedIndex === 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (selectedIndex > 0)
      listRef.current?.scrollToIndex({ index: selectedIndex, animated: false });
  }, [selectedIndex]);
  // Deferred, because a change of selection resizes two rows and so moves the offsets.
  const scheduleScroll = useCallback(() => {
    scrollTimeoutRef.current = setTimeout(scrollToSelection, SCROLL_DELAY_MS);
  }, [scrollToSelection]);
  useEffect(() => {
    scheduleScroll();
    return () => clearTimeout(scrollTimeoutRef.current);
  }, [scheduleScroll]);

  const reportVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const index = viewableItems[0]?.index;
      if (typeof index === 'number') onFirstVisibleIndexChange(index);
    },
    [onFirstVisibleIndexChange],
  );

  return (
    <FlatList
      ref={listRef}
      data={results}
      extraData={selectedIndex}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item, index }) => (
        <StationRow result={item} isSelected={index === selectedIndex} onPress={onOpen} />
      )}
      initialNumToRender={10}
      windowSize={5}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
      ListEmptyComponent={emptyState}
      onViewableItemsChanged={reportVisibleRows}
      // A row that was never mounted has no offset yet; scrolling near it mounts it.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        scheduleScroll();
      }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  notice: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
