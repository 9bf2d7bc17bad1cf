import { v4 as createUuid } from 'uuid';

import type { Card, SwipeDirection } from '../../api';
import type { Swipe, SwipeRecord } from '../../services/swipe.types';
import { useServices } from './useServices';
import { useSwipeQueueState } from './useSwipeQueueState';
import { useUserScope } from './useUserScope';

interface Swipes {
  saveCard: (card: Card) => Swipe;
  skipCard: (card: Card) => Swipe;
  undoSwipe: (swipeId: string) => void;
  /** Returns this device's latest swipe of the listing that was not undone. */
  getSwipe: (listingId: string) => SwipeRecord | undefined;
  /** Resolves to whether the server has every swipe. */
  flushSwipes: () => Promise<boolean>;
}

/** Each action takes effect on the device at once and is sent through the queue. */
export const useSwipes = (): Swipes => {
  const { haptics } = useServices();
  const { swipeQueue } = useUserScope();
  const { records } = useSwipeQueueState();

  const swipeCard = (card: Card, direction: SwipeDirection): Swipe => {
    const swipe = {
      id: createUuid(),
      direction,
      card,
      swipedAt: new Date().toISOString(),
    };
    swipeQueue.enqueueSwipe(swipe);
    haptics.triggerFeedback(direction === 'right' ? 'success' : 'impact');
    return swipe;
  };

  return {
    saveCard: card => swipeCard(card, 'right'),
    skipCard: card => swipeCard(card, 'left'),
    undoSwipe: swipeId => {
      swipeQueue.enqueueUndo(swipeId);
      haptics.triggerFeedback('selection');
    },
    getSwipe: listingId =>
      records
        .filter(record => record.listingId === listingId && !record.isUndone)
        .at(-1),
    flushSwipes: swipeQueue.flush,
  };
};
