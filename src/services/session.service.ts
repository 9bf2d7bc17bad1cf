import {
  deleteAccount as requestAccountDeletion,
  type SignInResponse,
  signOut as revokeSession,
} from '../api';
import { createStore, type ReadonlyStore } from '../libs/utils/store.utils';
import { showToast } from '../libs/utils/toast.utils';
import type { DeviceServices, Session } from './device.types';
import { queryKeys } from './query-keys';
import { QUERY_CACHE_RECORD_NAME } from './query-persistence.service';
import { createSessionKeychain } from './session-keychain.service';
import {
  closeUserScope,
  openUserScope,
  type UserScope,
} from './user-scope.service';
import {
  clearUserStorage,
  removeOtherUsersRecords,
} from './user-storage.service';

export type SignOutReason = 'expired' | 'signed_out' | 'storage_failure';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; scope: UserScope };

export interface SessionManager extends ReadonlyStore<SessionState> {
  restoreSession(): Promise<void>;
  /** Closes the session in memory and leaves the device as it is. */
  closeSession(): Promise<void>;
  signIn(response: SignInResponse): Promise<void>;
  signOut(): Promise<void>;
  /** Rejects, and changes nothing, when the request fails. */
  deleteAccount(): Promise<void>;
}

export const createSessionManager = (
  services: DeviceServices,
): SessionManager => {
  const { storage, crashReporter } = services;
  const { captureError } = crashReporter;
  const keychain = createSessionKeychain(services);
  const store = createStore<SessionState>({ status: 'restoring' });
  let activeScope: UserScope | null = null;

  const closeSession = async () => {
    const scope = activeScope;
    activeScope = null;
    if (scope) {
      await closeUserScope(scope);
    }
  };

  const expireSession = async () => {
    await closeSession();
    await keychain.clearSession().catch(captureError);
    store.setState({ status: 'signed_out', reason: 'expired' });
  };

  const openSession = async (session: Session) => {
    const scope: UserScope = await openUserScope(session, services, () => {
      // A late 401 for an earlier session must not end the current one.
      if (activeScope === scope) {
        expireSession();
      }
    });
    await closeSession();
    activeScope = scope;
    return scope;
  };

  const clearDevice = async (scope: UserScope) => {
    await closeSession();
    await keychain.clearSession().catch(captureError);
    await scope.queryPersistence.remove().catch(captureError);
    await clearUserStorage(storage, scope.userId).catch(captureError);
    store.setState({ status: 'signed_out', reason: 'signed_out' });
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    closeSession,

    restoreSession: async () => {
      try {
        const session = await keychain.getSession();
        store.setState(
          session
            ? { status: 'signed_in', scope: await openSession(session) }
            : { status: 'signed_out', reason: null },
        );
      } catch (error) {
        captureError(error);
        store.setState({ status: 'signed_out', reason: 'storage_failure' });
      }
    },

    signIn: async ({ token, account }) => {
      const session = { userId: account.id, token };
      await keychain.setSession(session).catch(error => {
        captureError(error);
        showToast(
          'info',
          "This phone couldn't remember you, so you'll need to sign in again next time.",
        );
      });
      await removeOtherUsersRecords(
        storage,
        account.id,
        QUERY_CACHE_RECORD_NAME,
      ).catch(captureError);
      const scope = await openSession(session);
      scope.queryClient.setQueryData(queryKeys.account, account);
      store.setState({ status: 'signed_in', scope });
    },

    signOut: async () => {
      if (!activeScope) {
        return;
      }
      // Sign-out also works offline: a token that is not revoked expires.
      revokeSession({ client: activeScope.apiClient, throwOnError: false });
      await clearDevice(activeScope);
    },

    deleteAccount: async () => {
      const scope = activeScope;
      if (!scope) {
        return;
      }
      await requestAccountDeletion({ client: scope.apiClient });
      await clearDevice(scope);
    },
  };
};
