// The parts of a format (see codec.js) that D-Star's AMBE and AMBE+2 share.
import {computeMean, createRange} from '../dsp/math';
import {createVectorCodebook} from './codebooks';
import {memoize} from './memoize';
import {createDctBasis, getBlockStart, getDctWeight} from './shapeStages';
import {BLOCK_LENGTHS} from './tables/ambeBlockLengths';

const {PI, SQRT2, floor, log2, max, min, sqrt} = Math;

const BANDWIDTH_CYCLES_PER_SAMPLE = 0.4627;
const MIN_HARMONIC_COUNT = 9;
const MAX_HARMONIC_COUNT = 56;
const UNVOICED_SCALE = 0.2046;
const VOICING_BAND_COUNT = 8;
const PRBA_LENGTH = 8;

export function createAmbePitch(log2CyclesPerSample) {
  const cyclesPerSample = 2 ** log2CyclesPerSample;
  const harmonicCount = floor(BANDWIDTH_CYCLES_PER_SAMPLE / cyclesPerSample);
  return {
    fundamentalRadians: 2 * PI * cyclesPerSample,
    harmonicCount: min(
      MAX_HARMONIC_COUNT,
      max(MIN_HARMONIC_COUNT, harmonicCount),
    ),
  };
}

/**
 * Returns the bits of a voicing pattern that voice a harmonic at `radians`:
 * those of its own 500 Hz band and of the band 250 Hz higher.
 */
function getVoicingMask(radians) {
  const position = (radians * VOICING_BAND_COUNT) / PI;
  return (0x80 >> floor(position)) | (0x80 >> floor(position + 0.5));
}

/** `encodableIndices` lists the `patterns` that the encoder may choose from. */
export function createAmbeVoicing(patterns, encodableIndices) {
  function decodeVoicing(
    voicingIndex,
    {fundamentalRadians, harmonicCount, voicing},
  ) {
    const pattern = patterns[voicingIndex] ?? 0;
    for (let index = 0; index < harmonicCount; index++) {
      voicing[index] =
        pattern & getVoicingMask((index + 1) * fundamentalRadians) ? 1 : 0;
    }
  }

  function encodeVoicing(preferences, {fundamentalRadians, harmonicCount}) {
    const scores = encodableIndices.map(() => 0);
    for (let index = 0; index < harmonicCount; index++) {
      const mask = getVoicingMask((index + 1) * fundamentalRadians);
      for (let candidate = 0; candidate < scores.length; candidate++) {
        if (patterns[encodableIndices[candidate]] & mask) {
          scores[candidate] += preferences[index];
        }
      }
    }
    return encodableIndices[scores.indexOf(max(...scores))];
  }

  return {decodeVoicing, encodeVoicing};
}

/** Each pair of PRBA elements gives the first two DCT coefficients of one block. */
function createPrbaBasis(order, blockLengths) {
  return blockLengths.flatMap((length, blockIndex) => {
    const first = getDctWeight(order, 2 * blockIndex, PRBA_LENGTH);
    const second = getDctWeight(order, 2 * blockIndex + 1, PRBA_LENGTH);
    const mean = (first + second) / 2;
    const slope = (first - second) / (2 * SQRT2);
    return createDctBasis(1, length).map(weight => mean + slope * weight);
  });
}

/** A block ignores the coefficients that it is too short for. */
function createHigherOrderBasis(length) {
  return createRange(2, 4).map(order =>
    order < length ? createDctBasis(order, length) : Array(length).fill(0),
  );
}

export function createAmbeSpectrum(tables) {
  const lowPrbaCodebook = createVectorCodebook(tables.LOW_PRBA_VECTORS, 3);
  const highPrbaCodebook = createVectorCodebook(tables.HIGH_PRBA_VECTORS, 4);
  const blockCodebooks = tables.HIGHER_ORDER_VECTORS.map(vectors =>
    createVectorCodebook(vectors, 4),
  );

  function createShapeStages(harmonicCount) {
    const blockLengths = BLOCK_LENGTHS[harmonicCount];
    const prbaBasis = createRange(1, PRBA_LENGTH - 1).map(order =>
      createPrbaBasis(order, blockLengths),
    );
    return [
      {codebook: lowPrbaCodebook, start: 0, basis: prbaBasis.slice(0, 3)},
      {codebook: highPrbaCodebook, start: 0, basis: prbaBasis.slice(3)},
      ...blockLengths.map((length, blockIndex) => ({
        codebook: blockCodebooks[blockIndex],
        start: getBlockStart(blockLengths, blockIndex),
        basis: createHigherOrderBasis(length),
      })),
    ];
  }

  return {
    getShapeStages: memoize(createShapeStages),
    getGainOffset: (shape, harmonicCount) =>
      -computeMean(shape, harmonicCount) - 0.5 * log2(harmonicCount),
    getUnvoicedScale: fundamentalRadians =>
      UNVOICED_SCALE / sqrt(fundamentalRadians),
  };
}
