// System Fusion's interleaved convolutional code: rate 1/2, constraint length 5.
import {countSetBits, readBit, readBits, writeBit, writeBits} from './bits';

const MEMORY_LENGTH = 4;
const STATE_COUNT = 1 << MEMORY_LENGTH;
const STATE_MASK = STATE_COUNT - 1;
const INTERLEAVER_ROW_LENGTH = 20;
const UNREACHABLE_METRIC = 1000;

// Bit n of the shift register is the input of n steps ago.
const computeParity = value => countSetBits(value) & 1;
const DIBITS_BY_REGISTER = new Uint8Array(2 * STATE_COUNT).map(
  (_, register) =>
    (computeParity(register & 0b11001) << 1) |
    computeParity(register & 0b10111),
);

function getWireBitIndex(dibitIndex, dibitCount) {
  const rowCount = dibitCount / INTERLEAVER_ROW_LENGTH;
  return (
    2 *
    (INTERLEAVER_ROW_LENGTH * (dibitIndex % rowCount) +
      Math.floor(dibitIndex / rowCount))
  );
}

/** Encodes 12 bytes as 25, or 22 as 45. */
export function encodeConvolutional(bytes) {
  const dataBitCount = 8 * bytes.length;
  const dibitCount = dataBitCount + MEMORY_LENGTH;
  const encoded = new Uint8Array(dibitCount / 4);
  let register = 0;
  for (let index = 0; index < dibitCount; index++) {
    const bit = index < dataBitCount ? readBit(bytes, index) : 0;
    register = ((register & STATE_MASK) << 1) | bit;
    writeBits(
      encoded,
      getWireBitIndex(index, dibitCount),
      2,
      DIBITS_BY_REGISTER[register],
    );
  }
  return encoded;
}

/** Returns, for each step and state, the previous state on the best path to it. */
function findSurvivors(encoded, dibitCount) {
  const survivors = new Uint8Array(dibitCount * STATE_COUNT);
  const metrics = new Uint16Array(STATE_COUNT).fill(UNREACHABLE_METRIC, 1);
  const nextMetrics = new Uint16Array(STATE_COUNT);
  for (let index = 0; index < dibitCount; index++) {
    const dibit = readBits(encoded, getWireBitIndex(index, dibitCount), 2);
    for (let register = 0; register < 2 * STATE_COUNT; register++) {
      const state = register & STATE_MASK;
      const errorBits = dibit ^ DIBITS_BY_REGISTER[register];
      const metric =
        metrics[register >> 1] + (errorBits >> 1) + (errorBits & 1);
      if (register === state || metric < nextMetrics[state]) {
        nextMetrics[state] = metric;
        survivors[index * STATE_COUNT + state] = register >> 1;
      }
    }
    metrics.set(nextMetrics);
  }
  return survivors;
}

/** The inverse of encodeConvolutional, by the Viterbi algorithm. */
export function decodeConvolutional(encoded) {
  const dibitCount = 4 * encoded.length;
  const dataBitCount = dibitCount - MEMORY_LENGTH;
  const survivors = findSurvivors(encoded, dibitCount);
  const bytes = new Uint8Array(dataBitCount / 8);
  let state = 0;
  for (let index = dibitCount - 1; index >= 0; index--) {
    if (index < dataBitCount) {
      writeBit(bytes, index, state & 1);
    }
    state = survivors[index * STATE_COUNT + state];
  }
  return bytes;
}
