import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../../src/services/native/network.service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.com';

test.each([
  { isConnected: true, isInternetReachable: true, isOnline: true },
  { isConnected: true, isInternetReachable: null, isOnline: true },
  { isConnected: null, isInternetReachable: null, isOnline: true },
  { isConnected: true, isInternetReachable: false, isOnline: false },
  { isConnected: false, isInternetReachable: null, isOnline: false },
])(
  'reports online=$isOnline for connected=$isConnected and reachable=$isInternetReachable',
  ({ isOnline, ...state }) => {
    (NetInfo.addEventListener as jest.Mock).mockImplementationOnce(emitState =>
      emitState(state),
    );
    const listener = jest.fn();

    createNetworkMonitor(API_URL).subscribe(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

test('probes reachability against the API', () => {
  createNetworkMonitor(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
    }),
  );
});
