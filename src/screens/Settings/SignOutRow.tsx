import { useMutation } from '@tanstack/react-query';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession } from '../../libs/hooks/useSession';
import { showToast } from '../../libs/utils/toast.utils';
import { SettingsRow } from './SettingsRow';

export const SignOutRow = () => {
  const session = useSession();

  const signOut = useMutation({
    mutationFn: () => session.signOut(),
    onError: () => showToast('error', "We couldn't sign you out. Try again."),
  });

  const flush = useMutation({
    mutationFn: () => session.flushPendingChanges(),
    onSuccess: isFlushed => isFlushed && signOut.mutate(),
  });

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label="Sign out"
        loading={flush.isPending || signOut.isPending}
        onPress={flush.mutate}
      />
      <ConfirmDialog
        visible={flush.data === false}
        destructive
        icon="cloud-offline-outline"
        title="Changes not saved yet"
        message="Your latest swipes or a purchase haven't reached us yet. If you sign out now, they'll be removed from this phone."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={flush.reset}
      />
    </>
  );
};
