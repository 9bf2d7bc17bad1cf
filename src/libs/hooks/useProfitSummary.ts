import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProfitSummary, type ProfitSummaryResponse } from '../../api';
import { queryKeys } from '../../services/query-keys';
import { useApiClient } from './useApiClient';

export const useProfitSummary = (): UseQueryResult<ProfitSummaryResponse> => {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.profit,
    queryFn: async ({ signal }) =>
      (await getProfitSummary({ client, signal })).data,
  });
};
