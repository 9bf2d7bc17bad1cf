import type {
  DeviceServices,
  KeyValueStorage,
  NetworkMonitor,
  TokenStore,
} from '../../src/services/device.types';
import { browserLocation } from './browser-location';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserWebView } from './BrowserWebView';

const SESSION_KEY = 'preview/session';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const tokenStore: TokenStore = {
  getSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  setSession: session => storage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: () => storage.removeItem(SESSION_KEY),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

export const browserServices: Omit<DeviceServices, 'billing'> = {
  config: { apiUrl: '/api' },
  storage,
  tokenStore,
  network,
  location: browserLocation,
  clipboard: { setText: text => navigator.clipboard.writeText(text) },
  haptics: { triggerFeedback: feedback => console.debug('Haptic:', feedback) },
  crashReporter: { captureError: console.error, addBreadcrumb: console.debug },
  splash: { hide: async () => {} },
  AreaMap: null,
  WebView: BrowserWebView,
  DateTimePicker: BrowserDateTimePicker,
};
