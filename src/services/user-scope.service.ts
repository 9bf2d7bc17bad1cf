import type { QueryClient } from '@tanstack/react-query';

import type { Client } from '../api/client';
import { createApiClient } from './api.service';
import type { DeviceServices, Session } from './device.types';
import { createQueryClient } from './query-client.service';
import {
  type QueryPersistence,
  startQueryPersistence,
} from './query-persistence.service';
import { openSwipeQueue, type SwipeQueue } from './swipe-queue.service';
import { createSwipeStorage } from './swipe-storage.service';
import { createSwipeSync } from './swipe-sync.service';

/** Everything in memory that belongs to one signed-in user. Nothing is shared between two. */
export interface UserScope {
  userId: string;
  apiClient: Client;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  swipeQueue: SwipeQueue;
}

export const openUserScope = async (
  { userId, token }: Session,
  services: DeviceServices,
  onUnauthorized: () => void,
): Promise<UserScope> => {
  const { config, storage, crashReporter } = services;
  const apiClient = createApiClient(config.apiUrl, { token, onUnauthorized });
  const queryClient = createQueryClient(crashReporter);
  const [queryPersistence, swipeQueue] = await Promise.all([
    startQueryPersistence(queryClient, userId, services),
    openSwipeQueue({
      storage: createSwipeStorage(storage, userId),
      sync: createSwipeSync(apiClient, queryClient),
      onStorageError: crashReporter.captureError,
    }),
  ]);
  return { userId, apiClient, queryClient, queryPersistence, swipeQueue };
};

/** Stops the scope's writes and retries. Its stored data stays. */
export const closeUserScope = (scope: UserScope): Promise<void> => {
  scope.queryPersistence.stop();
  return scope.swipeQueue.stop();
};
