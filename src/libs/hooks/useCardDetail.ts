import {
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Card, type CardDetail, getFlip } from '../../api';
import type { Client } from '../../api/client';
import { setCachedAllowance } from '../../services/account.service';
import {
  removeDeckCard,
  updateDeckCard,
} from '../../services/deck-cache.service';
import { queryKeys } from '../../services/query-keys';
import { getErrorCode } from '../utils/error.utils';
import { useApiClient } from './useApiClient';
import { useCachedCard } from './useCachedCard';

const WITHDRAWN_CARD_CODES = [
  'not_found',
  'listing_unavailable',
  'no_valuation',
];

interface CardDetailState {
  /** The deck's cached card until the response arrives. */
  card: CardDetail | undefined;
  query: UseQueryResult<CardDetail>;
}

export const isWithdrawnCardError = (error: unknown): boolean =>
  WITHDRAWN_CARD_CODES.includes(getErrorCode(error));

const predictCardDetail = (card: Card): CardDetail => ({
  ...card,
  available: true,
  isValuationOutdated: false,
  savedFlipId: null,
  allowance: null,
});

/** Fetches the card and applies the outcome to the cached decks and account. */
const fetchCardDetail = async (
  client: Client,
  queryClient: QueryClient,
  listingId: string,
): Promise<CardDetail> => {
  try {
    // No abort signal: the deck needs the outcome even if the screen has closed.
    const { data } = await getFlip({ client, path: { listingId } });
    updateDeckCard(queryClient, data);
    setCachedAllowance(queryClient, data.allowance);
    return data;
  } catch (error) {
    if (isWithdrawnCardError(error)) {
      removeDeckCard(queryClient, listingId);
      queryClient.invalidateQueries({ queryKey: queryKeys.decks });
    }
    throw error;
  }
};

/** A null `listingId` disables the query. */
export const useCardDetail = (listingId: string | null): CardDetailState => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const cachedCard = useCachedCard(listingId);
  const query = useQuery({
    queryKey: queryKeys.flip(listingId ?? ''),
    queryFn: listingId
      ? () => fetchCardDetail(client, queryClient, listingId)
      : skipToken,
  });

  // Every response is copied into the deck, so a deck card that differs is newer.
  const isCachedCardNewer =
    cachedCard &&
    (cachedCard.valuation.id !== query.data?.valuation.id ||
      cachedCard.locked !== query.data.locked);

  return {
    card: isCachedCardNewer ? predictCardDetail(cachedCard) : query.data,
    query,
  };
};
