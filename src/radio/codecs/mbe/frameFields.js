import {gatherBits, scatterBits} from '../../fec/bits';

export const FrameType = Object.freeze({
  VOICE: 'voice',
  // Background noise that later frames are not predicted from.
  SILENCE: 'silence',
  TONE: 'tone',
  ERASURE: 'erasure',
});

// Positions in a frame's quantizer indices, the standards' b0, b1, b2, b3 and so on.
export const PITCH_FIELD = 0;
export const VOICING_FIELD = 1;
export const GAIN_FIELD = 2;
export const FIRST_SHAPE_FIELD = 3;

export function readIndices(data, bitIndicesByField) {
  return bitIndicesByField.map(bitIndices => gatherBits(data, bitIndices));
}

export function writeIndices(indices, bitIndicesByField, byteCount) {
  const data = new Uint8Array(byteCount);
  bitIndicesByField.forEach((bitIndices, field) =>
    scatterBits(data, bitIndices, indices[field]),
  );
  return data;
}
