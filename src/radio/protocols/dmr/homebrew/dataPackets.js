import {Buffer} from 'buffer';
import {hasTag} from '../../packetFields';
import {BURSTS_PER_SUPERFRAME, BURST_LENGTH} from '../bursts';
import {ADDRESS_LENGTH} from '../linkControl';

export const SEQUENCE_MODULUS = 256;
export const MAX_STREAM_ID = 0xffffffff;

const TAG = 'DMRD';
const SEQUENCE_OFFSET = 4;
const SOURCE_OFFSET = 5;
const DESTINATION_OFFSET = 8;
const LOGIN_ID_OFFSET = 11;
const FLAGS_OFFSET = 15;
const STREAM_ID_OFFSET = 16;
const BURST_OFFSET = 20;
const BURST_END_OFFSET = BURST_OFFSET + BURST_LENGTH;
// Some servers omit the last two bytes, the error rate and signal strength.
const PACKET_LENGTH = BURST_END_OFFSET + 2;

const SLOT_2_FLAG = 0x80;
const PRIVATE_CALL_FLAG = 0x40;
const DATA_SYNC_FLAG = 0x20;
const VOICE_SYNC_FLAG = 0x10;
const SUBTYPE_MASK = 0x0f;

function getBurstFlags({dataType, burstIndex}) {
  if (dataType) {
    return DATA_SYNC_FLAG | dataType;
  }
  return burstIndex === 0 ? VOICE_SYNC_FLAG : burstIndex;
}

/** A data burst has a `dataType`, and a voice burst its `burstIndex` in the superframe. */
export function buildDataPacket(fields) {
  const {sequenceNumber, call, loginId, streamId, burst} = fields;
  const packet = Buffer.alloc(PACKET_LENGTH);
  packet.write(TAG, 'latin1');
  packet[SEQUENCE_OFFSET] = sequenceNumber;
  packet.writeUIntBE(call.sourceId, SOURCE_OFFSET, ADDRESS_LENGTH);
  packet.writeUIntBE(call.destinationId, DESTINATION_OFFSET, ADDRESS_LENGTH);
  packet.writeUInt32BE(loginId, LOGIN_ID_OFFSET);
  packet[FLAGS_OFFSET] =
    SLOT_2_FLAG |
    (call.isPrivate ? PRIVATE_CALL_FLAG : 0) |
    getBurstFlags(fields);
  packet.writeUInt32BE(streamId, STREAM_ID_OFFSET);
  packet.set(burst, BURST_OFFSET);
  return packet;
}

/** Returns null if `packet` is not a DMRD packet. */
export function parseDataPacket(packet) {
  if (packet.length < BURST_END_OFFSET || !hasTag(packet, TAG)) {
    return null;
  }
  const flags = packet[FLAGS_OFFSET];
  const subtype = flags & SUBTYPE_MASK;
  const isData = (flags & DATA_SYNC_FLAG) !== 0;
  return {
    sequenceNumber: packet[SEQUENCE_OFFSET],
    call: {
      sourceId: packet.readUIntBE(SOURCE_OFFSET, ADDRESS_LENGTH),
      destinationId: packet.readUIntBE(DESTINATION_OFFSET, ADDRESS_LENGTH),
      isPrivate: (flags & PRIVATE_CALL_FLAG) !== 0,
    },
    streamId: packet.readUInt32BE(STREAM_ID_OFFSET),
    dataType: isData ? subtype : null,
    burstIndex: !isData && subtype < BURSTS_PER_SUPERFRAME ? subtype : null,
    burst: packet.slice(BURST_OFFSET, BURST_END_OFFSET),
  };
}
