import {
  notifyManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

/** Subscribes to a value inside the query cache. `findValue` must not create objects. */
export const useCacheValue = <Value>(
  findValue: (queryClient: QueryClient) => Value,
): Value => {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => findValue(queryClient));
};
