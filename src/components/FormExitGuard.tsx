import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface FormExitGuardProps {
  isDirty: boolean;
  /** Closes the screen without asking. */
  isDone: boolean;
}

/** Asks before its screen closes with unsaved input. */
export const FormExitGuard = ({ isDirty, isDone }: FormExitGuardProps) => {
  const navigation = useNavigation();
  const [step, setStep] = useState<'editing' | 'confirming' | 'discarded'>(
    'editing',
  );
  const shouldClose = isDone || step === 'discarded';

  usePreventRemove(isDirty && !shouldClose, () => setStep('confirming'));

  // Runs after the render that lifts usePreventRemove.
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return (
    <ConfirmDialog
      visible={step === 'confirming'}
      destructive
      title="Discard your changes?"
      message="What you've entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => setStep('discarded')}
      onCancel={() => setStep('editing')}
    />
  );
};
