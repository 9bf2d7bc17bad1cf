import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useServices } from '../libs/hooks/useServices';

const CrashFallback = ({ resetErrorBoundary }: FallbackProps) => (
  <Screen>
    <StateView
      icon="construct-outline"
      title="Something went wrong"
      message="Sorry about that. Your swipes and saved flips are safe."
      action={{
        label: 'Back to Quidflip',
        onPress: () => resetErrorBoundary(),
      }}
    />
  </Screen>
);

interface AppErrorBoundaryProps {
  children: ReactNode;
}

export const AppErrorBoundary = ({ children }: AppErrorBoundaryProps) => {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();

  const handleReset = () => {
    // Cached data may have caused the error. Offline, it could not be replaced.
    if (onlineManager.isOnline()) {
      queryClient.clear();
    }
  };

  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.captureError(error)}
      onReset={handleReset}
    >
      {children}
    </ErrorBoundary>
  );
};
