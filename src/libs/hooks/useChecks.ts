import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type CheckListResponse,
  type CheckPurchaseRequest,
  type CheckRequest,
  type CheckResponse,
  createCheck,
  getCheck,
  listChecks,
  recordCheckPurchase,
  type SavedFlipResponse,
} from '../../api';
import { queryKeys } from '../../services/query-keys';
import { storeSavedFlip } from '../../services/saved-flip-changes.service';
import { useApiClient } from './useApiClient';
import { useCacheValue } from './useCacheValue';

interface CheckState {
  /** The recent list's check, without its sales, until the response arrives. */
  check: CheckResponse | undefined;
  query: UseQueryResult<CheckResponse>;
}

export const useRecentChecks = (): UseQueryResult<CheckListResponse> => {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.checks,
    queryFn: async ({ signal }) => (await listChecks({ client, signal })).data,
  });
};

export const useCheck = (checkId: string): CheckState => {
  const client = useApiClient();
  const listedCheck = useCacheValue(queryClient =>
    queryClient
      .getQueryData<CheckListResponse>(queryKeys.checks)
      ?.items.find(check => check.id === checkId),
  );
  const query = useQuery({
    queryKey: queryKeys.check(checkId),
    queryFn: async ({ signal }) =>
      (await getCheck({ client, path: { id: checkId }, signal })).data,
  });
  return { check: query.data ?? listedCheck, query };
};

export const useCreateCheck = (): UseMutationResult<
  CheckResponse,
  Error,
  CheckRequest
> => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: CheckRequest) =>
      (await createCheck({ client, body })).data,
    onSuccess: check => {
      queryClient.setQueryData(queryKeys.check(check.id), check);
      queryClient.invalidateQueries({
        queryKey: queryKeys.checks,
        exact: true,
      });
    },
  });
};

export const useRecordCheckPurchase = (
  checkId: string,
): UseMutationResult<SavedFlipResponse, Error, CheckPurchaseRequest> => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: CheckPurchaseRequest) =>
      (await recordCheckPurchase({ client, path: { id: checkId }, body })).data,
    onSuccess: savedFlip => storeSavedFlip(queryClient, savedFlip),
  });
};
