import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { SavedFlipPage, SavedFlipResponse } from '../api';
import { STATUS_FILTERS } from '../libs/utils/saved-flip.utils';
import { queryKeys } from './query-keys';

const DEPENDENT_QUERY_KEYS = [
  queryKeys.savedFlipLists,
  queryKeys.profit,
  queryKeys.flips,
  queryKeys.checks,
];

/** A null `replacement` removes the flip, as does a list's filter that no longer matches. */
const replaceListedFlip = (
  queryClient: QueryClient,
  savedFlipId: string,
  replacement: SavedFlipResponse | null,
): void => {
  for (const status of STATUS_FILTERS) {
    const isListed =
      replacement && (status === null || status === replacement.status);
    const replaceInPage = (page: SavedFlipPage): SavedFlipPage => ({
      ...page,
      items: isListed
        ? page.items.map(flip => (flip.id === savedFlipId ? replacement : flip))
        : page.items.filter(flip => flip.id !== savedFlipId),
    });
    queryClient.setQueryData<InfiniteData<SavedFlipPage>>(
      queryKeys.savedFlipList(status),
      data => data && { ...data, pages: data.pages.map(replaceInPage) },
    );
  }
  for (const queryKey of DEPENDENT_QUERY_KEYS) {
    queryClient.invalidateQueries({ queryKey });
  }
};

/** Applies a flip that the server created or changed to the cache. */
export const storeSavedFlip = (
  queryClient: QueryClient,
  savedFlip: SavedFlipResponse,
): void => {
  const queryKey = queryKeys.savedFlip(savedFlip.id);
  // A request that predates the change would overwrite it.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, savedFlip);
  replaceListedFlip(queryClient, savedFlip.id, savedFlip);
};

export const removeSavedFlip = (
  queryClient: QueryClient,
  savedFlipId: string,
): void => replaceListedFlip(queryClient, savedFlipId, null);
