import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { deleteSavedFlip, type SavedFlipResponse } from '../../api';
import { removeSavedFlip } from '../../services/saved-flip-changes.service';
import { getErrorMessage } from '../utils/error.utils';
import { isPurchased } from '../utils/saved-flip.utils';
import { showToast } from '../utils/toast.utils';
import { useUserScope } from './useUserScope';

export interface SavedFlipDeletion {
  isConfirming: boolean;
  isDeleting: boolean;
  /** Deletes at once, or sets `isConfirming` for a bought or sold flip. */
  requestDeletion: () => void;
  confirmDeletion: () => void;
  cancelDeletion: () => void;
}

export const useSavedFlipDeletion = (
  savedFlip: SavedFlipResponse,
  onDeleted?: () => void,
): SavedFlipDeletion => {
  const { apiClient: client, swipeQueue } = useUserScope();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      // A queued swipe would create the flip again after its deletion.
      await swipeQueue.flush();
      await deleteSavedFlip({ client, path: { id: savedFlip.id } });
    },
    onSuccess: () => {
      removeSavedFlip(queryClient, savedFlip.id);
      showToast('success', 'Flip deleted');
    },
    onError: error =>
      showToast('error', `Not deleted. ${getErrorMessage(error)}`),
    onSettled: () => setIsConfirming(false),
  });

  const confirmDeletion = () =>
    mutate(undefined, { onSuccess: () => onDeleted?.() });

  return {
    isConfirming,
    isDeleting: isPending,
    requestDeletion: isPurchased(savedFlip)
      ? () => setIsConfirming(true)
      : confirmDeletion,
    confirmDeletion,
    cancelDeletion: () => setIsConfirming(false),
  };
};
