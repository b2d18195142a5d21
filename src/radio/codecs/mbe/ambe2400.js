// AMBE at 2400 bit/s, the vocoder of D-Star. It has no public standard; see
// docs/third-party-notices.md for the sources of these figures.
import {gatherBits, scatterBits} from '../../fec/bits';
import {
  GOLAY_24,
  addScrambling,
  createUnprotectedWord,
  createVoiceChannelCode,
} from '../../fec/voiceChannelCode';
import {createRange} from '../dsp/math';
import {
  createAmbePitch,
  createAmbeSpectrum,
  createAmbeVoicing,
} from './ambeModel';
import {createMbeCodec} from './codec';
import {
  FrameType,
  PITCH_FIELD,
  VOICING_FIELD,
  readIndices,
  writeIndices,
} from './frameFields';
import * as tables from './tables/ambe2400';
import {
  CALL_PROGRESS_TONES_HZ,
  DTMF_KEYPAD,
  createToneQuantizer,
  listKeypadTones,
} from './tones';

const DATA_LENGTH = 6;
const BIT_INDICES_BY_FIELD = [
  [0, 1, 2, 3, 4, 5, 47],
  [37, 38, 39, 40],
  [6, 7, 8, 9, 41, 42],
  [10, 11, 12, 13, 14, 15, 16, 43, 44],
  [17, 18, 19, 20, 21, 45, 46],
  [22, 23, 24, 25],
  [26, 27, 28, 29],
  [30, 31, 32, 33],
  [34, 35, 36],
];

const LOG2_PITCH_STEP = -0.0217705;
const PITCHES = createRange(
  -4.24738 + LOG2_PITCH_STEP / 2,
  124,
  LOG2_PITCH_STEP,
).map(createAmbePitch);
const SILENCE_PITCH_INDEX = 124;
const TONE_PITCH_INDEX = 126;
const SILENCE_PITCH = {fundamentalRadians: Math.PI / 16, harmonicCount: 14};

// Each bit of the voicing index voices 1 kHz, that is two bands of a pattern.
const VOICING_INDICES = createRange(0, 16);
const VOICING_PATTERNS = VOICING_INDICES.map(index =>
  [3, 2, 1, 0].reduce(
    (pattern, bit) => (pattern << 2) | (0b11 * ((index >> bit) & 1)),
    0,
  ),
);

const ODD_GAIN_INCREMENT = 0.068;
const GAIN_LEVELS = tables.EVEN_GAIN_LEVELS.flatMap(level => [
  level,
  level + ODD_GAIN_INCREMENT,
]).map(level => 2 * level - 0.09);

const TONE_GROUP_BITS = [6, 7, 8];
const TONE_GROUPS = [4, 0, 1, 2, 3, 7, 6, 5];
const TONE_NUMBER_BITS = [9, 41, 42, 10, 11];
const TONE_LEVEL_BITS = [12, 13, 14, 15, 16, 43, 44, 17];

const {quantizeTone, dequantizeTone} = createToneQuantizer({
  dualTonesHz: [
    ...listKeypadTones(DTMF_KEYPAD, '147*2580369#ABCD'),
    ...CALL_PROGRESS_TONES_HZ,
  ],
  levelsDb: createRange(-86.98, 256, 0.355),
});

function packTone({toneId, levelIndex}) {
  const data = new Uint8Array(DATA_LENGTH);
  const group = toneId >> TONE_NUMBER_BITS.length;
  scatterBits(data, BIT_INDICES_BY_FIELD[PITCH_FIELD], TONE_PITCH_INDEX);
  scatterBits(data, TONE_GROUP_BITS, TONE_GROUPS.indexOf(group));
  scatterBits(data, TONE_NUMBER_BITS, toneId);
  scatterBits(data, TONE_LEVEL_BITS, levelIndex);
  return data;
}

function parseTone(data) {
  const group = TONE_GROUPS[gatherBits(data, TONE_GROUP_BITS)];
  const toneId =
    (group << TONE_NUMBER_BITS.length) | gatherBits(data, TONE_NUMBER_BITS);
  return dequantizeTone({
    toneId,
    levelIndex: gatherBits(data, TONE_LEVEL_BITS),
  });
}

function parseData(data) {
  const indices = readIndices(data, BIT_INDICES_BY_FIELD);
  const pitchIndex = indices[PITCH_FIELD];
  if (pitchIndex > SILENCE_PITCH_INDEX) {
    const tone = pitchIndex === TONE_PITCH_INDEX ? parseTone(data) : null;
    return {type: tone ? FrameType.TONE : FrameType.ERASURE, tone};
  }
  // D-Star's silence is an unvoiced voice frame: the next frame is predicted from it.
  if (pitchIndex === SILENCE_PITCH_INDEX) {
    indices[VOICING_FIELD] = 0;
  }
  return {type: FrameType.VOICE, indices};
}

export const ambeDstar = createMbeCodec({
  ...createAmbeSpectrum(tables),
  ...createAmbeVoicing(VOICING_PATTERNS, VOICING_INDICES),
  packData: indices => writeIndices(indices, BIT_INDICES_BY_FIELD, DATA_LENGTH),
  parseData,
  quantizeTone,
  packTone,
  pitches: PITCHES,
  // Radios read 64 to 119 in an unvoiced frame as an early end of voicing.
  unvoicedPitchIndex: 123,
  decodePitch: indices => PITCHES[indices[PITCH_FIELD]] ?? SILENCE_PITCH,
  gainLevels: GAIN_LEVELS,
  gainPrediction: 0,
  getPredictionCoefficient: () => 0.8,
  channelCode: createVoiceChannelCode(
    [GOLAY_24, addScrambling(GOLAY_24), createUnprotectedWord(24)],
    index => 6 * (index % 12) + Math.floor(index / 12),
  ),
});
