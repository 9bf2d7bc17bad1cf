import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Card, SwipeDirection } from '../../api';
import { useSwipeQueueState } from '../../libs/hooks/useSwipeQueueState';
import { useSwipes } from '../../libs/hooks/useSwipes';
import type { Swipe } from '../../services/swipe.types';
import { describeCard } from './card-description.utils';
import { moveCardToTop } from './deck.utils';

export interface CardStackState {
  /** The unswiped cards, top first. */
  cards: Card[];
  /** The swipe whose card is still animating out. */
  exitingSwipe: Swipe | null;
  /** The swipe that was just undone, whose card returns from its side. */
  undoneSwipe: Swipe | null;
  canUndo: boolean;
  swipeCard: (card: Card, direction: SwipeDirection) => void;
  undoLastSwipe: () => void;
  finishExit: (listingId: string) => void;
}

export const useCardStack = (rankedCards: Card[]): CardStackState => {
  const { saveCard, skipCard, undoSwipe } = useSwipes();
  const { undoStack } = useSwipeQueueState();
  const [earlierSwipes] = useState(undoStack);
  const [exitingSwipe, setExitingSwipe] = useState<Swipe | null>(null);
  const [undoneSwipe, setUndoneSwipe] = useState<Swipe | null>(null);

  // A refetch may reorder the deck, but must not replace the card under the user's finger.
  const [topListingId, setTopListingId] = useState<string>();
  const cards = moveCardToTop(rankedCards, topListingId);
  if (cards[0]?.listingId !== topListingId) {
    setTopListingId(cards[0]?.listingId);
  }

  // A swipe made on another deck may not match this deck's filters.
  const lastSwipe = undoStack
    .filter(swipe => !earlierSwipes.includes(swipe))
    .at(-1);

  const swipeCard = (card: Card, direction: SwipeDirection) => {
    const isSave = direction === 'right';
    setExitingSwipe(isSave ? saveCard(card) : skipCard(card));
    setUndoneSwipe(null);

    const nextCard = cards.find(
      ({ listingId }) => listingId !== card.listingId,
    );
    const nextDescription = nextCard
      ? `Next: ${describeCard(nextCard)}`
      : 'No more cards';
    AccessibilityInfo.announceForAccessibility(
      `${isSave ? 'Saved' : 'Skipped'}. ${nextDescription}`,
    );
  };

  const undoLastSwipe = () => {
    if (!lastSwipe) {
      return;
    }
    undoSwipe(lastSwipe.id);
    setTopListingId(lastSwipe.card.listingId);
    setUndoneSwipe(lastSwipe);
    AccessibilityInfo.announceForAccessibility(
      `Brought back: ${describeCard(lastSwipe.card)}`,
    );
  };

  const finishExit = useCallback(
    (listingId: string) =>
      setExitingSwipe(swipe =>
        swipe?.card.listingId === listingId ? null : swipe,
      ),
    [],
  );

  return {
    cards,
    // An undo or a refusal during the animation returns the card to `cards`.
    exitingSwipe: exitingSwipe === lastSwipe ? exitingSwipe : null,
    undoneSwipe,
    canUndo: lastSwipe !== undefined,
    swipeCard,
    undoLastSwipe,
    finishExit,
  };
};
