import {Buffer} from 'buffer';
import {CodedError} from '../../../utils/CodedError';
import {parseServerAddress} from '../../../utils/serverAddress';
import {ErrorCode} from '../../constants';
import {createWatchdog} from '../../createWatchdog';
import {DIRECTORY_PORT} from './constants';

const CONNECT_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 10000;
/** The real list has about 430 kB. */
const MAX_REPLY_LENGTH = 5000000;

/** Sends each request on its own TCP connection, to the first server that answers. */
export function createDirectoryTransport({sockets, dns, servers}) {
  const abortHandlers = new Set();
  let serverIndex = 0;
  let abortCount = 0;

  function exchange({host, port}, request, isComplete) {
    return new Promise((resolve, reject) => {
      const watchdog = createWatchdog(IDLE_TIMEOUT_MS, () =>
        finish(new Error(`no data for ${IDLE_TIMEOUT_MS} ms`)),
      );
      let socket = null;
      let reply = '';

      const isPending = () => abortHandlers.has(finish);

      function finish(error) {
        if (!isPending()) {
          return;
        }
        abortHandlers.delete(finish);
        watchdog.stop();
        socket?.close();
        if (error) {
          reject(error);
        } else {
          resolve(reply);
        }
      }

      function handleData(bytes) {
        if (!isPending()) {
          return;
        }
        watchdog.refresh();
        reply += bytes.toString('latin1');
        if (reply.length > MAX_REPLY_LENGTH) {
          finish(new Error(`reply exceeds ${MAX_REPLY_LENGTH} bytes`));
        } else if (isComplete(reply)) {
          finish(null);
        }
      }

      async function openSocket() {
        const address = await dns.resolveHost(host);
        if (!isPending()) {
          return;
        }
        socket = await sockets.openTcpSocket({
          address,
          port,
          timeoutMs: CONNECT_TIMEOUT_MS,
          onData: handleData,
          onClose: () =>
            finish(reply ? null : new Error('closed without reply')),
        });
        if (isPending()) {
          socket.write(Buffer.from(request, 'latin1'));
        } else {
          socket.close();
        }
      }

      abortHandlers.add(finish);
      watchdog.refresh();
      openSocket().catch(finish);
    });
  }

  return {
    /** Resolves to the reply once `isComplete(reply)` or the server closes. */
    async sendRequest(request, isComplete) {
      const initialAbortCount = abortCount;
      const failures = [];
      while (
        failures.length < servers.length &&
        abortCount === initialAbortCount
      ) {
        const server = parseServerAddress(servers[serverIndex], DIRECTORY_PORT);
        try {
          return await exchange(server, request, isComplete);
        } catch (error) {
          failures.push(`${server.host}: ${error.message}`);
          serverIndex = (serverIndex + 1) % servers.length;
        }
      }
      throw new CodedError(
        ErrorCode.DIRECTORY_UNAVAILABLE,
        failures.join('; '),
      );
    },

    /** Fails the requests in progress. */
    abortRequests() {
      abortCount++;
      abortHandlers.forEach(abort => abort(new Error('aborted')));
    },
  };
}
