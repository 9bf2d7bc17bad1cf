import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import type { Allowance, Card, DeckResponse } from '../../api';
import { useAccount } from '../../libs/hooks/useAccount';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { useSwipeQueueState } from '../../libs/hooks/useSwipeQueueState';
import { getErrorCode } from '../../libs/utils/error.utils';
import {
  createDeckQueryOptions,
  type DeckData,
  dropSwipedPages,
} from '../../services/deck-cache.service';
import { type DeckParams, queryKeys } from '../../services/query-keys';
import {
  getCurrentAllowance,
  getSwipedListingIds,
  getUnswipedCards,
} from './deck.utils';

// About four seconds of the fastest swiping, which covers a slow request.
const MIN_BUFFERED_CARD_COUNT = 20;

export interface Deck {
  query: UseInfiniteQueryResult<DeckData>;
  /** Holds the effective filters and flags. Undefined until the deck has loaded. */
  firstPage: DeckResponse | undefined;
  cards: Card[];
  allowance: Allowance | null;
}

/** Loads a deck, applies the swipes made on this device and fetches pages ahead. */
export const useDeck = (params: DeckParams): Deck => {
  const queryClient = useQueryClient();
  const { isSubscriber } = useAccount();
  const swipes = useSwipeQueueState();
  // A request marks its search as run, which clears the count of new flips.
  const refetchPolicy = useIsFocused() && 'always';
  const query = useInfiniteQuery({
    ...createDeckQueryOptions(useApiClient(), params),
    refetchOnReconnect: refetchPolicy,
    refetchOnWindowFocus: refetchPolicy,
  });
  const { data, error, hasNextPage, fetchStatus, fetchNextPage } = query;
  const firstPage = data?.pages[0];
  const cards = useMemo(
    () => (data ? getUnswipedCards(data.pages, swipes) : []),
    [data, swipes],
  );

  useEffect(() => {
    if (!data || error || fetchStatus !== 'idle') {
      return;
    }
    const remainingData = dropSwipedPages(
      data,
      getSwipedListingIds(swipes.records),
    );
    if (remainingData !== data) {
      queryClient.setQueryData(queryKeys.deck(params), remainingData);
    }
    if (hasNextPage && cards.length < MIN_BUFFERED_CARD_COUNT) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [
    cards.length,
    data,
    error,
    fetchNextPage,
    fetchStatus,
    hasNextPage,
    params,
    queryClient,
    swipes.records,
  ]);

  // The server derives the tier on each request, so a deck can be first to show a change.
  const isTierOutdated =
    getErrorCode(error) === 'subscription_required' ||
    (firstPage !== undefined &&
      isSubscriber !== (firstPage.allowance === null));
  useEffect(() => {
    if (isTierOutdated) {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    }
  }, [isTierOutdated, queryClient]);

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey: queryKeys.decks, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  return {
    query,
    firstPage,
    cards,
    allowance: firstPage
      ? getCurrentAllowance(firstPage, swipes.records)
      : null,
  };
};
