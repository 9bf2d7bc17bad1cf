import type { QueryClient } from '@tanstack/react-query';

import { createSwipe, undoSwipe } from '../api';
import type { Client } from '../api/client';
import { getErrorMessage } from '../libs/utils/error.utils';
import { showToast } from '../libs/utils/toast.utils';
import { setCachedAllowance } from './account.service';
import { restoreDeckCard } from './deck-cache.service';
import { queryKeys } from './query-keys';
import {
  applyOperationToCachedLists,
  refreshSavedFlips,
} from './saved-flip-cache.service';
import type { SwipeSync } from './swipe-queue.service';
import type { Swipe, SwipeOperation } from './swipe.types';

const describeRefusal = (
  { type, swipe }: SwipeOperation,
  error: unknown,
): string => {
  const swipeVerb = swipe.direction === 'right' ? 'save' : 'skip';
  const verb = type === 'undo' ? 'bring back' : swipeVerb;
  const reason = getErrorMessage(error, {
    not_found: "It's no longer available.",
  });
  return `Couldn't ${verb} “${swipe.card.listing.title}”. ${reason}`;
};

/** Connects the swipe queue to the API and the query cache. */
export const createSwipeSync = (
  client: Client,
  queryClient: QueryClient,
): SwipeSync => {
  const sendSwipe = async ({ id, direction, card }: Swipe) => {
    const body = {
      id,
      direction,
      listingId: card.listingId,
      valuationId: card.valuation.id,
    };
    const { allowance } = (await createSwipe({ client, body })).data;
    setCachedAllowance(queryClient, allowance);
  };

  const sendUndo = async ({ id, card }: Swipe) => {
    await undoSwipe({ client, path: { id } });
    restoreDeckCard(queryClient, card);
  };

  const refreshDeckAndAccount = () => {
    queryClient.invalidateQueries({ queryKey: queryKeys.decks });
    queryClient.invalidateQueries({ queryKey: queryKeys.account });
  };

  return {
    sendOperation: async operation => {
      const { type, swipe } = operation;
      await (type === 'swipe' ? sendSwipe(swipe) : sendUndo(swipe));
      applyOperationToCachedLists(queryClient, operation);
      queryClient.invalidateQueries({
        queryKey: queryKeys.flip(swipe.card.listingId),
      });
    },

    onRefused: (operation, error) => {
      showToast('error', describeRefusal(operation, error));
      refreshDeckAndAccount();
    },

    onDeferred: ({ card }) => {
      showToast(
        'info',
        `You've used today's free flips. We'll save “${card.listing.title}” when you have more.`,
      );
      refreshDeckAndAccount();
    },

    onDrained: () => refreshSavedFlips(queryClient),
  };
};
