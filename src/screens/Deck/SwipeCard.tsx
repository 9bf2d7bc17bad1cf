import {
  type AccessibilityActionEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Card, SwipeDirection } from '../../api';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/flip/FigureRow';
import { ProfitHeadline } from '../../components/flip/ProfitHeadline';
import { radii, spacing, useTheme } from '../../libs/theme';
import { describeCard } from './card-description.utils';
import { CardActions, UNDO_LABEL } from './CardActions';
import { CardPhoto } from './CardPhoto';
import { SwipeIndicator } from './SwipeIndicator';
import { useCardLayout } from './useCardLayout';
import { useSwipeMotion } from './useSwipeMotion';

interface SwipeCardProps {
  card: Card;
  isTop: boolean;
  isExiting: boolean;
  enterDirection: SwipeDirection | null;
  canSwipe: boolean;
  canUndo: boolean;
  isUnlocking: boolean;
  onSwipe: (direction: SwipeDirection) => void;
  onExited: (listingId: string) => void;
  onUndo: () => void;
  onOpen: () => void;
  onUnlock: () => void;
}

export const SwipeCard = ({
  card,
  isTop,
  isExiting,
  enterDirection,
  canSwipe,
  canUndo,
  isUnlocking,
  onSwipe,
  onExited,
  onUndo,
  onOpen,
  onUnlock,
}: SwipeCardProps) => {
  const { colors, cardShadow } = useTheme();
  const { sectionStyle } = useCardLayout();
  const { gesture, motionStyle, offsetX, commitSwipe, ignoreAfterDrag } =
    useSwipeMotion({
      listingId: card.listingId,
      isEnabled: isTop && canSwipe,
      isExiting,
      enterDirection,
      onSwipe,
      onExited,
    });
  const handleSave = ignoreAfterDrag(() => commitSwipe('right'));
  const handleSkip = ignoreAfterDrag(() => commitSwipe('left'));
  const handleUndo = ignoreAfterDrag(onUndo);
  const handleOpen = ignoreAfterDrag(onOpen);

  const actions = [
    { name: 'save', label: 'Save', isEnabled: canSwipe, handler: handleSave },
    { name: 'skip', label: 'Skip', isEnabled: canSwipe, handler: handleSkip },
    {
      name: 'undo',
      label: UNDO_LABEL,
      isEnabled: canUndo,
      handler: handleUndo,
    },
  ].filter(action => action.isEnabled);

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent) =>
    actions.find(({ name }) => name === nativeEvent.actionName)?.handler();

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`card-${card.listingId}`}
        style={[
          styles.card,
          cardShadow,
          { backgroundColor: colors.card },
          motionStyle,
        ]}
      >
        <View style={styles.content}>
          <Pressable
            role="button"
            aria-label={describeCard(card)}
            accessibilityHint="Opens the full breakdown"
            accessibilityActions={actions.map(({ name, label }) => ({
              name,
              label,
            }))}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={handleOpen}
            style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
          >
            <CardPhoto card={card} />
            <View style={[sectionStyle, styles.headline]}>
              <ProfitHeadline valuation={card.valuation} />
            </View>
          </Pressable>
          {/* Separate from the summary, whose children a screen reader cannot reach. */}
          <Pressable accessible={false} focusable={false} onPress={handleOpen}>
            <View style={sectionStyle}>
              <Divider />
            </View>
            <View style={sectionStyle}>
              <FigureRow
                valuation={card.valuation}
                isUnlocking={isUnlocking}
                onUnlock={ignoreAfterDrag(onUnlock)}
              />
            </View>
          </Pressable>
          <CardActions
            canSwipe={canSwipe}
            canUndo={canUndo}
            onSkip={handleSkip}
            onUndo={handleUndo}
            onSave={handleSave}
          />
        </View>
        <SwipeIndicator direction="right" offsetX={offsetX} />
        <SwipeIndicator direction="left" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.card },
  content: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  summary: { flex: 1 },
  pressed: { opacity: 0.94 },
  headline: { marginTop: spacing.xs },
});
