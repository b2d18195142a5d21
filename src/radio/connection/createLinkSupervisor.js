import {
  ConnectionState,
  ErrorCode,
  RECONNECT_DELAYS_MS,
  isTransientError,
} from '../constants';
import {getTargetKey} from '../networks';

const {IDLE, CONNECTING, CONNECTED, DISCONNECTING, ERROR} = ConnectionState;

const LINK_DEFAULTS = {
  target: null,
  client: null,
  reconnectAttempt: 0,
  nextRetryAt: null,
  error: null,
};

/**
 * Keeps at most one link open, and restores it after a drop. Its states are the
 * ConnectionStates other than TX and RX. `onChange` runs before a link is closed,
 * so that a transmission can still send its terminator.
 */
export function createLinkSupervisor({openLink, connectivity, onChange}) {
  let status = {...LINK_DEFAULTS, state: IDLE, since: Date.now()};
  let link = null;
  let linkClosed = Promise.resolve();
  let retryTimer = null;
  let unsubscribeConnectivity = null;
  // Lets a connect or disconnect that waited see that a later one took over.
  let requestCount = 0;

  const isActive = () => [CONNECTING, CONNECTED].includes(status.state);

  function setStatus(state, fields) {
    const {target} = status;
    const since = state === status.state ? status.since : Date.now();
    status = {...LINK_DEFAULTS, state, target, since, ...fields};
    if (isActive()) {
      unsubscribeConnectivity ??= connectivity.subscribe(handleConnectivity);
    } else {
      unsubscribeConnectivity?.();
      unsubscribeConnectivity = null;
    }
    onChange();
  }

  /** Returns false if a listener reacted by connecting or disconnecting. */
  function closeLink(state, fields) {
    const requestIndex = requestCount;
    const closingLink = link;
    link = null;
    clearTimeout(retryTimer);
    setStatus(state, fields);
    linkClosed = closingLink?.close() ?? linkClosed;
    return requestIndex === requestCount;
  }

  async function startAttempt(fields) {
    if (closeLink(CONNECTING, fields)) {
      link = openLink({
        target: status.target,
        onConnected: client => setStatus(CONNECTED, {client}),
        onFailure: handleFailure,
      });
      await link.settled;
    }
  }

  function retry() {
    const {reconnectAttempt, error} = status;
    return startAttempt({reconnectAttempt, error});
  }

  function scheduleRetry(error) {
    const delayMs = RECONNECT_DELAYS_MS[status.reconnectAttempt];
    const fields = {
      reconnectAttempt: status.reconnectAttempt + 1,
      nextRetryAt: Date.now() + delayMs,
      error,
    };
    if (closeLink(CONNECTING, fields)) {
      retryTimer = setTimeout(retry, delayMs);
    }
  }

  function handleFailure({code, message, details = {}}) {
    const isTransient = isTransientError(code);
    const isOffline = isTransient && !connectivity.getValue().isOnline;
    const error = {
      code: isOffline ? ErrorCode.OFFLINE : code,
      message,
      details,
    };
    const wasLinked = status.state === CONNECTED || status.reconnectAttempt > 0;
    if (!isTransient || !wasLinked) {
      closeLink(ERROR, {error});
    } else if (status.reconnectAttempt < RECONNECT_DELAYS_MS.length) {
      scheduleRetry(error);
    } else {
      closeLink(ERROR, {error: {...error, code: ErrorCode.CONNECTION_LOST}});
    }
  }

  function handleConnectivity(current, previous) {
    const hasChanged =
      current.isOnline !== previous.isOnline ||
      current.networkType !== previous.networkType;
    if (!hasChanged) {
      return;
    }
    // Servers know a client by its address, which a new network changes.
    if (status.state === CONNECTED) {
      handleFailure({
        code: ErrorCode.CONNECTION_LOST,
        message: `networkType changed to ${current.networkType}`,
      });
    }
    if (current.isOnline && status.nextRetryAt !== null) {
      retry();
    }
  }

  /** Resolves to false if another request arrived meanwhile. */
  async function leaveTarget() {
    const requestIndex = ++requestCount;
    if (isActive()) {
      closeLink(DISCONNECTING);
    }
    await linkClosed;
    return requestIndex === requestCount;
  }

  return {
    getStatus: () => status,
    isActive,

    async connect(target) {
      if (!isActive()) {
        requestCount++;
        await startAttempt({target});
      } else if (
        getTargetKey(target) !== getTargetKey(status.target) &&
        (await leaveTarget())
      ) {
        await startAttempt({target});
      }
    },

    async disconnect() {
      if ((await leaveTarget()) && status.state !== IDLE) {
        setStatus(IDLE, {target: null});
      }
    },

    async reconnectNow() {
      if (status.state === ERROR) {
        requestCount++;
        await startAttempt();
      } else if (status.nextRetryAt !== null) {
        requestCount++;
        await retry();
      }
    },

    /** Replaces a link that is open or opening. */
    logInAgain() {
      if (link) {
        retry();
      }
    },
  };
}
