import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createNetworkMonitor } from '../../../src/services/native/network.service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  ['android', true, true, true],
  ['android', true, null, true],
  ['android', null, null, true],
  ['android', true, false, false],
  ['android', false, null, false],
  ['ios', true, false, true],
  ['ios', null, null, true],
  ['ios', false, false, false],
] as const)(
  'on %s, connected=%p and reachable=%p gives online=%p',
  (platform, isConnected, isInternetReachable, expectedIsOnline) => {
    jest.replaceProperty(Platform, 'OS', platform);
    (NetInfo.addEventListener as jest.Mock).mockImplementationOnce(emitState =>
      emitState({ isConnected, isInternetReachable }),
    );
    const listener = jest.fn();

    createNetworkMonitor().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  },
);

test('turns off the reachability probe', () => {
  createNetworkMonitor();
  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
