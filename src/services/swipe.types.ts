import type { Card, SwipeDirection } from '../api';

export interface Swipe {
  /** Also the ID of the saved flip that a right swipe creates. */
  id: string;
  direction: SwipeDirection;
  /** The card as the user saw it. */
  card: Card;
  swipedAt: string;
}

export interface SwipeOperation {
  type: 'swipe' | 'undo';
  swipe: Swipe;
}

/** Outlives its operation, to correct a deck that was fetched before the swipe. */
export interface SwipeRecord {
  id: string;
  listingId: string;
  direction: SwipeDirection;
  isUndone: boolean;
}

export interface StoredSwipes {
  /** Not yet confirmed by the server, oldest first. */
  operations: SwipeOperation[];
  /** Oldest first. */
  records: SwipeRecord[];
  /** Saves that exceeded the daily limit, kept until the allowance returns. */
  deferredSaves: Swipe[];
}

export interface SwipeQueueState extends StoredSwipes {
  /** Swipes made since launch that can be undone, oldest first. */
  undoStack: Swipe[];
  /** Consecutive failed attempts to send the first operation. */
  failureCount: number;
}
