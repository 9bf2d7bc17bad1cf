import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type SavedFlipResponse,
  updateSavedFlip,
  type UpdateSavedFlipRequest,
} from '../../api';
import { storeSavedFlip } from '../../services/saved-flip-changes.service';
import { useUserScope } from './useUserScope';

export const useUpdateSavedFlip = (
  savedFlipId: string,
): UseMutationResult<SavedFlipResponse, Error, UpdateSavedFlipRequest> => {
  const { apiClient: client, swipeQueue } = useUserScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: UpdateSavedFlipRequest) => {
      // The swipe that creates the flip may still be queued.
      await swipeQueue.flush();
      const path = { id: savedFlipId };
      return (await updateSavedFlip({ client, path, body })).data;
    },
    onSuccess: savedFlip => storeSavedFlip(queryClient, savedFlip),
  });
};
