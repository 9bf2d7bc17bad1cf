import * as Sentry from '@sentry/react-native';

import {
  scrubBreadcrumb,
  scrubEvent,
} from '../../libs/utils/crash-report.utils';
import type { CrashReporter } from '../device.types';

/** Without a `dsn`, Sentry stays uninitialised and discards every call. */
export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
      // The native SDKs record these without calling beforeBreadcrumb.
      enableNetworkBreadcrumbs: false,
      enableAutoBreadcrumbTracking: false,
    });
  }
  return {
    captureError: error => Sentry.captureException(error),
    addBreadcrumb: (category, message) =>
      Sentry.addBreadcrumb({ category, message }),
  };
};
