import {Buffer} from 'buffer';
import TcpSocket from 'react-native-tcp-socket';

function connectSocket({address, port, timeoutMs}) {
  return new Promise((resolve, reject) => {
    const socket = TcpSocket.createConnection(
      {host: address, port, connectTimeout: timeoutMs},
      () => resolve(socket),
    );
    socket.once('error', reject);
    socket.once('close', () =>
      reject(new Error(`${address}:${port} closed before connecting`)),
    );
  });
}

export async function openTcpSocket({onData, onClose, ...destination}) {
  const socket = await connectSocket(destination);
  let lastWrite = Promise.resolve();
  // On Android, a write to a socket that has ended throws in native code.
  let isWritable = true;
  let isClosed = false;

  function handleClose(error) {
    isWritable = false;
    if (!isClosed) {
      isClosed = true;
      onClose(error);
    }
  }

  socket.setNoDelay(true);
  socket.on('data', chunk => onData(Buffer.from(chunk)));
  socket.on('error', handleClose);
  socket.on('end', () => handleClose(null));
  socket.on('close', () => handleClose(null));

  return {
    write(bytes) {
      if (isWritable) {
        lastWrite = new Promise(resolve =>
          socket.write(bytes, undefined, resolve),
        );
      }
    },

    close() {
      if (isWritable) {
        isWritable = false;
        // Android discards queued writes when the socket closes.
        lastWrite.then(() => socket.destroy());
      }
    },
  };
}
