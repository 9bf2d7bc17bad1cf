import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession } from '../../libs/hooks/useSession';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { showToast } from '../../libs/utils/toast.utils';
import { SettingsRow } from './SettingsRow';

export const DeleteAccountRow = () => {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast('success', 'Your account has been deleted'),
  });

  const handleCancel = () => {
    setIsConfirming(false);
    deletion.reset();
  };

  return (
    <>
      <SettingsRow
        destructive
        icon="trash-outline"
        label="Delete account"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="trash-outline"
        title="Delete your account?"
        message={
          'Your saved flips, profit records, searches, unlocks and credits will be gone for good.\n\nIf you subscribe, your store keeps billing you until you cancel there.'
        }
        confirmLabel="Delete everything"
        loading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deletion.mutate}
        onCancel={handleCancel}
      />
    </>
  );
};
