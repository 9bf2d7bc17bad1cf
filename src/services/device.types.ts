import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Billing } from './billing.types';

export interface AppConfig {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
}

export interface Session {
  userId: string;
  token: string;
}

/** Secure storage for the session. Every method rejects on a keychain failure. */
export interface TokenStore {
  getSession(): Promise<Session | null>;
  setSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state, then on each change. Unknown
   * reachability counts as online. Returns the unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `denied` can be requested again; `blocked` needs the system settings. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationService {
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects on a timeout or when no position is available. */
  getCurrentPosition(): Promise<Coordinates>;
  openSettings(): Promise<void>;
}

export interface ClipboardService {
  setText(text: string): void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  triggerFeedback(feedback: HapticFeedback): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
  addBreadcrumb(category: string, message: string): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface AreaMapProps {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
  style?: StyleProp<ViewStyle>;
}

export interface WebViewProps {
  url: string;
  /** Called for each navigation; a false result cancels it. */
  isUrlAllowed: (url: string) => boolean;
  onLoadEnd: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The picker is a dialog that is open while the component is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that depends on a native-only library. The entry point supplies it. */
export interface DeviceServices {
  config: AppConfig;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  location: LocationService;
  clipboard: ClipboardService;
  haptics: Haptics;
  crashReporter: CrashReporter;
  splash: SplashScreen;
  billing: Billing;
  /** Null when no map key is configured. */
  AreaMap: ComponentType<AreaMapProps> | null;
  WebView: ComponentType<WebViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
