import {Buffer} from 'buffer';
import dgram from 'react-native-udp';

// Android reports a failure as a plain object.
const convertError = ({message}) => new Error(message);

export async function openUdpSocket({
  localPort = 0,
  localAddress,
  onMessage,
  onError,
}) {
  const socket = dgram.createSocket({type: 'udp4'});
  let lastSend = Promise.resolve();
  let closing = null;

  const closeSocket = () =>
    new Promise(resolve => {
      socket.on('error', resolve);
      socket.close(resolve);
    });

  try {
    await new Promise((resolve, reject) => {
      socket.once('listening', resolve).once('error', reject);
      socket.bind({port: localPort, address: localAddress});
    });
  } catch (error) {
    await closeSocket();
    throw convertError(error);
  }

  // The library bundles an older `buffer`, so packets are copied into the app's.
  socket.on('message', (packet, {address, port}) => {
    if (!closing) {
      onMessage(Buffer.from(packet), {address, port});
    }
  });

  return {
    send(bytes, {address, port}) {
      if (closing) {
        return;
      }
      lastSend = new Promise((resolve, reject) =>
        socket.send(bytes, 0, bytes.length, port, address, error =>
          error ? reject(convertError(error)) : resolve(),
        ),
      ).catch(onError);
    },

    close() {
      // The native close discards queued packets, such as a disconnect request.
      closing ??= lastSend.then(closeSocket);
      return closing;
    },
  };
}
