import { useCallback, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  Extrapolation,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SwipeDirection } from '../../api';
import { getCommittedDirection, getExitOffset } from './swipe-gesture.utils';

const MAX_TILT_DEGREES = 12;
const ACTIVATION_DISTANCE = 8;
const EXIT_TIMING = { duration: 200, easing: Easing.out(Easing.quad) };
const RETURN_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
// The fade replaces motion, so Reanimated must not skip it.
const FADE_TIMING = { duration: 200, reduceMotion: ReduceMotion.Never };

interface SwipeMotionOptions {
  listingId: string;
  isEnabled: boolean;
  isExiting: boolean;
  /** The side that the card enters from when it mounts. */
  enterDirection: SwipeDirection | null;
  onSwipe: (direction: SwipeDirection) => void;
  onExited: (listingId: string) => void;
}

/** Drags, exits and returns one card on the UI thread, without a React render. */
export const useSwipeMotion = ({
  listingId,
  isEnabled,
  isExiting,
  enterDirection,
  onSwipe,
  onExited,
}: SwipeMotionOptions) => {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const offsetX = useSharedValue(
    enterDirection && !isMotionReduced
      ? getExitOffset(enterDirection, width)
      : 0,
  );
  const offsetY = useSharedValue(0);
  const opacity = useSharedValue(enterDirection && isMotionReduced ? 0 : 1);
  // Above 0 from the start of a drag until just after it. It decays with frames,
  // not a deadline, so a busy JavaScript thread cannot delay a press past it.
  const pressSuppression = useSharedValue(0);

  const returnToRest = useCallback(() => {
    'worklet';
    offsetX.set(withTiming(0, RETURN_TIMING));
    offsetY.set(withTiming(0, RETURN_TIMING));
    opacity.set(withTiming(1, FADE_TIMING));
  }, [offsetX, offsetY, opacity]);

  const commitSwipe = (direction: SwipeDirection) => {
    'worklet';
    const handleExitEnd = () => {
      'worklet';
      scheduleOnRN(onExited, listingId);
    };
    if (isMotionReduced) {
      opacity.set(withTiming(0, FADE_TIMING, handleExitEnd));
    } else {
      offsetX.set(
        withTiming(getExitOffset(direction, width), EXIT_TIMING, handleExitEnd),
      );
    }
    scheduleOnRN(onSwipe, direction);
  };

  useEffect(() => {
    if (!isExiting) {
      returnToRest();
    }
  }, [isExiting, returnToRest]);

  const gesture = usePanGesture({
    testID: `swipe-gesture-${listingId}`,
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      pressSuppression.set(1);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      offsetX.set(translationX);
      offsetY.set(translationY);
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      pressSuppression.set(withTiming(0, FADE_TIMING));
      const direction = canceled
        ? null
        : getCommittedDirection(translationX, velocityX, width);
      if (direction) {
        commitSwipe(direction);
      } else {
        returnToRest();
      }
    },
  });

  const motionStyle = useAnimatedStyle(() => {
    const tiltDegrees = interpolate(
      offsetX.get(),
      [-width / 2, width / 2],
      [-MAX_TILT_DEGREES, MAX_TILT_DEGREES],
      Extrapolation.CLAMP,
    );
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { rotate: `${isMotionReduced ? 0 : tiltDegrees}deg` },
      ],
    };
  });

  /** A control moves with the finger, so releasing a drag over it can also press it. */
  const ignoreAfterDrag = (handlePress: () => void) => () => {
    if (!isExiting && pressSuppression.get() === 0) {
      handlePress();
    }
  };

  return { gesture, motionStyle, offsetX, commitSwipe, ignoreAfterDrag };
};
