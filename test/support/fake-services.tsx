import { View } from 'react-native';

import type { Billing, Product } from '../../src/services/billing.types';
import type {
  AreaMapProps,
  DateTimePickerProps,
  DeviceServices,
  KeyValueStorage,
  LocationService,
  Session,
  TokenStore,
  WebViewProps,
} from '../../src/services/device.types';

export const HOME_POSITION = { lat: 51.50101, lng: -0.14159 };

const PRODUCTS: Product[] = [
  { id: 'plus_monthly', priceGBP: 9.99, trialDays: null },
  { id: 'plus_yearly', priceGBP: 59.99, trialDays: 7 },
  { id: 'single_flip', priceGBP: 0.99, trialDays: null },
];

const createFakeTokenStore = (): jest.Mocked<TokenStore> => {
  let storedSession: Session | null = null;
  return {
    getSession: jest.fn(async () => storedSession),
    setSession: jest.fn(async session => {
      storedSession = session;
    }),
    clearSession: jest.fn(async () => {
      storedSession = null;
    }),
  };
};

const createFakeStorage = () => {
  const items = new Map<string, string>();
  const storage: jest.Mocked<KeyValueStorage> = {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      items.delete(key);
    }),
    getAllKeys: jest.fn(async () => [...items.keys()]),
  };
  return { ...storage, items };
};

const createFakeNetwork = () => {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe: (listener: (isOnline: boolean) => void) => {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline: (nextIsOnline: boolean) => {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
};

const createFakeLocation = (): jest.Mocked<LocationService> => ({
  checkPermission: jest.fn(async () => 'denied'),
  requestPermission: jest.fn(async () => 'granted'),
  getCurrentPosition: jest.fn(async () => HOME_POSITION),
  openSettings: jest.fn(async () => {}),
});

const createFakeClipboard = () => {
  const clipboard = {
    text: '',
    setText: (text: string) => {
      clipboard.text = text;
    },
  };
  return clipboard;
};

const createFakeBilling = (): jest.Mocked<Billing> => ({
  getProducts: jest.fn(async () => PRODUCTS),
  purchase: jest.fn(async productId => ({
    status: 'purchased' as const,
    receipt: `receipt-${productId}`,
  })),
  restore: jest.fn(async () => []),
  manageUrl: jest.fn(() => 'https://store.example/subscriptions'),
});

// Each exposes its props, so `fireEvent(element, 'confirm', date)` calls `onConfirm`.
const FakeAreaMap = (props: AreaMapProps) => (
  <View testID="area-map" {...props} />
);
const FakeWebView = (props: WebViewProps) => (
  <View testID="web-view" {...props} />
);
const FakeDateTimePicker = (props: DateTimePickerProps) => (
  <View testID="date-time-picker" {...props} />
);

const createDefaultServices = () =>
  ({
    config: { apiUrl: '' },
    tokenStore: createFakeTokenStore(),
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    location: createFakeLocation(),
    clipboard: createFakeClipboard(),
    haptics: { triggerFeedback: jest.fn() },
    crashReporter: { captureError: jest.fn(), addBreadcrumb: jest.fn() },
    splash: { hide: jest.fn(async () => {}) },
    billing: createFakeBilling(),
    AreaMap: FakeAreaMap as DeviceServices['AreaMap'],
    WebView: FakeWebView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies DeviceServices);

export type FakeServices = ReturnType<typeof createDefaultServices>;

/** In-memory device services. Passing the same object to a second render is a relaunch. */
export const createFakeServices = (
  overrides: Partial<FakeServices> = {},
): FakeServices => ({
  ...createDefaultServices(),
  ...overrides,
});
