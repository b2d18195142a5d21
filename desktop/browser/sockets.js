import {Buffer} from 'buffer';

/** UDP and TCP sockets that the host opens on the window's behalf. */
export function createSockets({host, onSocketEvent}) {
  const callbacksBySocketId = new Map();
  let nextSocketId = 1;

  onSocketEvent((socketId, callbackName, args) =>
    callbacksBySocketId.get(socketId)?.[callbackName](...args),
  );

  async function openSocket(openOnHost, socketId, options, callbacks) {
    callbacksBySocketId.set(socketId, callbacks);
    try {
      await openOnHost(socketId, options);
    } catch (error) {
      callbacksBySocketId.delete(socketId);
      throw error;
    }
  }

  function closeSocket(socketId) {
    callbacksBySocketId.delete(socketId);
    return host.closeSocket(socketId);
  }

  return {
    async openUdpSocket({onMessage, onError, ...options}) {
      const socketId = nextSocketId++;
      await openSocket(host.openUdpSocket, socketId, options, {
        onMessage: (bytes, sender) => onMessage(Buffer.from(bytes), sender),
        onError,
      });
      return {
        send: (bytes, endpoint) => {
          host.sendDatagram(socketId, Uint8Array.from(bytes), endpoint);
        },
        close: () => closeSocket(socketId),
      };
    },

    async openTcpSocket({onData, onClose, ...options}) {
      const socketId = nextSocketId++;
      await openSocket(host.openTcpSocket, socketId, options, {
        onData: bytes => onData(Buffer.from(bytes)),
        onClose: error => {
          closeSocket(socketId);
          onClose(error);
        },
      });
      return {
        write: bytes => {
          host.writeStream(socketId, Uint8Array.from(bytes));
        },
        close: () => closeSocket(socketId),
      };
    },
  };
}
