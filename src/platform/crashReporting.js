import * as Sentry from '@sentry/react-native';
import {redactSecrets} from '../utils/redactSecrets';

// `sdkProcessingMetadata` holds Sentry's own objects and is never sent.
const redactEvent = ({sdkProcessingMetadata, ...event}) => ({
  ...redactSecrets(event),
  sdkProcessingMetadata,
});

/** Without a `dsn`, Sentry is not started and errors go nowhere. */
export function createCrashReporting(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
      // Breadcrumbs hold URLs and console output, and native ones bypass `beforeSend`.
      maxBreadcrumbs: 0,
      beforeSend: redactEvent,
    });
  }
  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
