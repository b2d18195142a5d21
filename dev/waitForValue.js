const DEFAULT_TIMEOUT_MS = 45_000;

/** Resolves to the first value of `observable` that `isExpected` accepts. */
export function waitForValue(
  observable,
  isExpected,
  timeoutMs = DEFAULT_TIMEOUT_MS,
) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(
        new Error(
          `Timed out; the last value is ${JSON.stringify(observable.getValue())}`,
        ),
      );
    }, timeoutMs);
    const unsubscribe = observable.subscribe(checkValue);

    function checkValue(value) {
      if (isExpected(value)) {
        clearTimeout(timer);
        unsubscribe();
        resolve(value);
      }
    }
    checkValue(observable.getValue());
  });
}

/** Resolves when `sync` has pulled, and has pushed all that the server accepts. */
export function waitUntilSynced(sync) {
  return waitForValue(
    sync.status,
    status =>
      status.isOnline &&
      !status.isSyncing &&
      status.pendingCount === status.rejectedCount,
  );
}
