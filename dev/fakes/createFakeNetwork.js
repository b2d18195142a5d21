import {Buffer} from 'buffer';

const DEFAULT_ADDRESS = '127.0.0.1';
const FIRST_EPHEMERAL_PORT = 49152;
const IPV4_PATTERN = /^\d+(\.\d+){3}$/;
const URL_PATTERN = /^https?:\/\/([^/]+)(.*)$/;

const formatKey = ({address, port}) => `${address}:${port}`;

/**
 * An in-memory network driven by timers, so that it runs under fake ones. It has
 * the platform's `sockets`, `dns` and `http`, and a `transport` for local servers.
 */
export function createFakeNetwork() {
  const udpReceivers = new Map();
  const tcpListeners = new Map();
  const httpListeners = new Map();
  const tcpConnections = new Set();
  let nextEphemeralPort = FIRST_EPHEMERAL_PORT;
  let routeDatagram = () => [0];

  function bind(handlers, endpoint, handler) {
    const key = formatKey(endpoint);
    if (handlers.has(key)) {
      throw new Error(`EADDRINUSE ${key}`);
    }
    handlers.set(key, handler);
    return {
      async close() {
        handlers.delete(key);
      },
    };
  }

  function findListener(listeners, key) {
    if (!listeners.has(key)) {
      throw new Error(`ECONNREFUSED ${key}`);
    }
    return listeners.get(key);
  }

  function deliverDatagram({packet, source, destination}) {
    udpReceivers.get(formatKey(destination))?.(packet, source);
  }

  async function openUdpSocket({localAddress, localPort, onMessage}) {
    const source = {
      address: localAddress ?? DEFAULT_ADDRESS,
      port: localPort || nextEphemeralPort++,
    };
    return {
      ...bind(udpReceivers, source, onMessage),
      send(bytes, destination) {
        const datagram = {packet: Buffer.from(bytes), source, destination};
        routeDatagram(datagram).forEach(delayMs =>
          setTimeout(deliverDatagram, delayMs, datagram),
        );
      },
    };
  }

  async function openTcpSocket({address, port, onData, onClose}) {
    const acceptClient = findListener(tcpListeners, formatKey({address, port}));

    // Timers with equal delays can fire out of order; a queue cannot.
    const pendingEvents = [];

    function queueEvent(runEvent) {
      pendingEvents.push(runEvent);
      setTimeout(() => pendingEvents.shift()(), 0);
    }

    const createWriter = deliver => bytes => {
      if (tcpConnections.has(close)) {
        const segment = Buffer.from(bytes);
        queueEvent(() => deliver(segment));
      }
    };

    function close() {
      if (tcpConnections.delete(close)) {
        queueEvent(() => {
          server.onClose?.();
          onClose(null);
        });
      }
    }

    tcpConnections.add(close);
    const server = acceptClient({
      address: DEFAULT_ADDRESS,
      write: createWriter(onData),
      close,
    });
    return {write: createWriter(server.onData), close};
  }

  async function resolveHost(host) {
    if (!IPV4_PATTERN.test(host)) {
      throw new Error(`ENOTFOUND ${host}`);
    }
    return host;
  }

  async function sendRequest({url, body}) {
    const [, authority, path] = URL_PATTERN.exec(url);
    return findListener(httpListeners, authority)({path, body});
  }

  const sockets = {openUdpSocket, openTcpSocket};
  return {
    sockets,
    dns: {resolveHost},
    http: {request: sendRequest},
    transport: {
      ...sockets,
      async listenTcp({host, port, acceptClient}) {
        return bind(tcpListeners, {address: host, port}, acceptClient);
      },
      async listenHttp({host, port, handleRequest}) {
        return bind(httpListeners, {address: host, port}, handleRequest);
      },
    },

    deliverDatagram,
    getOpenSocketCount: () => udpReceivers.size + tcpConnections.size,

    /**
     * `router({packet, source, destination})` returns the delay in milliseconds
     * of each copy of a datagram to deliver: none for loss, two for a duplicate.
     */
    setRouter(router) {
      routeDatagram = router;
    },
  };
}
