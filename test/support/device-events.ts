import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { FakeServices } from './fake-services';

// Long enough for a chain of mocked requests and their batched notifications.
const SETTLE_DURATION_MS = 20;

/** Runs the timers, promises and renders that are due within `durationMs`. */
export const advanceTime = async (durationMs: number) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/** Lets requests that resolve at once finish, including those that their renders start. */
export const flushUpdates = async () => {
  for (let elapsedMs = 0; elapsedMs < SETTLE_DURATION_MS; elapsedMs += 2) {
    await advanceTime(2);
  }
};

export const setOnline = async (services: FakeServices, isOnline: boolean) => {
  act(() => services.network.setOnline(isOnline));
  await flushUpdates();
};

const emitAppState = (status: AppStateStatus) =>
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener(status);
    }
  });

export const returnToForeground = async () => {
  emitAppState('background');
  emitAppState('active');
  await flushUpdates();
};
