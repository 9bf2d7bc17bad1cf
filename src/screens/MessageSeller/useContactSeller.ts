import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { contactSeller, type SavedFlipResponse } from '../../api';
import { useUserScope } from '../../libs/hooks/useUserScope';
import { removeDeckCard } from '../../services/deck-cache.service';
import { storeSavedFlip } from '../../services/saved-flip-changes.service';
import type { MessageTerms } from './message-form.utils';
import type { MessageSubject } from './useMessageSubject';

/** Saves the flip with the message's terms and marks it contacted. */
export const useContactSeller = ({
  listing,
  valuation,
}: MessageSubject): UseMutationResult<
  SavedFlipResponse,
  Error,
  MessageTerms
> => {
  const { apiClient: client, swipeQueue } = useUserScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ offerGBP, collectAt }: MessageTerms) => {
      // A queued swipe or undo of this listing must reach the server first.
      await swipeQueue.flush();
      const response = await contactSeller({
        client,
        path: { listingId: listing.id },
        body: {
          valuationId: valuation.id,
          offerGBP,
          collectAt: collectAt.toISOString(),
        },
      });
      return response.data;
    },
    onSuccess: savedFlip => {
      removeDeckCard(queryClient, listing.id);
      storeSavedFlip(queryClient, savedFlip);
    },
  });
};
