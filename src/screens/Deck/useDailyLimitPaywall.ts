import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useUserScope } from '../../libs/hooks/useUserScope';

/**
 * Opens the paywall when a swipe, here or in Card detail, has led to the daily
 * limit. Launching the app at the limit does not open it.
 */
export const useDailyLimitPaywall = (
  isAtLimit: boolean,
  hasNextFlip: boolean,
): void => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { swipeQueue } = useUserScope();
  const hasSwipedRef = useRef(false);

  useEffect(() => {
    let lastOperation = swipeQueue.getState().operations.at(-1);
    return swipeQueue.subscribe(() => {
      const operation = swipeQueue.getState().operations.at(-1);
      hasSwipedRef.current ||=
        operation !== lastOperation && operation?.type === 'swipe';
      lastOperation = operation;
    });
  }, [swipeQueue]);

  useEffect(() => {
    if (isAtLimit && isFocused && hasSwipedRef.current) {
      hasSwipedRef.current = false;
      navigation.navigate('Paywall', { reason: 'daily_limit', hasNextFlip });
    }
  }, [hasNextFlip, isAtLimit, isFocused, navigation]);
};
