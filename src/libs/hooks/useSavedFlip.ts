import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getSavedFlip, type SavedFlipResponse } from '../../api';
import { queryKeys } from '../../services/query-keys';
import { useCachedSavedFlip } from './useCachedSavedFlip';
import { useUserScope } from './useUserScope';

interface SavedFlipState {
  /** The list's cached flip, without its sales, until the response arrives. */
  savedFlip: SavedFlipResponse | undefined;
  query: UseQueryResult<SavedFlipResponse>;
}

/** A null `savedFlipId` disables the query. */
export const useSavedFlip = (savedFlipId: string | null): SavedFlipState => {
  const { apiClient: client, swipeQueue } = useUserScope();
  const cachedFlip = useCachedSavedFlip(savedFlipId);
  const query = useQuery({
    queryKey: queryKeys.savedFlip(savedFlipId ?? ''),
    queryFn: savedFlipId
      ? async ({ signal }) => {
          // The swipe that creates the flip may still be queued.
          await swipeQueue.flush();
          const path = { id: savedFlipId };
          return (await getSavedFlip({ client, path, signal })).data;
        }
      : skipToken,
  });

  if (cachedFlip && query.data && !query.isFetchedAfterMount) {
    // The list is newer than a detail from an earlier visit, but omits the sales.
    const { snapshot } =
      cachedFlip.locked === query.data.locked ? query.data : cachedFlip;
    return { savedFlip: { ...cachedFlip, snapshot }, query };
  }
  return { savedFlip: query.data ?? cachedFlip, query };
};
