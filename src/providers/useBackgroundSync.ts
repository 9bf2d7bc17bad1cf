import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../libs/hooks/useServices';
import { useUserScope } from '../libs/hooks/useUserScope';
import { flushPendingChanges } from '../services/pending-changes.service';
import { createSavedFlipsQueryOptions } from '../services/saved-flip-cache.service';

/**
 * At launch, on reconnection and on a return to the foreground, sends pending
 * changes and then fetches the saved flips so that they are readable offline.
 */
export const useBackgroundSync = (): void => {
  const { storage } = useServices();
  const scope = useUserScope();

  useEffect(() => {
    const runSync = async () => {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) {
        return;
      }
      await flushPendingChanges(scope, storage);
      await scope.queryClient.prefetchInfiniteQuery(
        createSavedFlipsQueryOptions(scope.apiClient, null),
      );
    };

    runSync();
    const unsubscribeFromNetwork = onlineManager.subscribe(runSync);
    const unsubscribeFromFocus = focusManager.subscribe(runSync);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [scope, storage]);
};
