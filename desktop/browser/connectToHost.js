import {createBirpc} from 'birpc';
import EventEmitter from 'eventemitter3';
import {rpcCodec} from '../rpcCodec';

/** Resolves to the host's functions and a subscription to its socket events. */
export async function connectToHost() {
  // The page's own path holds the launch token.
  const webSocket = new WebSocket(
    `ws://${window.location.host}${window.location.pathname}rpc`,
  );
  webSocket.binaryType = 'arraybuffer';
  await new Promise((resolve, reject) => {
    webSocket.onopen = resolve;
    webSocket.onerror = () =>
      reject(new Error('The host refused the WebSocket connection'));
  });

  const emitter = new EventEmitter();
  const host = createBirpc(
    {handleSocketEvent: (...event) => emitter.emit('socketEvent', ...event)},
    {
      ...rpcCodec,
      eventNames: ['sendDatagram', 'writeStream'],
      post: bytes => webSocket.send(bytes),
      on: listener =>
        webSocket.addEventListener('message', event => listener(event.data)),
    },
  );
  webSocket.onclose = () => host.$close();

  return {host, onSocketEvent: listener => emitter.on('socketEvent', listener)};
}
