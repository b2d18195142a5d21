const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential back-off; `failureCount` is 1 after the first failure. */
export function getRetryDelayMs(failureCount) {
  return Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/**
 * A Firestore listener ends at its first error. This attaches it again through
 * `attachListener(onValue, onError)`, and returns a function that stops it.
 */
export function listenWithRetry(attachListener, {onValue, onError}) {
  let failureCount = 0;
  let retryTimer;
  let detachListener;

  function handleValue(value) {
    failureCount = 0;
    onValue(value);
  }

  function handleError(error) {
    failureCount += 1;
    retryTimer = setTimeout(startListener, getRetryDelayMs(failureCount));
    onError(error);
  }

  function startListener() {
    detachListener = attachListener(handleValue, handleError);
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    detachListener();
  };
}
