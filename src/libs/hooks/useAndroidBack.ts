import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back action to `onBack` while the screen is focused and `onBack` is set. */
export const useAndroidBack = (onBack: (() => void) | undefined): void => {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
};
