import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ErrorState } from '../../components/ErrorState';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { UNDO_LABEL } from './CardActions';
import { CardStack } from './CardStack';
import { DeckBanner } from './DeckBanner';
import { DeckSkeleton } from './DeckSkeleton';
import { EmptyDeck } from './EmptyDeck';
import { useCardStack } from './useCardStack';
import { useDailyLimitPaywall } from './useDailyLimitPaywall';
import type { Deck } from './useDeck';
import { useIsAwaitingFirstRefresh } from './useIsAwaitingFirstRefresh';

interface DeckContentProps {
  deck: Deck;
  onEditFilters: () => void;
}

export const DeckContent = ({ deck, onEditFilters }: DeckContentProps) => {
  const { query, firstPage, allowance } = deck;
  const isOffline = useIsOffline();
  const isAwaitingRefresh = useIsAwaitingFirstRefresh(firstPage);
  const stack = useCardStack(isAwaitingRefresh ? [] : deck.cards);
  const hasCards = stack.cards.length > 0 || stack.exitingSwipe !== null;
  useDailyLimitPaywall(
    !hasCards && allowance?.remaining === 0,
    firstPage?.hasNextFlip ?? false,
  );

  if (!firstPage || (!hasCards && query.hasNextPage && !isAwaitingRefresh)) {
    return isOffline || (query.error && !query.isFetching) ? (
      <ErrorState
        title="Your flips didn't load"
        message={getErrorMessage(query.error)}
        isOffline={isOffline}
        onRetry={query.refetch}
      />
    ) : (
      <DeckSkeleton />
    );
  }

  return (
    <>
      <DeckBanner query={query} />
      {hasCards ? (
        <CardStack stack={stack} />
      ) : (
        <EmptyDeck
          page={firstPage}
          allowance={allowance}
          isFetching={query.isFetching}
          onRefetch={query.refetch}
          onEditFilters={onEditFilters}
        />
      )}
      {!hasCards && stack.canUndo && (
        <Chip
          label={UNDO_LABEL}
          icon="arrow-undo-outline"
          onPress={stack.undoLastSwipe}
          style={styles.undo}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  undo: { alignSelf: 'center', marginBottom: spacing.xs },
});
