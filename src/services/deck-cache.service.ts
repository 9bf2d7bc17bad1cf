import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
} from '@tanstack/react-query';

import { type Card, type CardDetail, type DeckResponse, getDeck } from '../api';
import type { Client } from '../api/client';
import { type DeckParams, queryKeys } from './query-keys';

export type DeckData = InfiniteData<DeckResponse>;

const REFRESH_POLL_INTERVAL_MS = 2000;
const STALE_TIME_MS = 30_000;

export const createDeckQueryOptions = (client: Client, params: DeckParams) =>
  infiniteQueryOptions({
    queryKey: queryKeys.deck(params),
    queryFn: async ({ pageParam, signal }) =>
      (
        await getDeck({
          client,
          signal,
          query: { ...params, cursor: pageParam ?? undefined },
        })
      ).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    staleTime: STALE_TIME_MS,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.isRefreshing ? REFRESH_POLL_INTERVAL_MS : false,
  });

/** Returns the listing's card from the deck on screen, or else from any cached deck. */
export const findDeckCard = (
  queryClient: QueryClient,
  listingId: string,
): Card | undefined =>
  (['active', 'inactive'] as const)
    .flatMap(type =>
      queryClient.getQueriesData<DeckData>({ queryKey: queryKeys.decks, type }),
    )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.cards)
    .find(card => card.listingId === listingId);

interface CardChange {
  listingId: string;
  /** Whether the server has now counted the card against the allowance. */
  isViewed: boolean;
  /** Returns the replacement, or null to remove the card. */
  replaceCard: (card: Card) => Card | null;
}

const applyCardChange = (
  page: DeckResponse,
  { listingId, isViewed, replaceCard }: CardChange,
): DeckResponse => {
  const cachedCard = page.cards.find(card => card.listingId === listingId);
  if (!cachedCard) {
    return page;
  }
  const { allowance } = page;
  return {
    ...page,
    cards: page.cards.flatMap(card =>
      card === cachedCard ? replaceCard(card) ?? [] : card,
    ),
    allowance:
      allowance && isViewed && !cachedCard.viewed
        ? { ...allowance, remaining: Math.max(allowance.remaining - 1, 0) }
        : allowance,
  };
};

const changeCachedDecks = (queryClient: QueryClient, change: CardChange) =>
  queryClient.setQueriesData<DeckData>(
    { queryKey: queryKeys.decks },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => applyCardChange(page, change)),
      },
  );

/** Copies an opened or unlocked card into the cached decks. */
export const updateDeckCard = (
  queryClient: QueryClient,
  detail: CardDetail,
): void => {
  const { listingId, listing, valuation, locked, viewed } = detail;
  const cachedCard = findDeckCard(queryClient, listingId);
  if (!cachedCard) {
    return;
  }
  const isCurrent = detail.available && !detail.isValuationOutdated;
  changeCachedDecks(queryClient, {
    listingId,
    isViewed: viewed,
    replaceCard: card =>
      isCurrent
        ? {
            ...card,
            // A search can prefix the title with its query.
            listing: { ...listing, title: card.listing.title },
            valuation,
            locked,
            viewed,
          }
        : null,
  });
  // New figures can change the card's rank or fail the minimum profit.
  if (!isCurrent || cachedCard.valuation.id !== valuation.id) {
    queryClient.invalidateQueries({ queryKey: queryKeys.decks });
  }
};

/** Removes a card that has left the deck without a swipe. */
export const removeDeckCard = (
  queryClient: QueryClient,
  listingId: string,
): void => {
  changeCachedDecks(queryClient, {
    listingId,
    isViewed: true,
    replaceCard: () => null,
  });
};

/** Returns an undone card to the deck on screen, which may have been fetched without it. */
export const restoreDeckCard = (queryClient: QueryClient, card: Card): void => {
  const filters = { queryKey: queryKeys.decks };
  const hasCard = (page: DeckResponse) =>
    page.cards.some(({ listingId }) => listingId === card.listingId);

  queryClient.setQueriesData<DeckData>({ ...filters, type: 'active' }, data => {
    const [firstPage, ...otherPages] = data?.pages ?? [];
    if (!data || !firstPage || data.pages.some(hasCard)) {
      return data;
    }
    const cards = [{ ...card, viewed: true }, ...firstPage.cards];
    return { ...data, pages: [{ ...firstPage, cards }, ...otherPages] };
  });
  queryClient.invalidateQueries(filters);
};

/** Drops leading pages whose cards are all swiped, so that a refetch stays short. */
export const dropSwipedPages = (
  data: DeckData,
  swipedListingIds: ReadonlySet<string>,
): DeckData => {
  const firstIndex = data.pages.findIndex(page =>
    page.cards.some(card => !swipedListingIds.has(card.listingId)),
  );
  if (firstIndex <= 0) {
    return data;
  }
  return {
    pages: data.pages.slice(firstIndex),
    // A refetch starts from the top, where new listings may have arrived.
    pageParams: [null, ...data.pageParams.slice(firstIndex + 1)],
  };
};
