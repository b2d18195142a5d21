// Each voice record holds one IMBE frame. Nine records form a logical data unit
// (LDU), and LDU1 and LDU2 form a superframe.
import {Buffer} from 'buffer';
import {concatFields, padText} from '../packetFields';

export const PacketType = {POLL: 0xf0, UNLINK: 0xf1, TERMINATOR: 0x80};

const CALLSIGN_LENGTH = 10;
const TERMINATOR_LENGTH = 17;
const FIRST_RECORD_TYPE = 0x62;
const TALKGROUP_RECORD_INDEX = 3;
const SOURCE_RECORD_INDEX = 4;
const ADDRESS_OFFSET = 1;
const ADDRESS_LENGTH = 3;
const BYTES_PER_FRAME = 11;

/** The bytes before and after the frame in each record of an unencrypted group call. */
const RECORDS = [
  ['6202020c0b1264000080', '00'],
  ['63', '0002'],
  ['6400000000', '02'],
  ['6500000000', '02'],
  ['6600000000', '02'],
  ['67f09d6a00', '02'],
  ['6819d42600', '02'],
  ['69e0eb7b00', '02'],
  ['6a000002', '00'],
  ['6b02020c0b1264000080', '00'],
  ['6c', '0002'],
  ['6d00000000', '02'],
  ['6e00000000', '02'],
  ['6f00000000', '02'],
  ['7080000000', '02'],
  ['71acb8a400', '02'],
  ['729bdc7500', '02'],
  ['73000002', '00'],
].map(([prefixHex, suffixHex]) => ({
  frameOffset: prefixHex.length / 2,
  template: Buffer.from(
    prefixHex + '00'.repeat(BYTES_PER_FRAME) + suffixHex,
    'hex',
  ),
}));

export const RECORDS_PER_SUPERFRAME = RECORDS.length;

export function buildControlPacket(type, callsign) {
  return concatFields([type], padText(callsign, CALLSIGN_LENGTH));
}

export function buildTerminator() {
  const packet = Buffer.alloc(TERMINATOR_LENGTH);
  packet[0] = PacketType.TERMINATOR;
  return packet;
}

export function buildVoiceRecord({recordIndex, talkgroup, sourceId, frame}) {
  const {template, frameOffset} = RECORDS[recordIndex];
  const packet = Buffer.from(template);
  packet.set(frame, frameOffset);
  if (recordIndex === TALKGROUP_RECORD_INDEX) {
    packet.writeUIntBE(talkgroup, ADDRESS_OFFSET, ADDRESS_LENGTH);
  } else if (recordIndex === SOURCE_RECORD_INDEX) {
    packet.writeUIntBE(sourceId, ADDRESS_OFFSET, ADDRESS_LENGTH);
  }
  return packet;
}

/** Returns null if `packet` is not a voice record. One record in 18 has a `sourceId`. */
export function parseVoiceRecord(packet) {
  const recordIndex = packet[0] - FIRST_RECORD_TYPE;
  if (packet.length !== RECORDS[recordIndex]?.template.length) {
    return null;
  }
  const {frameOffset} = RECORDS[recordIndex];
  return {
    recordIndex,
    sourceId:
      recordIndex === SOURCE_RECORD_INDEX
        ? packet.readUIntBE(ADDRESS_OFFSET, ADDRESS_LENGTH)
        : null,
    frame: packet.slice(frameOffset, frameOffset + BYTES_PER_FRAME),
  };
}
