// The error protection of System Fusion's frame information channel (FICH) and
// data channel (DCH). The decoders return null if the CRC fails.
import {packFields, unpackFields} from './bits';
import {decodeConvolutional, encodeConvolutional} from './convolutionalCode';
import {createCrc16} from './crc16';
import {decodeGolay24, encodeGolay24} from './golay';
import {applyWhitening} from './ysfVoiceChannel';

const CRC_LENGTH = 2;
const FICH_DATA_WIDTHS = [12, 12, 12, 12];
const FICH_CODEWORD_WIDTHS = [24, 24, 24, 24];

const computeCrc = createCrc16({
  polynomial: 0x1021,
  initialValue: 0,
  finalXor: 0xffff,
});

function appendCrc(data) {
  const crc = computeCrc(data);
  const bytes = new Uint8Array(data.length + CRC_LENGTH);
  bytes.set(data);
  bytes.set([crc >> 8, crc], data.length);
  return bytes;
}

function removeCrc(bytes) {
  const data = bytes.subarray(0, -CRC_LENGTH);
  const crc = (bytes[data.length] << 8) | bytes[data.length + 1];
  return crc === computeCrc(data) ? data : null;
}

/** Encodes 4 bytes as 25. */
export function encodeFich(data) {
  const words = [];
  unpackFields(appendCrc(data), FICH_DATA_WIDTHS, words);
  return encodeConvolutional(
    packFields(words.map(encodeGolay24), FICH_CODEWORD_WIDTHS),
  );
}

export function decodeFich(encoded) {
  const codewords = [];
  unpackFields(decodeConvolutional(encoded), FICH_CODEWORD_WIDTHS, codewords);
  const words = codewords.map(codeword => decodeGolay24(codeword).data);
  return removeCrc(packFields(words, FICH_DATA_WIDTHS));
}

/** Encodes 10 bytes as 25, or 20 as 45. */
export function encodeDataChannel(data) {
  return encodeConvolutional(appendCrc(applyWhitening(data)));
}

export function decodeDataChannel(encoded) {
  const data = removeCrc(decodeConvolutional(encoded));
  return data && applyWhitening(data);
}
