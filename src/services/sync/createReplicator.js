import {getRetryDelayMs, listenWithRetry} from '../firebase/listenWithRetry';
import {createPuller} from './createPuller';
import {createPusher} from './createPusher';

/**
 * Keeps one collection equal to the server's while connected. Its listener
 * watches only the most recently written record, and each change starts a run:
 * a pull, then a push.
 */
export function createReplicator(dependencies) {
  const {name, store, remote, clock, diagnosticLog, onStatusChange} =
    dependencies;
  let stopListener = null;
  // Undefined until the listener reaches the server; null for an empty collection.
  let latestCursor;
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer = null;

  const isConnected = () => latestCursor !== undefined;
  const puller = createPuller({...dependencies, onRecheckDue: requestRun});
  const pusher = createPusher({...dependencies, isConnected});

  function recordFailure(error) {
    failureCount += 1;
    diagnosticLog.record('sync', `Sync of ${name} failed`, error);
    onStatusChange();
  }

  async function runOnce() {
    try {
      await store.load();
      await puller.pullChanges(latestCursor);
      await clock.calibrate();
      // The listener can miss a write that commits together with this push.
      if (await pusher.pushChanges()) {
        await puller.pullNewRecords();
      }
      failureCount = 0;
    } catch (error) {
      if (isConnected()) {
        recordFailure(error);
        clearTimeout(retryTimer);
        retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
      }
    }
  }

  async function requestRun() {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    while (isRunRequested && isConnected()) {
      isRunRequested = false;
      isRunning = true;
      onStatusChange();
      await runOnce();
    }
    isRunning = false;
    onStatusChange();
  }

  function disconnect() {
    stopListener?.();
    stopListener = null;
    latestCursor = undefined;
    failureCount = 0;
    clearTimeout(retryTimer);
  }

  return {
    requestRun,
    disconnect,

    connect() {
      disconnect();
      pusher.clearRejections();
      stopListener = listenWithRetry(
        (onValue, onError) => remote.watchLatestCursor(name, onValue, onError),
        {
          onValue(cursor) {
            latestCursor = cursor;
            requestRun();
          },
          onError: recordFailure,
        },
      );
    },

    close() {
      disconnect();
      puller.close();
    },

    getStatus: () => ({
      isSyncing: stopListener !== null && (isRunning || !isConnected()),
      hasError: failureCount > 0,
      pendingCount: pusher.getPendingCount(),
      rejectedCount: pusher.getRejectedCount(),
    }),
  };
}
