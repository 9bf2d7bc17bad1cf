import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DehydratedState,
  partialMatchKey,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import type { DeviceServices } from './device.types';
import { CACHE_MAX_AGE_MS } from './query-client.service';
import { queryKeys } from './query-keys';
import { getUserStorageKey } from './user-storage.service';

export const QUERY_CACHE_RECORD_NAME = 'query-cache';

/** Increment it when a query key or a cached response changes shape. */
const QUERY_CACHE_VERSION = 1;
// Android's SQLite cursor cannot read a row larger than 2 MB.
const MAX_CACHE_BYTES = 1_500_000;
const MAX_PERSISTED_PAGES = 10;
// Bounds the serialisation work, which runs on the JavaScript thread after each change.
const MAX_PERSISTED_QUERIES = 100;
const PRIORITY_KEYS = [
  queryKeys.account,
  queryKeys.nearbyFilters,
  queryKeys.searches,
  queryKeys.profit,
  queryKeys.savedFlipList(null),
  // "Best nearby", which a launch opens.
  queryKeys.deck({ search: undefined }),
  queryKeys.decks,
];

type DehydratedQuery = DehydratedState['queries'][number];

export interface QueryPersistence {
  /** Stops saving changes and keeps the stored cache. */
  stop(): void;
  /** Removes the stored cache and cancels any throttled write. */
  remove(): Promise<void>;
}

const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

const limitPages = (data: unknown): unknown => {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  return infiniteData
    ? {
        pages: infiniteData.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: infiniteData.pageParams.slice(0, MAX_PERSISTED_PAGES),
      }
    : data;
};

const prepareQuery = (query: DehydratedQuery): DehydratedQuery => ({
  ...query,
  state: {
    ...query.state,
    data: limitPages(query.state.data),
    isInvalidated: true,
    // An Axios error holds the session token in its request headers.
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

const getPriorityIndex = ({ queryKey }: DehydratedQuery): number => {
  const index = PRIORITY_KEYS.findIndex(key => partialMatchKey(queryKey, key));
  return index === -1 ? PRIORITY_KEYS.length : index;
};

/** Keeps the queries that fit MAX_CACHE_BYTES, by priority and then by recency. */
const serializeClient = (client: PersistedClient): string => {
  const candidates = client.clientState.queries
    .map(prepareQuery)
    .sort(
      (left, right) =>
        getPriorityIndex(left) - getPriorityIndex(right) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    )
    .slice(0, MAX_PERSISTED_QUERIES);
  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const { byteLength } = new TextEncoder().encode(JSON.stringify(query));
    if (byteLength <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

// The default predicate drops a query whose refetch failed, which is when its data is needed.
const shouldDehydrateQuery = (query: Query): boolean =>
  query.state.data !== undefined &&
  !partialMatchKey(query.queryKey, queryKeys.transient);

/** Restores the stored cache of `userId` into `queryClient`, then saves every change. */
export const startQueryPersistence = async (
  queryClient: QueryClient,
  userId: string,
  { storage, crashReporter }: DeviceServices,
): Promise<QueryPersistence> => {
  const persister = createAsyncStoragePersister({
    storage,
    key: getUserStorageKey(userId, QUERY_CACHE_RECORD_NAME),
    serialize: serializeClient,
    retry: removeOldestQuery,
  });
  const options = {
    queryClient,
    persister,
    buster: String(QUERY_CACHE_VERSION),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };

  // The library discards a cache that it cannot restore.
  await persistQueryClientRestore(options).catch(crashReporter.captureError);

  return {
    stop: persistQueryClientSubscribe(options),
    remove: async () => persister.removeClient(),
  };
};
