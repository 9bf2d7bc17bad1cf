import { useNavigation } from '@react-navigation/native';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useUnlockFlip } from '../../libs/hooks/useUnlockFlip';
import { StackLayer } from './StackLayer';
import { SwipeCard } from './SwipeCard';
import { MAX_MOUNTED_CARD_COUNT, useCardLayout } from './useCardLayout';
import type { CardStackState } from './useCardStack';
import { usePhotoPrefetch } from './usePhotoPrefetch';

const PREFETCHED_PHOTO_COUNT = 4;
const MIN_LARGE_TEXT_HEIGHT = 470;

interface CardStackProps {
  stack: CardStackState;
}

export const CardStack = ({ stack }: CardStackProps) => {
  const { cards, exitingSwipe, undoneSwipe } = stack;
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { fontScale } = useWindowDimensions();
  const { offsetStep, frameStyle } = useCardLayout();
  const { unlockFlip, isUnlocking } = useUnlockFlip();
  usePhotoPrefetch(
    cards.slice(
      MAX_MOUNTED_CARD_COUNT,
      MAX_MOUNTED_CARD_COUNT + PREFETCHED_PHOTO_COUNT,
    ),
  );

  const mountedCards = (
    exitingSwipe ? [exitingSwipe.card, ...cards] : cards
  ).slice(0, MAX_MOUNTED_CARD_COUNT);

  // A later sibling is drawn in front.
  const layers = mountedCards.reverse().map(card => {
    const { listingId } = card;
    const isTop = card === cards[0];
    const isExiting = card === exitingSwipe?.card;
    return (
      <StackLayer
        key={listingId}
        depth={isExiting ? 0 : cards.indexOf(card)}
        offsetStep={offsetStep}
        isInteractive={isTop}
      >
        <SwipeCard
          card={card}
          isTop={isTop}
          isExiting={isExiting}
          enterDirection={
            undoneSwipe?.card.listingId === listingId
              ? undoneSwipe.direction
              : null
          }
          canSwipe={!isOffline}
          canUndo={stack.canUndo}
          isUnlocking={isTop && isUnlocking}
          onSwipe={direction => stack.swipeCard(card, direction)}
          onExited={stack.finishExit}
          onUndo={stack.undoLastSwipe}
          onOpen={() => navigation.navigate('CardDetail', { listingId })}
          onUnlock={() => unlockFlip(listingId)}
        />
      </StackLayer>
    );
  });
  const frame = <View style={frameStyle}>{layers}</View>;

  // A scroll view clips a tilted card, so it is used only where text may not fit.
  return fontScale > 1 ? (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.scrollContent}
    >
      {frame}
    </ScrollView>
  ) : (
    frame
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, minHeight: MIN_LARGE_TEXT_HEIGHT },
});
