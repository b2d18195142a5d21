import {createSocket} from 'node:dgram';
import {lookup} from 'node:dns/promises';
import {once} from 'node:events';
import {createConnection} from 'node:net';

const HTTP_TIMEOUT_MS = 15000;

async function openUdpSocket({
  localPort = 0,
  localAddress,
  onMessage,
  onError,
}) {
  const socket = createSocket('udp4');
  try {
    const listening = once(socket, 'listening');
    socket.bind(localPort, localAddress ?? undefined);
    await listening;
  } catch (error) {
    socket.close();
    throw error;
  }

  let lastSend = Promise.resolve();
  let closing = null;
  socket.on('error', onError);
  socket.on('message', (packet, {address, port}) => {
    if (!closing) {
      onMessage(packet, {address, port});
    }
  });

  return {
    localPort: socket.address().port,

    send(bytes, {address, port}) {
      if (closing) {
        return;
      }
      lastSend = new Promise((resolve, reject) => {
        socket.send(Buffer.from(bytes), port, address, error =>
          error ? reject(error) : resolve(),
        );
      }).catch(onError);
    },

    close() {
      closing ??= lastSend.then(
        () => new Promise(resolve => socket.close(resolve)),
      );
      return closing;
    },
  };
}

async function openTcpSocket({address, port, timeoutMs, onData, onClose}) {
  const socket = createConnection({host: address, port, noDelay: true});
  try {
    await once(socket, 'connect', {signal: AbortSignal.timeout(timeoutMs)});
  } catch (error) {
    socket.destroy();
    throw error;
  }

  let socketError = null;
  socket.on('data', onData);
  socket.on('error', error => {
    socketError = error;
  });
  socket.on('close', () => onClose(socketError));

  return {
    write(bytes) {
      if (socket.writable) {
        socket.write(Buffer.from(bytes));
      }
    },
    close: () => socket.destroySoon(),
  };
}

async function resolveHost(host) {
  const {address} = await lookup(host, {family: 4});
  return address;
}

async function sendRequest({method, url, headers, body}) {
  const response = await fetch(url, {
    method,
    headers: headers ?? undefined,
    body,
    // Following a redirect could take a password to another host.
    redirect: 'manual',
    signal: AbortSignal.timeout(HTTP_TIMEOUT_MS),
  });
  return {status: response.status, body: await response.text()};
}

/** The `sockets`, `dns` and `http` platform adapters on Node. */
export const nodeSockets = {openUdpSocket, openTcpSocket};
export const nodeDns = {resolveHost};
export const nodeHttp = {request: sendRequest};
