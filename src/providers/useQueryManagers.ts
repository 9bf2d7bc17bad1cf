import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/device.types';

/** Makes react-query refetch on reconnection and on a return to the foreground. */
export const useQueryManagers = (network: NetworkMonitor): void => {
  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
};
