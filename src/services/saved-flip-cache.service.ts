import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
} from '@tanstack/react-query';

import {
  type FlipStatus,
  listSavedFlips,
  type SavedFlipPage,
  type SavedFlipResponse,
} from '../api';
import type { Client } from '../api/client';
import { queryKeys } from './query-keys';
import type { Swipe, SwipeOperation } from './swipe.types';

type SavedFlipData = InfiniteData<SavedFlipPage>;

/** The list filters that a newly saved flip matches. */
export const NEW_FLIP_FILTERS: readonly (FlipStatus | null)[] = [null, 'saved'];

export const createSavedFlipsQueryOptions = (
  client: Client,
  status: FlipStatus | null,
) =>
  infiniteQueryOptions({
    queryKey: queryKeys.savedFlipList(status),
    queryFn: async ({ pageParam, signal }) => {
      const query = {
        status: status ?? undefined,
        cursor: pageParam ?? undefined,
      };
      return (await listSavedFlips({ client, signal, query })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });

/** Returns the saved flip that the server creates for a right swipe. */
export const predictSavedFlip = ({
  id,
  card,
  swipedAt,
}: Swipe): SavedFlipResponse => ({
  id,
  listingId: card.listingId,
  listingSnapshot: card.listing,
  title: card.listing.title,
  snapshot: card.valuation,
  status: 'saved',
  savedAt: swipedAt,
  locked: card.locked,
  available: true,
  currentAskingGBP: card.listing.askingGBP,
  distanceMiles: card.distanceMiles,
  offerGBP: null,
  collectAt: null,
  paidGBP: null,
  boughtOn: null,
  soldGBP: null,
  soldOn: null,
  feesGBP: null,
  postageGBP: null,
  actualProfitGBP: null,
});

/** Returns `savedFlips`, newest first, as they are after `operation`. */
export const applyOperation = (
  savedFlips: SavedFlipResponse[],
  { type, swipe }: SwipeOperation,
): SavedFlipResponse[] => {
  if (swipe.direction === 'left') {
    return savedFlips;
  }
  if (type === 'undo') {
    return savedFlips.filter(
      flip => flip.id !== swipe.id || flip.status !== 'saved',
    );
  }
  return savedFlips.some(flip => flip.listingId === swipe.card.listingId)
    ? savedFlips
    : [predictSavedFlip(swipe), ...savedFlips];
};

export const applyOperationToCachedLists = (
  queryClient: QueryClient,
  operation: SwipeOperation,
): void => {
  for (const status of NEW_FLIP_FILTERS) {
    queryClient.setQueryData<SavedFlipData>(
      queryKeys.savedFlipList(status),
      data =>
        data && {
          ...data,
          pages: data.pages.map((page, index) =>
            index === 0
              ? { ...page, items: applyOperation(page.items, operation) }
              : page,
          ),
        },
    );
  }
};

/** Refetches the saved flips on screen, and restarts any request that predates the last swipe. */
export const refreshSavedFlips = (queryClient: QueryClient): void => {
  const filters = { queryKey: queryKeys.savedFlips };
  const refetchType = queryClient.isFetching(filters) > 0 ? 'all' : 'active';
  queryClient.cancelQueries(filters);
  queryClient.invalidateQueries({ ...filters, refetchType });
};

export const findCachedSavedFlip = (
  queryClient: QueryClient,
  savedFlipId: string,
): SavedFlipResponse | undefined =>
  queryClient
    .getQueriesData<SavedFlipData>({ queryKey: queryKeys.savedFlipLists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(flip => flip.id === savedFlipId);
