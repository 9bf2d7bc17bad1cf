// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';

import type { AppConfig, DeviceServices } from '../device.types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { AreaMap } from './AreaMap';
import { createCrashReporter } from './crash-reporter.service';
import { haptics } from './haptics.service';
import { IosDateTimePicker } from './IosDateTimePicker';
import { ListingWebView } from './ListingWebView';
import { locationService } from './location.service';
import { createNetworkMonitor } from './network.service';
import { tokenStore } from './token-store.service';

export const createNativeServices = (
  config: AppConfig,
): Omit<DeviceServices, 'billing'> => ({
  config,
  tokenStore,
  storage: createAsyncStorage('quidflip'),
  haptics,
  location: locationService,
  network: createNetworkMonitor(),
  crashReporter: createCrashReporter(Config.SENTRY_DSN),
  clipboard: { setText: text => Clipboard.setString(text) },
  splash: { hide: () => BootSplash.hide({ fade: true }) },
  AreaMap: Config.GOOGLE_MAPS_API_KEY ? AreaMap : null,
  WebView: ListingWebView,
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
});
