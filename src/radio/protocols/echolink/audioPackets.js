import {Buffer} from 'buffer';
import {sliceFrames, writeFrames} from '../packetFields';
import {RTP_VERSION_BITS} from './constants';

export const FRAMES_PER_PACKET = 4;
export const SEQUENCE_MODULUS = 0x10000;
const GSM_PAYLOAD_TYPE = 3;
const PAYLOAD_TYPE_OFFSET = 1;
const PAYLOAD_TYPE_MASK = 0x7f;
const SEQUENCE_OFFSET = 2;
const HEADER_LENGTH = 12;
const BYTES_PER_FRAME = 33;
const PACKET_LENGTH = HEADER_LENGTH + FRAMES_PER_PACKET * BYTES_PER_FRAME;

/** The RTP timestamp and SSRC stay zero. */
export function buildAudioPacket({sequenceNumber, frames}) {
  const packet = Buffer.alloc(PACKET_LENGTH);
  packet[0] = RTP_VERSION_BITS;
  packet[PAYLOAD_TYPE_OFFSET] = GSM_PAYLOAD_TYPE;
  packet.writeUInt16BE(sequenceNumber, SEQUENCE_OFFSET);
  writeFrames(packet, HEADER_LENGTH, frames);
  return packet;
}

/** Returns null unless `packet` is an RTP packet with four GSM frames. */
export function parseAudioPacket(packet) {
  if (
    packet.length !== PACKET_LENGTH ||
    packet[0] !== RTP_VERSION_BITS ||
    (packet[PAYLOAD_TYPE_OFFSET] & PAYLOAD_TYPE_MASK) !== GSM_PAYLOAD_TYPE
  ) {
    return null;
  }
  return {
    sequenceNumber: packet.readUInt16BE(SEQUENCE_OFFSET),
    frames: sliceFrames(
      packet,
      HEADER_LENGTH,
      BYTES_PER_FRAME,
      FRAMES_PER_PACKET,
    ),
  };
}
