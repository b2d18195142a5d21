// BrandMeister's Open DMR Terminal protocol. Its integers are little-endian.
import {Buffer} from 'buffer';
import {SOFTWARE_NAME} from '../../../constants';
import {concatFields, hasTag} from '../../packetFields';

export const PacketType = {
  KEEP_ALIVE: 0x0000,
  CLOSE: 0x0001,
  CHALLENGE: 0x0002,
  AUTHENTICATION: 0x0003,
  SUBSCRIPTION: 0x0901,
  HEADER: 0x0911,
  TERMINATOR: 0x0912,
  AUDIO: 0x0920,
  EMBEDDED_DATA: 0x0927,
};

export const SEQUENCE_MODULUS = 2 ** 32;

const TAG = 'REWIND01';
const TYPE_OFFSET = 8;
const FLAGS_OFFSET = 10;
const SEQUENCE_OFFSET = 12;
const LENGTH_OFFSET = 16;
const PAYLOAD_OFFSET = 18;
const REAL_TIME_FLAG = 1;
const TERMINAL_SERVICE = 0x21;
const GROUP_VOICE_SESSION = 7;

function encodeUint32(value) {
  const field = Buffer.alloc(4);
  field.writeUInt32LE(value, 0);
  return field;
}

export function buildKeepAlivePayload(dmrId) {
  return concatFields(encodeUint32(dmrId), [TERMINAL_SERVICE], SOFTWARE_NAME);
}

export function buildSubscriptionPayload(talkgroup) {
  return concatFields(
    encodeUint32(GROUP_VOICE_SESSION),
    encodeUint32(talkgroup),
  );
}

/**
 * Returns `buildPacket(type, payload)`, which numbers its packets. A session has
 * one builder for the real-time packets of calls, and one for all others.
 */
export function createPacketBuilder({isRealTime}) {
  let packetCount = 0;

  return (type, payload = []) => {
    const packet = Buffer.alloc(PAYLOAD_OFFSET + payload.length);
    packet.write(TAG, 'latin1');
    packet.writeUInt16LE(type, TYPE_OFFSET);
    packet.writeUInt16LE(isRealTime ? REAL_TIME_FLAG : 0, FLAGS_OFFSET);
    packet.writeUInt32LE(packetCount++, SEQUENCE_OFFSET);
    packet.writeUInt16LE(payload.length, LENGTH_OFFSET);
    packet.set(payload, PAYLOAD_OFFSET);
    return packet;
  };
}

/** Returns null if `packet` has no complete header. */
export function parsePacket(packet) {
  if (packet.length < PAYLOAD_OFFSET || !hasTag(packet, TAG)) {
    return null;
  }
  return {
    type: packet.readUInt16LE(TYPE_OFFSET),
    isRealTime: (packet.readUInt16LE(FLAGS_OFFSET) & REAL_TIME_FLAG) !== 0,
    sequenceNumber: packet.readUInt32LE(SEQUENCE_OFFSET),
    payload: packet.slice(
      PAYLOAD_OFFSET,
      PAYLOAD_OFFSET + packet.readUInt16LE(LENGTH_OFFSET),
    ),
  };
}
