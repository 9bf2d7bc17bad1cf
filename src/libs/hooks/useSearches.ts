import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createSearch,
  deleteSearch,
  listSearches,
  type SearchRequest,
  type SearchResponse,
  updateSearch,
} from '../../api';
import { queryKeys } from '../../services/query-keys';
import { useApiClient } from './useApiClient';

interface SaveSearchVariables {
  /** Omitted to create a search. */
  searchId?: string;
  body: SearchRequest;
}

type SearchesUpdater = (searches: SearchResponse[]) => SearchResponse[];

export const useSearches = (): UseQueryResult<SearchResponse[]> => {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.searches,
    queryFn: async ({ signal }) =>
      (await listSearches({ client, signal })).data.items,
  });
};

const useUpdateCachedSearches = (): ((updater: SearchesUpdater) => void) => {
  const queryClient = useQueryClient();
  return updater => {
    queryClient.setQueryData<SearchResponse[]>(
      queryKeys.searches,
      searches => searches && updater(searches),
    );
    queryClient.invalidateQueries({ queryKey: queryKeys.searches });
  };
};

export const useSaveSearch = (): UseMutationResult<
  SearchResponse,
  Error,
  SaveSearchVariables
> => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const updateCachedSearches = useUpdateCachedSearches();
  return useMutation({
    mutationFn: async ({ searchId, body }) => {
      const response = searchId
        ? await updateSearch({ client, path: { searchId }, body })
        : await createSearch({ client, body });
      return response.data;
    },
    onSuccess: (savedSearch, { searchId }) => {
      queryClient.resetQueries({
        queryKey: queryKeys.deck({ search: savedSearch.id }),
      });
      updateCachedSearches(searches =>
        searchId
          ? searches.map(search =>
              search.id === searchId ? savedSearch : search,
            )
          : [...searches, savedSearch],
      );
    },
  });
};

export const useDeleteSearch = (): UseMutationResult<
  unknown,
  Error,
  string
> => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const updateCachedSearches = useUpdateCachedSearches();

  return useMutation({
    mutationFn: searchId => deleteSearch({ client, path: { searchId } }),
    onSuccess: (_, searchId) => {
      queryClient.resetQueries({
        queryKey: queryKeys.deck({ search: searchId }),
      });
      updateCachedSearches(searches =>
        searches.filter(search => search.id !== searchId),
      );
    },
  });
};
