import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SCALE_STEP = 0.07;
const GROW_TIMING = { duration: 200 };

interface StackLayerProps {
  /** 0 for the top card. */
  depth: number;
  /** How far each layer shows above the one in front, in points. */
  offsetStep: number;
  isInteractive: boolean;
  children: ReactNode;
}

export const StackLayer = ({
  depth,
  offsetStep,
  isInteractive,
  children,
}: StackLayerProps) => {
  const animatedDepth = useSharedValue(depth);

  useEffect(() => {
    animatedDepth.set(withTiming(depth, GROW_TIMING));
  }, [animatedDepth, depth]);

  const depthStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -offsetStep * animatedDepth.get() },
      { scale: 1 - SCALE_STEP * animatedDepth.get() },
    ],
  }));

  return (
    <Animated.View
      testID={isInteractive ? 'top-card' : 'inactive-card'}
      aria-hidden={!isInteractive}
      style={[styles.layer, !isInteractive && styles.inactive, depthStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'top' },
  inactive: { pointerEvents: 'none' },
});
