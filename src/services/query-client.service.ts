import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { milliseconds } from 'date-fns';

import { getErrorCode } from '../libs/utils/error.utils';
import type { CrashReporter } from './device.types';

export const CACHE_MAX_AGE_MS = milliseconds({ days: 14 });
const RETRY_DELAY_MS = 500;

export const createQueryClient = (
  crashReporter: CrashReporter,
): QueryClient => {
  // Screens explain failed requests. Any other error is a defect or a device fault.
  const reportError = (error: Error) => {
    if (!isAxiosError(error)) {
      crashReporter.captureError(error);
    }
  };

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      queries: {
        // A garbage-collected query would also leave the persisted cache.
        gcTime: CACHE_MAX_AGE_MS,
        // Retrying a timeout would double the wait before Retry is offered.
        retry: (failureCount, error) =>
          failureCount === 0 && getErrorCode(error) === 'network_error',
        retryDelay: RETRY_DELAY_MS,
      },
      // A mutation that paused offline would leave its button spinning.
      mutations: { networkMode: 'always' },
    },
  });
};
