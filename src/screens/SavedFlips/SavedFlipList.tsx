import { useScrollToTop } from '@react-navigation/native';
import {
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { OfflineBanner } from '../../components/OfflineBanner';
import { spacing } from '../../libs/theme';
import { queryKeys } from '../../services/query-keys';
import { SavedFlipRow } from './SavedFlipRow';
import { SavedFlipsSkeleton } from './SavedFlipsSkeleton';

// In viewport heights. Each mounted row holds a photo and two gestures.
const RENDER_WINDOW_SIZE = 7;

interface SavedFlipListProps {
  savedFlips: SavedFlipResponse[];
  query: UseInfiniteQueryResult;
  header: ReactNode;
  emptyState: ReactNode;
}

const renderRow: ListRenderItem<SavedFlipResponse> = ({ item }) => (
  <SavedFlipRow savedFlip={item} />
);

const NextPageStatus = ({ query }: Pick<SavedFlipListProps, 'query'>) => {
  if (query.isFetchingNextPage) {
    return <SavedFlipsSkeleton rowCount={1} />;
  }
  return (
    query.isFetchNextPageError && (
      <OfflineBanner
        message="Couldn't load more flips"
        action={{ label: 'Retry', onPress: () => query.fetchNextPage() }}
      />
    )
  );
};

export const SavedFlipList = ({
  savedFlips,
  query,
  header,
  emptyState,
}: SavedFlipListProps) => {
  const queryClient = useQueryClient();
  const listRef = useRef<FlatList<SavedFlipResponse>>(null);
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);
  useScrollToTop(listRef);

  const handleRefresh = async () => {
    setIsRefreshRequested(true);
    queryClient.invalidateQueries({ queryKey: queryKeys.profit });
    await query.refetch();
    setIsRefreshRequested(false);
  };

  const handleEndReached = async () => {
    // The list reports its end only once, so wait for a refetch instead of ignoring it.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  };

  return (
    <FlatList
      ref={listRef}
      aria-label="Saved flips"
      data={savedFlips}
      renderItem={renderRow}
      windowSize={RENDER_WINDOW_SIZE}
      refreshing={isRefreshRequested && query.isRefetching}
      onRefresh={handleRefresh}
      onEndReached={handleEndReached}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.fill}>{emptyState}</View>}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={styles.fill}
    />
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
