// One failure can be a lost datagram. A second one this soon is an unusable device.
const MIN_FAILURE_INTERVAL_MS = 10000;

/**
 * Decides whether a connection can use its device. `onLost(error)` is called at
 * most once; after it, and after `close`, `getDevice` stays null.
 */
export function superviseDevice({devicePromise, release}, onLost) {
  let readyDevice = null;
  let lastFailureAt = -Infinity;
  let isClosed = false;

  function close() {
    if (!isClosed) {
      isClosed = true;
      readyDevice = null;
      release();
    }
  }

  function handleReady(device) {
    readyDevice = isClosed ? null : device;
  }

  function handleLoss(error) {
    if (!isClosed) {
      close();
      onLost(error);
    }
  }

  /** Suspends the device until it answers a probe. */
  function reportFailure(error) {
    const device = readyDevice;
    if (!device) {
      return;
    }
    if (Date.now() - lastFailureAt < MIN_FAILURE_INTERVAL_MS) {
      handleLoss(error);
      return;
    }
    readyDevice = null;
    lastFailureAt = Date.now();
    device.probe().then(() => handleReady(device), handleLoss);
  }

  devicePromise.then(handleReady, handleLoss);
  return {getDevice: () => readyDevice, reportFailure, close};
}
