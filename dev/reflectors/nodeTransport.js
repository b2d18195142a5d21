import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {nodeSockets} from '../../desktop/host/nodeSockets';

async function listen(server, {host, port}) {
  const connections = new Set();
  server.on('connection', connection => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  await once(server.listen(port, host), 'listening');
  return {
    async close() {
      connections.forEach(connection => connection.destroy());
      await once(server.close(), 'close');
    },
  };
}

/** `acceptClient({address, write, close})` returns `{onData, onClose}`. */
function listenTcp({host, port, acceptClient}) {
  const server = net.createServer({noDelay: true}, connection => {
    const {onData, onClose} = acceptClient({
      address: connection.remoteAddress,
      write: bytes => connection.writable && connection.write(bytes),
      close: () => connection.end(),
    });
    connection.on('data', onData);
    connection.on('error', () => connection.destroy());
    connection.on('close', () => onClose?.());
  });
  return listen(server, {host, port});
}

/** `handleRequest({path, body})` returns `{status, body}`. */
function listenHttp({host, port, handleRequest}) {
  async function respond(request, response) {
    const body = await readText(request);
    const reply = handleRequest({path: request.url, body});
    response.writeHead(reply.status).end(reply.body);
  }

  const server = http.createServer((request, response) =>
    respond(request, response).catch(() => response.writeHead(400).end()),
  );
  return listen(server, {host, port});
}

/** What the local servers need from a network. createFakeNetwork has the same. */
export const nodeTransport = {...nodeSockets, listenTcp, listenHttp};
