import { useMemo } from 'react';

import type { SavedFlipResponse } from '../../api';
import {
  findCachedSavedFlip,
  predictSavedFlip,
} from '../../services/saved-flip-cache.service';
import { useCacheValue } from './useCacheValue';
import { useSwipeQueueState } from './useSwipeQueueState';

/** Returns a saved flip from a cached list or the swipe queue, without a request. */
export const useCachedSavedFlip = (
  savedFlipId: string | null | undefined,
): SavedFlipResponse | undefined => {
  const { operations } = useSwipeQueueState();
  const listedFlip = useCacheValue(queryClient =>
    savedFlipId ? findCachedSavedFlip(queryClient, savedFlipId) : undefined,
  );
  const queuedSwipe = operations.find(
    ({ swipe }) => swipe.id === savedFlipId,
  )?.swipe;

  return useMemo(
    () => listedFlip ?? (queuedSwipe && predictSavedFlip(queuedSwipe)),
    [listedFlip, queuedSwipe],
  );
};
