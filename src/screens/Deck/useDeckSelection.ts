import { useState } from 'react';

import { useAccount } from '../../libs/hooks/useAccount';
import type { Filters } from '../../libs/utils/filter.utils';
import type { DeckParams } from '../../services/query-keys';
import type { TabParamList } from '../../types/navigation.types';

interface DeckSelection {
  params: DeckParams;
  /** The filters chosen in the header, or null while the server's defaults apply. */
  filters: Filters | null;
  setFilters: (filters: Filters) => void;
}

/** Holds filters until `scope` changes. */
const useScopedFilters = (scope: unknown): Omit<DeckSelection, 'params'> => {
  const [state, setState] = useState<{ scope: unknown; filters: Filters }>();
  return {
    filters: state && state.scope === scope ? state.filters : null,
    setFilters: filters => setState({ scope, filters }),
  };
};

const convertToParams = ({
  radiusMiles,
  sort,
  minProfitGBP,
}: Filters): DeckParams => ({
  radius: radiusMiles ?? 'uk',
  sort,
  minProfit: minProfitGBP,
});

/**
 * The filters of "Best nearby" last until the default radius changes, and those
 * of a search until it is run again. A free user always gets the default deck.
 */
export const useDeckSelection = (
  routeParams: TabParamList['Deck'],
): DeckSelection => {
  const { account, isSubscriber } = useAccount();
  const nearbyFilters = useScopedFilters(account.defaultRadiusMiles);
  const searchFilters = useScopedFilters(routeParams);
  const search = routeParams?.searchId;
  const { filters, setFilters } = search ? searchFilters : nearbyFilters;

  if (!isSubscriber) {
    return { params: {}, filters: null, setFilters };
  }
  return {
    params: { search, ...(filters && convertToParams(filters)) },
    filters,
    setFilters,
  };
};
