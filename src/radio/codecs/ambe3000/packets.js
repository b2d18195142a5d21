// The packets of DVSI's AMBE-3000 chip: start byte, length, type, field ID, data.
import {Buffer} from 'buffer';
import {readBit, writeBit} from '../../fec/bits';
import {createRange} from '../dsp/math';

const START_BYTE = 0x61;
const LENGTH_OFFSET = 1;
const TYPE_OFFSET = 3;
const HEADER_LENGTH = 4;
const SAMPLE_COUNT = 160;

export const MAX_PACKET_LENGTH = 350;
export const PacketType = Object.freeze({CONTROL: 0, CHANNEL: 1, SPEECH: 2});
export const Field = Object.freeze({
  SPEECH_DATA: 0x00,
  CHANNEL_DATA: 0x01,
  RATE: 0x0a,
  PRODUCT_ID: 0x30,
  PARITY_MODE: 0x3f,
});

/** Ends in a parity field itself, so that a chip with parity on accepts it. */
export const PARITY_OFF_PACKET = Buffer.from('610004003f002f14', 'hex');

// Without error protection, the chip reads rows of 18 bits by column.
const UNPROTECTED_BIT_ORDER = createRange(0, 18)
  .flatMap(column => createRange(column, 3, 18))
  .filter(bitIndex => bitIndex < 49);

/** By codecId: the RATEP words, and the frame bit that each channel bit carries. */
export const CHIP_MODES = {
  'ambe-dstar': {
    rateHex: '013007634000000000000048',
    bitOrder: createRange(0, 72),
  },
  'ambe-dmr': {
    rateHex: '043107542400000000006f48',
    bitOrder: createRange(0, 72),
  },
  'ambe-ysf': {
    rateHex: '043107540000000000007031',
    bitOrder: UNPROTECTED_BIT_ORDER,
  },
};

export function buildPacket(type, field, data = Buffer.alloc(0)) {
  const packet = Buffer.concat([
    Buffer.from([START_BYTE, 0, 0, type, field]),
    data,
  ]);
  packet.writeUInt16BE(packet.length - HEADER_LENGTH, LENGTH_OFFSET);
  return packet;
}

const readPacketLength = bytes =>
  HEADER_LENGTH + bytes.readUInt16BE(LENGTH_OFFSET);

function hasValidHeader(bytes) {
  const length = readPacketLength(bytes);
  return (
    bytes[0] === START_BYTE &&
    bytes[TYPE_OFFSET] <= PacketType.SPEECH &&
    length > HEADER_LENGTH &&
    length <= MAX_PACKET_LENGTH
  );
}

/** Returns `{type, field, data}`, or null unless `bytes` is exactly one packet. */
export function parsePacket(bytes) {
  if (
    bytes.length < HEADER_LENGTH ||
    !hasValidHeader(bytes) ||
    bytes.length !== readPacketLength(bytes)
  ) {
    return null;
  }
  return {
    type: bytes[TYPE_OFFSET],
    field: bytes[HEADER_LENGTH],
    data: bytes.slice(HEADER_LENGTH + 1),
  };
}

/** Returns a function that splits a serial byte stream into parsed packets. */
export function createPacketReader(onPacket) {
  let buffered = Buffer.alloc(0);
  return bytes => {
    buffered = Buffer.concat([buffered, bytes]);
    while (buffered.length >= HEADER_LENGTH) {
      // After noise, a header is searched for one byte at a time.
      const length = hasValidHeader(buffered) ? readPacketLength(buffered) : 1;
      if (buffered.length < length) {
        return;
      }
      const packet = parsePacket(buffered.slice(0, length));
      buffered = buffered.slice(length);
      if (packet) {
        onPacket(packet);
      }
    }
  };
}

export function buildRatePacket(codecId) {
  return buildPacket(
    PacketType.CONTROL,
    Field.RATE,
    Buffer.from(CHIP_MODES[codecId].rateHex, 'hex'),
  );
}

export function buildSpeechPacket(samples) {
  const data = Buffer.alloc(1 + 2 * SAMPLE_COUNT);
  data[0] = SAMPLE_COUNT;
  samples.forEach((sample, index) => data.writeInt16BE(sample, 1 + 2 * index));
  return buildPacket(PacketType.SPEECH, Field.SPEECH_DATA, data);
}

/** Returns null unless `data` holds 160 samples. */
export function parseSpeechData(data) {
  if (data[0] !== SAMPLE_COUNT || data.length < 1 + 2 * SAMPLE_COUNT) {
    return null;
  }
  return new Int16Array(SAMPLE_COUNT).map((_, index) =>
    data.readInt16BE(1 + 2 * index),
  );
}

export function buildChannelPacket(codecId, frame) {
  const {bitOrder} = CHIP_MODES[codecId];
  const data = Buffer.alloc(1 + frame.length);
  data[0] = bitOrder.length;
  bitOrder.forEach((frameBit, index) =>
    writeBit(data, 8 + index, readBit(frame, frameBit)),
  );
  return buildPacket(PacketType.CHANNEL, Field.CHANNEL_DATA, data);
}

/** Returns null unless `data` holds one frame of `codecId`. */
export function parseChannelData(codecId, data) {
  const {bitOrder} = CHIP_MODES[codecId];
  const frame = new Uint8Array(Math.ceil(bitOrder.length / 8));
  if (data[0] !== bitOrder.length || data.length < 1 + frame.length) {
    return null;
  }
  bitOrder.forEach((frameBit, index) =>
    writeBit(frame, frameBit, readBit(data, 8 + index)),
  );
  return frame;
}
