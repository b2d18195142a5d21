/**
 * Opens sockets for one window, which names each by a `socketId` of its choice.
 * `sendEvent(socketId, callbackName, args)` calls the window's callback.
 */
export function createSocketRelay({sockets, sendEvent}) {
  const socketsById = new Map();
  let isClosed = false;

  const createForwarder =
    (socketId, callbackName) =>
    (...args) =>
      sendEvent(socketId, callbackName, args);

  async function closeSocket(socketId) {
    const socket = socketsById.get(socketId);
    socketsById.delete(socketId);
    await socket?.close();
  }

  async function registerSocket(socketId, socket) {
    socketsById.set(socketId, socket);
    if (isClosed) {
      await closeSocket(socketId);
    }
  }

  return {
    functions: {
      async openUdpSocket(socketId, options) {
        const socket = await sockets.openUdpSocket({
          ...options,
          onMessage: createForwarder(socketId, 'onMessage'),
          onError: createForwarder(socketId, 'onError'),
        });
        await registerSocket(socketId, socket);
      },

      async openTcpSocket(socketId, options) {
        const socket = await sockets.openTcpSocket({
          ...options,
          onData: createForwarder(socketId, 'onData'),
          onClose: createForwarder(socketId, 'onClose'),
        });
        await registerSocket(socketId, socket);
      },

      sendDatagram(socketId, bytes, endpoint) {
        socketsById.get(socketId)?.send(bytes, endpoint);
      },

      writeStream(socketId, bytes) {
        socketsById.get(socketId)?.write(bytes);
      },

      closeSocket,
    },

    async close() {
      isClosed = true;
      await Promise.all([...socketsById.keys()].map(closeSocket));
    },
  };
}
