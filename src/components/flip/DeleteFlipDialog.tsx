import type { SavedFlipDeletion } from '../../libs/hooks/useSavedFlipDeletion';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeleteFlipDialogProps {
  title: string;
  deletion: SavedFlipDeletion;
}

export const DeleteFlipDialog = ({ title, deletion }: DeleteFlipDialogProps) =>
  deletion.isConfirming && (
    <ConfirmDialog
      visible
      destructive
      icon="trash-outline"
      title="Delete this record?"
      message={`${title} will be taken out of your profit and your records. You can't undo this.`}
      confirmLabel="Delete record"
      cancelLabel="Keep it"
      loading={deletion.isDeleting}
      onConfirm={deletion.confirmDeletion}
      onCancel={deletion.cancelDeletion}
    />
  );
