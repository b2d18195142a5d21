import {AUDIO_PORT, CONTROL_PORT} from './constants';
import {ProxyMessageType} from './proxyMessages';

const {TCP_OPEN, TCP_DATA, TCP_CLOSE, TCP_STATUS, UDP_AUDIO, UDP_CONTROL} =
  ProxyMessageType;
const UDP_MESSAGE_TYPES = {
  [AUDIO_PORT]: UDP_AUDIO,
  [CONTROL_PORT]: UDP_CONTROL,
};
const CLOSE_TIMEOUT_MS = 1000;

/**
 * Presents a proxy as a `sockets` adapter, so that the directory and station code
 * is the same with and without one. A proxy offers the two EchoLink UDP ports and
 * one directory connection at a time.
 */
export function createProxySockets(sendMessage) {
  const udpHandlers = new Map();
  let tcpHandlers = null;
  // Settles when the proxy has reported the close of the previous connection.
  let tcpIdle = Promise.resolve();
  let resolveTcpIdle = null;
  let closeTimer = null;

  function markTcpIdle() {
    clearTimeout(closeTimer);
    resolveTcpIdle?.();
  }

  async function openUdpSocket({localPort, onMessage}) {
    const type = UDP_MESSAGE_TYPES[localPort];
    udpHandlers.set(type, ({address, data}) =>
      onMessage(data, {address, port: localPort}),
    );
    return {
      send: (data, {address}) => sendMessage({type, address, data}),
      async close() {
        udpHandlers.delete(type);
      },
    };
  }

  function closeTcpSocket() {
    tcpHandlers = null;
    tcpIdle = new Promise(resolve => {
      resolveTcpIdle = resolve;
      closeTimer = setTimeout(resolve, CLOSE_TIMEOUT_MS);
    });
    sendMessage({type: TCP_CLOSE});
  }

  async function openTcpSocket({address, onData, onClose}) {
    await tcpIdle;
    const handlers = {};
    const status = await new Promise(resolve => {
      handlers[TCP_STATUS] = resolve;
      tcpHandlers = handlers;
      sendMessage({type: TCP_OPEN, address});
    });
    if (status.some(byte => byte !== 0)) {
      throw new Error(`the proxy cannot connect to ${address}`);
    }
    handlers[TCP_DATA] = onData;
    handlers[TCP_CLOSE] = () => {
      tcpHandlers = null;
      onClose(null);
    };
    return {
      write: data => sendMessage({type: TCP_DATA, data}),
      close() {
        if (tcpHandlers === handlers) {
          closeTcpSocket();
        }
      },
    };
  }

  return {
    sockets: {openUdpSocket, openTcpSocket},

    handleMessage(message) {
      if (message.type === TCP_CLOSE) {
        markTcpIdle();
      }
      udpHandlers.get(message.type)?.(message);
      tcpHandlers?.[message.type]?.(message.data);
    },

    close() {
      tcpHandlers = null;
      markTcpIdle();
    },
  };
}
