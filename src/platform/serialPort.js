import {NativeModules} from 'react-native';
import {Buffer} from 'buffer';
import {combineCleanups} from '../utils/combineCleanups';
import {onNativeEvent} from './onNativeEvent';

/** The first USB serial device, for one user at a time. */
export function createSerialPort() {
  const {OverlinkUsbSerial} = NativeModules;
  let activePort = null;

  async function openPort({baudRate, onData, onError}) {
    if (activePort) {
      throw new Error('The USB serial port is already open');
    }
    const releasePort = combineCleanups(
      onNativeEvent('OverlinkSerialData', base64 =>
        onData(Buffer.from(base64, 'base64')),
      ),
      onNativeEvent('OverlinkSerialError', message =>
        onError(new Error(message)),
      ),
      () => {
        activePort = null;
      },
    );
    const port = {
      write(bytes) {
        if (port === activePort) {
          OverlinkUsbSerial.write(Buffer.from(bytes).toString('base64'));
        }
      },
      async close() {
        if (port === activePort) {
          releasePort();
          await OverlinkUsbSerial.close();
        }
      },
    };

    activePort = port;
    try {
      await OverlinkUsbSerial.open(baudRate);
    } catch (error) {
      releasePort();
      throw error;
    }
    return port;
  }

  return {open: openPort};
}
