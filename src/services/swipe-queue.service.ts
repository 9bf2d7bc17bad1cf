import { onlineManager } from '@tanstack/react-query';

import { getErrorCode, isRefusal } from '../libs/utils/error.utils';
import { createStore, type ReadonlyStore } from '../libs/utils/store.utils';
import {
  addSwipe,
  addUndo,
  completeOperation,
  deferSave,
  isActiveSave,
  requeueDeferredSaves,
  revertOperation,
} from './swipe-state.service';
import type {
  StoredSwipes,
  Swipe,
  SwipeOperation,
  SwipeQueueState,
} from './swipe.types';
import type { UserRecord } from './user-storage.service';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SwipeSync {
  sendOperation(operation: SwipeOperation): Promise<void>;
  onRefused(operation: SwipeOperation, error: unknown): void;
  onDeferred(swipe: Swipe): void;
  onDrained(): void;
}

export interface SwipeQueue extends ReadonlyStore<SwipeQueueState> {
  enqueueSwipe(swipe: Swipe): void;
  enqueueUndo(swipeId: string): void;
  enqueueDeferredSaves(): void;
  /** Sends the queued operations now. Resolves to whether none remains. */
  flush(): Promise<boolean>;
  /** Stops sending and writing. Resolves once the last write has finished. */
  stop(): Promise<void>;
}

interface SwipeQueueOptions {
  storage: UserRecord<StoredSwipes>;
  sync: SwipeSync;
  onStorageError: (error: unknown) => void;
}

const getRetryDelayMs = (failureCount: number): number =>
  Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

/**
 * Opens the persistent queue that sends swipes and undos one at a time, in order.
 * An operation leaves it only when the server has applied or refused it.
 */
export const openSwipeQueue = async ({
  storage,
  sync,
  onStorageError,
}: SwipeQueueOptions): Promise<SwipeQueue> => {
  const storedSwipes = await storage.read().catch(onStorageError);
  const store = createStore<SwipeQueueState>({
    operations: [],
    records: [],
    deferredSaves: [],
    undoStack: [],
    failureCount: 0,
    ...storedSwipes,
  });
  let isStopped = false;
  let lastWrite = Promise.resolve();
  let activeSend: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const commitState = (state: SwipeQueueState) => {
    if (isStopped) {
      return;
    }
    const { operations, records, deferredSaves } = state;
    lastWrite = lastWrite
      .then(() => storage.write({ operations, records, deferredSaves }))
      .catch(onStorageError);
    store.setState(state);
  };

  const scheduleRetry = () => {
    const failureCount = store.getState().failureCount + 1;
    store.setState({ ...store.getState(), failureCount });
    retryTimer = setTimeout(flush, getRetryDelayMs(failureCount));
  };

  const handleRefusal = (operation: SwipeOperation, error: unknown) => {
    const state = store.getState();
    if (
      getErrorCode(error) === 'daily_limit_reached' &&
      isActiveSave(state, operation)
    ) {
      commitState(deferSave(state, operation));
      sync.onDeferred(operation.swipe);
    } else {
      commitState(revertOperation(state, operation));
      sync.onRefused(operation, error);
    }
  };

  /** Resolves to whether `operation` left the queue. */
  const processOperation = async (operation: SwipeOperation) => {
    try {
      await sync.sendOperation(operation);
      commitState(completeOperation(store.getState(), operation));
    } catch (error) {
      if (isStopped) {
        return false;
      }
      if (!isRefusal(error)) {
        scheduleRetry();
        return false;
      }
      handleRefusal(operation, error);
    }
    if (store.getState().operations.length === 0) {
      sync.onDrained();
    }
    return true;
  };

  const flush = async (): Promise<boolean> => {
    clearTimeout(retryTimer);
    const [operation] = store.getState().operations;
    if (!operation) {
      return true;
    }
    if (isStopped || !onlineManager.isOnline()) {
      return false;
    }
    // Concurrent callers share the one request in flight.
    activeSend ??= processOperation(operation).finally(() => {
      activeSend = null;
    });
    return (await activeSend) && flush();
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    flush,
    enqueueSwipe: swipe => {
      commitState(addSwipe(store.getState(), swipe));
      flush();
    },
    enqueueUndo: swipeId => {
      commitState(addUndo(store.getState(), swipeId));
      flush();
    },
    enqueueDeferredSaves: () => {
      if (store.getState().deferredSaves.length > 0) {
        commitState(requeueDeferredSaves(store.getState()));
        flush();
      }
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      return lastWrite;
    },
  };
};
