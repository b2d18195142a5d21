import {Buffer} from 'buffer';
import {createPacketReader} from '../../src/radio/codecs/ambe3000/packets';
import {createFakeAmbeChip} from './createFakeAmbeChip';

const REPLY_DELAY_MS = 8;
// The payload of one USB packet of an FTDI adapter.
const CHUNK_LENGTH = 62;

/** `platform.serialPort`: an AMBE stick that answers only at `deviceBaudRate`. */
export function createFakeSerialPort({deviceBaudRate = 460800} = {}) {
  const chip = createFakeAmbeChip();
  let activeSession = null;
  let isPlugged = true;

  function deliverReply(session, reply) {
    for (
      let offset = 0;
      offset < reply.length && session === activeSession;
      offset += CHUNK_LENGTH
    ) {
      session.onData(reply.slice(offset, offset + CHUNK_LENGTH));
    }
  }

  async function open({baudRate, onData, onError}) {
    if (!isPlugged || activeSession) {
      throw new Error(
        isPlugged ? 'The serial port is already open' : 'No serial device',
      );
    }
    const session = {onData, onError};
    activeSession = session;
    const readBytes = createPacketReader(packet => {
      const reply = chip.handlePacket(packet);
      if (reply) {
        setTimeout(deliverReply, REPLY_DELAY_MS, session, reply);
      }
    });
    return {
      write(bytes) {
        if (session === activeSession && baudRate === deviceBaudRate) {
          readBytes(Buffer.from(bytes));
        }
      },
      close() {
        if (session === activeSession) {
          activeSession = null;
        }
      },
    };
  }

  function unplug() {
    const session = activeSession;
    isPlugged = false;
    activeSession = null;
    session?.onError(new Error('The serial device was removed'));
  }

  return {open, chip, unplug, isOpen: () => activeSession !== null};
}
