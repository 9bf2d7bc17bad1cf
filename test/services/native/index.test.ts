import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';

import { createNativeServices } from '../../../src/services/native';
import { AndroidDateTimePicker } from '../../../src/services/native/AndroidDateTimePicker';
import { AreaMap } from '../../../src/services/native/AreaMap';
import { IosDateTimePicker } from '../../../src/services/native/IosDateTimePicker';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-webview', () => ({}));

const config = { apiUrl: 'https://api.example.com' };

test.each([
  ['ios', IosDateTimePicker],
  ['android', AndroidDateTimePicker],
] as const)('selects the %s picker', (platform, expectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices(config).DateTimePicker).toBe(expectedPicker);
});

test('has no map without a map key', () => {
  Config.GOOGLE_MAPS_API_KEY = '';

  expect(createNativeServices(config).AreaMap).toBeNull();
});

test('has a map with a map key', () => {
  Config.GOOGLE_MAPS_API_KEY = 'map-key';

  expect(createNativeServices(config).AreaMap).toBe(AreaMap);
});

test('copies text to the system clipboard', () => {
  createNativeServices(config).clipboard.setText('£135');

  expect(Clipboard.setString).toHaveBeenCalledWith('£135');
});

test('fades the splash screen out', async () => {
  await createNativeServices(config).splash.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
