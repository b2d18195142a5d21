// IMBE at 4400 bit/s (TIA-102.BABA), the vocoder of P25 and of Fusion's VW mode.
import {gatherBits, writeBit} from '../../fec/bits';
import {clamp, createRange} from '../dsp/math';
import {createUniformCodebook} from './codebooks';
import {createMbeCodec} from './codec';
import {FrameType, PITCH_FIELD, readIndices, writeIndices} from './frameFields';
import {memoize} from './memoize';
import {createDctBasis, getBlockStart, getDctWeight} from './shapeStages';
import {
  GAIN_LEVELS,
  GAIN_VECTOR_STEPS,
  SHAPE_WIDTHS,
  STANDARD_DEVIATIONS,
  STEP_MULTIPLIERS,
} from './tables/imbe';

const {PI, floor, max, min} = Math;

const DATA_LENGTH = 11;
const PITCH_BITS = [0, 1, 2, 3, 4, 5, 85, 86];
const FIRST_VOICING_BIT = 48;
const SYNC_BIT = 87;
const BLOCK_COUNT = 6;
const HARMONICS_PER_BAND = 3;
const MAX_BAND_COUNT = 12;

const PITCHES = createRange(39.5, 208).map(halfSamplePeriod => ({
  fundamentalRadians: (4 * PI) / halfSamplePeriod,
  harmonicCount: floor(0.9254 * floor(halfSamplePeriod / 4 + 0.25)),
}));

const decodePitch = indices => PITCHES[indices[PITCH_FIELD]];
const getBand = harmonicIndex =>
  min(MAX_BAND_COUNT - 1, floor(harmonicIndex / HARMONICS_PER_BAND));
const getBandCount = harmonicCount => getBand(harmonicCount - 1) + 1;

/** Shape bits are sent by significance: the top bit of the widest fields comes first. */
const getBitIndicesByField = memoize(harmonicCount => {
  const widths = SHAPE_WIDTHS[harmonicCount];
  const voicingBits = createRange(
    FIRST_VOICING_BIT,
    getBandCount(harmonicCount),
  );
  const voicingEnd = FIRST_VOICING_BIT + voicingBits.length;
  const gainBits = [6, 7, 8, voicingEnd, voicingEnd + 1, 84];
  const usedBits = [...PITCH_BITS, ...voicingBits, ...gainBits];
  const freeBits = createRange(0, SYNC_BIT).filter(
    bit => !usedBits.includes(bit),
  );
  const shapeBits = widths.map(() => []);
  for (let significance = max(...widths); significance > 0; significance--) {
    for (let field = 0; field < widths.length; field++) {
      if (widths[field] >= significance) {
        shapeBits[field].push(freeBits.shift());
      }
    }
  }
  return [PITCH_BITS, voicingBits, gainBits, ...shapeBits];
});

function createShapeStages(harmonicCount) {
  const widths = SHAPE_WIDTHS[harmonicCount];
  const blockLengths = createRange(harmonicCount, BLOCK_COUNT).map(count =>
    floor(count / BLOCK_COUNT),
  );
  const stages = GAIN_VECTOR_STEPS.map((stepsByWidth, index) => ({
    codebook: createUniformCodebook(widths[index], stepsByWidth[widths[index]]),
    start: 0,
    basis: [
      blockLengths.flatMap((length, blockIndex) =>
        Array(length).fill(getDctWeight(index + 1, blockIndex, BLOCK_COUNT)),
      ),
    ],
  }));
  blockLengths.forEach((length, blockIndex) => {
    const start = getBlockStart(blockLengths, blockIndex);
    for (let order = 1; order < length; order++) {
      const width = widths[stages.length];
      // With no bits the only level is zero, whatever the step.
      const step =
        STEP_MULTIPLIERS[max(0, width - 1)] * STANDARD_DEVIATIONS[order - 1];
      stages.push({
        codebook: createUniformCodebook(width, step),
        start,
        basis: [createDctBasis(order, length)],
      });
    }
  });
  return stages;
}

function decodeVoicing(voicingIndex, {harmonicCount, voicing}) {
  const lastBand = getBand(harmonicCount - 1);
  for (let index = 0; index < harmonicCount; index++) {
    voicing[index] = (voicingIndex >> (lastBand - getBand(index))) & 1;
  }
}

function encodeVoicing(preferences, {harmonicCount}) {
  const scores = Array(getBandCount(harmonicCount)).fill(0);
  for (let index = 0; index < harmonicCount; index++) {
    scores[getBand(index)] += preferences[index];
  }
  return scores.reduce((bits, score) => (bits << 1) | Number(score > 0), 0);
}

function packData(indices, frameIndex) {
  const bitIndicesByField = getBitIndicesByField(
    decodePitch(indices).harmonicCount,
  );
  const data = writeIndices(indices, bitIndicesByField, DATA_LENGTH);
  writeBit(data, SYNC_BIT, frameIndex % 2);
  return data;
}

function parseData(data) {
  const pitch = PITCHES[gatherBits(data, PITCH_BITS)];
  if (!pitch) {
    return {type: FrameType.ERASURE};
  }
  return {
    type: FrameType.VOICE,
    indices: readIndices(data, getBitIndicesByField(pitch.harmonicCount)),
  };
}

export const imbe = createMbeCodec({
  packData,
  parseData,
  pitches: PITCHES,
  // Radios read 128 to 183 in an unvoiced frame as an early end of voicing.
  unvoicedPitchIndex: 127,
  decodePitch,
  decodeVoicing,
  encodeVoicing,
  gainLevels: GAIN_LEVELS,
  gainPrediction: 0,
  getGainOffset: () => 0,
  getPredictionCoefficient: harmonicCount =>
    clamp(0.03 * harmonicCount - 0.05, 0.4, 0.7),
  getShapeStages: memoize(createShapeStages),
  getUnvoicedScale: () => 1,
});
