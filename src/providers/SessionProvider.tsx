import { QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { ApiClientContext } from '../libs/hooks/useApiClient';
import { useServices } from '../libs/hooks/useServices';
import { SessionContext, type SessionControls } from '../libs/hooks/useSession';
import { UserScopeContext } from '../libs/hooks/useUserScope';
import { createApiClient } from '../services/api.service';
import { flushPendingChanges } from '../services/pending-changes.service';
import { createQueryClient } from '../services/query-client.service';
import { createSessionManager } from '../services/session.service';
import { AccountProvider } from './AccountProvider';
import { AppErrorBoundary } from './AppErrorBoundary';

interface SessionProviderProps {
  children: ReactNode;
}

/** Restores the session, then remounts `children` whenever the user changes. */
export const SessionProvider = ({ children }: SessionProviderProps) => {
  const services = useServices();
  const manager = useMemo(() => createSessionManager(services), [services]);
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const isRestoring = state.status === 'restoring';
  const scope = state.status === 'signed_in' ? state.scope : null;
  const signOutReason = state.status === 'signed_out' ? state.reason : null;

  useEffect(() => {
    manager.restoreSession();
    return () => {
      manager.closeSession();
    };
  }, [manager]);

  useEffect(() => {
    if (!isRestoring) {
      services.splash.hide().catch(services.crashReporter.captureError);
    }
  }, [isRestoring, services]);

  const { apiClient, queryClient } = useMemo(
    () =>
      scope ?? {
        apiClient: createApiClient(services.config.apiUrl),
        queryClient: createQueryClient(services.crashReporter),
      },
    [scope, services],
  );

  const controls = useMemo<SessionControls>(
    () => ({
      userId: scope?.userId ?? null,
      signOutReason,
      signIn: manager.signIn,
      signOut: manager.signOut,
      deleteAccount: manager.deleteAccount,
      flushPendingChanges: async () =>
        !scope || flushPendingChanges(scope, services.storage),
    }),
    [manager, scope, services, signOutReason],
  );

  if (isRestoring) {
    return null;
  }
  return (
    <SessionContext key={controls.userId} value={controls}>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <AppErrorBoundary>
            {scope ? (
              <UserScopeContext value={scope}>
                <AccountProvider>{children}</AccountProvider>
              </UserScopeContext>
            ) : (
              children
            )}
          </AppErrorBoundary>
        </QueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
};
