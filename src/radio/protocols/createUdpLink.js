import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';
import {createWatchdog} from '../createWatchdog';

const HANDSHAKE_INTERVAL_MS = 1000;
const HANDSHAKE_TIMEOUT_MS = 8000;

/**
 * One UDP socket that talks to one server, and drops packets from anywhere else.
 * A failure rejects the `request` in progress, or else goes to `onFailure`.
 * No callback runs after `close()`.
 */
export function createUdpLink({
  sockets,
  endpoint: {address, port},
  localAddress,
  localPort = 0,
  onPacket,
  onFailure,
}) {
  const destination = {address, port};
  let opening = null;
  let socket = null;
  let pendingRequest = null;
  let keepAliveTimer = null;
  let silenceWatchdog = null;
  let isClosed = false;

  const createError = (code, problem) =>
    new CodedError(code, `UDP link to ${address}:${port}: ${problem}`);
  const createClosedError = () =>
    createError(ErrorCode.CONNECTION_LOST, 'closed');

  function handleMessage(packet, sender) {
    if (isClosed || sender.address !== address || sender.port !== port) {
      return;
    }
    silenceWatchdog?.refresh();
    if (pendingRequest) {
      pendingRequest.handleReply(packet);
    } else {
      onPacket(packet);
    }
  }

  /** An open socket fails when the server cannot be reached from here. */
  function handleSocketError({message}) {
    if (!isClosed) {
      const reportFailure = pendingRequest?.reject ?? onFailure;
      reportFailure(createError(ErrorCode.NO_ANSWER, message));
    }
  }

  async function open() {
    opening = sockets.openUdpSocket({
      localAddress,
      localPort,
      onMessage: handleMessage,
      // Deferred, so that a failed send never closes the link under its caller.
      onError: error => Promise.resolve(error).then(handleSocketError),
    });
    try {
      socket = await opening;
    } catch (error) {
      throw createError(ErrorCode.SOCKET_FAILED, error.message);
    }
    if (isClosed) {
      throw createClosedError();
    }
  }

  /** Does nothing unless the socket is open. */
  function send(packet) {
    if (!isClosed) {
      socket?.send(packet, destination);
    }
  }

  /**
   * Repeats `packet` until `parseReply` returns a truthy value, and resolves to
   * that value. Rejects with what `parseReply` throws, or with NO_ANSWER.
   */
  function request(
    packet,
    parseReply,
    {intervalMs = HANDSHAKE_INTERVAL_MS, timeoutMs = HANDSHAKE_TIMEOUT_MS} = {},
  ) {
    if (isClosed) {
      return Promise.reject(createClosedError());
    }
    return new Promise((resolve, reject) => {
      const retryTimer = setInterval(() => send(packet), intervalMs);
      const timeoutTimer = setTimeout(() => {
        const problem = `no reply within ${timeoutMs} ms`;
        settle(reject, createError(ErrorCode.NO_ANSWER, problem));
      }, timeoutMs);

      function settle(settlePromise, value) {
        clearInterval(retryTimer);
        clearTimeout(timeoutTimer);
        pendingRequest = null;
        settlePromise(value);
      }

      pendingRequest = {
        reject: error => settle(reject, error),
        handleReply(reply) {
          try {
            const result = parseReply(reply);
            if (result) {
              settle(resolve, result);
            }
          } catch (error) {
            settle(reject, error);
          }
        },
      };
      send(packet);
    });
  }

  return {
    open,
    send,
    request,

    startKeepAlive(intervalMs, sendKeepAlive) {
      if (!isClosed) {
        keepAliveTimer = setInterval(sendKeepAlive, intervalMs);
      }
    },

    /** Fails with CONNECTION_LOST once the server is silent for `timeoutMs`. */
    startSilenceTimeout(timeoutMs) {
      if (!isClosed) {
        const problem = `silent for ${timeoutMs} ms`;
        silenceWatchdog = createWatchdog(timeoutMs, () =>
          onFailure(createError(ErrorCode.CONNECTION_LOST, problem)),
        );
        silenceWatchdog.refresh();
      }
    },

    /** Resolves after the packets already sent have left. */
    async close() {
      if (isClosed) {
        return;
      }
      isClosed = true;
      clearInterval(keepAliveTimer);
      silenceWatchdog?.stop();
      pendingRequest?.reject(createClosedError());
      // `open` reports a socket that failed to open.
      const openedSocket = await opening?.catch(() => null);
      await openedSocket?.close();
    },
  };
}
