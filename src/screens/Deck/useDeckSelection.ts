import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '../../libs/hooks/useAccount';
import { useCacheValue } from '../../libs/hooks/useCacheValue';
import type { Filters } from '../../libs/utils/filter.utils';
import { type DeckParams, queryKeys } from '../../services/query-keys';
import type { TabParamList } from '../../types/navigation.types';

interface DeckSelection {
  params: DeckParams;
  /** The filters chosen in the header, or null while the server's defaults apply. */
  filters: Filters | null;
  setFilters: (filters: Filters) => void;
}

type FilterSelection = Omit<DeckSelection, 'params'>;

/** `filters` apply while the current scope equals `scope`. */
interface ScopedFilters {
  scope: unknown;
  filters: Filters;
}

const createFilterSelection = (
  scope: unknown,
  state: ScopedFilters | undefined,
  setState: (state: ScopedFilters) => void,
): FilterSelection => ({
  filters: state && state.scope === scope ? state.filters : null,
  setFilters: filters => setState({ scope, filters }),
});

/** These last across launches, until `defaultRadiusMiles` changes. */
const useNearbyFilters = (defaultRadiusMiles: number): FilterSelection => {
  const queryClient = useQueryClient();
  const storedState = useCacheValue(() =>
    queryClient.getQueryData<ScopedFilters>(queryKeys.nearbyFilters),
  );
  return createFilterSelection(defaultRadiusMiles, storedState, state =>
    queryClient.setQueryData(queryKeys.nearbyFilters, state),
  );
};

/** These last until the search is run again. */
const useSearchFilters = (
  routeParams: TabParamList['Deck'],
): FilterSelection => {
  const [state, setState] = useState<ScopedFilters>();
  return createFilterSelection(routeParams, state, setState);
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

/** A free user always gets the default deck. */
export const useDeckSelection = (
  routeParams: TabParamList['Deck'],
): DeckSelection => {
  const { account, isSubscriber } = useAccount();
  const nearbyFilters = useNearbyFilters(account.defaultRadiusMiles);
  const searchFilters = useSearchFilters(routeParams);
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
