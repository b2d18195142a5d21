// The error protection of System Fusion's two voice modes.
import {readBit, writeBit} from './bits';
import {createHammingCode} from './hamming';
import {
  GOLAY_23,
  addScrambling,
  createUnprotectedWord,
  createVoiceChannelCode,
} from './voiceChannelCode';

const WHITENING_SEQUENCE = [
  0x93, 0xd7, 0x51, 0x21, 0x9c, 0x2f, 0x6c, 0xd0, 0xef, 0x0f, 0xf8, 0x3d, 0xf1,
  0x73, 0x20, 0x94, 0xed, 0x1e, 0x7c, 0xd8,
];

const DN_CHANNEL_LENGTH = 13;
const DN_FRAME_LENGTH = 7;
const DN_DATA_BIT_COUNT = 49;
const DN_TRIPLED_BIT_COUNT = 27;

const HAMMING_15 = {
  dataBitCount: 11,
  bitCount: 15,
  ...createHammingCode(11, [0x7f0, 0x78e, 0x66d, 0x55b]),
};

const vwChannelCode = createVoiceChannelCode(
  [
    GOLAY_23,
    ...Array(3).fill(addScrambling(GOLAY_23)),
    ...Array(3).fill(addScrambling(HAMMING_15)),
    createUnprotectedWord(7),
  ],
  index => 6 * (index % 24) + (Math.floor(index / 24) ^ (index % 2)),
);

const DN_WIRE_INDICES = Array.from(
  {length: 8 * DN_CHANNEL_LENGTH},
  (_, index) => 4 * (index % 26) + Math.floor(index / 26),
);

const getDnCopyCount = dataIndex => (dataIndex < DN_TRIPLED_BIT_COUNT ? 3 : 1);

/** Returns up to 20 `bytes`, whitened. The operation is its own inverse. */
export function applyWhitening(bytes) {
  return new Uint8Array(bytes).map(
    (byte, index) => byte ^ WHITENING_SEQUENCE[index],
  );
}

/** Converts an 'ambe-ysf' frame to the 13-byte voice channel of V/D mode 2 (DN). */
export function encodeDnVoiceChannel(frame) {
  const channel = new Uint8Array(DN_CHANNEL_LENGTH);
  let codeIndex = 0;
  // One zero bit follows the data.
  for (let dataIndex = 0; dataIndex <= DN_DATA_BIT_COUNT; dataIndex++) {
    const bit = dataIndex < DN_DATA_BIT_COUNT ? readBit(frame, dataIndex) : 0;
    const end = codeIndex + getDnCopyCount(dataIndex);
    for (; codeIndex < end; codeIndex++) {
      writeBit(
        channel,
        DN_WIRE_INDICES[codeIndex],
        bit ^ readBit(WHITENING_SEQUENCE, codeIndex),
      );
    }
  }
  return channel;
}

/** The inverse of encodeDnVoiceChannel; tripled bits are decided by majority. */
export function decodeDnVoiceChannel(channel) {
  const frame = new Uint8Array(DN_FRAME_LENGTH);
  let codeIndex = 0;
  for (let dataIndex = 0; dataIndex < DN_DATA_BIT_COUNT; dataIndex++) {
    const copyCount = getDnCopyCount(dataIndex);
    const end = codeIndex + copyCount;
    let setCount = 0;
    for (; codeIndex < end; codeIndex++) {
      setCount +=
        readBit(channel, DN_WIRE_INDICES[codeIndex]) ^
        readBit(WHITENING_SEQUENCE, codeIndex);
    }
    writeBit(frame, dataIndex, setCount > copyCount / 2);
  }
  return frame;
}

/** Converts an 'imbe' frame to the 18-byte voice channel of voice wide mode (VW). */
export function encodeVwVoiceChannel(frame) {
  return vwChannelCode.encode(frame);
}

/** The inverse of encodeVwVoiceChannel, with error correction. */
export function decodeVwVoiceChannel(channel) {
  return vwChannelCode.decode(channel).data;
}
