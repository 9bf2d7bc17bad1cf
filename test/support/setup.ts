// Loaded before the timers are faked: on import it replaces any fake clock, and
// React's scheduler would keep the replaced clock's setImmediate.
import '@testing-library/react-native';

import { focusManager, onlineManager } from '@tanstack/react-query';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { mockApi } from './mock-api';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  // SafeAreaProvider renders nothing until it has metrics.
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

const START_TIME_MS = Date.parse('2027-01-09T12:00:00Z');
const WINDOW_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.useFakeTimers({ now: START_TIME_MS });
setUpTests();

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.setSystemTime(START_TIME_MS);
  Dimensions.set({ window: WINDOW_METRICS, screen: WINDOW_METRICS });
  mockApi.reset();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);

  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      consoleMessages.push(parts.join(' '));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
