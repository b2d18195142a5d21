import {createBirpc} from 'birpc';
import {rpcCodec} from '../rpcCodec';
import {createSocketRelay} from './createSocketRelay';

/** Answers one window's calls. Resolves once the window and its sockets have closed. */
export async function serveWindow(
  webSocket,
  {sockets, dns, http, files, secureStorage},
) {
  const socketRelay = createSocketRelay({
    sockets,
    sendEvent: (...event) => windowFunctions.handleSocketEvent(...event),
  });
  const windowFunctions = createBirpc(
    {
      ...socketRelay.functions,
      ...files,
      ...secureStorage,
      resolveHost: dns.resolveHost,
      sendHttpRequest: http.request,
    },
    {
      ...rpcCodec,
      eventNames: ['handleSocketEvent'],
      post: bytes => webSocket.send(bytes),
      on: listener => webSocket.on('message', listener),
    },
  );

  webSocket.on('error', () => webSocket.terminate());
  await new Promise(resolve => webSocket.once('close', resolve));
  await socketRelay.close();
}
