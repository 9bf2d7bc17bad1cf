import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { FlipStatus, SavedFlipPage, SavedFlipResponse } from '../../api';
import {
  applyOperation,
  createSavedFlipsQueryOptions,
  NEW_FLIP_FILTERS,
} from '../../services/saved-flip-cache.service';
import { useApiClient } from './useApiClient';
import { useSwipeQueueState } from './useSwipeQueueState';

interface SavedFlips {
  /** The loaded pages with the queued saves and undos applied. */
  savedFlips: SavedFlipResponse[];
  query: UseInfiniteQueryResult<InfiniteData<SavedFlipPage>>;
}

/** A null `status` lists every saved flip. The list is refetched when its screen gains focus. */
export const useSavedFlips = (status: FlipStatus | null): SavedFlips => {
  const { operations } = useSwipeQueueState();
  const query = useInfiniteQuery({
    ...createSavedFlipsQueryOptions(useApiClient(), status),
    subscribed: useIsFocused(),
  });

  const savedFlips = useMemo(() => {
    const loadedFlips = query.data?.pages.flatMap(page => page.items) ?? [];
    return NEW_FLIP_FILTERS.includes(status)
      ? operations.reduce(applyOperation, loadedFlips)
      : loadedFlips;
  }, [operations, query.data, status]);

  return { savedFlips, query };
};
