import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../device.types';

export const createNetworkMonitor = (apiUrl: string): NetworkMonitor => {
  // iOS has no native reachability check, and the default probe is a third party's URL.
  // Any response shows that the device is online; a failing server is a separate state.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
