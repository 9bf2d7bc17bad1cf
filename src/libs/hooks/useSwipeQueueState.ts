import { useSyncExternalStore } from 'react';

import type { SwipeQueueState } from '../../services/swipe.types';
import { useUserScope } from './useUserScope';

export const useSwipeQueueState = (): SwipeQueueState => {
  const { swipeQueue } = useUserScope();
  return useSyncExternalStore(swipeQueue.subscribe, swipeQueue.getState);
};
