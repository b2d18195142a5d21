import {LOOPBACK_HOST} from '../emulators/constants';

/** The address at which the Android emulator reaches the computer's loopback interface. */
export const HOST_LOOPBACK_ALIAS = '10.0.2.2';

const replaceAddress = (endpoint, from, to) =>
  endpoint.address === from ? {...endpoint, address: to} : endpoint;
const convertToAlias = endpoint =>
  replaceAddress(endpoint, LOOPBACK_HOST, HOST_LOOPBACK_ALIAS);
const convertFromAlias = endpoint =>
  replaceAddress(endpoint, HOST_LOOPBACK_ALIAS, LOOPBACK_HOST);

/**
 * Returns `{sockets, http}` adapters on which 127.0.0.1 means the computer, since
 * that is the address in the local directories.
 */
export function routeLoopbackToHost({sockets, http}) {
  return {
    sockets: {
      async openUdpSocket({onMessage, ...options}) {
        const socket = await sockets.openUdpSocket({
          ...options,
          onMessage: (packet, sender) =>
            onMessage(packet, convertFromAlias(sender)),
        });
        return {
          ...socket,
          send: (bytes, destination) =>
            socket.send(bytes, convertToAlias(destination)),
        };
      },
      openTcpSocket: options => sockets.openTcpSocket(convertToAlias(options)),
    },
    http: {
      request: ({url, ...options}) =>
        http.request({
          ...options,
          url: url.replace(`//${LOOPBACK_HOST}`, `//${HOST_LOOPBACK_ALIAS}`),
        }),
    },
  };
}
