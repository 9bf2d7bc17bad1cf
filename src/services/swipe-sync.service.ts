import type { QueryClient } from '@tanstack/react-query';

import { createSwipe, undoSwipe } from '../api';
import type { Client } from '../api/client';
import { getErrorMessage } from '../libs/utils/error.utils';
import { showToast } from '../libs/utils/toast.utils';
import { queryKeys } from './query-keys';
import {
  applyOperationToCachedLists,
  refreshSavedFlips,
} from './saved-flip-cache.service';
import type { SwipeSync } from './swipe-queue.service';
import type { SwipeOperation } from './swipe.types';

const describeRefusal = (
  { type, swipe }: SwipeOperation,
  error: unknown,
): string => {
  const verb = swipe.direction === 'right' ? 'save' : 'skip';
  const reason = getErrorMessage(error, {
    not_found: "It's no longer available.",
  });
  return `Couldn't ${type === 'undo' ? 'bring back' : verb} ${
    swipe.card.listing.title
  }. ${reason}`;
};

/** Connects the swipe queue to the API and the query cache. */
export const createSwipeSync = (
  client: Client,
  queryClient: QueryClient,
): SwipeSync => ({
  sendOperation: async operation => {
    const { id, direction, card } = operation.swipe;
    const { listingId, valuation } = card;
    if (operation.type === 'swipe') {
      await createSwipe({
        client,
        body: { id, listingId, valuationId: valuation.id, direction },
      });
    } else {
      await undoSwipe({ client, path: { id } });
    }
    applyOperationToCachedLists(queryClient, operation);
    queryClient.invalidateQueries({ queryKey: queryKeys.flip(listingId) });
  },

  onRefused: (operation, error) => {
    showToast('error', describeRefusal(operation, error));
    queryClient.invalidateQueries({ queryKey: queryKeys.decks });
    queryClient.invalidateQueries({ queryKey: queryKeys.account });
  },

  onDrained: () => refreshSavedFlips(queryClient),
});
