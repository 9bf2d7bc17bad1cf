import type { Card } from '../../api';
import { findDeckCard } from '../../services/deck-cache.service';
import { useCacheValue } from './useCacheValue';

/** Returns a listing's card from a cached deck, without a request. */
export const useCachedCard = (
  listingId: string | null | undefined,
): Card | undefined =>
  useCacheValue(queryClient =>
    listingId ? findDeckCard(queryClient, listingId) : undefined,
  );
