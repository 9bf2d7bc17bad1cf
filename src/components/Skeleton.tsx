import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../libs/theme';

const MIN_OPACITY = 0.45;
const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block. Render it inside a LoadingView. */
export const Skeleton = ({
  width,
  height = 16,
  radius = 8,
  style,
}: SkeletonProps) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius },
        { backgroundColor: colors.skeleton },
        style,
        pulseStyle,
      ]}
    />
  );
};
