import {randomBytes} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import path from 'node:path';
import {WebSocketServer} from 'ws';
import {authorizeRequest} from './authorizeRequest';
import {serveWindow} from './serveWindow';

const LOOPBACK_ADDRESS = '127.0.0.1';
const TOKEN_BYTE_COUNT = 16;
// A page that reloads reconnects within this time.
const RELOAD_TIMEOUT_MS = 3000;
const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.map': 'application/json',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

function sendText(response, status, text) {
  response
    .writeHead(status, {'Content-Type': 'text/plain; charset=utf-8'})
    .end(text);
}

/**
 * Serves the page, and `adapters` to that page, on loopback. Resolves to the
 * page's URL, which contains this launch's token, and `close`.
 */
export async function startHost({port, getPageFile, adapters, maxWindowCount}) {
  const server = createServer();
  const webSocketServer = new WebSocketServer({noServer: true});
  const windowSessions = new Set();
  const emitter = new EventEmitter();
  let reloadTimer = null;
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  const host = `${LOOPBACK_ADDRESS}:${server.address().port}`;
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');

  async function sendPageFile(response, fileName) {
    const bytes = await getPageFile(fileName);
    if (!bytes) {
      sendText(response, 404, 'Not found.');
      return;
    }
    response
      .writeHead(200, {
        'Content-Type': CONTENT_TYPES[path.extname(fileName)],
        'Cache-Control': 'no-store',
      })
      .end(bytes);
  }

  async function handleWindow(webSocket) {
    clearTimeout(reloadTimer);
    const session = serveWindow(webSocket, adapters);
    windowSessions.add(session);
    await session;
    windowSessions.delete(session);
    if (windowSessions.size === 0) {
      reloadTimer = setTimeout(
        () => emitter.emit('lastWindowClosed'),
        RELOAD_TIMEOUT_MS,
      ).unref();
    }
  }

  server.on('request', (request, response) => {
    const resourceName = authorizeRequest(request, {host, token});
    if (resourceName === null) {
      sendText(
        response,
        403,
        'Open Overlink with the whole link of its current launch.',
      );
      return;
    }
    sendPageFile(response, resourceName || 'index.html').catch(error =>
      sendText(response, 500, error.message),
    );
  });

  server.on('upgrade', (request, socket, head) => {
    const isAuthorized = authorizeRequest(request, {host, token}) === 'rpc';
    if (!isAuthorized || webSocketServer.clients.size >= maxWindowCount) {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, handleWindow);
  });

  return {
    url: `http://${host}/${token}/`,
    onLastWindowClosed: listener => emitter.on('lastWindowClosed', listener),
    async close() {
      webSocketServer.clients.forEach(webSocket => webSocket.terminate());
      await Promise.all(windowSessions);
      server.close();
      server.closeAllConnections();
    },
  };
}
