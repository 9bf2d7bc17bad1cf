import { StyleSheet } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { SwipeDirection } from '../../api';
import { Icon } from '../../components/Icon';
import { radii, spacing, useTheme } from '../../libs/theme';

const FADE_DISTANCES = [20, 100];
const DISC_SIZE = 96;

interface SwipeIndicatorProps {
  direction: SwipeDirection;
  offsetX: SharedValue<number>;
}

/** The Save or Skip disc that fades in on the card's trailing side during a drag. */
export const SwipeIndicator = ({ direction, offsetX }: SwipeIndicatorProps) => {
  const { colors, cardShadow } = useTheme();
  const isSave = direction === 'right';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      isSave ? offsetX.get() : -offsetX.get(),
      FADE_DISTANCES,
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <Animated.View
      testID={`swipe-indicator-${direction}`}
      style={[
        styles.disc,
        isSave ? styles.save : styles.skip,
        cardShadow,
        { backgroundColor: colors.card },
        fadeStyle,
      ]}
    >
      <Icon
        name={isSave ? 'bookmark' : 'close'}
        size={isSave ? 46 : 56}
        color={isSave ? 'profit' : 'loss'}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: 40,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  save: { left: spacing.xxl },
  skip: { right: spacing.xxl },
});
