import type { Allowance, Card, DeckResponse } from '../../api';
import type { StoredSwipes, SwipeRecord } from '../../services/swipe.types';

export const getSwipedListingIds = (
  records: readonly SwipeRecord[],
): Set<string> =>
  new Set(
    records.filter(record => !record.isUndone).map(record => record.listingId),
  );

/** Returns each unswiped card once: those with a queued undo, then those of `pages`. */
export const getUnswipedCards = (
  pages: readonly DeckResponse[],
  { operations, records }: StoredSwipes,
): Card[] => {
  const undoneCards = operations
    .filter(({ type }) => type === 'undo')
    .map(({ swipe }) => swipe.card)
    .reverse();
  const cards = [...undoneCards, ...pages.flatMap(page => page.cards)];
  const cardsByListingId = new Map(cards.map(card => [card.listingId, card]));
  const swipedListingIds = getSwipedListingIds(records);
  return [...cardsByListingId.values()].filter(
    card => !swipedListingIds.has(card.listingId),
  );
};

export const moveCardToTop = (
  cards: Card[],
  listingId: string | undefined,
): Card[] => {
  const topCard = cards.find(card => card.listingId === listingId);
  return topCard ? [topCard, ...cards.filter(card => card !== topCard)] : cards;
};

/**
 * Subtracts the swipes that `page` does not count yet. A card that the server
 * has counted is either absent from the page or marked as viewed.
 */
export const getCurrentAllowance = (
  { allowance, cards }: DeckResponse,
  records: readonly SwipeRecord[],
): Allowance | null => {
  if (!allowance) {
    return null;
  }
  const viewedListingIds = new Set(records.map(record => record.listingId));
  const uncountedCards = cards.filter(
    card => !card.viewed && viewedListingIds.has(card.listingId),
  );
  return {
    ...allowance,
    remaining: Math.max(allowance.remaining - uncountedCards.length, 0),
  };
};
