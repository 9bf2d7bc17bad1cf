import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  createUnlock,
  type UnlockRequest,
  type UnlockResponse,
} from '../../api';
import { updateDeckCard } from '../../services/deck-cache.service';
import { queryKeys } from '../../services/query-keys';
import { getErrorCode, getErrorMessage } from '../utils/error.utils';
import { showToast } from '../utils/toast.utils';
import { useAccount } from './useAccount';
import { useSetAccount } from './useSetAccount';
import { useUserScope } from './useUserScope';

/** A null `listingId` reveals the next-best card at the daily limit. */
interface FlipUnlocker {
  /** Spends a credit, or opens the paywall when there is none. Shows its own errors. */
  unlockFlip: (listingId: string | null) => void;
  /** Spends a credit and rejects on failure. */
  spendCredit: (listingId: string | null) => Promise<UnlockResponse>;
  isUnlocking: boolean;
}

export const useUnlockFlip = (): FlipUnlocker => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { apiClient, swipeQueue } = useUserScope();
  const { account } = useAccount();
  const { setEntitlement } = useSetAccount();
  const unconfirmedRequestRef = useRef<UnlockRequest | null>(null);

  const { mutate, mutateAsync, isPending } = useMutation({
    mutationFn: async (listingId: string | null) => {
      // A retry reuses its ID, so a dropped response cannot cost a second credit.
      if (unconfirmedRequestRef.current?.listingId !== listingId) {
        unconfirmedRequestRef.current = { id: createUuid(), listingId };
      }
      const body = unconfirmedRequestRef.current;
      if (listingId === null) {
        // The next-best card depends on which cards have been swiped.
        await swipeQueue.flush();
      }
      return (await createUnlock({ client: apiClient, body })).data;
    },
    onSuccess: ({ card, unlockCredits }) => {
      unconfirmedRequestRef.current = null;
      setEntitlement({ unlockCredits });
      updateDeckCard(queryClient, card);
      queryClient.setQueryData(queryKeys.flip(card.listingId), card);
      const creditNoun = unlockCredits === 1 ? 'credit' : 'credits';
      showToast('success', `Unlocked. ${unlockCredits} ${creditNoun} left.`);
    },
    onError: () => {
      // The server may have spent the credit before the response was lost.
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
      queryClient.invalidateQueries({ queryKey: queryKeys.flips });
    },
    onSettled: (_response, error, listingId) => {
      queryClient.invalidateQueries({ queryKey: queryKeys.savedFlips });
      if (error || listingId === null) {
        queryClient.invalidateQueries({ queryKey: queryKeys.decks });
      }
    },
  });

  const openPaywall = (listingId: string | null) =>
    navigation.navigate(
      'Paywall',
      listingId === null
        ? { reason: 'daily_limit', hasNextFlip: true }
        : { reason: 'unlock', listingId },
    );

  const unlockFlip = (listingId: string | null) => {
    if (account.entitlement.unlockCredits === 0) {
      openPaywall(listingId);
      return;
    }
    mutate(listingId, {
      onError: error => {
        if (getErrorCode(error) === 'no_unlock_credits') {
          openPaywall(listingId);
        } else {
          showToast('error', getErrorMessage(error));
        }
      },
    });
  };

  return { unlockFlip, spendCredit: mutateAsync, isUnlocking: isPending };
};
