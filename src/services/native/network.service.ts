import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { NetworkMonitor } from '../device.types';

export const createNetworkMonitor = (): NetworkMonitor => {
  // iOS has no native reachability check, and the library would poll a third
  // party's URL. With that off, isInternetReachable is always false on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isUnreachable =
          Platform.OS === 'android' && isInternetReachable === false;
        listener(isConnected !== false && !isUnreachable);
      }),
  };
};
