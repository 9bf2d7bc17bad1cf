import type { SearchResponse } from '../api';
import { useDeleteSearch } from '../libs/hooks/useSearches';
import { getErrorMessage } from '../libs/utils/error.utils';
import { showToast } from '../libs/utils/toast.utils';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteSearchDialogProps {
  search: SearchResponse;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export const DeleteSearchDialog = ({
  search,
  onDeleted,
  onCancel,
}: DeleteSearchDialogProps) => {
  const deletion = useDeleteSearch();

  const handleConfirm = () =>
    deletion.mutate(search.id, {
      onSuccess: () => {
        showToast('success', 'Search deleted');
        onDeleted();
      },
    });

  return (
    <ConfirmDialog
      visible
      destructive
      icon="trash-outline"
      title={`Delete “${search.query}”?`}
      message="Its alerts will stop. Flips you've already saved are kept."
      confirmLabel="Delete"
      loading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
};
